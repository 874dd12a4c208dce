import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { checkLanguage } from '../../scripts/translations/check';
import { fingerprint, keyIn, readSources, readTexts } from '../../scripts/translations/files';
import { LANGUAGES } from '../../src/utils/text/languages';

const german = readTexts('de');
const translated = new Map(LANGUAGES.slice(1).map(({ code }) => [code, readTexts(code)]));

test.each([...translated.keys()])('%s is complete and current', (language) => {
  const others = [...translated].filter(([code]) => code !== language).map(([, texts]) => texts);
  expect(checkLanguage(language, translated.get(language), readSources(language), german, others)).toEqual([]);
});

test('every text that the code names exists', () => {
  const keys = new Set([...german.keys()].map(keyIn));
  const named = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key));
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !keys.has(key))).toEqual([]);
});

const source = 'Sie haben noch {{number}} Fragen vor sich, bitte weiter.';
const good = 'У вас ще є запитання: {{number}}. Будь ласка, продовжуйте.';
const russian = 'У вас ещё есть вопросы: {{number}}. Пожалуйста, продолжайте.';
const english = 'You still have {{number}} questions ahead of you.';

test.each([
  ['uk', { a: good }, source, []],
  ['uk', {}, source, ['missing']],
  ['uk', { a: good, b: good }, source, ['surplus']],
  ['uk', { a: good }, 'Ein älterer Text', ['older than the German']],
  ['uk', { a: good.replace('}}', '}') }, source, ['broken placeholder']],
  ['uk', { a: english }, source, ['wrong script']],
  ['uk', { a: russian }, source, ['letters or digits of another language']],
  ['pl', { a: source }, source, ['copied from another language']],
  ['pl', { a: english }, source, ['copied from another language']],
])('%s %j', (language, texts, madeFrom, problems) => {
  const found = checkLanguage(
    language,
    new Map(Object.entries(texts)),
    { a: fingerprint(madeFrom) },
    new Map([['a', source]]),
    [new Map([['a', english]])],
  );
  expect(found.map(({ problem }) => problem)).toEqual(problems);
});
