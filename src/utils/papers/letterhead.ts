import type { SignerRole } from '../../interfaces/blank';
import { APPLICANT } from '../../interfaces/condition';
import type { Delivery } from '../../interfaces/delivery';
import type { Interview } from '../../interfaces/interview';
import type { Box } from '../../interfaces/paper';
import type { Wording } from '../../interfaces/ports';
import type { ApplicationWords, Letterhead, LetterText, PrintWords, Signer } from '../../interfaces/printing';
import { formatDate } from '../text/format';
import { givenName } from '../text/wording';
import { fillBoxes } from './fillBoxes';
import { needed } from './neededPapers';

export interface Answers {
  interview: Interview;
  german: Wording;
}

const LINES_OF_AN_ADDRESS = ['', ''];

export function applicationWords({ applications }: PrintWords, formId: string): ApplicationWords {
  const words = applications[formId];
  if (!words) throw new Error(`print.json has no application ${formId}`);
  return words;
}

/** Who signs beside the applicant. */
export const otherSigners = (interview: Interview, signers: ApplicationWords['signers'] = []): Signer[] =>
  needed(interview, signers).map(({ id, scope }) => ({
    role: id as SignerRole,
    name: givenName(scope) || undefined,
    declares: signers.find((signer) => signer.id === id)?.declares,
  }));

/** Sender, recipient, today's date and the applicant's references. */
export function letterhead(
  answers: Answers & { delivery: Delivery },
  words: PrintWords,
  references: Box[] = [],
  officeAddress: string[] = [],
): Letterhead {
  const { interview, german, delivery } = answers;
  const scope = interview.entries.get(APPLICANT) ?? interview.root;
  const filled = (boxes: Box[]) =>
    fillBoxes(
      { interview, german, edition: '', copyNumber: 1, isFinished: true, gaps: new Set() },
      scope,
      boxes,
    ).filter(({ value, gap }) => value || gap);
  const address = officeAddress.map((line) => line.trim()).filter(Boolean);
  return {
    sender: filled(words.sender).map(({ value, gap }) => (gap && value ? `${value} ________` : value)),
    recipient: address.length > 0 ? address : [delivery.office.addressee, ...LINES_OF_AN_ADDRESS],
    town: filled([words.town])[0]?.value,
    date: formatDate(interview.today),
    references: filled([...words.references, ...references]).map(({ caption, value }) => ({ caption, value })),
  };
}

/** The one page that secures the month. */
export function shortLetter(words: PrintWords, formId: string): LetterText {
  const { subject, request } = applicationWords(words, formId);
  return { title: words.files.letter, subject, paragraphs: [...request, ...words.letter.short], asksForReceipt: true };
}
