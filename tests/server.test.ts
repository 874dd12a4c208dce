import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { blanksHandler } from '../bin/blanks.js';

const dir = mkdtempSync(join(tmpdir(), 'antragshilfe-'));
const command = (...args) => ['bin/antragshilfe.js', '--dir', dir, ...args];
let server;
let address;

async function listening(handler) {
  const one = createServer(handler);
  await once(one.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(one, { origin: `http://127.0.0.1:${one.address().port}` });
}

const asked = [];
const elsewhere = await listening((request, response) => response.end(String(asked.push('elsewhere'))));
const authority = await listening(({ url, headers }, response) => {
  asked.push({ url, headers });
  if (url === '/good') response.end('%PDF-good');
  else if (url === '/moved') response.writeHead(302, { location: '/good' }).end();
  else if (url === '/circle') response.writeHead(302, { location: '/circle' }).end();
  else if (url === '/away') response.writeHead(302, { location: elsewhere.origin }).end();
  else if (url === '/huge') response.end(Buffer.alloc(25_000_001));
  else if (url === '/slow') response.write('%PDF-');
  else response.writeHead(503).end();
});
const blanks = Object.fromEntries(
  ['good', 'moved', 'circle', 'away', 'huge', 'slow', 'down'].map((id) => [id, `${authority.origin}/${id}`]),
);

beforeAll(async () => {
  writeFileSync(join(dir, 'blanks.json'), JSON.stringify(blanks));
  mkdirSync(join(dir, 'assets'));
  writeFileSync(join(dir, 'index.html'), 'the app');
  writeFileSync(join(dir, 'assets/worker.mjs'), 'export {};'.repeat(1000));
  writeFileSync(join(dir, 'assets/old.js'), '');
  server = spawn(process.execPath, command('--port', '0'));
  address = new URL(/http:\S+/.exec(String(await once(server.stdout, 'data')))[0]);
});

afterAll(() => {
  server.kill();
  for (const one of [authority, elsewhere]) one.close().closeAllConnections();
  rmSync(dir, { recursive: true });
});

it('serves the app on loopback, at the address of any screen', async () => {
  expect(address.hostname).toBe('127.0.0.1');
  const response = await fetch(new URL('/draft/1/summary', address));
  expect([await response.text(), response.headers.get('cache-control')]).toEqual(['the app', 'no-cache']);
});

it('serves scripts as scripts, and never the page in place of a missing one', async () => {
  const { headers } = await fetch(new URL('/assets/worker.mjs', address));
  expect(headers.get('content-type')).toContain('javascript');
  expect(headers.get('cache-control')).toContain('immutable');
  rmSync(join(dir, 'assets/old.js'));
  for (const name of ['gone.js', 'gone', 'old.js']) {
    expect((await fetch(new URL(`/assets/${name}`, address))).status).toBe(404);
  }
});

it.each(['br', 'gzip'])('compresses with %s', async (encoding) => {
  const request = get(new URL('/assets/worker.mjs', address), { headers: { 'Accept-Encoding': encoding } });
  const [response] = await once(request, 'response');
  expect(response.headers['content-encoding']).toBe(encoding);
  expect(Buffer.concat(await response.toArray()).length).toBeLessThan(200);
});

it.each([
  ['GET /index.html HTTP/1.1\r\nRange: bytes=5-1', 200],
  ['GET /assets/worker.mjs HTTP/1.1\r\nRange: bytes=50-10', 200],
  ['GET /assets/%E0%A4%A.js HTTP/1.1', 404],
  ['GET /assets/%00.js HTTP/1.1', 404],
  [`GET /assets/${'a'.repeat(5000)} HTTP/1.1`, 404],
  ['GET /assets/ HTTP/1.1', 404],
  ['POST /blanks/good.pdf HTTP/1.1', 405],
  ['nonsense', 400],
])('survives an odd request (%#)', async (start, status) => {
  const socket = connect(Number(address.port), address.hostname);
  socket.write(`${start}\r\nHost: ${address.host}\r\nConnection: close\r\n\r\n`);
  expect(String(Buffer.concat(await socket.toArray()))).toContain(`HTTP/1.1 ${status}`);
  expect((await fetch(address)).status).toBe(200);
});

describe('passing blanks through', () => {
  const blank = (path, options) => fetch(new URL(`/blanks/${path}`, address), options);

  it('fetches the recorded address, with nothing of the request', async () => {
    const response = await blank('moved.pdf', {
      headers: { Cookie: 'a=b', 'Accept-Language': 'uk', 'User-Agent': 'Phone' },
    });
    expect([response.headers.get('content-type'), await response.text()]).toEqual(['application/pdf', '%PDF-good']);
    expect(JSON.stringify(asked.splice(0))).not.toMatch(/a=b|"uk"|Phone/);
  });

  it.each(['other.pdf', 'constructor.pdf', `good.pdf?url=${elsewhere.origin}`, `${elsewhere.origin}/x.pdf`])(
    'takes no address from a request (%#)',
    async (path) => {
      asked.length = 0;
      expect([(await blank(path)).status, asked]).toEqual([404, []]);
    },
  );

  it.each(['down', 'huge', 'circle', 'away'])('reports an authority that is %s', async (id) => {
    expect((await blank(`${id}.pdf`)).status).toBe(502);
    expect(asked).not.toContain('elsewhere');
  });

  it('gives up on a download that hangs', async () => {
    const impatient = await listening(blanksHandler(blanks, 50));
    expect((await fetch(`${impatient.origin}/blanks/slow.pdf`)).status).toBe(504);
    impatient.close().closeAllConnections();
  });
});

it.each([
  ['a port in use', () => ['--port', address.port], 'is in use'],
  ['a port that is no number', () => ['--port', 'abc'], 'takes a number'],
  ['too high a port', () => ['--port', '70000'], 'takes a number'],
  ['an unknown option', () => ['--host'], 'Usage:'],
  ['a folder without the app', () => ['--dir', join(dir, 'assets')], 'no built app'],
])('explains %s', (_, args, message) => {
  const { status, stderr } = spawnSync(process.execPath, command(...args()), { encoding: 'utf8' });
  expect([status, stderr]).toEqual([1, expect.stringContaining(message)]);
});
