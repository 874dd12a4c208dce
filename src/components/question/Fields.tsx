import { Fragment } from 'react';
import type { Scope, Step } from '../../interfaces/interview';
import { defaultOf } from '../../utils/form/items';
import { belongsTo, stepKey } from '../../utils/form/scope';
import { scopeName } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { EntryList } from './EntryList';
import { OnPaperOption } from './OnPaperOption';
import { QuestionField } from './QuestionField';
import { useScreen } from './ScreenContext';

const within = (step: Step, entry: Scope) => belongsTo(step.scope, (entryId) => entryId === entry.entryId);

/** The questions of a screen, or of one entry on it. A list holds the questions about its own entries. */
export function Fields({ steps, scope }: { steps: readonly Step[]; scope: Scope }) {
  const { t } = useWording();
  const { screen } = useScreen();
  // A screen's first question stands at its top, so it has been seen.
  const isPreselected = (step: Step) =>
    step !== screen.steps[0] && step.value === undefined && defaultOf(step.question) !== undefined;
  const listed = new Set(steps.flatMap((step) => step.entries ?? []));
  const isListed = (at: Scope | undefined): boolean => !!at && at !== scope && (listed.has(at) || isListed(at.parent));
  const own = steps.filter((step) => !isListed(step.scope));
  return (
    <>
      {own.map((step, index) => (
        <Fragment key={stepKey(step)}>
          {step.scope !== (own[index - 1]?.scope ?? scope) && step.scope !== scope && (
            <h2 className="entry">
              <bdi>{scopeName(t, step.scope)}</bdi>
            </h2>
          )}
          <div
            className="stack"
            data-question-id={step.question.id}
            data-question-type={step.question.type}
            data-for-entry={step.scope.entryId ?? ''}
            data-preselected={isPreselected(step) ? '' : undefined}
          >
            {step.entries ? (
              <EntryList
                step={step}
                renderEntry={(entry) => <Fields steps={steps.filter((other) => within(other, entry))} scope={entry} />}
              />
            ) : (
              <QuestionField step={step} />
            )}
          </div>
        </Fragment>
      ))}
      <OnPaperOption steps={own} />
    </>
  );
}
