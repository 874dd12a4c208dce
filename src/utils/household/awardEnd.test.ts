import { expect, test } from 'vitest';
import { content } from '../../../scripts/content/diskContent';
import { notedAwardEnd } from './awardEnd';

const [{ forms }, { senders }] = await Promise.all(['catalog', 'correspondence'].map(content.file));
const renewal = await content.template('jobcenter-renewal');
const endOf = (drafts) => notedAwardEnd({ drafts, forms, senders }, renewal)?.change.reply.value;

const application = { templateId: 'jobcenter-first', awardEndsOn: '2027-06-30' };
const letterFrom = (sender) => ({ received: { sender }, awardEndsOn: '2027-12-31' });

test('a renewal begins with the latest end of its award, noted on an application or on a letter', () => {
  expect(endOf([application])).toBe('2027-06');
  expect(endOf([letterFrom('jobcenter')])).toBe('2027-12');
  expect(endOf([letterFrom('jobcenter'), application])).toBe('2027-12');
});

test("another office's award does not count", () => {
  expect(endOf([letterFrom('sozialamt'), { ...application, templateId: 'wohngeld' }])).toBeUndefined();
});

test('an award that was renewed gives no date to the renewal after that', () => {
  const first = { ...application, id: 'first', createdAt: '2027-01-05' };
  const second = { id: 'second', templateId: 'jobcenter-renewal', createdAt: '2027-05-20' };
  expect(endOf([first, second])).toBe('2027-06');
  expect(endOf([first, { ...second, handedInOn: '2027-05-28' }])).toBeUndefined();
  expect(endOf([first, { ...second, handedInOn: '2027-05-28', awardEndsOn: '2027-12-31' }])).toBe('2027-12');
});
