import type { Pixels } from '../../interfaces/scan';
import { mix, percentile } from './pixels';

const TILE = 40;
const SAMPLE_EVERY = 8;
/** More would turn a printed picture or a dark band into noise. */
const STRONGEST_GAIN = 3;

/** The paper's own brightness in one colour, around a corner of the tiles. */
function paperAt({ data, width, height }: Pixels, column: number, row: number, colour: number): number {
  const samples = [];
  for (let y = Math.max(0, (row - 1) * TILE); y < Math.min(height, (row + 1) * TILE); y += SAMPLE_EVERY) {
    for (let x = Math.max(0, (column - 1) * TILE); x < Math.min(width, (column + 1) * TILE); x += SAMPLE_EVERY) {
      samples.push(data[(y * width + x) * 4 + colour] ?? 0);
    }
  }
  return percentile(samples, 0.75);
}

/** Makes the paper white under a shadow or a yellow lamp, in place. It only brightens, so ink and stamps keep their contrast. */
export function evenLight(page: Pixels): void {
  const { data, width, height } = page;
  const columns = Math.ceil(width / TILE) + 1;
  for (let colour = 0; colour < 3; colour++) {
    const gains = Float32Array.from({ length: columns * (Math.ceil(height / TILE) + 1) }, (_, index) =>
      Math.min(STRONGEST_GAIN, 255 / paperAt(page, index % columns, Math.floor(index / columns), colour)),
    );
    for (let y = 0; y < height; y++) {
      const down = (y % TILE) / TILE;
      for (let start = 0, tile = Math.floor(y / TILE) * columns; start < width; start += TILE, tile++) {
        const left = mix(gains[tile] ?? 1, gains[tile + columns] ?? 1, down);
        const right = mix(gains[tile + 1] ?? 1, gains[tile + columns + 1] ?? 1, down);
        for (let x = start; x < Math.min(width, start + TILE); x++) {
          const at = (y * width + x) * 4 + colour;
          data[at] = (data[at] ?? 0) * mix(left, right, (x - start) / TILE);
        }
      }
    }
  }
}
