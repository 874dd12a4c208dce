import type { PDFPage } from '@cantoo/pdf-lib';
import type { Signer } from '../../../interfaces/printing';
import { MM, type PageWriter } from './pageWriter';

const ROOM = { width: 85 * MM, height: 42 };
const PADDING = 2;
export const SIGNATURE_HEIGHT = ROOM.height + 20;

type Box = Record<'x' | 'y' | 'width' | 'height', number>;

/** As large as the box allows, in its own proportions. */
export async function drawSignature(page: PDFPage, png: Uint8Array, { x, y, width, height }: Box): Promise<void> {
  const image = await page.doc.embedPng(png);
  const size = image.scaleToFit(width - 4 * PADDING, height - 2 * PADDING);
  page.drawImage(image, { x: x + 2 * PADDING, y: y + (height - size.height) / 2, ...size });
}

/** A line for each signer, with the drawing on it if there is one. */
export async function writeSignatures(writer: PageWriter, signers: Signer[], date: string): Promise<void> {
  const { words, typeface } = writer.printout.press;
  for (const { role, name, png } of signers) {
    writer.reserve(SIGNATURE_HEIGHT);
    writer.skip(ROOM.height);
    if (png) await drawSignature(writer.page, png, { ...writer.corner, ...ROOM });
    writer.rule(1, 0, ROOM.width);
    const who = name && typeface.canPrint(name) ? name : words.signers[role];
    writer.write({ text: `${words.letter.signature}: ${who}${png ? `, ${date}` : ''}`, size: 9, muted: true });
  }
}
