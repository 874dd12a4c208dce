import { PDFName, PDFTextField, type PDFDocument } from '@cantoo/pdf-lib';
import type { BlankRecord, Edition } from '../../interfaces/blank';
import type { Blank, PrintedText, Refusal } from '../../interfaces/printing';
import { emptyForm } from './emptyForm';
import { checksum } from './fingerprint';
import { openForm, pageFinder, save } from './formFields';
import { matchFields } from './matchFields';
import { OWN_PAGE_MARK } from './pageWriter';

export type ReadText = (bytes: Uint8Array) => Promise<PrintedText[]>;

interface Identity {
  record: BlankRecord;
  /** Set if the edition's field names are known. */
  edition?: Edition;
  editionName?: string;
}

const SHARE_OF_NAMES_IN_SAME_PAPER = 0.5;
const MARKER_RANGE = 2048;

const ascii = (bytes: Uint8Array) => String.fromCharCode(...bytes);
const squeeze = (text: string) => text.replace(/\s/g, '').replace(/\p{Pd}/gu, '-');

function byChecksum(bytes: Uint8Array, records: BlankRecord[]): Identity | undefined {
  const sum = checksum(bytes);
  for (const record of records) {
    const edition = record.editions.find(({ sha256 }) => sum.startsWith(sha256));
    if (edition) return { record, edition, editionName: edition.name };
  }
  return undefined;
}

function byPrintedLine(printed: PrintedText[], records: BlankRecord[]): Identity | undefined {
  const text = squeeze(printed.map((run) => run.text).join(''));
  for (const record of records) {
    const edition = record.editions.find(({ line }) => text.includes(squeeze(line)));
    if (edition) return { record, edition, editionName: edition.name };
    const afterPrefix = record.linePrefix ? text.split(squeeze(record.linePrefix)).slice(1) : [];
    const editionName = afterPrefix.map((rest) => /^\d\d(\/\d{4}|\.\d\d)/.exec(rest)?.[0]).find(Boolean);
    if (editionName) return { record, editionName };
  }
  return undefined;
}

function byFields(document: PDFDocument, records: BlankRecord[]): Identity | undefined {
  const [best] = records
    .map((record) => ({ record, share: matchFields(document, record, undefined).shareOfNames }))
    .sort((a, b) => b.share - a.share);
  return best && best.share >= SHARE_OF_NAMES_IN_SAME_PAPER ? { record: best.record } : undefined;
}

function isOutdated({ record, editionName = '' }: Identity): boolean {
  const [month, year] = editionName.split('/');
  return Boolean(year && month && record.outdatedBefore && `${year}-${month}` < record.outdatedBefore);
}

/** Added pages, and text that a viewer has set on the page over a box, would survive emptying the fields. */
function isWrittenOn(document: PDFDocument, { record, edition }: Identity, printed: PrintedText[]): boolean {
  const pages = document.getPages();
  if (pages.length > (edition?.pages ?? Infinity)) return true;
  if (pages.some(({ node }) => node.has(PDFName.of(OWN_PAGE_MARK)))) return true;
  // Only of the forms with an edition line is it known that they print nothing inside their boxes.
  if (!record.linePrefix) return false;
  const pageOf = pageFinder(document);
  const writing = printed.filter((run) => /[\p{L}\p{N}]{2}/u.test(run.text));
  const textFields = document
    .getForm()
    .getFields()
    .filter((field) => field instanceof PDFTextField);
  return textFields
    .flatMap((field) => field.acroField.getWidgets())
    .some((widget) => {
      const { x, y, width, height } = widget.getRectangle();
      const page = pageOf(widget);
      return writing.some(
        (run) => run.page === page && run.x > x && run.x < x + width && run.y > y && run.y < y + height,
      );
    });
}

async function inspect(bytes: Uint8Array, records: BlankRecord[], readText: ReadText): Promise<Blank | Refusal> {
  const document = await openForm(bytes);
  const original = byChecksum(bytes, records);
  const printed = original ? [] : await readText(bytes);
  const identity = original ?? byPrintedLine(printed, records) ?? byFields(document, records);
  const paper = identity && { paperId: identity.record.id, edition: identity.editionName };

  if (document.getForm().getFields().length === 0) {
    return { cause: printed.some((run) => run.text.trim()) ? 'noFields' : 'scan' };
  }
  if (!identity || !paper) return { cause: 'otherForm' };
  if (isOutdated(identity)) return { cause: 'outdated', ...paper };
  if (!matchFields(document, identity.record, identity.edition).isFillable) return { cause: 'changed', ...paper };
  if (!original && isWrittenOn(document, identity, printed)) return { cause: 'writtenOn', ...paper };
  emptyForm(document);
  return { ...paper, bytes: await save(document) };
}

/** Finds out which official form a file is, whatever its name, and empties it; or says why it cannot be filled. */
export async function recognise(
  bytes: Uint8Array,
  records: BlankRecord[],
  readText: ReadText,
): Promise<Blank | Refusal> {
  if (!ascii(bytes.subarray(0, MARKER_RANGE)).includes('%PDF-')) return { cause: 'notPdf' };
  if (!ascii(bytes.subarray(-MARKER_RANGE)).includes('%%EOF')) return { cause: 'damaged' };
  try {
    return await inspect(bytes, records, readText);
  } catch (error) {
    return { cause: /password/i.test((error as Error).message) ? 'password' : 'damaged' };
  }
}
