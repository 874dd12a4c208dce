import type { Pixels, Quad } from '../../interfaces/scan';
import { areaOf, boxOf, canBePage, fitted, inPicture, mapQuad, perspective, WHOLE } from './geometry';
import { brightness, percentile } from './pixels';
import { straighten } from './straighten';

/** scanic needs a canvas, which a worker lacks before iOS 16.4, so it gets a small picture on the main thread. */
const SEARCHED_PIXELS = 200_000;
const SMALLEST_AREA = 0.08;
/** How far from an edge, in shares of the page, paper and table are compared. */
const BESIDE_EDGE = 0.025;
const LEAST_CONTRAST = 6;
/** scanic traces the outside of an edge, which would leave a rim of table around the page. */
const RIM = 0.009;
/** Canny's thresholds: scanic's own choice, then ones for a faint edge, as on a light table or in a shadow. */
const ATTEMPTS = [{}, { lowThreshold: 15, highThreshold: 40 }];

/** Whether each side has paper within and something darker without. A table printed on the page has not, and must not be cut out. */
function isSheet(picture: Pixels, corners: Quad): boolean {
  const place = perspective(corners);
  const at = (x: number, y: number) => {
    const point = inPicture(place(x, y));
    return brightness(picture, Math.round(point.x * (picture.width - 1)), Math.round(point.y * (picture.height - 1)));
  };
  const sides: ((along: number, inward: number) => number)[] = [
    (along, inward) => at(along, inward),
    (along, inward) => at(along, 1 - inward),
    (along, inward) => at(inward, along),
    (along, inward) => at(1 - inward, along),
  ];
  const places = Array.from({ length: 24 }, (_, index) => (index + 0.5) / 24);
  return sides.every((side) => {
    const contrasts = places.map((along) => side(along, BESIDE_EDGE) - side(along, -BESIDE_EDGE));
    return percentile(contrasts, 0.25) >= LEAST_CONTRAST;
  });
}

function withoutRim(corners: Quad): Quad {
  const place = perspective(corners);
  return mapQuad(boxOf({ x: RIM, y: RIM }, { x: 1 - RIM, y: 1 - RIM }), ({ x, y }) => place(x, y));
}

/** The corners of the sheet in a photo. In doubt there are none, since a wrong cut loses words. */
export async function findPage(picture: Pixels): Promise<Quad | undefined> {
  const { scanDocument } = await import('scanic');
  const small = straighten(picture, WHOLE, fitted(picture, SEARCHED_PIXELS));
  const { data, width, height } = small;
  for (const thresholds of ATTEMPTS) {
    // Its other detector would be fetched from a third party.
    const { corners } = await scanDocument(new ImageData(data, width, height), {
      detector: 'classical',
      ...thresholds,
    });
    if (!corners) continue;
    const found = mapQuad([corners.topLeft, corners.topRight, corners.bottomRight, corners.bottomLeft], ({ x, y }) =>
      inPicture({ x: (x + 0.5) / width, y: (y + 0.5) / height }),
    );
    if (canBePage(found) && areaOf(found) >= SMALLEST_AREA && isSheet(small, found)) return withoutRim(found);
  }
  return undefined;
}
