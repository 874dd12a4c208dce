import { weakMapMemoize } from 'reselect';
import type { Box, Paper } from '../../interfaces/paper';

const namedIn = (boxes: Box[]): string[] =>
  boxes.flatMap((box) => [box.edition ?? [], 'boxes' in box ? namedIn(box.boxes) : []].flat());

/** The editions, beside the current one, in which a paper has boxes of their own. */
export const otherEditions = weakMapMemoize(({ boxes, edition }: Paper): string[] =>
  [...new Set(namedIn(boxes))].filter((name) => name !== edition),
);

export const isInEdition = (box: Box, edition: string): boolean => (box.edition ?? edition) === edition;
