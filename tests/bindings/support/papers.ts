import { formIdsIn } from '../../../scripts/content/checkForm';
import { content, contentFiles } from '../../../scripts/content/diskContent';
import { isInEdition } from '../../../src/utils/papers/editions';
import { recordOf } from '../../pdf/support/forms';
import { evidenceFor } from './evidence';
import { slotsOf } from './slots';

const templates = await Promise.all(formIdsIn(contentFiles).map((id) => content.template(id)));
const papers = new Map(templates.flatMap((template) => template.papers).map((paper) => [paper.id, paper]));

export const boundPapers = [...papers.values()].filter(({ boxes }) => slotsOf(boxes).length > 0);

const boxesIn = (boxes, edition) =>
  boxes
    .filter((box) => isInEdition(box, edition))
    .map((box) => (box.boxes ? { ...box, boxes: boxesIn(box.boxes, edition) } : box));

/** A paper's boxes beside each piece of evidence. The first is the best: a file that was seen, if there is one. */
export const witnessesOf = (paper) =>
  evidenceFor(paper.id).map(({ edition, places }) => ({
    edition,
    places,
    boxes: boxesIn(paper.boxes, edition),
    record: recordOf(paper.id),
  }));
