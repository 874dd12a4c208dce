import type { SignerRole } from '../../interfaces/blank';
import type { Delivery } from '../../interfaces/delivery';
import type { FilledPaper, NeededProof } from '../../interfaces/filledPaper';
import type { Translate } from '../../interfaces/ports';
import type { ApplicationWords, LetterText, PrintJob, PrintPaper, PrintWords } from '../../interfaces/printing';
import { formatDate } from '../text/format';
import { applicantName, scopeName } from '../text/wording';
import { applicationWords, letterhead, otherSigners, type Answers } from './letterhead';

function printPaper(german: Translate, { key, paper, scope, boxes }: FilledPaper): PrintPaper {
  const isOwn = paper.evidence === 'own';
  const whereToSign = isOwn ? '' : german(`papers.${paper.id}.sign`, { defaultValue: '' });
  return {
    key,
    id: paper.id,
    title: paper.title,
    edition: isOwn ? '' : paper.edition,
    isOwn,
    forName: scopeName(german, scope),
    whereToSign,
    boxes,
  };
}

/** The boxes of the edition that will be filled, and the office's address if the blank asks for it. */
function boxesForBlank(
  { paper, boxes, boxesIn }: FilledPaper,
  blanks: PrintJob['blanks'],
  recipient: string[],
): FilledPaper['boxes'] {
  const source = blanks.find(({ record }) => record.id === paper.id);
  const own = boxesIn[source?.blank.edition ?? paper.edition] ?? boxes;
  const field = source?.record.recipientField;
  const value = recipient.filter(Boolean).join(', ');
  return field ? [{ item: '', caption: '', value, writes: [{ field, text: value }] }, ...own] : own;
}

/** What is handed in: papers, or a letter in their place. */
export interface Contents extends Answers {
  delivery: Delivery;
  papers: FilledPaper[];
  proofs: NeededProof[];
  letter?: LetterText;
  /** For proofs that follow: the day on which the application or letter went. */
  followsOn?: string;
  /** The day on which a short letter went. The office has to hear of it, since it decides the first month. */
  announcedOn?: string;
}

export type Drawings = Partial<Record<SignerRole, Uint8Array>>;

/** What the user adds to the answers when handing in. */
export interface Additions {
  blanks?: PrintJob['blanks'];
  tickedProofs?: readonly string[];
  /** By the proof's key. */
  proofFiles?: Record<string, Blob[]>;
  /** The office's name and address, line by line. */
  officeAddress?: string[];
  signatures?: Drawings;
}

export function printJob(
  contents: Contents,
  words: PrintWords,
  { blanks: held = [], tickedProofs = [], proofFiles = {}, officeAddress, signatures = {} }: Additions,
): PrintJob {
  const { interview, german, delivery, papers, proofs, letter, followsOn, announcedOn } = contents;
  const blanks = held.filter(
    ({ record }) => !papers.some(({ paper }) => paper.id === record.id && paper.evidence === 'own'),
  );
  const own: ApplicationWords = letter
    ? { subject: letter.title, request: [] }
    : applicationWords(words, interview.template.id);
  const head = letterhead(contents, words, own.references, officeAddress);
  const follows = letter ? words.cover.afterLetter : words.cover;
  const dated = (caption: string, day?: string) => (day ? [{ caption, value: formatDate(day) }] : []);
  const earlier = [...dated(words.cover.announcedOn, announcedOn), ...dated(follows.handedInOn, followsOn)];
  const name = applicantName(interview) ?? (letter && head.sender[0]);
  const others = letter?.signers ?? otherSigners(interview, own.signers);
  return {
    title: own.subject,
    applicantName: name,
    head: { ...head, references: [...head.references, ...(letter?.references ?? []), ...earlier] },
    request: own.request,
    coverIntro: followsOn ? follows.laterIntro : own.coverIntro,
    // Where the law asks for ink, no drawing is passed on.
    signers: [{ role: 'applicant' as const, name }, ...others].map((signer) => ({
      ...signer,
      png: delivery.signature === 'drawn' ? signatures[signer.role] : undefined,
    })),
    letter:
      letter && !followsOn
        ? { subject: letter.subject, paragraphs: letter.paragraphs, asksForReceipt: letter.asksForReceipt }
        : undefined,
    papers: papers.map((copy) => printPaper(german.t, { ...copy, boxes: boxesForBlank(copy, blanks, head.recipient) })),
    proofs: proofs.map(({ key, id, scope }) => ({
      text: words.proofNames[id] ?? german.t(`proofs.${id}`),
      forName: scopeName(german.t, scope),
      ticked: tickedProofs.includes(key),
      files: proofFiles[key] ?? [],
    })),
    blanks,
  };
}
