import { expect, test } from 'vitest';
import { expandBlocks } from './boxBlocks';

const blocks = {
  name: [{ item: '{{item}}', caption: 'Name {{n}}', text: 'name', field: '{{field}}' }],
  person: [{ for: 'applicant', boxes: [{ block: 'name', with: { item: '9', n: '{{n}}', field: 'f{{n}}' } }] }],
};
const expand = (boxes) => expandBlocks(boxes, async (name) => blocks[name]);

test('a block stands once for each set of parameters, which may be of any shape', async () => {
  const uses = [
    { item: '1', n: 1, field: ['a', null] },
    { item: '2', n: 2, field: null },
  ];
  expect(await expand([{ block: 'name', with: uses }])).toStrictEqual([
    { item: '1', caption: 'Name 1', text: 'name', field: ['a', null] },
    { item: '2', caption: 'Name 2', text: 'name' },
  ]);
});

test('a block may use another', async () => {
  expect(await expand([{ block: 'person', with: { n: 3 } }])).toEqual([
    { for: 'applicant', boxes: [{ item: '9', caption: 'Name 3', text: 'name', field: 'f3' }] },
  ]);
});

test('a missing parameter is named', async () => {
  await expect(expand([{ block: 'person' }])).rejects.toThrow('parameter n');
});

test('a paper without a PDF borrows a block without its fields', async () => {
  expect(await expand([{ block: 'person', with: { n: 3 }, withoutFields: true }])).toStrictEqual([
    { for: 'applicant', boxes: [{ item: '9', caption: 'Name 3', text: 'name' }] },
  ]);
});
