import { APPLICANT } from '../../interfaces/condition';
import type { FilledPaper, NeededProof } from '../../interfaces/filledPaper';
import type { Interview } from '../../interfaces/interview';
import type { Translate } from '../../interfaces/ports';
import type { PrintJob, PrintPaper } from '../../interfaces/printing';
import { formatDate } from '../text/format';
import { givenName, scopeName } from '../text/wording';

export function printPaper(german: Translate, { key, paper, scope, boxes }: FilledPaper): PrintPaper {
  const whereToSign = german(`papers.${paper.id}.sign`, { defaultValue: '' });
  return { key, id: paper.id, title: paper.title, forName: scopeName(german, scope), whereToSign, boxes };
}

/** The boxes of the edition that will be filled. */
function boxesForBlank({ paper, boxes, boxesIn }: FilledPaper, blanks: PrintJob['blanks']): FilledPaper['boxes'] {
  const edition = blanks.find(({ record }) => record.id === paper.id)?.blank.edition;
  return boxesIn[edition ?? paper.edition] ?? boxes;
}

interface Application {
  interview: Interview;
  title: string;
  papers: FilledPaper[];
  proofs: NeededProof[];
  tickedProofs: readonly string[];
}

export function printJob(german: Translate, application: Application, blanks: PrintJob['blanks']): PrintJob {
  const { interview, title, papers, proofs, tickedProofs } = application;
  const applicant = interview.entries.get(APPLICANT);
  return {
    title,
    applicantName: applicant && givenName(applicant),
    date: formatDate(interview.today),
    papers: papers.map((copy) => printPaper(german, { ...copy, boxes: boxesForBlank(copy, blanks) })),
    proofs: proofs.map(({ key, id, scope }) => ({
      text: german(`proofs.${id}`),
      forName: scopeName(german, scope),
      ticked: tickedProofs.includes(key),
    })),
    blanks,
  };
}
