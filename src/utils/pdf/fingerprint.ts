import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const checksum = (bytes: Uint8Array): string => bytesToHex(sha256(bytes));

export const normaliseName = (name: string): string => name.normalize('NFC').toLowerCase().replaceAll(' ', '_');

/**
 * Ignores case, spacing and punctuation. Tooltips that go with normalised names were recorded without the
 * column in front and the row number behind.
 */
export function tooltipFingerprint(tooltip: string, normalisedNames = false): string {
  const letters = tooltip
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  const recorded = normalisedNames ? letters.replace(/^personenziffer\d|\d+$/g, '') : letters;
  return checksum(utf8ToBytes(recorded)).slice(0, 8);
}
