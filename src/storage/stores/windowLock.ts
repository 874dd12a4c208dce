import type { InTurn } from '../../utils/async/queue';

/** A browser may pass a lock to another window before that window can see the last writes made under it. */
const LINGER_MS = 100;

/** Lets one window of the web app use the store at a time. Its tasks must come one after another. */
export function createWindowLock(): InTurn {
  let release: (() => void) | undefined;
  let lingering: ReturnType<typeof setTimeout> | undefined;
  let isBusy = false;
  let leaving = new AbortController();

  function acquire(): Promise<void> {
    const { signal } = leaving;
    return new Promise((proceed, fail) => {
      const hold = () =>
        new Promise<void>((resolve) => {
          release = resolve;
          proceed();
        });
      navigator.locks.request('antragshilfe', { signal }, hold).catch((cause: unknown) => {
        if (signal.aborted) proceed();
        else fail(new Error('The browser refused the lock', { cause }));
      });
    });
  }

  function letGo(): void {
    if (isBusy) return;
    release?.();
    release = undefined;
  }

  // A page that is being reloaded or closed is granted no lock any more, and saves what was typed without one.
  addEventListener('pagehide', () => leaving.abort());
  addEventListener('pageshow', () => (leaving = new AbortController()));
  // A hidden page's timers are slowed or stopped, so it must not linger.
  document.addEventListener('visibilitychange', letGo);

  return async (task) => {
    clearTimeout(lingering);
    isBusy = true;
    try {
      if (!release) await acquire();
      return await task();
    } finally {
      isBusy = false;
      if (document.hidden) letGo();
      else lingering = setTimeout(letGo, LINGER_MS);
    }
  };
}
