import { crc32, deflateSync } from 'node:zlib';

function chunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  const bytes = Buffer.alloc(body.length + 8);
  bytes.writeUInt32BE(data.length);
  body.copy(bytes, 4);
  bytes.writeUInt32BE(crc32(body), body.length + 4);
  return bytes;
}

/** A PNG whose pixel at x, y has the red, green, blue and alpha that `paint` gives. */
export function png(width, height, paint) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 6, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  const rows = Buffer.alloc(height * (1 + 4 * width));
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) rows.set(paint(x, y), y * (1 + 4 * width) + 1 + 4 * x);
  const parts = [chunk('IHDR', header), chunk('IDAT', deflateSync(rows, { level: 1 })), chunk('IEND', Buffer.alloc(0))];
  return new Uint8Array(Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), ...parts]));
}

export const signaturePng = png(400, 100, (x, y) => [
  20,
  30,
  120,
  Math.abs(y - 50 - 40 * Math.sin(x / 14)) < 9 ? 255 : 0,
]);

/** Grey noise, which no format can pack. */
export function noisePng(width, height, seed = 1) {
  return png(width, height, () => {
    seed = (seed * 48271) % 2147483647;
    return [seed & 255, (seed >> 8) & 255, (seed >> 16) & 255, 255];
  });
}
