/** Why the stored data may not be changed, as opposed to a read or write that failed and can be tried again. */
export class Refusal extends Error {
  constructor(readonly reason: 'newerFormat' | 'draftGone' | 'tooManyDrafts' | 'incomplete') {
    super(reason);
  }
}

/** The browser has no more room for this site. Phones have no such limit. */
export const isStoreFull = (error: unknown): boolean =>
  error instanceof DOMException && error.name === 'QuotaExceededError';
