import type { Answer, Change, FormDraft } from '../../interfaces/draft';
import type { NeededProof } from '../../interfaces/filledPaper';
import type { AnswerIndex } from '../../interfaces/interview';
import type { LettersFile } from '../../interfaces/reply';
import { listAnswers } from '../form/answers';
import { keyOf } from '../form/scope';

/** The notices of one change, the given one among them, in the order in which they were made. */
export function noticesWith(draftId: string, drafts: readonly FormDraft[]): FormDraft[] {
  const letterId = drafts.find(({ id }) => id === draftId)?.letterId;
  return letterId ? drafts.filter((draft) => draft.letterId === letterId) : [];
}

/** A letter's enclosures are its own: last year's bill or the old lease must not go with it. */
export const ownProofs = (letterId: string | undefined, proofs: NeededProof[]): NeededProof[] =>
  letterId ? proofs.map((proof) => ({ ...proof, key: `${proof.key}:${letterId}` })) : proofs;

const copyOf = ({ questionId, entryId, value, waiver, shownOptions }: Answer): Change => ({
  questionId,
  entryId,
  reply: { value, waiver, shownOptions, takenOver: true },
});

/** The same change, told to another office. The first office's file number means nothing there. */
export const answersForOffice = (source: AnswerIndex, office: string, file: LettersFile): Change[] => [
  ...listAnswers(source)
    .filter(({ questionId }) => questionId !== file.officeIn && questionId !== file.fileNumberIn)
    .map(copyOf),
  { questionId: file.officeIn, reply: { value: office, takenOver: true } },
];

/**
 * What makes a notice say the same as a corrected one, while it keeps its office and its numbers. One that was itself
 * edited later is left as it is.
 */
export function corrections(source: AnswerIndex, notice: AnswerIndex, file: LettersFile): Change[] {
  const own = [file.officeIn, ...file.references.map(({ questionId }) => questionId)];
  const shared = (answers: AnswerIndex) => listAnswers(answers).filter(({ questionId }) => !own.includes(questionId));
  const editedAt = (answers: AnswerIndex) => Math.max(...shared(answers).map(({ updatedAt }) => Date.parse(updatedAt)));
  if (editedAt(notice) > editedAt(source)) return [];
  const wanted = new Set(shared(source).map(keyOf));
  return [
    ...shared(notice)
      .filter((answer) => !wanted.has(keyOf(answer)))
      .map(({ questionId, entryId }) => ({ questionId, entryId })),
    ...shared(source).map(copyOf),
  ];
}
