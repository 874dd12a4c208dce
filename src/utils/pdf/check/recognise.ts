import type { PDFDocument } from '@cantoo/pdf-lib';
import type { BlankRecord } from '../../../interfaces/blank';
import type { Blank, FileRefusal, RefusalCause } from '../../../interfaces/printing';
import { isOutdated } from '../editions';
import { emptyForm, hasEntries } from '../emptyForm';
import { isOwnPage, save } from '../formFields';
import { matchFields } from '../matchFields';
import { byChecksum, identify, type Identity } from './identify';
import { hasMarks } from './marks';
import { openPicked, wholePdf } from './openPicked';
import { pageContent, pageFingerprint } from './pageContent';
import { PAGES_READ, type PrintedText } from './printedText';
import { asRefusal, orDamaged } from './refuse';

export type ReadText = (bytes: Uint8Array) => Promise<PrintedText[] | 'damaged'>;

const hasFields = (document: PDFDocument) => document.getForm().getFields().length > 0;

/** By the edition's record, else by the pages' own "Seite 1 von 8" and the pages that the fields belong on. */
function wrongPageCount(
  count: number,
  { record, edition }: Identity,
  printed: PrintedText[],
): RefusalCause | undefined {
  if (edition) return count === edition.pages ? undefined : count < edition.pages ? 'pageMissing' : 'extraPages';
  const text = printed.map((run) => run.text).join(' ');
  const numbers = [...text.matchAll(/Seite\s+(\d+)\s*(?:von|\/)\s*(\d+)/g)];
  const total = Math.max(0, ...numbers.map(([, , of]) => Number(of)));
  const lastNumber = Math.max(0, ...numbers.map(([, number]) => Number(number)));
  const lastWithFields = Math.max(...Object.values(record.fields).map(({ page = 0 }) => page));
  if (count > PAGES_READ) return 'extraPages';
  return count < Math.max(total, lastWithFields) || lastNumber < total ? 'pageMissing' : undefined;
}

async function judge(
  document: PDFDocument,
  identity: Identity,
  printed: PrintedText[],
  vouchedFor: Blank['trust'],
): Promise<{ cause: RefusalCause } | Pick<Blank, 'trust'>> {
  const { record, edition, editionName, isTranslation } = identity;
  const pages = document.getPages();
  if (isOutdated(editionName, record)) return { cause: 'outdated' };
  if (isTranslation) return { cause: 'translation' };
  const pageFault = vouchedFor === 'unverified' && wrongPageCount(pages.length, identity, printed);
  if (pageFault) return { cause: pageFault };

  const { fields, isFillable, isDetached } = matchFields(document, record, edition);
  if (isDetached || !hasFields(document)) return { cause: 'noFields' };
  // The fields of an edition that was seen are as recorded, unless a program has dropped some.
  if (!isFillable) return { cause: edition?.fingerprints ? 'noFields' : 'changed' };
  if (vouchedFor !== 'unverified') return { trust: vouchedFor };

  const contents = await orDamaged(() => pages.map(pageContent));
  if (edition?.fingerprints) {
    const isUnchanged = pages.every((page, n) => pageFingerprint(page, contents[n]) === edition.fingerprints?.[n]);
    return isUnchanged ? { trust: 'verified' } : { cause: 'writtenOn' };
  }
  const drawings = contents.map((content) => content.drawings);
  return hasMarks({ document, record, fields, printed, drawings }) ? { cause: 'writtenOn' } : { trust: 'unverified' };
}

async function inspect(file: Uint8Array, records: BlankRecord[], readText: ReadText, origin: Blank['trust']) {
  const bytes = wholePdf(file);
  const document = await openPicked(bytes);
  if (document.getPages().some(isOwnPage)) return { cause: 'ownOutput' } as const;
  const original = byChecksum(file, records) ?? byChecksum(bytes, records);
  const hadEntries = !original && (await orDamaged(() => hasEntries(document)));
  const printed = original ? [] : await readText(bytes);
  if (printed === 'damaged') return { cause: printed };

  const [identity, second] = original ? [original] : identify(document, printed, records);
  if (second) return { cause: 'merged' } as const;
  if (!identity) {
    const isPicture = !hasFields(document) && !printed.some((run) => run.text.trim());
    return { cause: isPicture ? 'scan' : 'otherForm' } as const;
  }
  const paper = { paperId: identity.record.id, edition: identity.editionName };
  const verdict = await judge(document, identity, printed, original && origin === 'unverified' ? 'verified' : origin);
  if ('cause' in verdict) return { ...paper, ...verdict };
  emptyForm(document, identity.record);
  return { ...paper, ...verdict, hadEntries, bytes: await save(document) };
}

/**
 * Finds out which official form a file is, whatever its name, and empties it; or says why it cannot be filled.
 * `origin` is how far the file's pages are known to be the authority's own. It throws only for faults of the app.
 */
export const recognise = (
  bytes: Uint8Array,
  records: BlankRecord[],
  readText: ReadText,
  origin: Blank['trust'] = 'unverified',
): Promise<Blank | FileRefusal> => inspect(bytes, records, readText, origin).catch(asRefusal);
