import type { EvaluatedDraft } from '../interfaces/household';
import type { TemplateFile } from '../interfaces/template';
import { indexAnswers } from '../utils/form/answers';
import { evaluate } from '../utils/form/evaluate';
import { userData } from './appData';
import { content } from './bundledContent';

/** A household's drafts with their interviews. A draft of a form that the app lacks is left out. */
export async function readEvaluatedDrafts(
  householdId: string,
  today: string,
  withoutDraft?: string,
): Promise<EvaluatedDraft[]> {
  const drafts = await userData.readDrafts((draft) => draft.householdId === householdId && draft.id !== withoutDraft);
  const templates = new Map(
    await Promise.all(
      [...new Set(drafts.map(({ draft }) => draft.templateId))].map(async (id) => {
        const [file] = await content.fileOrFolder<TemplateFile>(`forms/${id}`);
        return [id, file && (await content.template(id))] as const;
      }),
    ),
  );
  return drafts.flatMap(({ draft, answers }) => {
    const template = templates.get(draft.templateId);
    return template ? { draft, interview: evaluate(template, indexAnswers(answers), today) } : [];
  });
}
