import { expect, test } from 'vitest';
import { memoryStore } from '../../../tests/support/memoryStore';
import { withOneWrite } from './inOneWrite';

function setUp(setAll) {
  const store = memoryStore([['answers', 'old']]);
  const { values, inOneWrite } = withOneWrite({ ...store, setAll });
  const save = () =>
    inOneWrite(async () => {
      await values.set({ key: 'answers', value: 'new' });
      await values.set({ key: 'drafts', value: 'moved on' });
      return values.get({ key: 'answers' });
    });
  return { store, values, save };
}

test('a task reads what it has set, and all of it is stored at once', async () => {
  const transactions = [];
  const { store, save } = setUp(async (all) => transactions.push(Object.fromEntries(all)));
  expect(await save()).toEqual({ value: 'new' });
  expect(transactions).toEqual([{ answers: 'new', drafts: 'moved on' }]);
  expect(store.writes).toEqual([]);
});

test('a failed transaction is reported, and later calls go to the store', async () => {
  const { store, values, save } = setUp(() => Promise.reject(new Error('I/O error')));
  await expect(save()).rejects.toThrow('I/O error');
  expect(await values.get({ key: 'answers' })).toEqual({ value: 'old' });
  await values.set({ key: 'settings', value: '{}' });
  expect(store.writes).toEqual(['set settings']);
});
