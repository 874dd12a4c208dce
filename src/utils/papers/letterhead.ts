import { APPLICANT } from '../../interfaces/condition';
import type { Interview } from '../../interfaces/interview';
import type { Box } from '../../interfaces/paper';
import type { Wording } from '../../interfaces/ports';
import type { SignerRole } from '../../interfaces/blank';
import type { ApplicationWords, Letter, Letterhead, PrintWords, Signer } from '../../interfaces/printing';
import { formatDate } from '../text/format';
import { givenName } from '../text/wording';
import { fillBoxes } from './fillBoxes';
import { needed } from './neededPapers';

export interface Answers {
  interview: Interview;
  german: Wording;
}

/** What the user adds to the answers when handing in. */
export interface Addressing {
  /** The office's name and address, line by line. */
  officeAddress?: string[];
  signatures?: Partial<Record<SignerRole, Uint8Array>>;
}

const LINES_OF_AN_ADDRESS = ['', ''];

export function applicationWords({ applications }: PrintWords, formId: string): ApplicationWords {
  const words = applications[formId];
  if (!words) throw new Error(`print.json has no application ${formId}`);
  return words;
}

export function applicantName(interview: Interview): string | undefined {
  const applicant = interview.entries.get(APPLICANT);
  return (applicant && givenName(applicant)) || undefined;
}

/** Who signs, the applicant first. Where the law asks for ink, no drawing is passed on. */
export function signersOf(
  interview: Interview,
  own: ApplicationWords,
  drawings: Addressing['signatures'] = {},
): Signer[] {
  const others = needed(interview, own.signers ?? []).map(({ id, scope }) => ({
    role: id as SignerRole,
    name: givenName(scope) || undefined,
    declares: own.signers?.find((signer) => signer.id === id)?.declares,
  }));
  return [{ role: 'applicant' as const, name: applicantName(interview) }, ...others].map((signer) => ({
    ...signer,
    png: own.signature === 'drawn' ? drawings[signer.role] : undefined,
  }));
}

/** Sender, recipient, today's date and the applicant's references, for any letter to the office of this application. */
export function letterhead(
  answers: Answers,
  words: PrintWords,
  own: ApplicationWords,
  officeAddress?: string[],
): Letterhead {
  const { interview } = answers;
  const scope = interview.entries.get(APPLICANT) ?? interview.root;
  const filled = (boxes: Box[]) =>
    fillBoxes({ ...answers, edition: '', copyNumber: 1, isFinished: true, gaps: new Set() }, scope, boxes).filter(
      ({ value, gap }) => value || gap,
    );
  const address = officeAddress?.map((line) => line.trim()).filter(Boolean) ?? [];
  return {
    sender: filled(words.sender).map(({ value, gap }) => (gap && value ? `${value} ________` : value)),
    recipient: address.length > 0 ? address : [own.office, ...LINES_OF_AN_ADDRESS],
    date: formatDate(interview.today),
    references: filled([...words.references, ...(own.references ?? [])]).map(({ caption, value }) => ({
      caption,
      value,
    })),
  };
}

/** The one page that secures the month, from the applicant's name, birth date and address. */
export function shortLetter(answers: Answers, words: PrintWords, formId: string, added: Addressing = {}): Letter {
  const own = applicationWords(words, formId);
  const head = letterhead(answers, words, own, added.officeAddress);
  return {
    ...head,
    subject: own.subject,
    paragraphs: [...own.request, ...words.letter.short],
    signers: signersOf(answers.interview, { ...own, signers: [] }, added.signatures).map((signer) => ({
      ...signer,
      name: head.sender[0],
    })),
    asksForReceipt: true,
  };
}
