import { addOutline, trashOutline } from 'ionicons/icons';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { APPLICANT } from '../../interfaces/condition';
import type { Scope, Step } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import { joinValues, splitValues } from '../../utils/form/items';
import { rangeOf } from '../../utils/form/limits';
import { entryName, questionHelp, questionLabel } from '../../utils/text/wording';
import { confirm } from '../shell/dialogs';
import { EarlierEntries } from './EarlierEntries';
import { useWording } from '../state/useWording';
import { FormLabel } from './FormLabel';
import { useScreen } from './ScreenContext';
import { Worded } from './Worded';

const focus = (element: HTMLElement | null) => element?.focus();

export function EntryList({ step, renderEntry }: { step: Step; renderEntry: (entry: Scope) => ReactNode }) {
  const { t } = useWording();
  const { screen, edit } = useScreen();
  const { question, entries = [] } = step;
  const { min, max } = rangeOf(question);
  const ids = splitValues(step.stored?.value);
  const [addedId, setAddedId] = useState<string>();

  const add = () => {
    const id = uuid();
    edit(step, joinValues([...ids, id]));
    return id;
  };
  const startWithOne = useEffectEvent(() => min > 0 && ids.length === 0 && question.questions && add());
  useEffect(() => void startWithOne(), []);

  async function remove(entry: Scope): Promise<void> {
    const hasAnswers = [...entry.steps.values()].some((own) => own?.stored);
    const text = { title: entryName(t, entry), message: t('question.removeWarning'), ok: t('question.remove') };
    if (!hasAnswers || (await confirm(text))) edit(step, joinValues(ids.filter((id) => id !== entry.entryId)));
  }

  return (
    <>
      {(screen.sharedId ?? step !== screen.steps[0]) && (
        <div className="stack tight">
          <h2>
            <Worded text={(words) => questionLabel(words, question, step.scope)} />
          </h2>
          <p className="muted small">
            <Worded terms text={(words) => questionHelp(words, question)} />
          </p>
        </div>
      )}
      {entries.map((entry) => (
        <section key={entry.entryId} className="entry stack" data-entry-id={entry.entryId}>
          <div className="cluster apart">
            <h2 tabIndex={-1} ref={entry.entryId === addedId ? focus : undefined}>
              <bdi>{entryName(t, entry)}</bdi>
            </h2>
            {entry.entryId === APPLICANT ? (
              <span className="muted small">{t('question.you')}</span>
            ) : (
              <Button look="quiet" icon={trashOutline} onClick={() => void remove(entry)}>
                {t('question.remove')}
              </Button>
            )}
          </div>
          {renderEntry(entry)}
        </section>
      ))}
      {entries.length < max ? (
        <Button icon={addOutline} data-add-entry onClick={() => setAddedId(add())}>
          {t(`questions.${question.id}.add`)}
        </Button>
      ) : (
        <p className="hint" role="status">
          {t('question.listFull', { limit: max })}
        </p>
      )}
      {ids.length === 0 && min === 0 && <p className="muted small">{t('question.listEmpty')}</p>}
      <EarlierEntries step={step} />
      <FormLabel step={step} />
    </>
  );
}
