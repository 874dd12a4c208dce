import { content } from '../../scripts/content/diskContent';
import { applyChanges } from '../../src/utils/form/answers';
import { knowledgeOf } from '../../src/utils/household/knownFacts';
import { reviewOf, takenAnswers } from '../../src/utils/household/review';
import { runHousehold, TODAY } from './households';

export const knowledgeFrom = (interviews) =>
  knowledgeOf(
    interviews.map((interview) => ({ draft: { status: 'complete', createdAt: '2000', updatedAt: '' }, interview })),
  );

export const knownFrom = (interviews) => knowledgeFrom(interviews).known;

/** The answers that a form starts with after a review in which all is the same, but for `replies`. */
export function afterReview(known, target, { someoneJoined = false, ...replies } = {}) {
  const review = reviewOf(known, target, TODAY);
  const groups = { ...Object.fromEntries(review.groups.map(({ key }) => [key, 'same'])), ...replies };
  return applyChanges(target, new Map(), takenAnswers(review, { groups, someoneJoined }), 'new');
}

/** Takes a household through some applications, each beginning with what the earlier ones know. */
export async function runInTurn(householdId, formIds) {
  const runs = [];
  for (const formId of formIds) {
    const known = knownFrom(runs.map(({ interview }) => interview));
    const taken = afterReview(known, await content.template(formId));
    runs.push({ ...(await runHousehold(householdId, formId, taken)), known, taken });
  }
  return runs;
}
