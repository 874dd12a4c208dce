import fontkit, { type Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { Measure } from './fitText';

// The font also has Hebrew, which would come out backwards.
const LEFT_TO_RIGHT = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\p{Script=Common}\p{Script=Inherited}]/u;

/** Composes accents, drops invisible characters, and leaves plain spaces and line feeds as the only white space. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu, '')
    .trim();
}

export interface Typeface {
  canPrint(text: string): boolean;
  /** The text with a line to write on for each word that cannot be printed. */
  printablePart(text: string): string;
  measure: Measure;
  embedIn(document: PDFDocument): Promise<PDFFont>;
}

export function typefaceOf(fontFile: Uint8Array): Typeface {
  const font = fontkit.create(fontFile) as Font;
  // fontkit remembers a glyph as it first met it. Met as a part of "ö", "o" would stand for no character in copied text.
  const glyphs = new Map(font.characterSet.map((code) => [String.fromCodePoint(code), font.glyphForCodePoint(code)]));
  const glyphsOf = (text: string) => Array.from(text, (character) => glyphs.get(character) ?? []).flat();
  // One glyph for each character: a ligature would read back as other characters, and pdf-lib uses no positioning.
  Object.assign(font, { layout: (text: string) => ({ glyphs: glyphsOf(text) }) });
  const hasGlyph = (character: string) =>
    character === '\n' || (LEFT_TO_RIGHT.test(character) && font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  const canPrint = (text: string) => Array.from(tidy(text)).every(hasGlyph);
  return {
    canPrint,
    printablePart: (text) => text.replace(/\S+/g, (word) => (canPrint(word) ? word : '_'.repeat(12))),
    measure: (text) => glyphsOf(text).reduce((sum, glyph) => sum + glyph.advanceWidth, 0) / font.unitsPerEm,
    embedIn(document) {
      // The font is parsed once for all documents.
      document.registerFontkit({ create: () => font });
      return document.embedFont(fontFile, { subset: true });
    },
  };
}
