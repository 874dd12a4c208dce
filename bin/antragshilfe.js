#!/usr/bin/env node
import compression from 'compression';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';
import { blanksHandler } from './blanks.js';

const host = '127.0.0.1';
const usage = `Usage: antragshilfe [--port N] [--dir FOLDER] [--no-blanks]

Serves the app to this computer only. The browser keeps drafts per address, so keep to one port.

  --port N      The port (default 8080; 0 picks a free one)
  --dir FOLDER  Another build of the app
  --no-blanks   Never fetch the official blank forms from the authorities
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
        'no-blanks': { type: 'boolean' },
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

function handlerFor(dir, passesBlanks) {
  const addresses = join(dir, 'blanks.json');
  const blanks = blanksHandler(
    passesBlanks && existsSync(addresses) ? JSON.parse(readFileSync(addresses, 'utf8')) : {},
  );
  // `dev` looks for each file when it is asked for. Otherwise one that a new build has removed would end the server.
  const files = sirv(dir, { dev: true, single: true, ignores: '^/assets/', etag: true, setHeaders });
  const compress = compression();
  return (request, response) => {
    // No file is large enough to need ranges, and sirv does not check them.
    delete request.headers.range;
    if (request.method !== 'GET' && request.method !== 'HEAD') response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    else if (request.url.startsWith('/blanks/')) void blanks(request, response);
    else compress(request, response, () => files(request, response));
  };
}

function serve({ port, dir, 'no-blanks': noBlanks }) {
  if (!/^\d+$/.test(port) || Number(port) > 65535) fail(`--port takes a number from 0 to 65535, not "${port}".`);
  if (!existsSync(join(dir, 'index.html'))) fail(`There is no built app in ${dir}. Run "npm run build" first.`);

  const server = createServer(handlerFor(dir, !noBlanks));
  server.on('error', (error) =>
    fail(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Choose another with --port.` : error.message),
  );
  server.listen(Number(port), host, () => console.log(`Antragshilfe is at http://${host}:${server.address().port}`));
}

const options = readOptions();
if (options.help) console.log(usage);
else serve(options);
