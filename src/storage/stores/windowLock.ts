import type { InTurn } from '../../utils/async/queue';

/** Version 1.0.0 takes the same lock. */
const NAME = 'antragshilfe';

/**
 * Lets one window of the web app use the store at a time; its own tasks must come in turn. The window in front keeps
 * the lock between tasks, until another asks for it or the user turns away. Then `onRelease` is called.
 */
export function createWindowLock(onRelease: () => void): InTurn {
  const windows = new BroadcastChannel(`${NAME} lock`);
  let unlock: (() => void) | undefined;
  let isBusy = false;
  let isWanted = false;

  function release(): void {
    unlock?.();
    unlock = undefined;
    onRelease();
  }

  function giveWay(): void {
    isWanted = true;
    if (!isBusy) release();
  }

  windows.addEventListener('message', giveWay);
  for (const type of ['blur', 'pagehide', 'visibilitychange']) addEventListener(type, giveWay);

  const acquire = () =>
    new Promise<() => void>((granted, refused) => {
      isWanted = document.hidden || !document.hasFocus();
      navigator.locks.request(NAME, () => new Promise<void>((done) => granted(done))).catch(refused);
      // A window that asked first gets the lock first, and may keep it unless it hears of this one.
      windows.postMessage('wanted');
    });

  return async (task) => {
    isBusy = true;
    try {
      unlock ??= await acquire();
      return await task();
    } finally {
      isBusy = false;
      if (isWanted) release();
    }
  };
}
