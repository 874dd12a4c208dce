import { APPLICANT } from '../../../../interfaces/condition';
import type { DatedReply, DraftEditor } from '../../../../interfaces/migration';
import { ageInMonths } from '../../../../utils/form/age';
import { splitValues } from '../../../../utils/form/items';
import { tick } from './ticks';

export const everyone = (draft: DraftEditor): string[] => [APPLICANT, ...draft.values('people')];

/** Format 1 did not ask whose a thing is while it could only be the applicant's. */
function appliesAlone(draft: DraftEditor): boolean {
  if (!draft.templateId.startsWith('jobcenter')) return draft.values('people').length === 0;
  const isYoung = (person: string) => !(ageInMonths(draft.value('birthDate', person) ?? '', draft.day) >= 25 * 12);
  return draft.values('people').every((person) => {
    const relation = draft.value('relation', person) ?? '';
    if (['child', 'partnersChild'].includes(relation)) return !isYoung(person);
    if (['spouse', 'registeredPartner', 'partner'].includes(relation)) return false;
    return !isYoung(APPLICANT) || !draft.values('people').some((one) => draft.value('relation', one) === 'parent');
  });
}

/** What the household said as a whole, as far as it can be told for each person. */
export interface Owners {
  owners: string[];
  /** Everybody else has said No. */
  isSettled: boolean;
  from: DatedReply | undefined;
}

/** The household's Yes or No to one option. Undefined if it was not asked. */
export function saidTo(reply: DatedReply | undefined, option: string): boolean | undefined {
  return reply && reply.shownOptions?.includes(option) !== false
    ? splitValues(reply.value).includes(option)
    : undefined;
}

/** A Yes that names nobody yet stands with the applicant, and is asked again if it could be someone else's. */
export function unnamed(draft: DraftEditor, said: boolean | undefined, from: DatedReply | undefined): Owners {
  return { owners: said ? [APPLICANT] : [], isSettled: said === false || (said === true && appliesAlone(draft)), from };
}

interface Move {
  list: string;
  /** The question that named each entry's person. Without one, the entries become the applicant's. */
  by?: string;
  to: string;
  /** The question that led to the list, and its option. */
  gate?: [DatedReply | undefined, string];
}

/** Moves the entries of a household's list into lists of their persons. A removed person's entries go. */
export function dealOut(draft: DraftEditor, { list, by, to, gate }: Move): Owners {
  const reply = draft.take(list);
  const entries = splitValues(reply?.value);
  const owners = new Set<string>();
  let isSettled = true;
  for (const entry of entries) {
    const named = by ? draft.take(by, entry)?.value : APPLICANT;
    const person = named ?? APPLICANT;
    const isPresent = everyone(draft).includes(person);
    isSettled &&= isPresent && (named !== undefined || appliesAlone(draft));
    if (!isPresent) continue;
    draft.set(to, person, { value: [...draft.values(to, person), entry].join(','), updatedAt: reply?.updatedAt });
    owners.add(person);
  }
  const said = gate ? saidTo(...gate) : reply && entries.length > 0;
  const from = gate?.[0] ?? reply;
  return said && entries.length > 0 ? { owners: [...owners], isSettled, from } : unnamed(draft, said, from);
}

export function tickOwners(draft: DraftEditor, questionId: string, option: string, found: Owners): void {
  for (const person of everyone(draft)) {
    const ticked = found.owners.includes(person) ? [option] : [];
    tick(draft, questionId, person, { ticked, settled: found.isSettled ? [option] : [], from: found.from });
  }
}

export function answerOwners(draft: DraftEditor, questionId: string, { owners, isSettled, from }: Owners): void {
  if (!isSettled) return;
  for (const person of everyone(draft)) {
    draft.set(questionId, person, { value: owners.includes(person) ? 'yes' : 'no', updatedAt: from?.updatedAt });
  }
}
