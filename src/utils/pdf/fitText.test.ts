import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LINE_HEIGHT, SMALLEST_LEGIBLE_SIZE, fitText, wrap } from './fitText';

const measure = (text) => text.length / 2;
const texts = fc.string({ unit: fc.constantFrom('a', 'b', 'ß', 'W', 'x', 'y', ' ', '\n'), maxLength: 120 });
const letters = (text) => text.replace(/\s/g, '');

test('wrapping loses no letter and makes no line too wide', () => {
  const property = fc.property(texts, fc.integer({ min: 1, max: 30 }), (text, width) => {
    const lines = wrap(text, width, measure);
    expect(letters(lines.join(''))).toBe(letters(text));
    expect(Math.max(...lines.map(measure))).toBeLessThanOrEqual(width);
  });
  fc.assert(property, { seed: 4 });
});

test('a fit is legible, inside its room, and breaks no word', () => {
  const rooms = fc.record({ width: fc.integer({ min: 10, max: 300 }), height: fc.integer({ min: 7, max: 80 }) });
  const property = fc.property(texts, rooms, (text, room) => {
    const fit = fitText(text, { ...room, size: 10 }, measure);
    fc.pre(fit !== undefined);
    expect(fit.size).toBeGreaterThanOrEqual(SMALLEST_LEGIBLE_SIZE);
    expect(Math.max(...fit.lines.map(measure)) * fit.size).toBeLessThanOrEqual(room.width);
    expect(fit.size * (1 + (fit.lines.length - 1) * LINE_HEIGHT)).toBeLessThanOrEqual(room.height);
    expect(fit.lines.join(' ').match(/\S+/g)).toEqual(text.match(/\S+/g));
  });
  fc.assert(property, { seed: 4 });
});

test('text shrinks only as far as it must, and not below what is legible', () => {
  const room = { width: 40, height: 12, size: 10 };
  expect(fitText('12345678', room, measure)?.size).toBe(10);
  expect(fitText('1234567890', room, measure)?.size).toBe(8);
  expect(fitText('123456789012', room, measure)).toBeUndefined();
});
