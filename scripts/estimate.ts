import { readJson } from './content/diskContent';
import { estimateCase, type PublishedCase } from './estimate/publishedCase';

const [file] = process.argv.slice(2);
if (!file) throw new Error('Usage: npm run -s estimate -- FILE');

for (const example of (readJson(file) as { examples: PublishedCase[] }).examples) {
  try {
    console.log(JSON.stringify({ id: example.id, ...estimateCase(example) }));
  } catch (error) {
    console.log(JSON.stringify({ id: example.id, error: error instanceof Error ? error.message : String(error) }));
    process.exitCode = 1;
  }
}
