import type { Catalog } from '../../interfaces/catalog';
import type { Change, FormDraft } from '../../interfaces/draft';
import type { FormTemplate } from '../../interfaces/template';
import { questionsById } from '../form/items';

/** The latest noted end of an award that a form renews, as the answer to the question in which the form asks it. */
export function notedAwardEnd(
  drafts: readonly FormDraft[],
  target: FormTemplate,
  forms: Catalog['forms'],
): { day: string; change: Change } | undefined {
  const question = questionsById(target).get(target.asksAwardEndIn ?? '');
  const isRenewed = ({ templateId }: FormDraft) => forms.find(({ id }) => id === templateId)?.renewsWith === target.id;
  const ends = drafts.filter(isRenewed).flatMap(({ awardEndsOn }) => awardEndsOn ?? []);
  const day = ends.sort().pop();
  if (!question || !day) return undefined;
  const value = question.format === 'month' ? day.slice(0, 7) : day;
  return { day, change: { questionId: question.id, reply: { value } } };
}
