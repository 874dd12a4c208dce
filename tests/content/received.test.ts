import { expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import correspondence from '../../src/storage/content/correspondence.json';
import kinds from '../../src/storage/content/letterKinds.json';
import offices from '../../src/storage/content/offices.json';
import { findKinds, repliesTo } from '../../src/utils/dates/receivedLetter';

test('every kind is worded, and names senders and letters that exist', async () => {
  const texts = Object.assign({}, ...(await content.texts('de', 'received'))).letterKinds;
  expect(Object.keys(texts)).toEqual(kinds.map(({ id }) => id));
  const { senders, replies } = correspondence;
  const letters = [
    ...Object.values(replies),
    ...kinds.flatMap(({ answers = [], helps = [] }) => [...answers, ...helps]),
  ];
  for (const id of new Set(letters)) expect((await content.template(id)).id).toBe(id);
  for (const id of kinds.flatMap((kind) => kind.senders ?? [])) expect(senders.map((one) => one.id)).toContain(id);
  for (const id of senders.flatMap(({ office }) => office ?? [])) expect(offices.offices).toHaveProperty(id);
});

test.each([
  ['Bescheid über die Ablehnung von Leistungen', 'refusal'],
  ['vorlaeufige Bewilligung von Leistungen', 'provisional'],
  ['Aufhebungs- und Erstattungsbescheid', 'repayment'],
  ['Versagung wegen fehlender Mitwirkung', 'stop'],
  ['Anhörung zur Aufhebung und Erstattung', 'hearing'],
  ['Anhörung zum möglichen Eintritt einer Minderung', 'hearing'],
  ['Widerspruchsbescheid', 'objectionDecided'],
  ['MAHNBESCHEID', 'court'],
  ['Vollstreckungsbescheid', 'court'],
  ['Einladung', 'appointment'],
  ['anho', 'hearing'],
])('“%s” is found as %s', (heading, id) => {
  expect(findKinds(kinds, heading, () => '')[0].id).toBe(id);
});

test.each([
  ['widerspruch', 'jobcenter', false, ['letter-objection']],
  ['widerspruch', 'jobcenter', true, ['letter-review', 'letter-objection']],
  ['unknown', 'kindergeld', true, ['letter-tax-objection']],
  ['unknown', 'kinderzuschlag', false, ['letter-objection']],
  ['klage', 'wohngeld', false, []],
])('%s from %s (passed: %s) leads to %j', (remedy, senderId, hasPassed, expected) => {
  const sender = correspondence.senders.find(({ id }) => id === senderId);
  const replies = repliesTo({ remedy }, {}, sender, correspondence, hasPassed);
  expect(replies.map(({ templateId }) => templateId)).toEqual(expected);
});
