import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { CONTENT_FOLDER, jsonPathsIn, readJson } from '../../../scripts/content/diskContent';

export const formsFolder = process.env.ANTRAGSHILFE_FORMS ?? '';
export const hasForms = formsFolder !== '' && existsSync(join(formsFolder, 'pdf'));
export const WHY_SKIPPED = 'ANTRAGSHILFE_FORMS does not name the folder with the official PDFs (docs/pdf.md)';

if (!hasForms && process.env.REQUIRE_FORMS === '1') throw new Error(WHY_SKIPPED);

export const records = jsonPathsIn(join(CONTENT_FOLDER, 'blanks')).map((path) =>
  readJson(join(CONTENT_FOLDER, 'blanks', path)),
);

export const recordOf = (id) => records.find((record) => record.id === id);

/** The PDFs in `pdf` or `outdated`, each with the field list beside it. */
export const officialFiles = (subfolder) =>
  readdirSync(join(formsFolder, subfolder))
    .filter((name) => name.endsWith('.fields.json'))
    .map((name) => readJson(join(formsFolder, subfolder, name)))
    .map((inventory) => ({ ...inventory, path: join(formsFolder, subfolder, inventory.file) }));

export const bytesOf = (path) => new Uint8Array(readFileSync(path));

/** The real file of a paper, where one is held. */
export const officialFile = (id) =>
  ['pdf', 'more']
    .flatMap(officialFiles)
    .find(({ sha256 }) => recordOf(id).editions.some((edition) => edition.sha256 === sha256));
