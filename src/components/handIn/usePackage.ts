import { useEffect, useEffectEvent } from 'react';
import { v4 as uuid } from 'uuid';
import type { Output, PrintJob } from '../../interfaces/printing';
import type { Package, PackageShelf } from '../../storage/packageShelf';
import { printWords } from '../../storage/printWords';
import { contentStamp, signatureStamp } from '../../utils/handIn/packages';
import { useMaking } from './useMaking';
import type { Parcel } from './useParcel';

export interface Packed extends Package {
  /** With the proofs' files. */
  job: PrintJob;
}

/** The files for a route: those on the shelf if nothing has changed, else new ones. */
export function usePackage(parcel: Parcel, output: Output, shelf?: PackageShelf) {
  const making = useMaking(async ({ makeFiles }, watch) => {
    const job = await parcel.withProofs();
    const wanted = { output, contentStamp: contentStamp(job), signatureStamp: signatureStamp(job) };
    // A shelf that fails must not stop the files from going out. Noting "handed in" tries it again, and says why not.
    let made = await shelf?.find(wanted).catch(() => undefined);
    if (!made) {
      const { files } = await makeFiles(job, printWords, output, watch);
      made = { ...wanted, id: uuid(), isSigned: job.signers.every(({ png }) => png), files };
      await shelf?.keep(made).catch(() => undefined);
    }
    return { madeFor: parcel.job, packed: { ...made, job } };
  });
  const start = useEffectEvent(making.start);
  useEffect(() => start(), [parcel.job, output]);

  const { madeFor, packed } = making.result ?? {};
  const current: Packed | undefined = madeFor === parcel.job && packed?.output === output ? packed : undefined;
  return { packed: current, done: making.done, hasFailed: making.hasFailed, onRetry: () => making.start() };
}
