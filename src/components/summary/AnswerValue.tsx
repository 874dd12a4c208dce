import type { Step } from '../../interfaces/interview';
import { isFigures, isTyped } from '../../utils/input/readInput';
import { languageOf } from '../../utils/text/languages';
import { useWording } from '../state/useWording';

/** Figures run left to right, the app's own words as its language does, and the user's words as they begin. */
function directionOf({ question, value }: Step, language: string): string {
  if (!value || !isTyped(question)) return languageOf(language).direction;
  return isFigures(question) ? 'ltr' : 'auto';
}

export function AnswerValue({ step, children }: { step: Step; children: string }) {
  const { language } = useWording();
  return (
    <span className="ink">
      <bdi dir={directionOf(step, language)}>{children}</bdi>
    </span>
  );
}
