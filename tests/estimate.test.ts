import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readJson } from '../scripts/content/diskContent';
import { estimateCase } from '../scripts/estimate/publishedCase';

// The published cases are kept beside the reference forms.
const file = join(process.env.ANTRAGSHILFE_FORMS ?? '', '../facts/examples.json');

test.runIf(existsSync(file) || process.env.REQUIRE_FORMS)('the published cases match to the cent', () => {
  const { examples } = readJson(file);
  expect(examples.length).toBeGreaterThan(0);
  for (const example of examples) {
    const expected = { amount: example.expected_amount, steps: example.expected_steps ?? {} };
    expect(estimateCase(example), example.id).toMatchObject(expected);
  }
});
