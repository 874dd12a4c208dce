import { describe, expect, test } from 'vitest';
import { WHY_SKIPPED, hasForms } from '../pdf/support/forms';
import { pick } from './support/chance';
import { misfits } from './support/misfits';
import { mutationsOf, survives } from './support/mutants';
import { boundPapers, witnessesOf } from './support/papers';

const SAMPLE = 60;

if (!hasForms) test.skip(WHY_SKIPPED, () => undefined);

describe.each(hasForms ? boundPapers.map((paper) => [paper.id, witnessesOf(paper)]) : [])('%s', (id, witnesses) => {
  test('every binding agrees with the item numbers, wording and positions of every edition', () => {
    expect(witnesses).not.toEqual([]);
    for (const { edition, boxes, places } of witnesses) expect([...misfits(boxes, places)], edition).toEqual([]);
  });

  test('exchanging two like fields or states is noticed', () => {
    const [{ boxes, places, record }] = witnesses;
    const mutations = mutationsOf(boxes, record);
    const sample = Array.from({ length: SAMPLE }, (_, draw) => pick(mutations, id, draw));
    expect(sample.filter((mutation) => survives(boxes, places, mutation))).toEqual([]);
  });
});

test.runIf(hasForms).each([
  ['base rent and heating', ['numfBedarfGrundmiete', 'numfBedarfHeizkosten']],
  ["the landlord's street and town", ['txtfVermieterStr', 'txtfVermieterOrt']],
])('exchanging %s is noticed', (_, fields) => {
  const [{ boxes, places, record }] = witnessesOf(boundPapers.find(({ id }) => id === 'KDU'));
  expect(Object.keys(record.fields)).toEqual(expect.arrayContaining(fields));
  expect(survives(boxes, places, { fields })).toBe(false);
});
