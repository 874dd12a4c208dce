import { useEffect, useMemo, useState } from 'react';
import type { BlankRecord } from '../../interfaces/blank';
import type { Blank, Refusal } from '../../interfaces/printing';
import { keepBlank, readBlanks } from '../../storage/blanks/blankStore';
import { download } from '../../utils/device/download';
import type { Application } from './useApplication';

/** What became of one file. */
export interface Receipt extends Omit<Refusal, 'cause'> {
  source: string;
  cause?: Refusal['cause'] | 'download' | 'notKept' | 'notNeeded';
}

interface Source {
  name: string;
  /** Undefined if the download failed. */
  read: () => Promise<Blob | undefined>;
}

export type Blanks = ReturnType<typeof useBlanks>;

const fromAddress = (name: string, url: string): Source => ({
  name,
  read: () =>
    download(url).then(
      (bytes) => new Blob([bytes.slice()]),
      () => undefined,
    ),
});

/** The blank forms of an application: which are on the device, and the two ways to get the rest. */
export function useBlanks({ papers, records }: Application) {
  const fillable = useMemo(
    () => [...new Set(papers.flatMap(({ paper }) => records.find(({ id }) => id === paper.id) ?? []))],
    [papers, records],
  );
  const [kept, setKept] = useState<Blank[]>();
  const [progress, setProgress] = useState<{ number: number; total: number }>();
  const [receipts, setReceipts] = useState<Receipt[]>([]);

  useEffect(() => {
    // Blanks that cannot be read can be fetched again, and the answer sheet needs none.
    readBlanks(fillable.map(({ id }) => id)).then(setKept, () => setKept([]));
  }, [fillable]);

  async function takeIn({ read }: Source): Promise<Omit<Receipt, 'source'>> {
    const file = await read();
    if (!file) return { cause: 'download' };
    const { recogniseFile } = await import('../../utils/pdf/inWorker');
    const found = await recogniseFile(file, records);
    if ('cause' in found) return found;
    const { paperId } = found;
    if (!fillable.some(({ id }) => id === paperId)) return { cause: 'notNeeded', paperId };
    await keepBlank(found);
    setKept((before = []) => [...before.filter((blank) => blank.paperId !== paperId), found]);
    return { paperId };
  }

  async function takeInAll(sources: Source[]): Promise<void> {
    setReceipts([]);
    for (const [index, source] of sources.entries()) {
      setProgress({ number: index + 1, total: sources.length });
      const outcome = await takeIn(source).catch(() => ({ cause: 'notKept' as const }));
      setReceipts((before) => [...before, { ...outcome, source: source.name }]);
    }
    setProgress(undefined);
  }

  const blankOf = (paperId: string) => kept?.find((blank) => blank.paperId === paperId);
  return {
    isLoaded: kept !== undefined,
    fillable,
    lacking: fillable.filter(({ id }) => !blankOf(id)),
    ready: fillable.flatMap((record) => {
      const blank = blankOf(record.id);
      return blank ? { blank, record } : [];
    }),
    blankOf,
    progress,
    receipts,
    pick: (files: File[]) => takeInAll(files.map((file) => ({ name: file.name, read: () => Promise.resolve(file) }))),
    download: (wanted: BlankRecord[]) => takeInAll(wanted.flatMap(({ id, url }) => (url ? fromAddress(id, url) : []))),
  };
}
