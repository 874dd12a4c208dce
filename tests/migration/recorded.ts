import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readJson } from '../../scripts/content/diskContent';

const FOLDER = join(import.meta.dirname, '../fixtures/format-1-households');
const AT = '2027-01-05T09:00:00.000Z';

/** Every test household of 1.0.0: its answers in the order asked, and what that version printed. */
export const recorded = readdirSync(FOLDER).flatMap((file) =>
  Object.entries(readJson(join(FOLDER, file))).map(([form, run]) => ({ household: file.slice(0, -5), form, ...run })),
);

/** The draft as 1.0.0 stored it after `count` answers. */
export function storedDraft({ household, form, answers, proofs }, count = answers.length) {
  const id = `${household}-${form}`;
  return {
    draft: {
      id,
      templateId: form,
      templateVersion: 1,
      title: id,
      status: count === answers.length ? 'complete' : 'draft',
      currentQuestionId: null,
      createdAt: AT,
      updatedAt: AT,
      tickedProofs: proofs,
    },
    answers: answers.slice(0, count).map(([entryId, questionId, value, more], index) => ({
      id: `${id}-${index}`,
      draftId: id,
      questionId,
      entryId: entryId || undefined,
      value,
      updatedAt: AT,
      ...more,
    })),
  };
}
