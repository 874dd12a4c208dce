import type { FileRefusal, RefusalCause } from '../../../interfaces/printing';

export class Refused extends Error {
  constructor(readonly reason: RefusalCause) {
    super(reason);
  }
}

/** For steps that only read the file's structure, so that what goes wrong in them is the file's fault. */
export async function orDamaged<Result>(read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof Refused ? error : new Refused('damaged');
  }
}

/** Any other error is the app's own, and is passed on. */
export function asRefusal(error: unknown): FileRefusal {
  if (error instanceof Refused) return { cause: error.reason };
  throw error;
}
