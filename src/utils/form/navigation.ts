import type { Interview, Position, Screen, Step } from '../../interfaces/interview';
import { isMissing } from './progress';
import { stepKey } from './scope';

const isAt = (step: Step, position: Position) =>
  step.question.id === position.questionId && step.scope.entryId === position.entryId;

/** The index of the screen that shows a question, or -1 if it is hidden. */
export const screenIndexOf = (interview: Interview, position: Position): number =>
  interview.screens.findIndex((screen) => screen.steps.some((step) => isAt(step, position)));

/** An optional detail is not worth a screen, but a number that someone may have got since is. */
function isSettled({ question, stored, value }: Step): boolean {
  if (!stored) return !question.required && !question.waivers?.includes('notOwned');
  return !!stored.takenOver && (value !== undefined || (!question.required && stored.value === ''));
}

/** What it asks was confirmed in the review of known facts, so Next and Back pass it by. */
export const isTakenOver = ({ steps }: Screen): boolean =>
  steps.some((step) => step.stored?.takenOver) && steps.every(isSettled);

/** The next screen to ask after an index; -1 finds the first. */
export const screenAfter = ({ screens }: Interview, index: number): Screen | undefined =>
  screens.find((screen, at) => at > index && !isTakenOver(screen));

export const screenBefore = ({ screens }: Interview, index: number): Screen | undefined =>
  screens
    .slice(0, Math.max(index, 0))
    .reverse()
    .find((screen) => !isTakenOver(screen));

/** Where to go on when the saved position is hidden or gone. */
export const firstOpenScreen = (interview: Interview): Screen | undefined =>
  interview.screens.find((screen) => screen.steps.some(isMissing)) ??
  screenAfter(interview, -1) ??
  interview.screens[0];

const wasVisited = ({ steps }: Screen, visited: readonly Position[]) =>
  steps.some((step) => visited.some((position) => isAt(step, position)));

/** Back during an edit retraces the screens that the edit has shown. */
export const editScreenBefore = (
  { screens }: Interview,
  index: number,
  visited: readonly Position[],
): Screen | undefined => screens.filter((screen, at) => at < index && wasVisited(screen, visited)).pop();

/** The next screen that an edit has shown already, or on which it has revealed or reopened a question. */
export function editScreenAfter(
  interview: Interview,
  index: number,
  before: Interview,
  visited: readonly Position[],
): Screen | undefined {
  const earlier = new Map(before.screens.flatMap((screen) => screen.steps.map((step) => [stepKey(step), step])));
  const isNew = (step: Step) => {
    const was = earlier.get(stepKey(step));
    return step.value === undefined && (!was || was.value !== undefined);
  };
  return interview.screens.find(
    (screen, at) => at > index && (screen.steps.some(isNew) || wasVisited(screen, visited)),
  );
}

const peopleIn = ({ entries }: Interview) => [...entries.values()].filter(({ list }) => list?.includesApplicant);

/** Next in a draft that was `whole`: once a person has been added, only what that has opened is asked. */
export function screenAfterWhole(interview: Interview, index: number, whole: Interview): Screen | undefined {
  const hasGrown = peopleIn(interview).some(({ entryId = '' }) => !whole.entries.has(entryId));
  return hasGrown ? editScreenAfter(interview, index, whole, []) : screenAfter(interview, index);
}
