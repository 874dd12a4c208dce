import type { BlankRecord } from '../../interfaces/blank';
import type { Blank, FileRefusal } from '../../interfaces/printing';
import { downloadBlank } from '../../utils/device/download';
import { checksum } from '../../utils/pdf/fingerprint';
import { readBlanks, removeBlank, writeBlank, type StoredBlank } from './blankStore';

/** What became of one file. With no cause, it is kept, or waits for the user to look at it. */
export interface Receipt extends Omit<FileRefusal, 'cause'> {
  cause?: FileRefusal['cause'] | 'download' | 'notKept' | 'notNeeded' | 'appFailed';
  fileName?: string;
  blank?: Blank;
}

export type Downloadable = BlankRecord & { url: string };

/** All blanks of these papers' offices: a request for only some would tell something about the household. */
export const wholeSets = (wanted: BlankRecord[], records: BlankRecord[]): Downloadable[] =>
  records.filter(
    (record): record is Downloadable =>
      record.url !== undefined &&
      wanted.some(({ id, office }) => id === record.id || (office && office === record.office)),
  );

/** The blanks on this device as one draft may use them, and the ways to get more. */
export function blankShelf(records: BlankRecord[], draftId: string) {
  const stampOf = (paperId: string) =>
    checksum(new TextEncoder().encode(JSON.stringify(records.find(({ id }) => id === paperId))));

  async function keep(blank: Blank): Promise<void> {
    const isShared = blank.trust !== 'unverified';
    await writeBlank({ ...blank, checkedAgainst: stampOf(blank.paperId) }, isShared ? undefined : draftId);
    if (isShared) await removeBlank(blank.paperId, draftId);
  }

  async function judge(file: Blob, origin: Blank['trust'], signal?: AbortSignal): Promise<Receipt> {
    try {
      const { recogniseFile } = await import('../../utils/pdf/inWorker');
      const found = await recogniseFile(file, records, origin, signal);
      return 'cause' in found ? found : { paperId: found.paperId, blank: found };
    } catch (error) {
      return { cause: (error as Error).name === 'NotReadableError' ? 'notKept' : 'appFailed' };
    }
  }

  async function keepIfSure(receipt: Receipt): Promise<Receipt> {
    const { blank, paperId } = receipt;
    if (!blank || blank.trust === 'unverified') return receipt;
    return keep(blank).then(
      () => receipt,
      () => ({ paperId, cause: 'notKept' }),
    );
  }

  /** A blank is judged again when its record has changed, as by a newer `outdatedBefore`, or 1.0.0 has kept it. */
  async function recheck(stored: StoredBlank, owner: string | undefined): Promise<Receipt> {
    const { paperId, bytes, trust = 'unverified' } = stored;
    if (stored.checkedAgainst === stampOf(paperId)) return { paperId, blank: { ...stored, trust } };
    const receipt = await judge(new Blob([bytes.slice()]), trust);
    // One that now needs confirming comes back only for the draft that confirms it.
    if (receipt.cause !== 'appFailed') await removeBlank(paperId, owner);
    return keepIfSure({ ...receipt, paperId });
  }

  return {
    keep,

    /**
     * `toConfirm` and `refused` hold what an earlier version accepted and this one cannot. `onJudging` is called for
     * each blank that has to be judged again, which takes seconds.
     */
    async read(paperIds: string[], onJudging?: (progress: { number: number; total: number }) => void) {
      const own = await readBlanks(paperIds, draftId);
      const shared = await readBlanks(paperIds.filter((id) => !own.some(({ paperId }) => paperId === id)));
      const shelf = { kept: [] as Blank[], toConfirm: [] as Blank[], refused: [] as Receipt[] };
      const stale = [...own, ...shared].filter(({ checkedAgainst, paperId }) => checkedAgainst !== stampOf(paperId));
      for (const stored of [...own, ...shared]) {
        if (stale.includes(stored)) onJudging?.({ number: stale.indexOf(stored) + 1, total: stale.length });
        const { blank, ...receipt } = await recheck(stored, own.includes(stored) ? draftId : undefined);
        const isSettled = blank?.trust !== 'unverified' || !stale.includes(stored);
        if (blank) shelf[isSettled ? 'kept' : 'toConfirm'].push(blank);
        else shelf.refused.push(receipt);
      }
      return shelf;
    },

    async pick(file: File, neededIds: string[], signal: AbortSignal): Promise<Receipt> {
      const receipt = { ...(await judge(file, 'unverified', signal)), fileName: file.name };
      const isOfNoUse = receipt.blank && !neededIds.includes(receipt.blank.paperId);
      return isOfNoUse ? { ...receipt, blank: undefined, cause: 'notNeeded' } : keepIfSure(receipt);
    },

    async download(record: Downloadable, signal: AbortSignal): Promise<Receipt> {
      const file = await downloadBlank(record, signal).catch(() => undefined);
      const receipt = file && (await judge(file, 'downloaded', signal));
      // A hotspot's login page, or half a file, is a failed download and no fault of the form.
      const hasFailed = !receipt || receipt.cause === 'notPdf' || receipt.cause === 'damaged';
      return hasFailed ? { paperId: record.id, cause: 'download' } : keepIfSure({ paperId: record.id, ...receipt });
    },
  };
}
