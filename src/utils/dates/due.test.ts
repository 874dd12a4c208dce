import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { dueDrafts } from './due';
import { allReminders } from './pending';

const first = {
  id: 'first',
  householdId: 'h',
  templateId: 'a',
  createdAt: '2026-05-01',
  awardEndsOn: '2027-04-30',
  remind: true,
};
const renewal = { id: 'renewal', householdId: 'h', templateId: 'b', createdAt: '2027-01-02' };
const rules = { forms: [{ id: 'a', renewsWith: 'b' }], senders: [], lapsing: [] };

const due = (drafts, today = '2027-04-01') => dueDrafts({ drafts, ...rules }, today).map(({ id }) => id);
const reminders = (drafts, now = '2027-01-05T12:00') =>
  allReminders({ drafts, ...rules }, new Date(now)).map(
    ({ at, day }) => `${dayjs(at).format('YYYY-MM-DD HH:mm')} ${dayjs(day).diff(dayjs(at).startOf('day'), 'week')}`,
  );

describe('a draft is due', () => {
  test('from six weeks before its award ends, and afterwards', () => {
    expect(due([first], '2027-03-18')).toEqual([]);
    expect(due([first], '2027-03-19')).toEqual(['first']);
    expect(due([first], '2027-06-01')).toEqual(['first']);
  });

  test('in the order of the end dates, and never without one', () => {
    expect(due([first, { id: 'open' }, { id: 'sooner', awardEndsOn: '2027-03-31' }])).toEqual(['sooner', 'first']);
  });

  test('until a renewal is handed in', () => {
    const handedIn = { ...renewal, handedInOn: '2027-03-25' };
    expect(due([first, renewal])).toEqual(['first']);
    expect(due([first, handedIn, { ...renewal, id: 'second try' }])).toEqual([]);
    expect(due([first, { ...renewal, awardEndsOn: '2028-04-30' }])).toEqual([]);
    for (const other of [{ householdId: 'other' }, { templateId: 'c' }, { createdAt: '2025-01-01' }])
      expect(due([first, { ...handedIn, ...other }])).toEqual(['first']);
  });

  test('until the user settles that very date', () => {
    expect(due([{ ...first, settledEnd: '2027-04-30' }])).toEqual([]);
    expect(due([{ ...first, settledEnd: '2026-10-31' }])).toEqual(['first']);
  });
});

describe('reminders', () => {
  test('come in the morning, six and two weeks before the end', () => {
    expect(reminders([first])).toEqual(['2027-03-19 10:00 6', '2027-04-16 10:00 2']);
  });

  test('never lie in the past', () => {
    expect(reminders([first], '2027-03-19T10:01')).toEqual(['2027-04-16 10:00 2']);
  });

  test('need the wish, and end with the notice', () => {
    expect(reminders([{ ...first, remind: undefined }])).toEqual([]);
    expect(reminders([first, { ...renewal, handedInOn: '2027-01-04' }])).toEqual([]);
  });

  test('are one a day, the more urgent', () => {
    const later = { id: 'later', awardEndsOn: '2027-05-28', remind: true };
    expect(reminders([first, later])).toEqual(['2027-03-19 10:00 6', '2027-04-16 10:00 2', '2027-05-14 10:00 2']);
  });
});
