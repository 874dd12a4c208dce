import type { Pixels, Quad } from '../../interfaces/scan';
import { inPicture, perspective } from './geometry';
import { brightness, mix, percentile } from './pixels';

// Distances are in shares of the page.
const BESIDE_EDGE = 0.025;
const STEP = 0.004;
const SEARCHED = Array.from({ length: 25 }, (_, index) => (index - 12) * STEP);
const PLACES = Array.from({ length: 24 }, (_, index) => (index + 0.5) / 24);
const LEAST_CONTRAST = 6;

/** The brightness at a place along a side, and some way inward from it. */
type Side = (along: number, inward: number) => number;

function sidesOf(picture: Pixels, corners: Quad): Record<'top' | 'bottom' | 'left' | 'right', Side> {
  const place = perspective(corners);
  const at = (x: number, y: number) => {
    const point = inPicture(place(x, y));
    return brightness(picture, Math.round(point.x * (picture.width - 1)), Math.round(point.y * (picture.height - 1)));
  };
  return {
    top: (along, inward) => at(along, inward),
    bottom: (along, inward) => at(along, 1 - inward),
    left: (along, inward) => at(inward, along),
    right: (along, inward) => at(1 - inward, along),
  };
}

/** Whether each side has paper within and something darker without. A table printed on the page has not, and must not be cut out. */
export const isSheet = (picture: Pixels, corners: Quad): boolean =>
  Object.values(sidesOf(picture, corners)).every((side) => {
    const contrasts = PLACES.map((along) => side(along, BESIDE_EDGE) - side(along, -BESIDE_EDGE));
    return percentile(contrasts, 0.25) >= LEAST_CONTRAST;
  });

/** How far inward the paper begins at each end of a side: a line through the medians of its two halves. */
function paperEdge(side: Side): [number, number] {
  const edges = PLACES.map((along) => {
    const rises = SEARCHED.map((inward) => side(along, inward + STEP) - side(along, inward - STEP));
    const steepest = Math.max(...rises);
    // The outermost of the steep rises, since print within rises to paper just as steeply.
    return (SEARCHED[rises.findIndex((rise) => rise >= steepest * 0.7)] ?? 0) + STEP;
  });
  const half = PLACES.length / 2;
  const [first, second] = [percentile(edges.slice(0, half), 0.5), percentile(edges.slice(half), 0.5)];
  return [mix(first, second, -0.5), mix(first, second, 1.5)];
}

/** scanic traces the outside of an edge and of what touches it, which would leave a rim of table around the page. */
export function snapped(picture: Pixels, corners: Quad): Quad {
  const sides = sidesOf(picture, corners);
  const [top, bottom] = [paperEdge(sides.top), paperEdge(sides.bottom)];
  const [left, right] = [paperEdge(sides.left), paperEdge(sides.right)];
  const place = perspective(corners);
  return [
    inPicture(place(left[0], top[0])),
    inPicture(place(1 - right[0], top[1])),
    inPicture(place(1 - right[1], 1 - bottom[1])),
    inPicture(place(left[1], 1 - bottom[0])),
  ];
}
