import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

const dir = mkdtempSync(join(tmpdir(), 'antragshilfe-'));
const command = (...args) => ['bin/antragshilfe.js', '--dir', dir, ...args];
let server;
let address;

beforeAll(async () => {
  mkdirSync(join(dir, 'assets'));
  writeFileSync(join(dir, 'index.html'), 'the app');
  writeFileSync(join(dir, 'assets/worker.mjs'), '');
  server = spawn(process.execPath, command('--port', '0'));
  address = new URL(/http:\S+/.exec(String(await once(server.stdout, 'data')))[0]);
});

afterAll(() => {
  server.kill();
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
  expect((await fetch(new URL('/assets/gone.js', address))).status).toBe(404);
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
