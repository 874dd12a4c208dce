import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../src/utils/text/languages';
import { GERMAN } from '../src/utils/text/translator';
import { checkLanguage } from './translations/check';
import { fingerprint, keyIn, readSources, readTexts, writeSources, writeTexts } from './translations/files';

const german = readTexts(GERMAN);
const translated = LANGUAGES.map(({ code }) => code).filter((code) => code !== GERMAN);
const oneLine = (text = '') => text.replaceAll('\n', '\\n');

/** Takes lines of a key or a German text's fingerprint, a space and the translation. */
async function apply(language: string, path: string): Promise<void> {
  const lines = readFileSync(path, 'utf8').split('\n').filter(Boolean);
  const given = new Map(
    lines.map((line) => [
      line.replace(/\s.*/, ''),
      line
        .replace(/^\S+\s*/, '')
        .trim()
        .replaceAll('\\n', '\n'),
    ]),
  );
  const texts = new Map([...readTexts(language)].map(([place, text]) => [keyIn(place), text]));
  const before = readSources(language);
  const sources: typeof before = {};
  const unused = new Set(given.keys());
  for (const [place, source] of german) {
    const key = keyIn(place);
    const name = [key, fingerprint(source)].find((one) => given.has(one));
    const print = name ? fingerprint(source) : before[key];
    if (name) texts.set(key, given.get(name) ?? '');
    if (print) sources[key] = print;
    unused.delete(name ?? '');
  }
  await writeTexts(language, texts);
  await writeSources(language, sources);
  if (unused.size > 0) console.log(`Not known: ${[...unused].join(' ')}`);
}

function list(language: string): number {
  const texts = readTexts(language);
  const others = translated.filter((other) => other !== language).map(readTexts);
  const findings = checkLanguage(language, texts, readSources(language), german, others);
  const listed = new Set<string>();
  for (const { place, problem } of findings) {
    // One line serves every place with the same German text.
    if (problem === 'missing' && listed.has(german.get(place) ?? '')) continue;
    listed.add(german.get(place) ?? '');
    const why = problem === 'missing' ? '' : ` | ${problem}: ${oneLine(texts.get(place))}`;
    console.log(`${fingerprint(german.get(place) ?? '')} | ${keyIn(place)} | ${oneLine(german.get(place))}${why}`);
  }
  console.log(`${language}: ${findings.length} to translate`);
  return findings.length;
}

function compare(language: string): void {
  const texts = readTexts(language);
  for (const [place, source] of german)
    console.log(`${keyIn(place)} | ${oneLine(source)} | ${oneLine(texts.get(place))}`);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { apply: { type: 'string' }, compare: { type: 'boolean' } },
});
for (const language of positionals.length > 0 ? positionals : translated) {
  if (values.apply) await apply(language, values.apply);
  else if (values.compare) compare(language);
  else if (list(language) > 0) process.exitCode = 1;
}
