import { describe, expect, test } from 'vitest';
import { normaliseName } from '../../src/utils/pdf/fingerprint';
import { householdIds, readHousehold, runHousehold } from '../support/households';
import { WHY_SKIPPED, hasForms } from './support/forms';
import { press, printRun } from './support/print';
import { inkAdded, readPages, render, widgetsOf } from './support/readPdf';

// The main households. The others exist to reach rare questions: of theirs only the papers that fill a field for the
// first time are printed, and they are read back but not rendered.
const MAIN = [
  'single',
  'couple-two-children',
  'single-mother',
  'large-family',
  'working-parents',
  'pensioner-munich',
  'widow',
  'sick-tenant',
  'anonymous',
];

const applications = [...new Set([...MAIN, ...householdIds()])].flatMap((id) =>
  Object.entries(readHousehold(id).applications ?? {})
    .filter(([, { papers = [] }]) => papers.length > 0)
    .map(([form]) => [id, form]),
);

const emptyPages = new Map();
const fieldsFilled = new Set();

function fillsNewField({ paper, boxes }) {
  const before = fieldsFilled.size;
  for (const { field, state } of boxes.flatMap(({ writes }) => writes))
    fieldsFilled.add(`${paper.id} ${field} ${state}`);
  return fieldsFilled.size > before;
}

/** By the file's own field names: the text or state that the boxes call for. */
function expectedValues({ boxes }, { blank, record }, overflowing) {
  const edition = record.editions.find(({ name }) => name === blank.edition);
  const printable = boxes.filter(({ value }) => press.typeface.canPrint(value));
  return Object.fromEntries(
    printable.flatMap((box) =>
      box.writes.map(({ field, text, state }) => [
        edition?.renamed?.[field] ?? field,
        overflowing.includes(box)
          ? expect.stringMatching(/Beibl|\*/)
          : (text ?? edition?.states?.[field]?.[state] ?? state ?? expect.any(String)),
      ]),
    ),
  );
}

async function expectInkOnlyInFilledBoxes(blank, drawn, widgets) {
  if (!emptyPages.has(blank.paperId)) emptyPages.set(blank.paperId, await render(blank.bytes));
  const empty = emptyPages.get(blank.paperId);
  const wrong = widgets.filter(
    ({ page, rect, value }) => inkAdded(empty[page - 1], drawn[page - 1], rect) >= 3 !== Boolean(value),
  );
  expect(wrong).toEqual([]);
}

if (!hasForms) test.skip(WHY_SKIPPED, () => undefined);

describe.runIf(hasForms)('the filled forms', () => {
  test.each(applications)('%s, %s', async (id, form) => {
    const run = await runHousehold(id, form);
    const filled = run.filled.filter((copy) => fillsNewField(copy) || MAIN.includes(id));
    const { job, forms, forPrinting, notes } = await printRun({ ...run, filled });
    const fillable = job.papers.filter((paper) => job.blanks.some(({ record }) => record.id === paper.id));
    expect(forms.map(({ paperKey }) => paperKey)).toEqual(fillable.map(({ key }) => key));
    const printed = forPrinting && MAIN.includes(id) ? await render(forPrinting.bytes) : undefined;

    for (const [index, paper] of fillable.entries()) {
      const source = job.blanks.find(({ record }) => record.id === paper.id);
      const overflowing = notes.filter(({ kind, paperKey }) => kind === 'overflow' && paperKey === paper.key);
      const boxes = overflowing.map(({ box }) => box);
      const pages = await readPages(forms[index].bytes);
      const widgets = widgetsOf(pages);
      const nameOf = ({ name }) => (source.record.normalisedNames ? normaliseName(name) : name);
      const values = widgets.filter(({ value }) => value).map((widget) => [nameOf(widget), widget.value]);
      expect(Object.fromEntries(values), paper.key).toEqual(expectedValues(paper, source, boxes));

      const overflowText = pages.flatMap(({ text }) => (text.startsWith('Beiblatt') ? text : [])).join(' ');
      for (const { value } of boxes) expect(overflowText.replace(/\s/g, '')).toContain(value.replace(/\s/g, ''));
      if (printed) await expectInkOnlyInFilledBoxes(source.blank, printed.splice(0, pages.length), widgets);
    }
    expect(printed ?? []).toHaveLength(0);
  });
});
