import { writeFileSync } from 'node:fs';
import { completeRecords } from './blanks/completeRecords';

const folder = process.env.ANTRAGSHILFE_FORMS;
if (!folder) {
  console.error('Set ANTRAGSHILFE_FORMS to the folder that holds pdf/ and described/ (docs/pdf.md).');
  process.exit(1);
}

for (const record of await completeRecords(folder)) {
  const file = new URL(`../src/storage/content/blanks/${record.id}.json`, import.meta.url);
  writeFileSync(file, JSON.stringify(record));
  console.log(`${record.id}: ${Object.keys(record.fields).length} fields`);
}
