import type { Interview, Screen, Step } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { isGuess } from '../../utils/form/doubts';
import { stepKey } from '../../utils/form/scope';
import { answerText } from '../../utils/text/answerText';
import { joined, listed } from '../../utils/text/direction';
import { isHeading, questionLabel, screenLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { AnswerValue } from './AnswerValue';
import { nameOf, ProblemRow } from './Problems';

/** People with the same guess share a line. */
function linesOf(wording: Wording, interview: Interview, screen: Screen) {
  const lines = new Map<string, { step: Step; label: string; answer: string; names: string[] }>();
  for (const step of screen.steps.filter(isGuess)) {
    const answer = answerText(wording, interview, step);
    const key = `${step.question.id} ${answer}`;
    const label = isHeading(screen, step) ? '' : questionLabel(wording.t, step.question, step.scope);
    const line = lines.get(key) ?? { step, label, answer, names: [] };
    lines.set(key, line);
    line.names.push(nameOf(wording.t, interview, step.scope));
  }
  return [...lines.values()];
}

/** One row for each screen that holds a migration's guess. It leads to that screen, where Next confirms it. */
export function Guesses({ draftId, interview }: { draftId: string; interview: Interview }) {
  const wording = useWording();
  const { t } = wording;
  const guessed = interview.screens.flatMap((screen) => {
    const first = screen.steps.find(isGuess);
    return first ? { screen, first } : [];
  });
  if (guessed.length === 0) return null;
  return (
    <Notice data-needs-check data-guesses tone="warning" title={t('guess.title', { number: guessed.length })}>
      <p className="small">{t('guess.why')}</p>
      <List>
        {guessed.map(({ screen, first }) => (
          <ProblemRow key={stepKey(first)} draftId={draftId} step={first} title={screenLabel(t, screen)} about="">
            {linesOf(wording, interview, screen).map(({ step, label, answer, names }) => (
              <span key={stepKey(step)}>
                <bdi className="muted small">{joined(t, [listed(t, names), label])}</bdi>{' '}
                <AnswerValue step={step}>{answer}</AnswerValue>
              </span>
            ))}
          </ProblemRow>
        ))}
      </List>
    </Notice>
  );
}
