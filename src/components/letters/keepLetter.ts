import { v4 as uuid } from 'uuid';
import type { FormDraft } from '../../interfaces/draft';
import type { LetterKind, Received } from '../../interfaces/received';
import { userData } from '../../storage/appData';
import { senderById } from '../../storage/correspondence';
import { deadlineOf } from '../../utils/dates/deadline';
import { householdsOf } from '../../utils/household/households';
import { uniqueTitle } from '../../utils/text/draftTitle';
import { formatDate } from '../../utils/text/format';

interface Letter {
  kind: LetterKind;
  received: Received;
  awardEndsOn?: string;
  /** Empty for a new household. */
  householdId: string;
}

/** Stores a letter as a draft without answers, so that backup and deletion treat it like any other. Gives its id. */
export async function keepLetter({ kind, received, awardEndsOn, householdId }: Letter, kept?: FormDraft) {
  const { drafts } = userData.state.getState();
  const now = new Date().toISOString();
  const dueOn = deadlineOf(received);
  // In the letter's own words, so that it can be found in the pile.
  const title = uniqueTitle(
    [kind.words[0], senderById(received.sender)?.name, formatDate(received.date)].filter(Boolean).join(' · '),
    drafts.filter(({ id }) => id !== kept?.id).map((draft) => draft.title),
  );
  const details = { received, dueOn, awardEndsOn, title, updatedAt: now };
  if (kept) {
    await userData.updateDraft(kept.id, details);
    const begun = drafts.filter(({ replyTo, handedInOn }) => replyTo === kept.id && !handedInOn);
    for (const reply of begun) await userData.updateDraft(reply.id, { dueOn });
    return kept.id;
  }
  const id = uuid();
  const draft: FormDraft = {
    ...details,
    id,
    householdId: householdId || id,
    applicantName: householdsOf(drafts).find((one) => one.id === householdId)?.applicantName,
    templateId: 'received',
    templateVersion: 1,
    status: 'complete',
    progress: 100,
    currentQuestionId: null,
    createdAt: now,
  };
  await userData.addDrafts([{ draft, answers: [] }]);
  return id;
}
