const LARGEST_BYTES = 25_000_000;
const MOST_REDIRECTS = 3;

/** Follows a redirect only within the authority's own site. */
async function open(address, signal, redirects = 0) {
  const answer = await fetch(address, { signal, redirect: 'manual', headers: { 'Accept-Language': 'de' } });
  if (answer.status === 200) return answer;
  await answer.body?.cancel();
  const location = answer.headers.get('location');
  const next = location && new URL(location, address);
  if (next?.origin !== address.origin || redirects === MOST_REDIRECTS) throw new Error(`HTTP ${answer.status}`);
  return open(next, signal, redirects + 1);
}

async function download(address, signal) {
  const chunks = [];
  let size = 0;
  for await (const chunk of (await open(new URL(address), signal)).body) {
    size += chunk.length;
    if (size > LARGEST_BYTES) throw new Error('Too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Answers `/blanks/<id>.pdf` with the file at the address that `addresses` holds for that id, since the authorities
 * let no web page fetch it. Nothing of the request is passed on.
 */
export function blanksHandler(addresses, timeoutMs = 60_000) {
  const byPath = new Map(Object.entries(addresses).map(([id, address]) => [`/blanks/${id}.pdf`, address]));
  return async (request, response) => {
    const address = byPath.get(request.url);
    if (!address) return void response.writeHead(404).end();
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), timeoutMs);
    response.on('close', () => stop.abort());
    try {
      const file = await download(address, stop.signal);
      response.writeHead(200, { 'Content-Type': 'application/pdf', 'X-Content-Type-Options': 'nosniff' }).end(file);
    } catch {
      response.writeHead(stop.signal.aborted ? 504 : 502).end();
    } finally {
      clearTimeout(timer);
    }
  };
}
