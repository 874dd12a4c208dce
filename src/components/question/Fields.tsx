import { Fragment } from 'react';
import type { Scope, Step } from '../../interfaces/interview';
import { isWithin, stepKey } from '../../utils/form/scope';
import { scopeName } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { EntryList } from './EntryList';
import { OnPaperOption } from './OnPaperOption';
import { QuestionField } from './QuestionField';
import { useScreen } from './ScreenContext';

/** The questions of a screen, or of one entry on it. A list holds the questions about its own entries. */
export function Fields({ steps, scope }: { steps: readonly Step[]; scope: Scope }) {
  const { t } = useWording();
  const { screen } = useScreen();
  const listed = new Set(steps.flatMap((step) => step.entries ?? []));
  const isListed = (at: Scope | undefined): boolean => !!at && at !== scope && (listed.has(at) || isListed(at.parent));
  const own = steps.filter((step) => !isListed(step.scope));
  const sharesPaperTick = scope !== screen.scope && screen.together?.members.includes(scope);
  return (
    <>
      {own.map((step, index) => (
        <Fragment key={stepKey(step)}>
          {step.scope !== (own[index - 1]?.scope ?? scope) && step.scope !== scope && (
            <h2 className="person">
              <bdi>{scopeName(t, step.scope)}</bdi>
            </h2>
          )}
          <div
            className="stack close"
            data-question-id={step.question.id}
            data-question-type={step.question.type}
            data-for-entry={step.scope.entryId ?? ''}
          >
            {step.entries ? (
              <EntryList
                step={step}
                renderEntry={(entry) => (
                  <Fields steps={steps.filter((other) => isWithin(other.scope, entry))} scope={entry} />
                )}
              />
            ) : (
              <QuestionField step={step} />
            )}
          </div>
        </Fragment>
      ))}
      {!sharesPaperTick && <OnPaperOption steps={own} />}
    </>
  );
}
