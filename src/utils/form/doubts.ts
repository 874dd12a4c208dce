import { weakMapMemoize } from 'reselect';
import type { Doubt, Interview, Step } from '../../interfaces/interview';
import type { Translate } from '../../interfaces/ports';
import { isTyped } from '../input/readInput';
import { readText } from '../input/readText';
import { questionLabel } from '../text/wording';
import { brokenRules } from './rules';

/** A stored text is read again, so that one which an earlier version let through is doubted too. */
function spellingDoubts(step: Step): Doubt[] {
  const { question, value } = step;
  if (!value || question.type !== 'text' || !isTyped(question)) return [];
  const { warning, error } = readText(question, value);
  const message = warning ?? error;
  return message ? [{ step, textKey: `input.${message.key}`, values: message.values, blocks: false }] : [];
}

/** A migration made it from a coarser answer, and the user has not confirmed it. */
export const isGuess = ({ stored, value }: Step): boolean => !!stored?.assumed && value !== undefined;

const guessDoubts = (step: Step): Doubt[] =>
  isGuess(step) ? [{ step, textKey: 'guess.doubt', blocks: false, isGuess: true }] : [];

/** Why an answer deserves a second look. */
export const doubtsAbout = (interview: Interview, step: Step): Doubt[] => [
  ...brokenRules(interview, step),
  ...spellingDoubts(step),
  ...guessDoubts(step),
];

/** Everything that still needs a check, in the order of the questions. */
export const selectDoubts = weakMapMemoize((interview: Interview): Doubt[] =>
  interview.screens.flatMap((screen) => screen.steps.flatMap((step) => doubtsAbout(interview, step))),
);

export const doubtText = (t: Translate, { textKey, values, other }: Doubt): string =>
  t(textKey, { ...values, ...(other && { other: questionLabel(t, other.question, other.scope) }) });
