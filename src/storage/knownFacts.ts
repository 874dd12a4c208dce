import type { EvaluatedDraft, KnownFacts } from '../interfaces/household';
import type { TemplateFile } from '../interfaces/template';
import { indexAnswers } from '../utils/form/answers';
import { evaluate } from '../utils/form/evaluate';
import { knownFacts } from '../utils/household/knownFacts';
import { userData } from './appData';
import { content } from './bundledContent';
import { loadPacks } from './texts';

/** What a household's drafts know, with the texts that word it. A draft of a form that the app lacks knows nothing. */
export async function readKnownFacts(householdId: string, today: string, withoutDraft?: string): Promise<KnownFacts> {
  const drafts = await userData.readDrafts((draft) => draft.householdId === householdId && draft.id !== withoutDraft);
  const templates = new Map(
    await Promise.all(
      [...new Set(drafts.map(({ draft }) => draft.templateId))].map(async (id) => {
        const [file] = await content.fileOrFolder<TemplateFile>(`forms/${id}`);
        const [template] = await Promise.all([file && content.template(id), loadPacks(file?.library ?? [])]);
        return [id, template] as const;
      }),
    ),
  );
  return knownFacts(
    drafts.flatMap(({ draft, answers }): EvaluatedDraft | [] => {
      const template = templates.get(draft.templateId);
      return template ? { draft, interview: evaluate(template, indexAnswers(answers), today) } : [];
    }),
  );
}
