import type { ReactNode } from 'react';
import type { Interview, Scope, Step } from '../../interfaces/interview';
import type { Translate } from '../../interfaces/ports';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useKept } from '../../ui/stack/pageContext';
import { doubtText, selectDoubts } from '../../utils/form/doubts';
import { isMissing } from '../../utils/form/progress';
import { needsName, positionOf, stepKey } from '../../utils/form/scope';
import { contextOf } from '../../utils/form/summary';
import { answerText } from '../../utils/text/answerText';
import { joined } from '../../utils/text/direction';
import { questionLabel, scopeName, screenLabel } from '../../utils/text/wording';
import { paths, useNavigation } from '../navigation';
import { useWording } from '../state/useWording';
import { AnswerValue } from './AnswerValue';

interface Props {
  draftId: string;
  interview: Interview;
}

const MISSING_AT_FIRST = 3;

export const nameOf = (t: Translate, interview: Interview, scope: Scope) =>
  needsName(interview, scope) ? scopeName(t, scope) : '';

interface RowProps {
  draftId: string;
  step: Step;
  title: string;
  /** Whom it is about. */
  about: string;
  children?: ReactNode;
}

export function ProblemRow({ draftId, step, title, about, children }: RowProps) {
  const { open } = useNavigation();
  return (
    <Row data-problem={stepKey(step)} onClick={() => open(paths.edit(draftId, positionOf(step)))}>
      {about && (
        <span className="muted small">
          <bdi>{about}</bdi>
        </span>
      )}
      <span className="row-title">{title}</span>
      {children}
    </Row>
  );
}

/** Names every answer that still needs a check. Each leads to its question. */
export function NeedsCheck({ draftId, interview }: Props) {
  const wording = useWording();
  const { t } = wording;
  const doubts = selectDoubts(interview).filter((doubt) => !doubt.isGuess);
  const steps = [...new Set(doubts.map(({ step }) => step))];
  if (steps.length === 0) return null;
  return (
    <Notice data-needs-check tone="warning" title={t('summary.toCheck', { number: steps.length })}>
      <List>
        {steps.map((step) => (
          <ProblemRow
            key={stepKey(step)}
            {...{ draftId, step }}
            about={joined(t, [nameOf(t, interview, step.scope), contextOf(wording, interview, step)])}
            title={questionLabel(t, step.question, step.scope)}
          >
            <AnswerValue step={step}>{answerText(wording, interview, step)}</AnswerValue>
            <span className="small">
              {doubts.flatMap((doubt) => (doubt.step === step ? doubtText(t, doubt) : [])).join(' ')}
            </span>
          </ProblemRow>
        ))}
      </List>
    </Notice>
  );
}

/** One line for each screen that lacks a required answer. */
export function MissingAnswers({ draftId, interview }: Props) {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useKept('all missing', false);
  const open = interview.screens.flatMap((screen) => {
    const steps = screen.steps.filter(isMissing);
    return steps[0] ? { screen, first: steps[0], number: steps.length } : [];
  });
  if (open.length === 0) return null;
  const shown = showsAll ? open : open.slice(0, MISSING_AT_FIRST);
  return (
    <Notice title={t('summary.open', { number: open.reduce((sum, { number }) => sum + number, 0) })}>
      <List>
        {shown.map(({ screen, first, number }) => (
          <ProblemRow
            key={stepKey(first)}
            draftId={draftId}
            step={first}
            about={nameOf(t, interview, number > 1 ? screen.scope : first.scope)}
            title={number > 1 ? screenLabel(t, screen) : questionLabel(t, first.question, first.scope)}
          >
            <span className="alarm small">{t('summary.missing')}</span>
          </ProblemRow>
        ))}
      </List>
      {shown.length < open.length && (
        <Button look="quiet" onClick={() => setShowsAll(true)}>
          {t('summary.showAll')}
        </Button>
      )}
    </Notice>
  );
}
