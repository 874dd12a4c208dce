type Reason =
  | 'newerFormat'
  | 'keyBroken'
  | 'draftGone'
  | 'tooManyDrafts'
  | 'incomplete'
  | 'documentTooLarge'
  | 'tooManyPages'
  | 'householdTooLarge'
  | 'documentLost';

/** Why the store will not do something, as opposed to a read or write that failed and can be tried again. */
export class StoreRefusal extends Error {
  constructor(
    readonly reason: Reason,
    readonly limit?: number,
  ) {
    super(reason);
  }
}

/** The browser has no more room for this site, or the phone none for a file. */
export const isStoreFull = (error: unknown): boolean =>
  error instanceof DOMException && error.name === 'QuotaExceededError';

export function ignoreIfFull(error: unknown): void {
  if (!isStoreFull(error)) throw error;
}
