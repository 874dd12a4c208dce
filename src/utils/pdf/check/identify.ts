import type { PDFDocument } from '@cantoo/pdf-lib';
import type { BlankRecord, Edition } from '../../../interfaces/blank';
import { checksum } from '../fingerprint';
import { matchFields } from '../matchFields';
import type { PrintedText } from './printedText';

export interface Identity {
  record: BlankRecord;
  /** Set if the edition's field names are known. */
  edition?: Edition;
  editionName?: string;
  isTranslation?: boolean;
}

const SHARE_OF_NAMES_IN_SAME_PAPER = 0.5;
/** What follows a form's name in its edition line: "-04/2026", ".08.2023", "-01.25" or, if translated, "-ukr-01.25". */
const EDITION = /^(-[a-z]{2,4})?[-.](?:(\d\d)[./](\d{4})|(\d\d\.\d\d))/i;

const squeeze = (text: string) => text.replace(/\s/g, '').replace(/\p{Pd}/gu, '-');

export function byChecksum(bytes: Uint8Array, records: BlankRecord[]): Identity | undefined {
  const sum = checksum(bytes);
  for (const record of records) {
    const edition = record.editions.find(({ sha256 }) => sum.startsWith(sha256));
    if (edition) return { record, edition, editionName: edition.name };
  }
  return undefined;
}

function byPrintedLine(text: string, record: BlankRecord): Identity | [] {
  const edition = record.editions.find(({ line }) => line && text.includes(squeeze(line)));
  if (edition) return { record, edition, editionName: edition.name };
  const afterName = record.linePrefix ? text.split(squeeze(record.linePrefix).replace(/-$/, '')).slice(1) : [];
  const found = afterName.map((rest) => EDITION.exec(rest)).find(Boolean);
  if (!found) return [];
  const [, language, month = '', year = '', short] = found;
  return { record, editionName: short ?? `${month}/${year}`, isTranslation: language !== undefined };
}

/** The papers that a file holds: by their edition lines, else by their field names. */
export function identify(document: PDFDocument, printed: PrintedText[], records: BlankRecord[]): Identity[] {
  const text = squeeze(printed.map((run) => run.text).join(''));
  const named = records.flatMap((record) => byPrintedLine(text, record));
  const others = records
    .filter((record) => named.length === 0 || record.editions.length === 0)
    .map((record) => ({ record, ...matchFields(document, record, undefined) }))
    .filter(({ shareOfNames }) => shareOfNames >= SHARE_OF_NAMES_IN_SAME_PAPER)
    .sort((a, b) => b.shareOfNames - a.shareOfNames);
  const withoutLine = others.filter(({ record, shareOfNames }) => record.editions.length === 0 && shareOfNames === 1);
  const byFields = named.length + withoutLine.length > 0 ? withoutLine : others.slice(0, 1);
  return [...named, ...byFields.map(({ record }) => ({ record }))];
}
