import { useMemo } from 'react';
import type { PrintJob } from '../../interfaces/printing';
import { printWords } from '../../storage/printWords';
import { printJob, type Additions, type Contents } from '../../utils/papers/printJob';
import { formatDate } from '../../utils/text/format';
import { useToday } from '../state/useToday';

/** What the Sign and Send steps work on. */
export interface Parcel {
  contents: Contents;
  /** Without the proofs' files, which are read only to make a package. */
  job: PrintJob;
  withProofs: () => Promise<PrintJob>;
}

/** Each part of `additions` has to keep its identity between renders, since a new job makes the PDFs again. */
export function useParcel(
  contents: Contents,
  { blanks, tickedProofs, officeAddress, signatures }: Additions,
  readProofs?: () => Promise<Additions['proofFiles']>,
): Parcel {
  // A record is read as of the day it went, but what is made from it now bears today's date.
  const date = formatDate(useToday());
  const jobWith = useMemo(
    () => (proofFiles?: Additions['proofFiles']) => {
      const job = printJob(contents, printWords, { blanks, tickedProofs, officeAddress, signatures, proofFiles });
      return { ...job, head: { ...job.head, date } };
    },
    [contents, blanks, tickedProofs, officeAddress, signatures, date],
  );
  const job = useMemo(() => jobWith(), [jobWith]);
  return { contents, job, withProofs: async () => jobWith(await readProofs?.()) };
}
