import { describe, expect, test } from 'vitest';
import { WHY_SKIPPED, hasForms } from '../pdf/support/forms';
import { printRun } from '../pdf/support/print';
import { readPages, widgetsOf } from '../pdf/support/readPdf';
import { runHousehold } from '../support/households';

if (!hasForms) test.skip(WHY_SKIPPED, () => undefined);

async function printed(household, formId, paperId) {
  const run = await runHousehold(household, formId);
  const { forms, notes } = await printRun({ ...run, filled: run.filled.filter(({ paper }) => paper.id === paperId) });
  const widgets = widgetsOf(await readPages(forms[0].bytes)).filter(({ value }) => value);
  return {
    values: Object.fromEntries(widgets.map(({ name, value }) => [name, value])),
    fields: widgets.map(({ name }) => name),
    notes: notes.filter(({ box }) => !box.surplus).map(({ box, kind }) => `${kind} ${box.item} ${box.caption}`),
  };
}

describe.runIf(hasForms)('the renewal on the real form of 04/2026', () => {
  test('a tenant gets the tick at item 12 and nothing to write at 14', async () => {
    const { fields, notes } = await printed('couple-two-children', 'jobcenter-renewal', 'WBA');
    expect(fields).toContain('chbxWohnenMiete');
    expect(fields).not.toContain('chbxWohnenEigentum');
    expect(notes).toEqual([]);
  });

  test('an owner gets the other tick and is told to write the floor area', async () => {
    const { fields, notes } = await printed('renewal-owners', 'jobcenter-renewal', 'WBA');
    expect(fields).toContain('chbxWohnenEigentum');
    expect(fields).not.toContain('chbxWohnenMiete');
    expect(notes).toEqual(['onPaper 14 Genutzte Wohnfläche (m²)']);
  });
});

test.runIf(hasForms)('a third job is announced beside the second', async () => {
  const { values } = await printed('large-family', 'jobcenter-first', 'EK');
  expect(values).toMatchObject({
    txtfAGName: 'Paketdienst Nord',
    txtfAG2Name: 'Restaurant Zeder (weitere: siehe Beiblatt)',
  });
});
