import { useEffect, useMemo, useRef, useState } from 'react';
import type { Blank } from '../../interfaces/printing';
import { blankShelf, wholeSets, type Receipt } from '../../storage/blanks/blankShelf';
import type { Application } from './useApplication';

export type Blanks = ReturnType<typeof useBlanks>;

const without = (blanks: Blank[], { paperId }: Blank) => blanks.filter((blank) => blank.paperId !== paperId);

/** The blank forms of an application: which are on the device, and the two ways to get the rest. */
export function useBlanks({ papers, records }: Application, draftId: string) {
  const shelf = useMemo(() => blankShelf(records, draftId), [records, draftId]);
  const official = papers.filter(({ paper }) => paper.evidence !== 'own');
  const fillable = [...new Set(official.flatMap(({ paper }) => records.find(({ id }) => id === paper.id) ?? []))];
  const ids = fillable.map(({ id }) => id);
  const [kept, setKept] = useState<Blank[]>();
  const [toConfirm, setToConfirm] = useState<Blank[]>([]);
  const [progress, setProgress] = useState<{ number: number; total: number }>();
  const [receipts, setReceipts] = useState<Receipt[]>([]);
  const running = useRef<AbortController>(undefined);

  const idList = ids.join();
  useEffect(() => {
    shelf.read(idList.split(','), setProgress).then(
      (found) => {
        setProgress(undefined);
        setKept(found.kept);
        setToConfirm(found.toConfirm);
        setReceipts(found.refused);
      },
      // Blanks that cannot be read can be fetched again, and the app's own application needs none.
      () => {
        setProgress(undefined);
        setKept([]);
      },
    );
    return () => running.current?.abort();
  }, [shelf, idList]);

  function note(receipt: Receipt, isConfirmed = false): void {
    const { blank } = receipt;
    const waits = blank?.trust === 'unverified' && !isConfirmed;
    if (blank) setToConfirm((before) => [...without(before, blank), ...(waits ? [blank] : [])]);
    if (waits) return;
    if (blank) setKept((before = []) => [...without(before, blank), blank]);
    setReceipts((before) => [...before, receipt]);
  }

  async function takeIn<Source>(sources: Source[], take: (source: Source, signal: AbortSignal) => Promise<Receipt>) {
    const { signal } = (running.current = new AbortController());
    setReceipts([]);
    for (const [index, source] of sources.entries()) {
      setProgress({ number: index + 1, total: sources.length });
      const receipt = await take(source, signal);
      if (signal.aborted) break;
      // The rest of an office's set is kept for later without a word.
      if (source instanceof File || ids.includes(receipt.paperId ?? '')) note(receipt);
    }
    setProgress(undefined);
  }

  const blankOf = (paperId: string) => kept?.find((blank) => blank.paperId === paperId);
  const ready = useMemo(
    () =>
      idList.split(',').flatMap((id) => {
        const blank = kept?.find(({ paperId }) => paperId === id);
        const record = records.find((one) => one.id === id);
        return blank && record ? { blank, record } : [];
      }),
    [kept, records, idList],
  );
  const downloadable = wholeSets(fillable, records);
  return {
    isLoaded: kept !== undefined,
    fillable,
    lacking: fillable.filter(({ id }) => !blankOf(id)),
    ready,
    blankOf,
    downloadable,
    /** Emptied files whose pages could not be verified. None is used until the user has looked at it. */
    toConfirm,
    progress,
    receipts,
    pick: (files: File[]) => takeIn(files, (file, signal) => shelf.pick(file, ids, signal)),
    download: () => takeIn(downloadable, (record, signal) => shelf.download(record, signal)),
    cancel: () => running.current?.abort(),
    confirm: (blank: Blank) =>
      shelf.keep(blank).then(
        () => note({ paperId: blank.paperId, blank }, true),
        () => note({ paperId: blank.paperId, cause: 'notKept' }),
      ),
    reject: (blank: Blank) => setToConfirm((before) => without(before, blank)),
  };
}
