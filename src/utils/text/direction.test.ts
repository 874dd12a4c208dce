import { expect, test } from 'vitest';
import amounts from '../../storage/content/amounts.json';
import { joined, listed, withDirectionMarks } from './direction';
import { readTitle } from './draftTitle';
import { addTexts, createTranslator, wordingIn } from './translator';

const MARKS = { '\u200f': '⟵', '\u2066': '[', '\u2068': '{', '\u2069': ']' };
const visible = (text) => text.replace(/\p{Cf}/gu, (mark) => MARKS[mark]);
const english = () => '';
const arabic = Object.assign(() => '', { isRightToLeft: true });

test.each([
  ['إعانة (Grundsicherungsgeld / Bürgergeld): طلب', 'إعانة [(Grundsicherungsgeld / Bürgergeld)]: طلب'],
  ['رقم (Steuer-ID)', 'رقم [(Steuer-ID)]'],
  ['مثال: «Reinigung, 6 Stunden» (تنظيف، 6 ساعات)', 'مثال: [«Reinigung, 6 Stunden»] (تنظيف، 6 ساعات)'],
  ['هاتف: 0800 4 555530. تجد', 'هاتف: [0800 4 555530]. تجد'],
  ['مثال: 15 070649 C 103.', 'مثال: [15 070649 C 103].'],
  ['مثال: 03.2022 bis 08.2023', 'مثال: [03.2022 bis 08.2023]'],
  ['قبل الرقم: -120.', 'قبل الرقم: [-120].'],
  ['Jobcenter: طلب مال', '⟵Jobcenter: طلب مال'],
])('keeps German and figures in order: %s', (text, marked) => {
  expect(visible(withDirectionMarks(text))).toBe(marked);
});

test.each(['', 'Jobcenter', 'إعانة (Wohngeld) حتى 31.01.2027'])('leaves alone what needs no mark: %s', (text) => {
  expect(withDirectionMarks(text)).toBe(text);
});

test.each([
  ['ar', '[(Anlage EKS)]'],
  ['fa', '[(Anlage EKS)]'],
  ['en', '(Anlage EKS)'],
])('the wording in %s gives %s', (language, expected) => {
  const translator = createTranslator(amounts);
  addTexts(translator, language, [{ title: '({{paper}})' }]);
  expect(visible(wordingIn(translator, language).t('title', { paper: 'Anlage EKS' }))).toBe(expected);
});

test('names of any script stay apart, and in the order of the language', () => {
  expect(visible(listed(arabic, ['Fatima الحسن', 'عمر', 'Layla']))).toBe('⟵{Fatima الحسن]، {عمر]، {Layla]');
  expect(joined(arabic, ['', 'Layla', undefined])).toBe('Layla');
  expect(joined(english, ['Layla', '', 'Job 1'])).toBe('Layla · Job 1');
});

test('the usual title keeps its marks, and a typed one has none', () => {
  const usual = withDirectionMarks('دخل (Anlage EKS)');
  expect(readTitle(usual, usual)).toBe(usual);
  expect(readTitle(`${usual} 2`, usual)).toBe('دخل (Anlage EKS) 2');
});
