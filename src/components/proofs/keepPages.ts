import { LARGEST_DOCUMENT_MB, type NewDocument, type StoredDocument } from '../../interfaces/document';
import { ScanRefusal, type ScannedPage } from '../../interfaces/scan';
import { userData } from '../../storage/appData';
import { assertRoomFor } from '../../storage/documents';
import { StoreRefusal } from '../../storage/errors';
import { dayOf, kindOf } from '../../storage/proofKinds';
import { asItIs, pageFor, type PageSource, type Target } from './sources';

const { documents } = userData;

const labelOf = ({ kind, purpose, draftId }: Target) => ({ kind, purpose, draftId });

/** Refuses before any work is done. */
export async function assertRoom({ householdId }: Target, pages: number): Promise<void> {
  assertRoomFor(await documents.list(householdId), pages);
}

export function assertSize(file: Blob): void {
  if (file.size > LARGEST_DOCUMENT_MB * 1e6) throw new StoreRefusal('documentTooLarge', LARGEST_DOCUMENT_MB);
}

/** A page takes the place of the one it `replaces`. If it was only edited, it keeps that one's day and warning too. */
export function keepPage(target: Target, page: ScannedPage, origin: PageSource['origin'], replaces?: StoredDocument) {
  const details = page.flaw && { flaw: page.flaw };
  const history = replaces && origin === 'stored' ? { date: dayOf(replaces), details: replaces.details } : { details };
  const added = { ...labelOf(target), ...history, content: page.jpeg, order: replaces?.order };
  return documents.add(target.householdId, [added], replaces && [replaces.id]);
}

async function picturesOf(target: Target, pdf: Blob): Promise<NewDocument[]> {
  const { pagesAsJpegs } = await import('../../utils/pdf/pdfjs');
  const pages = [];
  for (const bytes of await pagesAsJpegs(new Uint8Array(await pdf.arrayBuffer()))) {
    const { jpeg } = await pageFor(target, await asItIs(new Blob([bytes.slice()]), 'digital'));
    pages.push({ ...labelOf(target), content: jpeg });
  }
  return pages;
}

/** A PDF stays one, which is sharper and smaller, unless its pages must be stamped. */
export async function keepPdf(target: Target, file: Blob): Promise<void> {
  const { checkProofPdf } = await import('../../utils/pdf/inWorker');
  const checked = await checkProofPdf(file);
  if ('cause' in checked) throw new ScanRefusal(checked.cause === 'password' ? 'password' : 'unreadable');
  await assertRoom(target, checked.pages);
  const whole = { ...labelOf(target), content: new Blob([file], { type: 'application/pdf' }), pages: checked.pages };
  await documents.add(target.householdId, kindOf(target.purpose).stamped ? await picturesOf(target, file) : [whole]);
}

/** Puts pictures of its pages in a PDF's place. No text is left in them that a bar could fail to hide. */
export async function splitPdf(pdf: StoredDocument): Promise<void> {
  const next = (await documents.list(pdf.householdId)).find(({ order }) => order > pdf.order);
  const room = (next?.order ?? pdf.order + 1) - pdf.order;
  const pages = await picturesOf(pdf, await documents.read(pdf));
  const placed = pages.map((page, n) => ({ ...page, date: dayOf(pdf), order: pdf.order + (room * n) / pages.length }));
  await documents.add(pdf.householdId, placed, [pdf.id]);
}

export const swapPages = (one: StoredDocument, other: StoredDocument) =>
  documents.update(one.householdId, { [one.id]: { order: other.order }, [other.id]: { order: one.order } });
