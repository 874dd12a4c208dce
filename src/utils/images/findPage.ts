import type { Pixels, Quad } from '../../interfaces/scan';
import { areaOf, canBePage, fitted, inPicture, mapQuad, WHOLE } from './geometry';
import { isSheet, snapped } from './sheetEdges';
import { straighten } from './straighten';

/** scanic needs a canvas, which a worker lacks before iOS 16.4, so it gets a small picture on the main thread. */
const SEARCHED_PIXELS = 200_000;
const SMALLEST_AREA = 0.08;
/** Canny's thresholds: scanic's own choice, then ones for a faint edge, as on a light table or in a shadow. */
const ATTEMPTS = [{}, { lowThreshold: 15, highThreshold: 40 }];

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
    if (!canBePage(found) || areaOf(found) < SMALLEST_AREA) continue;
    const sheet = snapped(small, found);
    if (canBePage(sheet) && isSheet(small, sheet)) return sheet;
  }
  return undefined;
}
