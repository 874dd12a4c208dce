import type { Interview, Step } from '../../interfaces/interview';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { isGuess } from '../../utils/form/doubts';
import { stepKey } from '../../utils/form/scope';
import { answerText } from '../../utils/text/answerText';
import { questionLabel, screenLabel } from '../../utils/text/wording';
import { useWording } from '../state/useWording';
import { AnswerValue } from './AnswerValue';
import { nameOf, ProblemRow } from './Problems';

/** One line for each screen that holds a migration's guess. It leads to that screen, where Next confirms it. */
export function Guesses({ draftId, interview }: { draftId: string; interview: Interview }) {
  const wording = useWording();
  const { t } = wording;
  const guessed = interview.screens.flatMap((screen) => {
    const steps = screen.steps.filter(isGuess);
    return steps[0] ? { title: screenLabel(t, screen), first: steps[0], steps } : [];
  });
  if (guessed.length === 0) return null;

  function about({ question, scope }: Step, title: string): string {
    const label = questionLabel(t, question, scope);
    return [nameOf(t, interview, scope), label !== title && label].filter(Boolean).join(' · ');
  }
  return (
    <Notice data-needs-check data-guesses tone="warning" title={t('guess.title', { number: guessed.length })}>
      <p className="small">{t('guess.why')}</p>
      <List>
        {guessed.map(({ title, first, steps }) => (
          <ProblemRow key={stepKey(first)} {...{ draftId, title }} step={first} about="">
            {steps.map((step) => (
              <span key={stepKey(step)}>
                <bdi className="muted small">{about(step, title)}</bdi>{' '}
                <AnswerValue step={step}>{answerText(wording, interview, step)}</AnswerValue>
              </span>
            ))}
          </ProblemRow>
        ))}
      </List>
    </Notice>
  );
}
