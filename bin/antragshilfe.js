#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const host = '127.0.0.1';
const usage = `Usage: antragshilfe [--port N] [--dir FOLDER]

Serves the app to this computer only. The browser keeps drafts per address, so keep to one port.

  --port N      The port (default 8080; 0 picks a free one)
  --dir FOLDER  Another build of the app
  --help        This text`;

function fail(message) {
  console.error(`antragshilfe: ${message}`);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', default: '8080' },
        dir: { type: 'string', default: fileURLToPath(new URL('../dist', import.meta.url)) },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    fail(`${error.message}\n\n${usage}`);
  }
}

function setHeaders(response, path) {
  // Names below /assets change with their content; everything else must be checked for updates.
  response.setHeader('Cache-Control', path.startsWith('/assets/') ? 'max-age=31536000, immutable' : 'no-cache');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  response.setHeader('X-Frame-Options', 'DENY');
}

function serve({ port, dir }) {
  if (!/^\d+$/.test(port) || Number(port) > 65535) fail(`--port takes a number from 0 to 65535, not "${port}".`);
  if (!existsSync(join(dir, 'index.html'))) fail(`There is no built app in ${dir}. Run "npm run build" first.`);

  const server = createServer(sirv(dir, { single: true, etag: true, setHeaders }));
  server.on('error', (error) =>
    fail(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Choose another with --port.` : error.message),
  );
  server.listen(Number(port), host, () => console.log(`Antragshilfe is at http://${host}:${server.address().port}`));
}

const options = readOptions();
if (options.help) console.log(usage);
else serve(options);
