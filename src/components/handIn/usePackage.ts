import { useEffect, useEffectEvent } from 'react';
import { v4 as uuid } from 'uuid';
import type { Package } from '../../interfaces/package';
import type { Output, PdfFile, PrintJob } from '../../interfaces/printing';
import type { PackageShelf } from '../../storage/packageShelf';
import { printWords } from '../../storage/printWords';
import { contentStamp, holdsProofs, signatureStamp } from '../../utils/handIn/packages';
import { useMaking } from './useMaking';
import type { Parcel } from './useParcel';

export interface Packed extends Package {
  /** With the proofs' files. */
  job: PrintJob;
  /** The keys of the proofs whose pages it holds. */
  proofKeys: string[];
}

/** The package on the shelf if nothing has changed, else a new one of the files that `make` gives. */
export async function shelve(
  shelf: PackageShelf,
  { contents }: Parcel,
  job: PrintJob,
  output: Output,
  make: () => Promise<{ files: PdfFile[] }>,
): Promise<Packed> {
  const wanted = { output, contentStamp: contentStamp(job), signatureStamp: signatureStamp(job) };
  // A shelf that fails must not stop the files from going out. Noting "handed in" tries it again, and says why not.
  let made = await shelf.find(wanted).catch(() => undefined);
  if (!made) {
    const { files } = await make();
    made = { ...wanted, id: uuid(), isSigned: job.signers.every(({ png }) => png), files };
    await shelf.keep(made).catch(() => undefined);
  }
  const enclosed = contents.proofs.filter((_, index) => holdsProofs(output) && job.proofs[index]?.files.length);
  return { ...made, job, proofKeys: enclosed.map(({ key }) => key) };
}

/** The files for a route. */
export function usePackage(parcel: Parcel, output: Output, shelf: PackageShelf) {
  const making = useMaking(async ({ makeFiles }, watch) => {
    const job = await parcel.withProofs();
    const packed = await shelve(shelf, parcel, job, output, () => makeFiles(job, printWords, output, watch));
    return { madeFor: parcel.job, packed };
  });
  const start = useEffectEvent(making.start);
  useEffect(() => start(), [parcel.job, output]);

  const { madeFor, packed } = making.result ?? {};
  const current: Packed | undefined = madeFor === parcel.job && packed?.output === output ? packed : undefined;
  return { packed: current, done: making.done, hasFailed: making.hasFailed, onRetry: () => making.start() };
}
