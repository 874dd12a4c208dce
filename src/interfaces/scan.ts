export const LARGEST_PICTURE_MEGAPIXELS = 50;
export const LARGEST_PAGE_BYTES = 300_000;

/** In shares of a picture's width and height, from its top left. */
export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left. */
export type Quad = readonly [Point, Point, Point, Point];

export interface Size {
  width: number;
  height: number;
}

/** Shaped like `ImageData`. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** What makes a page of a picture. All places are in the picture, so a bar stays on its words when the page is turned or cut anew. */
export interface PageEdits {
  corners: Quad;
  /** Quarter turns, clockwise. */
  turns: number;
  bars: Quad[];
}

export type Flaw = 'dark' | 'blurred';

/** An upright JPEG without metadata. */
export interface ScannedPage extends Size {
  jpeg: Blob;
  flaw?: Flaw;
}

/** Why a photo or file gives no page. Each has its text under `scan.refusal`. */
export class ScanRefusal extends Error {
  constructor(
    readonly reason: 'tooManyPixels' | 'heic' | 'unreadable' | 'password' | 'denied' | 'noCamera',
    readonly limit?: number,
  ) {
    super(reason);
  }
}
