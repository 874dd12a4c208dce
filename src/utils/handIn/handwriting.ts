import type { PrintJob } from '../../interfaces/printing';

const OTHER_SCRIPT = /[^\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{Script=Common}\p{Script=Inherited}]/u;
const LINE_TO_WRITE_ON = /_{8}/;

/** In a script that the papers' font lacks, such as Arabic. Known without loading the font. */
export const isUnprintable = (text: string): boolean => OTHER_SCRIPT.test(text);

/** The pages leave something to be written by hand, which nobody can do in a file. */
export function needsHandwriting({ head, letter, papers }: PrintJob): boolean {
  const boxes = papers.flatMap((paper) => paper.boxes);
  const texts = [...head.sender, ...(letter?.paragraphs ?? []), ...boxes.map(({ value }) => value)];
  return (
    head.sender[0] === '' ||
    boxes.some(({ gap }) => gap === 'onPaper') ||
    texts.some((text) => isUnprintable(text) || LINE_TO_WRITE_ON.test(text))
  );
}
