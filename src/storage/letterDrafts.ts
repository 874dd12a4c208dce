import type { FormDraft } from '../interfaces/draft';
import type { LettersFile } from '../interfaces/reply';
import type { FormTemplate } from '../interfaces/template';
import { indexAnswers } from '../utils/form/answers';
import { answersForOffice, corrections } from '../utils/letters/notices';
import file from './content/letters.json' with { type: 'json' };
import { markComplete, saveAnswers, startDraft } from './draftActions';
import { StoreRefusal } from './errors';
import type { UserData } from './userData';

export const lettersFile = file as LettersFile;

/** A notice may still lack its office's number. It then opens on that question. */
function unlessIncomplete(error: unknown): void {
  if (!(error instanceof StoreRefusal && error.reason === 'incomplete')) throw error;
}

/**
 * Marks a letter complete. A change also gets its notices to the further offices, and those that have not been handed
 * in take every correction. Stopped halfway, it can be run again.
 */
export async function completeLetter(
  data: UserData,
  { id, letterId, householdId }: FormDraft,
  template: FormTemplate,
  titleFor: (office: string) => string,
): Promise<void> {
  await markComplete(data, id, template);
  const notices = await data.readDrafts((draft) => letterId !== undefined && draft.letterId === letterId);
  const source = notices.find(({ draft }) => draft.id === id);
  if (!source) return;
  const answers = indexAnswers(source.answers);

  for (const { draft, answers: own } of notices.filter((one) => one !== source && !one.draft.handedInOn)) {
    await saveAnswers(data, draft.id, template, corrections(answers, indexAnswers(own), lettersFile));
    await markComplete(data, draft.id, template).catch(unlessIncomplete);
  }

  const told = notices.flatMap((one) => one.answers).filter(({ questionId }) => questionId === lettersFile.officeIn);
  for (const office of source.draft.furtherOffices?.filter((one) => !told.some(({ value }) => value === one)) ?? []) {
    const changes = answersForOffice(answers, office, lettersFile);
    const copyId = await startDraft(data, template, titleFor(office), changes, { householdId, letterId });
    await markComplete(data, copyId, template).catch(unlessIncomplete);
  }
  if (source.draft.furtherOffices) await data.updateDraft(id, { furtherOffices: undefined });
}
