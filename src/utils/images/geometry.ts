import type { PageEdits, Point, Quad, Size } from '../../interfaces/scan';

export const boxOf = (a: Point, b: Point): Quad => {
  const [left, right] = [Math.min(a.x, b.x), Math.max(a.x, b.x)];
  const [top, bottom] = [Math.min(a.y, b.y), Math.max(a.y, b.y)];
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
};

export const WHOLE = boxOf({ x: 0, y: 0 }, { x: 1, y: 1 });

export const mapQuad = ([a, b, c, d]: Quad, change: (point: Point, index: number) => Point): Quad => [
  change(a, 0),
  change(b, 1),
  change(c, 2),
  change(d, 3),
];

const withinOne = (share: number) => Math.min(1, Math.max(0, share));
export const inPicture = ({ x, y }: Point): Point => ({ x: withinOne(x), y: withinOne(y) });

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

const bend = (a: Point, b: Point, c: Point) => (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);

/** Convex, clockwise and no sliver. */
export const canBePage = ([a, b, c, d]: Quad): boolean =>
  Math.min(bend(a, b, c), bend(b, c, d), bend(c, d, a), bend(d, a, b)) > 0.005;

export const areaOf = ([a, b, c, d]: Quad): number => (bend(a, b, c) + bend(c, d, a)) / 2;

/** The page's corners in the picture, beginning with the one that ends up at the top left. */
export function turnedCorners({ corners, turns }: Pick<PageEdits, 'corners' | 'turns'>): Quad {
  const [a, b, c, d] = corners;
  return turns % 4 === 0 ? corners : turnedCorners({ corners: [d, a, b, c], turns: (turns % 4) - 1 });
}

/** Where a place on the straight page lies in the picture: the projective map of the unit square onto the corners. */
export function perspective([a, b, c, d]: Quad): (x: number, y: number) => Point {
  const [skewX, skewY] = [a.x - b.x + c.x - d.x, a.y - b.y + c.y - d.y];
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / determinant;
  const h = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / determinant;
  const [xx, xy] = [b.x * (1 + g) - a.x, d.x * (1 + h) - a.x];
  const [yx, yy] = [b.y * (1 + g) - a.y, d.y * (1 + h) - a.y];
  return (x, y) => {
    const depth = g * x + h * y + 1;
    return { x: (xx * x + xy * y + a.x) / depth, y: (yx * x + yy * y + a.y) / depth };
  };
}

/** By area, not by the longer side, so that a long receipt or screenshot stays legible. It never enlarges. */
export function fitted({ width, height }: Size, mostPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(mostPixels / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The size in pixels of what lies between the corners. */
export function sizeWithin(corners: Quad, { width, height }: Size): Size {
  const [a, b, c, d] = mapQuad(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
  return { width: (distance(a, b) + distance(d, c)) / 2, height: (distance(a, d) + distance(b, c)) / 2 };
}
