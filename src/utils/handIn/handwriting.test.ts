import { expect, test } from 'vitest';
import { needsHandwriting } from './handwriting';

const job = ({ sender = ['Şule Yıldız', 'Hauptstraße 1'], box = {}, paragraphs }) => ({
  head: { sender },
  letter: paragraphs && { paragraphs },
  papers: [{ boxes: [{ value: 'Олена', ...box }] }],
});

test.each([
  ['a name in Arabic script', { box: { value: 'عمر' } }],
  ['a box left for the paper', { box: { value: '', gap: 'onPaper' } }],
  ['no sender', { sender: ['', ''] }],
  ['half a sender', { sender: ['Ahmad ________'] }],
  ['Persian in a letter', { paragraphs: ['Grund: بیماری'] }],
])('%s needs handwriting', (_, parts) => {
  expect(needsHandwriting(job(parts))).toBe(true);
});

test('Latin and Cyrillic answers do not, nor does a sender without an address', () => {
  expect(needsHandwriting(job({}))).toBe(false);
  expect(needsHandwriting(job({ sender: ['Jan Berg', ''] }))).toBe(false);
});
