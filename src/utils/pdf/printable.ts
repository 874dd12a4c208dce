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
      document.registerFontkit(fontkit);
      // A ligature would read back as another character than was typed.
      return document.embedFont(fontFile, { subset: true, features: { liga: false } });
    },
  };
}
