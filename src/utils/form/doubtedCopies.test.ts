import { expect, test } from 'vitest';
import { content } from '../../../scripts/content/diskContent';
import { answered } from '../../../tests/support/templates';
import { displayedSteps, storedSameFor } from './sameFor';
import { stepKey } from './scope';
import { previewOf, withCopies, withDoubtedApart } from './screenEdits';

const template = await content.template('jobcenter-first');
const family = {
  'applicant/birthDate': '1992-03-14',
  people: 'elder,younger',
  'elder/relation': 'child',
  'elder/birthDate': '2013-02-20',
  'younger/relation': 'child',
  'younger/birthDate': '2019-09-03',
};
const YES = { answer: 'yes', differing: [] };

function visitWith(members, arrivalDate) {
  const origins = members.flatMap((id) =>
    Object.entries({ nationality: 'BG', birthCountry: 'BG', arrivalDate }).map(([key, value]) => [
      `${id}/${key}`,
      value,
    ]),
  );
  const answers = answered(template, { ...family, ...Object.fromEntries(origins) });
  const position = { questionId: 'nationality', entryId: 'applicant' };
  return { template, answers, position, draftId: 'draft', today: '2027-01-05', language: 'de' };
}

test('a child born after the arrival that it took from its mother has its own field on coming back', () => {
  const shown = previewOf(visitWith(['applicant', 'elder', 'younger'], '2016-04-01'), new Map());
  const sameFor = withDoubtedApart(shown, storedSameFor(shown.screen));
  expect(sameFor).toEqual({ answer: 'no', differing: ['younger'] });
  expect(displayedSteps(shown.screen, sameFor).map(stepKey)).toContain('younger/arrivalDate');
});

test.each([
  ['2016-04-01', { answer: 'no', differing: ['younger'] }],
  ['2021-04-01', YES],
  // Before everyone's birth: the first member's field mends it for all.
  ['1990-04-01', YES],
])('after a Yes with the arrival %s, only those for whom it fails are set apart', (arrivalDate, expected) => {
  const shown = withCopies(visitWith(['applicant'], arrivalDate), new Map(), YES);
  expect(withDoubtedApart(shown, YES)).toEqual(expected);
});
