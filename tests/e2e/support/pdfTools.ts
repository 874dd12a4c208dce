import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The address of the built `utils/pdf/inWorker`, to call it from a page without going through the screens. */
export const pdfToolsAddress = (dist = process.env.DIST_DIR ?? 'dist') =>
  `/assets/${readdirSync(join(dist, 'assets')).find((name) => /^inWorker-.*\.js$/.test(name))}`;
