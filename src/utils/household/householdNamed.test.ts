import { expect, test } from 'vitest';
import { householdNamed } from './householdNamed';

const estimate = (applicantName?) => ({ applicantName, estimate: { outcomes: [] } });
const application = (applicantName?) => ({ applicantName });
const household = (...drafts) => ({ id: 'household', drafts });

test.each([
  ['no name', [estimate()]],
  ['the first name', [estimate('dmitri')]],
  ['a first name in another script', [estimate('Дмитрий')]],
  ['the first name, beside a draft without one', [estimate('Dmitri'), application()]],
  ['the first name, edited after a draft with the full name', [estimate('Dmitri'), application('Dmitri Schäfer')]],
])('a letter joins the household in view whose estimate has %s', (_, drafts) => {
  const inView = household(...drafts);
  expect(householdNamed('Dmitri Schäfer', [inView], inView)).toBe(inView);
});

test.each([
  ['another first name', [estimate('Olga')]],
  ['a shorter first name', [estimate('Dmi')]],
  ['another surname', [estimate('Dmitri'), application('Dmitri Weber')]],
])('a letter does not join a household with %s', (_, drafts) => {
  const inView = household(...drafts);
  expect(householdNamed('Dmitri Schäfer', [inView], inView)).toBeUndefined();
});

test('among several households only the full name counts, and only if one has it', () => {
  const [first, full] = [household(estimate('Dmitri')), household(application('DMITRI SCHÄFER'))];
  expect(householdNamed('Dmitri Schäfer', [first, household()], undefined)).toBeUndefined();
  expect(householdNamed('Dmitri Schäfer', [first, full], undefined)).toBe(full);
  expect(householdNamed('Dmitri Schäfer', [full, { ...full }], undefined)).toBeUndefined();
});
