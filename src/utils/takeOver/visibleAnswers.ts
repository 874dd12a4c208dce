import type { AnswerIndex, Interview } from '../../interfaces/interview';
import { indexAnswers } from '../form/answers';

/** A draft's visible, valid answers, without those that it only keeps in case they apply again. */
export function visibleAnswers({ screens }: Interview): AnswerIndex {
  const answered = screens.flatMap(({ steps }) => steps.filter((step) => step.value !== undefined));
  return indexAnswers(answered.flatMap((step) => step.stored ?? []));
}
