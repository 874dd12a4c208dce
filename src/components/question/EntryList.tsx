import { addOutline, trashOutline } from 'ionicons/icons';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { APPLICANT } from '../../interfaces/condition';
import type { Scope, Step } from '../../interfaces/interview';
import { Button } from '../../ui/Button';
import { joinValues, splitValues } from '../../utils/form/items';
import { rangeOf } from '../../utils/form/limits';
import { acceptedText } from '../../utils/form/screenEdits';
import { entryName, isHeading, questionLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { Doubts } from './Doubts';
import { EarlierEntries } from './EarlierEntries';
import { MustSee } from './MustSee';
import { useScreen } from './ScreenContext';
import { useHelp } from './useHelp';
import { useRemoval } from './useRemoval';
import { Said, Worded } from './Worded';

const focus = (element: HTMLElement | null) => element?.focus();

export function EntryList({ step, renderEntry }: { step: Step; renderEntry: (entry: Scope) => ReactNode }) {
  const { t } = useWording();
  const { screen, edit } = useScreen();
  const help = useHelp(step);
  const remove = useRemoval();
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

  return (
    <>
      {!isHeading(screen, step) && (
        <h2 className="list-title">
          <Worded text={(words) => questionLabel(words, question, step.scope)} />
        </h2>
      )}
      {help && <p className="muted small">{help}</p>}
      {entries.map((entry) => (
        <section key={entry.entryId} className="entry stack close" data-entry-id={entry.entryId}>
          <div className="entry-head">
            <h2 tabIndex={-1} ref={entry.entryId === addedId ? focus : undefined}>
              <bdi>{entryName(t, entry)}</bdi>
            </h2>
            {entry.entryId === APPLICANT ? (
              <span className="muted small">{t('question.you')}</span>
            ) : (
              <Button
                look="bare"
                icon={trashOutline}
                aria-label={t('question.remove')}
                onClick={() => void remove(entry)}
              />
            )}
          </div>
          {renderEntry(entry)}
        </section>
      ))}
      {entries.length < max ? (
        <MustSee must={acceptedText(step) !== ''} className="stack">
          <Button icon={addOutline} data-add-entry={question.id} onClick={() => setAddedId(add())}>
            <Said id={`questions.${question.id}.add`} />
          </Button>
        </MustSee>
      ) : (
        <p className="hint" role="status">
          {t('question.listFull', { limit: max })}
        </p>
      )}
      {ids.length === 0 && min === 0 && (
        <p className="muted small">
          <Said id="question.listEmpty" />
        </p>
      )}
      <Doubts steps={[step]} />
      <EarlierEntries step={step} />
    </>
  );
}
