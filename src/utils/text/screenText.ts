import type { Interview, Screen, Step } from '../../interfaces/interview';
import type { Translate } from '../../interfaces/ports';
import { NONE } from '../../interfaces/question';
import { fixedOptions } from '../form/items';
import { fieldLabel } from '../papers/fieldLabels';
import { isHeading, optionLabel, questionHelp, questionLabel, screenHelp, screenLabel } from './wording';

const lines = (texts: string[]) => [...new Set(texts)].filter(Boolean).join('\n');

/** Each question of a screen once, however many entries it is put to. */
export const distinctSteps = (steps: readonly Step[]): Step[] =>
  steps.filter((step) => steps.find(({ question }) => question.id === step.question.id) === step);

/** A screen's questions, help and options. It holds bundled text only, so options that name people are left out. */
export function screenText(t: Translate, interview: Interview, screen: Screen): string {
  const parts = screen.steps.flatMap((step) => {
    const { question, scope } = step;
    const options = fixedOptions(question).filter((option) => step.options?.includes(option));
    if (question.type === 'multi' && !question.min) options.push(NONE);
    return [
      ...(isHeading(screen, step) ? [] : [questionLabel(t, question, scope), questionHelp(t, question)]),
      ...options.map((option) => optionLabel(t, interview, step, option)),
    ];
  });
  return lines([screenLabel(t, screen), screenHelp(t, screen), ...parts]);
}

export const screenFieldLabels = (interview: Interview, screen: Screen): string =>
  lines(distinctSteps(screen.steps).map((step) => fieldLabel(interview, step)));
