import type { Flaw, Pixels } from '../../interfaces/scan';
import { brightness, percentile } from './pixels';

const TILE = 32;
const DARKEST_PAPER = 80;
/** A tile with less contrast than this share of its brightness holds no print. */
const LEAST_INK = 0.25;
/** Sharp print goes from paper to ink within two pixels. This is the share of that way below which small print smears. */
const LEAST_SHARPNESS = 0.55;

function measureTile(page: Pixels, left: number, top: number) {
  let [darkest, brightest, across, down] = [255, 0, 0, 0];
  for (let y = top; y < top + TILE; y++) {
    for (let x = left; x < left + TILE; x++) {
      const here = brightness(page, x, y);
      darkest = Math.min(darkest, here);
      brightest = Math.max(brightest, here);
      across = Math.max(across, Math.abs(here - brightness(page, x + 2, y)));
      down = Math.max(down, Math.abs(here - brightness(page, x, y + 2)));
    }
  }
  // The weaker direction counts, since a shaking hand smears only one.
  return { brightest, contrast: brightest - darkest, step: Math.min(across, down) };
}

export function flawOf(page: Pixels): Flaw | undefined {
  const tiles = [];
  for (let top = TILE; top < page.height - 2 * TILE; top += TILE) {
    for (let left = TILE; left < page.width - 2 * TILE; left += TILE) tiles.push(measureTile(page, left, top));
  }
  if (tiles.length === 0) return 'blurred';
  const paper = tiles.map(({ brightest }) => brightest);
  if (percentile(paper, 0.75) < DARKEST_PAPER) return 'dark';
  const printed = tiles.filter(({ contrast, brightest }) => contrast > brightest * LEAST_INK);
  const sharpness = printed.map(({ step, contrast }) => step / contrast);
  return percentile(sharpness, 0.7) < LEAST_SHARPNESS ? 'blurred' : undefined;
}
