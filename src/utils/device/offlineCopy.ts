import { createStore } from 'zustand/vanilla';
import { stageOf, STAGES, type OfflineStage } from './offlineStages';

/** The first stage that is not kept for offline use yet. Undefined where no copy is made, as on phones. */
export const offlineCopy = createStore<OfflineStage | 'whole' | undefined>(() => undefined);

const missingPaths = (worker: ServiceWorker) =>
  new Promise<string[]>((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<string[]>) => resolve(data);
    worker.postMessage({ type: 'MISSING' }, [port2]);
  });

/**
 * Fetches what the service worker lacks, which it then keeps. The page does this, because a browser ends a worker that
 * is busy for minutes; and one file at a time, so that what the user asks for meanwhile is not held up.
 */
export async function completeOfflineCopy(worker: ServiceWorker, language: () => string): Promise<void> {
  const tried = new Set<string>();
  for (;;) {
    const missing = await missingPaths(worker);
    const pathsOf = (stage: OfflineStage) => missing.filter((path) => stageOf(path, language()) === stage);
    const stage = STAGES.find((one) => pathsOf(one).length > 0);
    offlineCopy.setState(stage ?? 'whole', true);
    const paths = stage ? pathsOf(stage).filter((path) => !tried.has(path)) : [];
    if (paths.length === 0) return;
    const before = language();
    for (const path of paths) {
      if (language() !== before) break;
      tried.add(path);
      await fetch(path);
    }
  }
}
