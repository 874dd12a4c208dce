import { useState } from 'react';
import { Field } from '../../ui/Field';
import { TextInput } from '../../ui/TextInput';
import { dateInWords } from '../../utils/input/monthNames';
import { readDate } from '../../utils/input/readDate';
import { formatDate, today } from '../../utils/text/format';
import { saveFailure } from '../shell/dialogs';
import { useWording } from '../state/useWording';

interface Props {
  label: string;
  help?: string;
  allowFuture?: boolean;
  stored: string | undefined;
  save: (date: string | undefined) => Promise<void>;
}

/** Saves as soon as the text is a date or empty, so leaving the page loses nothing. */
export function DateField({ label, help, allowFuture, stored, save }: Props) {
  const { t, language } = useWording();
  const [text, setText] = useState(stored ? formatDate(stored) : '');
  const [problem, setProblem] = useState<string>();
  const read = (typed: string) => readDate({ allowFuture }, typed, today(), language);

  function take(typed: string, isFinished: boolean): void {
    const { value, error } = read(typed);
    setText(typed);
    setProblem(error && isFinished ? t(`input.${error.key}`) : undefined);
    if (error || (isFinished && value === (stored ?? ''))) return;
    save(value || undefined).catch((failure: unknown) => setProblem(saveFailure(failure)));
  }

  const echo = stored && read(text).value === stored && <p className="ink">{dateInWords(stored, language)}</p>;
  return (
    <Field label={label} help={help} error={problem} notes={echo}>
      {(control) => (
        <TextInput
          {...control}
          value={text}
          onText={(typed) => take(typed, false)}
          onBlur={() => take(text, true)}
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
