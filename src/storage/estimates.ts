import type { FormDraft } from '../interfaces/draft';
import type { EstimateFile } from '../interfaces/estimateFile';
import type { AnswerIndex } from '../interfaces/interview';
import type { FormTemplate } from '../interfaces/template';
import { listAnswers } from '../utils/form/answers';
import { householdsOf } from '../utils/household/households';
import estimateJson from './content/estimate.json';
import { at, startDraft } from './draftActions';
import type { UserData } from './userData';

export const estimateFile = estimateJson as EstimateFile;

/** Stores an estimate in place of its household's earlier one. Returns the household, which is new if none is given. */
export async function keepEstimate(
  data: UserData,
  template: FormTemplate,
  answers: AnswerIndex,
  { title, householdId, estimate }: Pick<FormDraft, 'title' | 'estimate'> & { householdId?: string },
): Promise<string> {
  const { drafts } = data.state.getState();
  const earlier = drafts.filter((draft) => draft.householdId === householdId && draft.templateId === template.id);
  const changes = listAnswers(answers).map(({ questionId, entryId, value, shownOptions }) => ({
    questionId,
    entryId,
    reply: { value, shownOptions },
  }));
  // The estimate knows a first name at most, which must not rename the household.
  const applicantName = householdsOf(drafts).find(({ id }) => id === householdId)?.applicantName;
  const extra = { householdId, estimate, ...at(undefined), ...(applicantName && { applicantName }) };
  const id = await startDraft(data, template, title, changes, extra);
  for (const draft of earlier) await data.deleteDraft(draft.id);
  return householdId ?? id;
}
