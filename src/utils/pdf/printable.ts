import fontkit, { type Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';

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
  embedIn(document: PDFDocument): Promise<PDFFont>;
}

export function typefaceOf(fontFile: Uint8Array): Typeface {
  const font = fontkit.create(fontFile) as Font;
  const hasGlyph = (character: string) =>
    character === '\n' || (LEFT_TO_RIGHT.test(character) && font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  return {
    canPrint: (text) => Array.from(tidy(text)).every(hasGlyph),
    embedIn(document) {
      // The font is parsed once for all documents.
      document.registerFontkit({ create: () => font });
      // A ligature would read back as other characters than were typed, and pdf-lib makes no use of positioning.
      const features = { liga: false, kern: false, mark: false, mkmk: false };
      return document.embedFont(fontFile, { subset: true, features });
    },
  };
}
