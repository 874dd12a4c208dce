import { expect, test } from 'vitest';
import { withSoftHyphens } from './hyphenation';

test.each([
  ['uk', 'Ваше домогосподарство', /^Ваше до-мо-го-?с-?по-дар-?с?-?тво$/],
  ['uk', 'дозвіл (Aufenthaltstitel)', /^дозвіл \(Auf-ent-halts-ti-tel\)$/],
  ['uk', 'обов’язкове', /^обо-?в’яз-ко-ве$/],
  ['ar', 'Grundsicherungsgeld', /^Grund-si-che-rungs-geld$/],
  ['en', 'Your Unterhaltsvorschuss', /^Your Un-ter-halts-vor-schuss$/],
  ['pl', 'Ubezpieczenie', /^Ubez-pie-cze-nie$/],
  ['de', 'auf www.arbeitsagentur.de', /^auf www.arbeitsagentur.de$/],
  ['de', 'Miete und Heizung', /^Miete und Heizung$/],
])('in %s, %s is divided by the rules of its own language', (language, text, divided) => {
  const once = withSoftHyphens(text, language);
  expect(once.replaceAll('\u00ad', '-')).toMatch(divided);
  expect(withSoftHyphens(once, language)).toBe(once);
});
