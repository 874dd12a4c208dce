import type { FilledPaper } from '../../interfaces/filledPaper';
import type { Interview } from '../../interfaces/interview';
import type { Paper } from '../../interfaces/paper';
import type { Wording } from '../../interfaces/ports';
import { missingSteps } from '../form/progress';
import { givenName } from '../text/wording';
import { otherEditions } from './editions';
import { fillBoxes } from './fillBoxes';
import { needed } from './neededPapers';
import { paperHere } from './paperHere';

/** Every copy of every paper that the answers call for, with its boxes worked out. */
export function fillPapers(interview: Interview, papers: readonly Paper[], german: Wording): FilledPaper[] {
  const isFinished = missingSteps(interview.screens).length === 0;
  return papers
    .map((paper) => paperHere(interview, paper))
    .flatMap((paper) =>
      needed(interview, [paper]).map(({ key, scope }, index) => {
        const copyNumber = index + 1;
        const fill = (edition: string) =>
          fillBoxes({ interview, german, copyNumber, edition, isFinished, gaps: new Set() }, scope, paper.boxes);
        const boxes = fill(paper.edition);
        const boxesIn = Object.fromEntries(otherEditions(paper).map((edition) => [edition, fill(edition)]));
        return { key, paper, scope, forName: givenName(scope) || undefined, copyNumber, boxes, boxesIn };
      }),
    );
}
