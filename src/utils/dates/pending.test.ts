import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { allReminders, pendingOf } from './pending';
import { timelineOf } from './timeline';

const rules = {
  forms: [{ id: 'first', renewsWith: 'renewal' }],
  senders: [{ id: 'office', forms: ['first'] }],
  lapsing: ['grant'],
  deciding: ['grant', 'refusal'],
  awaited: { objection: { about: 'objection', months: 3, decidedBy: 'objectionDecided' } },
};
const letter = (id, dueOn, received = {}, rest = {}) => ({
  id,
  householdId: 'h',
  dueOn,
  received: { kind: 'refusal', sender: 'office', date: '2026-12-20', ...received },
  ...rest,
});
const application = { id: 'claim', householdId: 'h', templateId: 'first', handedInOn: '2026-12-08' };
const pending = (drafts, today = '2027-01-05') =>
  pendingOf({ drafts, ...rules }, today).map(({ kind, draft }) => `${kind} ${draft.id}`);

test('the next day to meet comes first, and a grant’s month lapses quietly', () => {
  const grant = letter('grant', '2027-01-04', { kind: 'grant' });
  expect(
    pending([letter('missed', '2027-01-04'), letter('b', '2027-02-01'), letter('a', '2027-01-05'), grant]),
  ).toEqual(['letter a', 'letter b', 'letter missed']);
});

test('an appointment lapses two weeks after its day, and a missed last day never does', () => {
  const drafts = [letter('meeting', '2027-01-12', { kind: 'appointment', time: '09:30' }), letter('a', '2027-01-11')];
  expect(pending(drafts, '2027-01-26')).toEqual(['letter meeting', 'letter a']);
  expect(pending(drafts, '2027-01-27')).toEqual(['letter a']);
});

test('a deadline ends once its reply is handed in, or that very day is settled', () => {
  const refusal = letter('a', '2027-01-20');
  expect(pending([refusal, { id: 'reply', replyTo: 'a' }])).toEqual(['letter a']);
  expect(pending([refusal, { id: 'reply', replyTo: 'a', handedInOn: '2027-01-05' }])).toEqual([]);
  expect(pending([{ ...refusal, settledDue: '2027-01-20' }])).toEqual([]);
  expect(pending([{ ...refusal, settledDue: '2027-01-19' }])).toEqual(['letter a']);
});

test('four weeks of silence count from the last contact, and end with a decision', () => {
  expect(pending([application], '2027-01-04')).toEqual([]);
  expect(pending([application])).toEqual(['silence claim']);
  const chaser = { id: 'chaser', householdId: 'h', replyTo: 'claim', handedInOn: '2026-12-20' };
  for (const contact of [letter('demand', undefined, { kind: 'repayment', remedy: 'widerspruch' }), chaser]) {
    expect(pending([application, contact])).toEqual([]);
    expect(pending([application, contact], '2027-01-17')).toEqual(['silence claim']);
  }
  const decision = letter('decision', undefined, { remedy: 'widerspruch' });
  expect(pending([application, decision], '2027-06-01')).toEqual([]);
  expect(pending([application, { ...decision, householdId: 'other' }])).toEqual(['silence claim']);
});

// § 88 (2) SGG and § 75 VwGO give the office three months.
test('an objection is chased after three months, until its own decision comes', () => {
  const objection = {
    id: 'objection',
    householdId: 'h',
    templateId: 'objection',
    replyTo: 'a',
    handedInOn: '2027-01-05',
  };
  const drafts = [letter('a', '2027-01-25', { remedy: 'widerspruch' }), objection];
  const events = (all) => timelineOf({ ...rules, drafts: all }).map(({ kind, day }) => `${kind} ${day}`);
  expect(events(drafts)[0]).toBe('answerDue 2027-04-05');
  expect(pending(drafts, '2027-04-04')).toEqual([]);
  expect(pending(drafts, '2027-04-05')).toEqual(['silence objection']);
  expect(pending([{ ...objection, replyTo: undefined }], '2027-04-05')).toEqual(['silence objection']);

  const later = (received) => [...drafts, letter('b', undefined, { date: '2027-04-01', remedy: 'klage', ...received })];
  expect(pending(later({ kind: 'grant' }), '2027-04-05')).toEqual(['silence objection']);
  expect(pending(later({ kind: 'objectionDecided', sender: 'other' }), '2027-04-05')).toEqual(['silence objection']);
  expect(pending(later({ kind: 'objectionDecided' }), '2027-04-05')).toEqual([]);
  expect(events(later({ kind: 'objectionDecided' }))).not.toContain('answerDue 2027-04-05');

  const chased = [...drafts, { id: 'chaser', householdId: 'h', replyTo: 'objection', handedInOn: '2027-04-06' }];
  expect(pending(chased, '2027-05-03')).toEqual([]);
  expect(pending(chased, '2027-05-04')).toEqual(['silence objection']);
});

test('a later grant replaces an award’s end', () => {
  const ending = { ...application, awardEndsOn: '2027-01-31' };
  expect(pending([ending])).toEqual(['awardEnd claim']);
  expect(pending([ending, letter('grant', undefined, {}, { awardEndsOn: '2028-01-31' })])).toEqual([]);
});

test('a letter reminds a week and two days before', () => {
  const drafts = [letter('a', '2027-01-20', {}, { remind: true })];
  const reminders = allReminders({ drafts, ...rules }, new Date('2027-01-05T12:00'));
  expect(reminders.map(({ at }) => dayjs(at).format('MM-DD HH:mm'))).toEqual(['01-13 10:00', '01-18 10:00']);
});
