import type { Change } from '../../interfaces/draft';
import type { FormTemplate } from '../../interfaces/template';
import { renewalOf, renewingForm, type Applications } from '../dates/due';
import { questionsById } from '../form/items';

/** The latest end of an award that a form renews, noted on a draft or a letter, as the answer to the form's question. */
export function notedAwardEnd(all: Applications, target: FormTemplate): { day: string; change: Change } | undefined {
  const question = questionsById(target).get(target.asksAwardEndIn ?? '');
  const renewed = all.drafts.filter((draft) => renewingForm(draft, all) === target.id);
  // An award that has been renewed is no longer the running one.
  const running = renewed.filter((draft) => !renewalOf(draft, all)?.handedInOn);
  const ends = running.flatMap(({ awardEndsOn }) => awardEndsOn ?? []);
  const day = ends.sort().pop();
  if (!question || !day) return undefined;
  const value = question.format === 'month' ? day.slice(0, 7) : day;
  return { day, change: { questionId: question.id, reply: { value } } };
}
