import type { Screen, Step } from '../../interfaces/interview';

export const isMissing = (step: Step): boolean => step.question.required && step.value === undefined;

export const missingSteps = (screens: readonly Screen[]): Step[] =>
  screens.flatMap((screen) => screen.steps.filter(isMissing));

/** Percent of the visible required questions that are answered, rounded down. */
export function progressOf(screens: readonly Screen[]): number {
  let required = 0;
  let answered = 0;
  for (const screen of screens) {
    for (const step of screen.steps) {
      if (!step.question.required) continue;
      required++;
      if (step.value !== undefined) answered++;
    }
  }
  return required === 0 ? 100 : Math.floor((answered * 100) / required);
}
