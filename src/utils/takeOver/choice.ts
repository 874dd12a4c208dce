import type { Change } from '../../interfaces/draft';
import type { Step } from '../../interfaces/interview';
import { joinValues, splitValues } from '../form/items';
import { belongsTo, positionOf } from '../form/scope';
import type { Offer } from './offer';

/** What the user said on reviewing an offer. */
export interface Choice {
  /** Keys of the groups that have changed. */
  leftOut: readonly string[];
  someoneJoined: boolean;
}

export const EVERYTHING: Choice = { leftOut: [], someoneJoined: false };

export const peopleChanged = ({ groups }: Offer, { leftOut, someoneJoined }: Choice): boolean =>
  someoneJoined || groups.some(({ key, scope }) => scope.parent && leftOut.includes(key));

/**
 * The answers that the new draft starts with. Who comes or goes can change what is true of the others, such as a
 * marital status or whose account it is. Then the answers are filled in, but no screen is skipped.
 */
export function takenAnswers(offer: Offer, choice: Choice): Change[] {
  const isLeftOut = (key: string) => choice.leftOut.includes(key);
  const takenOver = !peopleChanged(offer, choice);
  const steps = [
    ...offer.lists,
    ...offer.groups.flatMap((group) => (isLeftOut(group.key) ? [] : group.steps)),
    ...(takenOver ? offer.blanks : []),
  ];
  const valueOf = ({ entries, value = '' }: Step) =>
    entries ? joinValues(splitValues(value).filter((entryId) => !isLeftOut(entryId))) : value;
  return steps
    .filter((step) => !belongsTo(step.scope, isLeftOut))
    .map((step) => ({
      ...positionOf(step),
      reply: { value: valueOf(step), shownOptions: step.stored?.shownOptions, takenOver },
    }));
}
