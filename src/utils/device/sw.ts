import { stageOf } from './offlineStages';

interface WorkerEvent {
  waitUntil: (work: Promise<unknown>) => void;
}

interface WorkerEvents {
  install: WorkerEvent;
  activate: WorkerEvent;
  fetch: WorkerEvent & { request: Request; respondWith: (response: Promise<Response>) => void };
  message: WorkerEvent & MessageEvent<{ type: string }>;
}

// The project is typed for pages, whose library clashes with that for service workers.
declare const self: {
  __WB_MANIFEST: { url: string; revision: string | null }[];
  registration: ServiceWorkerRegistration;
  clients: { claim: () => Promise<void> };
  skipWaiting: () => Promise<void>;
  addEventListener: <Type extends keyof WorkerEvents>(
    type: Type,
    listener: (event: WorkerEvents[Type]) => void,
  ) => void;
};

const CACHE = 'antragshilfe';
const PAGE = '/';

/** By path, the key under which this version's file is kept. Versions share the files that have not changed. */
const keys = new Map(
  self.__WB_MANIFEST.map(({ url, revision }) => {
    const path = url === 'index.html' ? PAGE : `/${url}`;
    return [path, new URL(revision ? `${path}?revision=${revision}` : path, location.href).href];
  }),
);

async function fileAt(path: string): Promise<Response> {
  const key = keys.get(path) ?? path;
  const cache = await caches.open(CACHE);
  const kept = await cache.match(key, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(path);
  // A host may answer for a file that is gone with the app's page.
  const isPageInstead = path.startsWith('/assets/') && response.headers.get('Content-Type')?.includes('text/html');
  if (response.ok && !isPageInstead) await cache.put(key, response.clone()).catch(() => undefined);
  return response;
}

async function missingPaths(): Promise<string[]> {
  const kept = new Set((await (await caches.open(CACHE)).keys()).map(({ url }) => url));
  return [...keys].filter(([, key]) => !kept.has(key)).map(([path]) => path);
}

/** An update takes over only once it is whole, so it never takes away what already worked offline. */
async function install(): Promise<void> {
  const isWanted = (path: string) => self.registration.active !== null || stageOf(path, 'de') === 'forms';
  await Promise.all((await missingPaths()).filter(isWanted).map(fileAt));
  if ((await missingPaths()).some(isWanted)) throw new Error('Not every file could be kept');
}

async function dropOldFiles(): Promise<void> {
  const wanted = new Set(keys.values());
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys()) if (!wanted.has(request.url)) await cache.delete(request);
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
}

self.addEventListener('install', (event) => event.waitUntil(install()));

self.addEventListener('activate', (event) => event.waitUntil(dropOldFiles().then(() => self.clients.claim())));

self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  const { origin, pathname } = new URL(url);
  if (method !== 'GET' || origin !== location.origin) return;
  if (keys.has(pathname)) event.respondWith(fileAt(pathname));
  else if (mode === 'navigate') event.respondWith(fileAt(PAGE));
});

self.addEventListener('message', (event) => {
  if (event.data.type === 'SKIP_WAITING') event.waitUntil(self.skipWaiting());
  else event.waitUntil(missingPaths().then((paths) => event.ports[0]?.postMessage(paths)));
});
