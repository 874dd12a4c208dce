const [START, END, SCAN, COMMENT] = [0xd8, 0xd9, 0xda, 0xfe];
/** JFIF and Adobe's segment say how the colours are stored. All other application segments are metadata. */
const isMetadata = (marker: number) => marker === COMMENT || (marker > 0xe0 && marker <= 0xef && marker !== 0xee);

export const isJpeg = (bytes: Uint8Array): boolean => bytes[0] === 0xff && bytes[1] === START;

/** Within a scan, 0xFF is followed by zero or a restart marker; anything else starts the next segment. */
function endOfScan(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1] ?? END;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

/** The same picture without place, time, camera, comments, thumbnails or anything appended to it. */
export function plainJpeg(bytes: Uint8Array): Uint8Array {
  const plain = new Uint8Array(bytes.length + 2);
  let length = 0;
  const keep = (part: ArrayLike<number>) => {
    plain.set(part, length);
    length += part.length;
  };
  keep([0xff, START]);
  for (let at = 2; bytes[at] === 0xff && bytes[at + 1] !== END;) {
    const [, marker = END, high = 0, low = 0] = bytes.subarray(at, at + 4);
    // A marker may be preceded by any number of 0xFF.
    const afterHeader = marker === 0xff ? at + 1 : at + 2 + high * 256 + low;
    const end = marker === SCAN ? endOfScan(bytes, afterHeader) : afterHeader;
    if (marker !== 0xff && !isMetadata(marker)) keep(bytes.subarray(at, end));
    at = end;
  }
  keep([0xff, END]);
  return plain.subarray(0, length);
}
