import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  decodePDFRawStream,
  parseContentStream,
  type ContentStreamOperand,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { checksum } from '../fingerprint';

export type Area = Record<'left' | 'bottom' | 'right' | 'top', number>;

/** A painted path with the number of its points, or a picture. */
export interface Drawing extends Area {
  points: number | 'picture';
}

export interface PageContent {
  /** The character codes of all text, whatever its font. */
  codes: string;
  drawings: Drawing[];
}

type Point = [number, number];
type Place = (point: Point) => Point;

const PAINTS = ['S', 's', 'f', 'F', 'f*', 'B', 'B*', 'b', 'b*'];
const DEEPEST_NESTING = 8;
const INLINE_PICTURE = /(^|\s)BI(?=\s*\/)/g;

const moved =
  (place: Place, [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[]): Place =>
  ([x, y]) =>
    place([a * x + c * y + e, b * x + d * y + f]);

const corners = ([x = 0, y = 0, width = 1, height = 1]: number[]): Point[] => [
  [x, y],
  [x + width, y],
  [x, y + height],
  [x + width, y + height],
];

const areaOf = (points: Point[]): Area =>
  points.reduce(
    ({ left, bottom, right, top }, [x, y]) => ({
      left: Math.min(left, x),
      bottom: Math.min(bottom, y),
      right: Math.max(right, x),
      top: Math.max(top, y),
    }),
    { left: Infinity, bottom: Infinity, right: -Infinity, top: -Infinity },
  );

function codesOf(operand: ContentStreamOperand): string {
  if (Array.isArray(operand)) return operand.map(codesOf).join('');
  return typeof operand === 'object' && 'bytes' in operand ? bytesToHex(operand.bytes as Uint8Array) : '';
}

/** The parser skips pictures that stand in the stream itself, so each is announced by an operator of its own. */
function operationsOf(streams: unknown[]) {
  const parts = streams.flatMap((stream) =>
    stream instanceof PDFRawStream ? [decodePDFRawStream(stream).decode()] : [],
  );
  const source = parts.map((bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')).join('\n');
  return parseContentStream(Uint8Array.from(source.replace(INLINE_PICTURE, '$1Do BI'), (byte) => byte.charCodeAt(0)));
}

function walk(streams: unknown[], resources: PDFDict | undefined, start: Place, found: PageContent, depth = 0): void {
  const saved: Place[] = [];
  let place = start;
  let path: Point[] = [];

  function draw(name: string) {
    const object = resources?.lookupMaybe(PDFName.of('XObject'), PDFDict)?.lookup(PDFName.of(name));
    const isForm = object instanceof PDFRawStream && object.dict.get(PDFName.of('Subtype')) === PDFName.of('Form');
    if (!isForm || depth === DEEPEST_NESTING) {
      found.drawings.push({ ...areaOf(corners([]).map(place)), points: 'picture' });
      return;
    }
    const matrix = object.dict.lookupMaybe(PDFName.of('Matrix'), PDFArray)?.asArray() ?? [];
    const numbers = matrix.map((entry) => object.dict.context.lookup(entry, PDFNumber).asNumber());
    const own = object.dict.lookupMaybe(PDFName.of('Resources'), PDFDict) ?? resources;
    walk([object], own, moved(place, numbers), found, depth + 1);
  }

  for (const { name, args } of operationsOf(streams)) {
    const numbers = args.filter((operand) => typeof operand === 'number');
    if (name === 'q') saved.push(place);
    else if (name === 'Q') place = saved.pop() ?? start;
    else if (name === 'cm') place = moved(place, numbers);
    else if (name === 're') path.push(...corners(numbers).map(place));
    else if (/^[mlcvy]$/.test(name)) path.push(place(numbers.slice(-2) as Point));
    else if (/^(Tj|TJ|'|")$/.test(name)) found.codes += codesOf(args);
    else if (name === 'Do') draw((args[0] as { value: string } | undefined)?.value ?? '');
    else if (name === 'n' || PAINTS.includes(name)) {
      if (name !== 'n' && path.length > 0) found.drawings.push({ ...areaOf(path), points: path.length });
      path = [];
    }
  }
}

/** What is part of the page itself, as opposed to its fields and comments. */
export function pageContent({ node, doc }: PDFPage): PageContent {
  const contents = node.Contents();
  const streams = contents instanceof PDFArray ? contents.asArray().map((one) => doc.context.lookup(one)) : [contents];
  const found: PageContent = { codes: '', drawings: [] };
  walk(streams, node.Resources(), (point) => point, found);
  return found;
}

/** Changes with any added letter, stroke or picture, but not with how a program spells the operators when it saves. */
export function pageFingerprint(page: PDFPage, { codes, drawings } = pageContent(page)): string {
  const { width, height } = page.getSize();
  const facts = [Math.round(width), Math.round(height), page.getRotation().angle, drawings.length, codes];
  return checksum(utf8ToBytes(facts.join(' '))).slice(0, 12);
}
