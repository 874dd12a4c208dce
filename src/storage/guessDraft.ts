import type { Answer, DraftWithAnswers, FormDraft } from '../interfaces/draft';
import type { FormTemplate } from '../interfaces/template';
import { indexAnswers } from '../utils/form/answers';
import { selectInterview, selectProgress } from '../utils/form/selectors';
import { unknownAnswers } from '../utils/form/templateUpdate';

/**
 * A draft for answers of which nothing else is left. It gets the form that has a place for most of them, and among
 * those the one that they fill furthest. `convert` brings answers of format 1 up to date.
 */
export function guessDraft(
  id: string,
  answers: Answer[],
  templates: FormTemplate[],
  convert?: (former: DraftWithAnswers) => DraftWithAnswers,
): FormDraft | undefined {
  const times = answers.map(({ updatedAt }) => updatedAt).sort();
  const [createdAt, updatedAt] = [times[0], times.at(-1)];
  if (!createdAt || !updatedAt) return undefined;

  const guesses = templates.map((template) => {
    const draft: FormDraft = {
      id,
      householdId: id,
      templateId: template.id,
      templateVersion: convert ? 1 : template.version,
      title: template.title ?? template.id,
      status: 'draft',
      currentQuestionId: null,
      createdAt,
      updatedAt,
    };
    const index = indexAnswers(convert?.({ draft, answers }).answers ?? answers);
    const progress = selectProgress(selectInterview(template, index, updatedAt.slice(0, 10)));
    return { draft, progress, unknown: unknownAnswers(template, index).length };
  });
  return guesses.sort((a, b) => a.unknown - b.unknown || b.progress - a.progress)[0]?.draft;
}
