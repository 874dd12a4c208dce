import type { FilledPaper, NeededProof } from '../../interfaces/filledPaper';
import type { Translate } from '../../interfaces/ports';
import type { PrintJob, PrintPaper, PrintWords } from '../../interfaces/printing';
import { scopeName } from '../text/wording';
import { applicantName, applicationWords, letterhead, signersOf, type Addressing, type Answers } from './letterhead';

function printPaper(german: Translate, { key, paper, scope, boxes }: FilledPaper): PrintPaper {
  const whereToSign = german(`papers.${paper.id}.sign`, { defaultValue: '' });
  return {
    key,
    id: paper.id,
    title: paper.title,
    edition: paper.edition,
    forName: scopeName(german, scope),
    whereToSign,
    boxes,
  };
}

/** The boxes of the edition that will be filled. */
function boxesForBlank({ paper, boxes, boxesIn }: FilledPaper, blanks: PrintJob['blanks']): FilledPaper['boxes'] {
  const edition = blanks.find(({ record }) => record.id === paper.id)?.blank.edition;
  return boxesIn[edition ?? paper.edition] ?? boxes;
}

interface Additions extends Addressing {
  blanks: PrintJob['blanks'];
  tickedProofs?: readonly string[];
  /** By the proof's key. */
  proofFiles?: Record<string, Blob[]>;
}

export function printJob(
  application: Answers & { papers: FilledPaper[]; proofs: NeededProof[] },
  words: PrintWords,
  { blanks, tickedProofs = [], proofFiles = {}, officeAddress, signatures }: Additions,
): PrintJob {
  const { interview, german, papers, proofs } = application;
  const own = applicationWords(words, interview.template.id);
  return {
    title: own.subject,
    applicantName: applicantName(interview),
    head: letterhead({ interview, german }, words, own, officeAddress),
    request: own.request,
    signers: signersOf(interview, own, signatures),
    papers: papers.map((copy) => printPaper(german.t, { ...copy, boxes: boxesForBlank(copy, blanks) })),
    proofs: proofs.map(({ key, id, scope }) => ({
      text: german.t(`proofs.${id}`),
      forName: scopeName(german.t, scope),
      ticked: tickedProofs.includes(key),
      files: proofFiles[key] ?? [],
    })),
    blanks,
  };
}
