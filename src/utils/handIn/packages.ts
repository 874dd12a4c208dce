import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { DeliveryRoute } from '../../interfaces/delivery';
import type { Answer } from '../../interfaces/draft';
import type { AnswerIndex } from '../../interfaces/interview';
import type { Output, PrintJob, PrintWords } from '../../interfaces/printing';
import { listAnswers } from '../form/answers';
import { coverIntroOf } from '../papers/coverIntro';

export const OUTPUT_FOR: Record<DeliveryRoute['carries'], Output> = {
  files: 'forSending',
  mail: 'forSending',
  paper: 'forPrinting',
  speech: 'forPrinting',
  answers: 'forOnlineForm',
};

export const needsPrinter = ({ carries }: DeliveryRoute): boolean => carries === 'paper';

/** Most users have no printer, so the safest route that needs none is chosen at first. */
export function chosenRoute(routes: DeliveryRoute[], id: string | undefined): DeliveryRoute {
  const route = routes.find((one) => one.id === id) ?? routes.find((one) => !needsPrinter(one)) ?? routes[0];
  if (!route) throw new Error('No route leads to this office.');
  return route;
}

const digest = (bytes: Uint8Array): string => bytesToHex(sha256(bytes)).slice(0, 32);

/** Changes with every change to an answer, also when it is changed back. */
export function answersStamp(answers: AnswerIndex): string {
  const stampOf = (parts: (answer: Answer) => unknown[]) => {
    const lines = listAnswers(answers).map((one) => JSON.stringify([one.entryId, one.questionId, ...parts(one)]));
    return digest(utf8ToBytes(lines.sort().join()));
  };
  return `${stampOf(({ value, waiver }) => [value, waiver])}-${stampOf(({ updatedAt }) => [updatedAt])}`;
}

/** Whether the answers of two stamps say the same, whenever they were given. */
export const saySame = (stamp: string, other: string): boolean => stamp.split('-')[0] === other.split('-')[0];

/** Equal for two jobs whose packages differ at most in their date and their signatures. */
export function contentStamp({ head, signers, proofs, blanks, ...rest }: PrintJob): string {
  const content = [
    rest,
    { ...head, date: '' },
    signers.map(({ role, name }) => [role, name]),
    proofs.map(({ files, ...proof }) => [proof, files.map(({ size }) => size)]),
    blanks.map(({ blank }) => [blank.paperId, blank.edition]),
  ];
  return digest(utf8ToBytes(JSON.stringify(content)));
}

/** Empty if nobody has signed. */
export const signatureStamp = ({ signers }: PrintJob): string =>
  signers.flatMap(({ png }) => (png ? digest(png) : [])).join('');

export const goesOnPaper = ({ carries }: DeliveryRoute): boolean => OUTPUT_FOR[carries] === 'forPrinting';

/** Whether each proof of a job goes along on this route. One that the user has on paper cannot be uploaded. */
export const enclosedProofs = ({ proofs }: PrintJob, route: DeliveryRoute): boolean[] =>
  proofs.map(({ files, ticked }) => files.length > 0 || (ticked && goesOnPaper(route)));

/** The editable forms and the answer sheet come without proofs. */
export const holdsProofs = (output: Output): boolean => Object.values(OUTPUT_FOR).includes(output);

export interface Mail {
  subject: string;
  text: string;
}

/** Offices sort mail by the numbers in its subject, and may take a message without text for spam. */
export function mailFor(job: PrintJob, words: PrintWords): Mail {
  const { title, head, applicantName, letter } = job;
  const references = head.references.filter(({ value }) => value).map(({ caption, value }) => `${caption}: ${value}`);
  const cover = coverIntroOf(job, words);
  const { greeting, closing } = words.letter;
  return {
    subject: [letter?.subject ?? title, applicantName, ...references].filter(Boolean).join(', ').replace(/\s+/g, ' '),
    text: [greeting, ...(letter?.paragraphs ?? [cover]), closing, head.sender.join('\n')].join('\n\n'),
  };
}

/** The user adds the recipient: offices' addresses are not known. */
export const mailtoUrl = ({ subject, text }: Mail): string =>
  `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text.replace(/\n/g, '\r\n'))}`;
