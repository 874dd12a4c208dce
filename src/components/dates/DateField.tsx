import { useEffect, useEffectEvent, useState } from 'react';
import { Field } from '../../ui/Field';
import { TextInput } from '../../ui/TextInput';
import { onBackground } from '../../utils/device/lifecycle';
import { dateInWords } from '../../utils/input/monthNames';
import { readDate } from '../../utils/input/readDate';
import { formatDate } from '../../utils/text/format';
import { inLatinDigits } from '../question/inLatinDigits';
import { saveFailure, toast } from '../shell/dialogs';
import { useToday } from '../state/useToday';
import { useWording } from '../state/useWording';

interface Props {
  label: string;
  help?: string;
  allowFuture?: boolean;
  stored: string | undefined;
  save: (date: string | undefined) => Promise<void>;
}

/** Saves once the field, the page or the app is left. Half a date can be a valid one, so it never saves while typing. */
export function DateField({ label, help, allowFuture, stored, save }: Props) {
  const { t, language } = useWording();
  /** What was typed and is not saved yet. */
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const text = typed ?? formatDate(stored ?? '');
  const { value, error } = readDate({ allowFuture }, text, useToday(), language);

  function finish(report: (problem: string) => void): void {
    if (typed === undefined) return;
    if (error) {
      report(t(`input.${error.key}`, error.values));
      return;
    }
    save(value || undefined).then(
      () => setTyped((now) => (now === typed ? undefined : now)),
      (failure: unknown) => report(saveFailure(failure)),
    );
  }

  const pause = useEffectEvent(() => finish(setProblem));
  const leave = useEffectEvent(() => finish((cause) => toast(`${t('input.notSaved')} ${label} ${text}\n${cause}`)));
  useEffect(() => {
    const stop = onBackground(() => pause());
    return () => {
      stop();
      leave();
    };
  }, []);

  function type(next: string): void {
    setTyped(next);
    setProblem(undefined);
  }

  return (
    <Field
      label={label}
      help={help}
      error={problem}
      notes={value && <p className="ink">{dateInWords(value, language)}</p>}
    >
      {(control) => (
        <TextInput
          {...control}
          value={text}
          onText={(next) => inLatinDigits(next, type)}
          onBlur={() => finish(setProblem)}
          onKeyDown={({ key, currentTarget }) => key === 'Enter' && currentTarget.blur()}
          dir="ltr"
          inputMode="decimal"
          enterKeyHint="done"
          placeholder={t('question.dateShape')}
        />
      )}
    </Field>
  );
}
