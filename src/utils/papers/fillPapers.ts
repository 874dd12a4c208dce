import type { FilledBox, FilledPaper } from '../../interfaces/filledPaper';
import type { Interview } from '../../interfaces/interview';
import type { Paper } from '../../interfaces/paper';
import type { Wording } from '../../interfaces/ports';
import { missingSteps } from '../form/progress';
import { givenName } from '../text/wording';
import { fillBoxes } from './fillBoxes';
import { needed } from './neededPapers';

/** Every copy of every paper that the answers call for, with its boxes worked out. */
export function fillPapers(interview: Interview, papers: readonly Paper[], german: Wording): FilledPaper[] {
  // With every required question answered, a box that is still undecided rests on an optional one.
  const isComplete = missingSteps(interview.screens).length === 0;
  const settle = (box: FilledBox) => (isComplete && box.gap === 'missing' ? { ...box, gap: undefined } : box);

  return papers.flatMap((paper) =>
    needed(interview, [paper]).map(({ key, scope }, index) => {
      const copyNumber = index + 1;
      const boxes = fillBoxes({ interview, german, copyNumber }, scope, paper.boxes).map(settle);
      return { key, paper, scope, forName: givenName(scope) || undefined, copyNumber, boxes };
    }),
  );
}
