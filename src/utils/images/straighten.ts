import type { Pixels, Quad, Size } from '../../interfaces/scan';
import { perspective } from './geometry';
import { mix } from './pixels';

/** Not scanic's `extractDocument`, which needs the DOM and so cannot run in a worker. */
export function straighten(picture: Pixels, corners: Quad, { width, height }: Size): Pixels {
  const place = perspective(corners);
  const source = picture.data;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0, out = 0; y < height; y++) {
    for (let x = 0; x < width; x++, out += 4) {
      const point = place((x + 0.5) / width, (y + 0.5) / height);
      const across = Math.max(0, point.x * picture.width - 0.5);
      const down = Math.max(0, point.y * picture.height - 0.5);
      const left = Math.floor(across);
      const top = Math.floor(down);
      const toRight = left + 1 < picture.width ? 4 : 0;
      const toBelow = top + 1 < picture.height ? picture.width * 4 : 0;
      for (let colour = 0; colour < 3; colour++) {
        const at = (top * picture.width + left) * 4 + colour;
        const upper = mix(source[at] ?? 0, source[at + toRight] ?? 0, across - left);
        const lower = mix(source[at + toBelow] ?? 0, source[at + toBelow + toRight] ?? 0, across - left);
        data[out + colour] = mix(upper, lower, down - top);
      }
    }
  }
  return { data, width, height };
}
