import dayjs from 'dayjs';
import type { Catalog } from '../../interfaces/catalog';
import type { FormDraft } from '../../interfaces/draft';
import type { Correspondence } from '../../interfaces/received';

/** Home's notice appears with the first reminder. */
const NOTICE_WEEKS = 6;

export type EndingDraft = FormDraft & { awardEndsOn: string };

/** The drafts, and the content that says what renews what and who decides on it. */
export interface Applications extends Pick<Correspondence, 'senders' | 'lapsing' | 'awaited' | 'deciding'> {
  drafts: readonly FormDraft[];
  forms: Catalog['forms'];
}

/** The form that renews the award which an application or a received letter notes. */
export function renewingForm({ templateId, received }: FormDraft, { forms, senders }: Applications) {
  const formId = received ? senders.find(({ id }) => id === received.sender)?.forms[0] : templateId;
  return forms.find(({ id }) => id === formId)?.renewsWith;
}

const isLater = (day: string | undefined, than: string | undefined) => !day || !than || day > than;

/** The household's later application for the time after a draft's award: one that was handed in, else the latest. */
export function renewalOf(draft: FormDraft, all: Applications): FormDraft | undefined {
  const renewsWith = renewingForm(draft, all);
  const renewals = all.drafts
    .filter(
      ({ id, householdId, templateId }) =>
        id !== draft.id && householdId === draft.householdId && templateId === renewsWith,
    )
    .filter(
      ({ createdAt, handedInOn, awardEndsOn }) =>
        createdAt >= draft.createdAt &&
        isLater(handedInOn, draft.handedInOn ?? draft.received?.date) &&
        isLater(awardEndsOn, draft.awardEndsOn),
    )
    .reverse();
  return renewals.find((renewal) => renewal.handedInOn ?? renewal.awardEndsOn) ?? renewals[0];
}

/** Whether a letter from the same office has granted the money for longer. */
function isExtended({ householdId, templateId, received, awardEndsOn = '' }: FormDraft, all: Applications): boolean {
  const senderId = received?.sender ?? all.senders.find(({ forms }) => forms.includes(templateId))?.id;
  return all.drafts.some(
    (other) =>
      other.householdId === householdId &&
      other.received?.sender !== undefined &&
      other.received.sender === senderId &&
      (other.awardEndsOn ?? '') > awardEndsOn,
  );
}

/** Whether the end of a draft's award still calls for action. */
export function isPending(draft: FormDraft, all: Applications): draft is EndingDraft {
  if (!draft.awardEndsOn || draft.awardEndsOn === draft.settledEnd || isExtended(draft, all)) return false;
  const renewal = renewalOf(draft, all);
  return !renewal?.handedInOn && !renewal?.awardEndsOn;
}

/** The drafts whose award ends within six weeks or has ended, most urgent first. */
export function dueDrafts(all: Applications, today: string): EndingDraft[] {
  const horizon = dayjs(today).add(NOTICE_WEEKS, 'week').format('YYYY-MM-DD');
  return all.drafts
    .filter((draft) => isPending(draft, all))
    .filter((draft) => draft.awardEndsOn <= horizon)
    .sort((a, b) => a.awardEndsOn.localeCompare(b.awardEndsOn));
}
