import { describe, expect, test } from 'vitest';
import { CONTENT_FOLDER, readJson } from '../../scripts/content/diskContent';
import {
  addressOf,
  deliveryOf,
  finderWithPostcode,
  laterDelivery,
  lastDayOf,
  readAddress,
} from '../../src/utils/handIn/delivery';
import { indexAnswers } from '../../src/utils/form/answers';
import { shortLetterDay } from '../../src/utils/handIn/shortLetters';
import {
  answersStamp,
  chosenRoute,
  enclosedProofs,
  mailFor,
  mailtoUrl,
  saySame,
} from '../../src/utils/handIn/packages';
import { printJob } from '../../src/utils/papers/printJob';
import { householdIds, readHousehold, runHousehold } from '../support/households';

const offices = readJson(`${CONTENT_FOLDER}/offices.json`);
const words = readJson(`${CONTENT_FOLDER}/print.json`);
const forms = readJson(`${CONTENT_FOLDER}/catalog.json`).forms.map(({ id }) =>
  readJson(`${CONTENT_FOLDER}/forms/${id}.json`),
);

async function contentsOf(formId, household = householdIds().find((id) => readHousehold(id).applications?.[formId])) {
  const { interview, german, filled, proofs } = await runHousehold(household, formId);
  return { interview, german, papers: filled, proofs, delivery: deliveryOf(interview, offices) };
}

// § 67 EStG, § 9 (1) BKGG, § 9 (1) UhVorschG, § 4 (7) RBStV
const IN_WRITING = ['kindergeld', 'kinderzuschlag', 'unterhaltsvorschuss', 'rundfunkbeitrag'];

describe.each(forms)('$id', ({ id, handIn, informalLetter }) => {
  test('prints a drawn signature, and offers e-mail or an upload, only where no writing is required', async () => {
    const contents = await contentsOf(id);
    const [applicant] = printJob(contents, words, { signatures: { applicant: Uint8Array.of(1) } }).signers;
    const isElectronic = contents.delivery.routes.some(({ carries }) => ['files', 'mail'].includes(carries));
    expect([applicant.png !== undefined, isElectronic]).toEqual(Array(2).fill(!IN_WRITING.includes(id)));
    expect(laterDelivery(contents.delivery, offices).routes).not.toEqual([]);
  });

  test.runIf(informalLetter)('has a route on paper for its short letter', async () => {
    const { interview } = await runHousehold('letter', informalLetter);
    expect(deliveryOf(interview, offices, handIn).routes.map(({ carries }) => carries)).toContain('paper');
  });
});

test.each([
  ['jobcenter-first', '2027-01-05', '2027-01-31'],
  ['jobcenter-first', '2027-01-31', '2027-01-31'],
  ['kinderzuschlag', '2028-02-01', '2028-02-29'],
  ['lebensunterhalt', '2027-01-05', '2027-01-05'],
  ['jobcenter-renewal', '2029-04-02', '2029-04-30'],
])('the last day for %s on %s is %s', async (formId, today, lastDay) => {
  const { delivery, interview } = await contentsOf(formId);
  expect(lastDayOf(delivery, interview, today)).toBe(lastDay);
});

test.each([
  ['jobcenter-first', '2027-01-28', '2027-02-03', undefined],
  ['jobcenter-first', '2027-02-01', '2027-02-03', undefined],
  ['jobcenter-first', '2026-12-01', '2027-01-31', undefined],
  ['jobcenter-first', '2026-12-31', '2027-02-01', '2027-02-28'],
  ['lebensunterhalt', '2027-01-28', '2027-02-03', undefined],
])('%s, announced by a short letter on %s, has on %s the last day %s', async (formId, letter, today, lastDay) => {
  const { delivery, interview } = await contentsOf(formId);
  expect(lastDayOf(delivery, interview, today, letter)).toBe(lastDay);
});

test('a renewal is due when the award ends', async () => {
  const { delivery, interview } = await contentsOf('jobcenter-renewal');
  const end = interview.root.steps.get(interview.template.asksAwardEndIn).value;
  expect(lastDayOf(delivery, interview, '2026-01-01').slice(0, end.length)).toBe(end);
  expect(lastDayOf(delivery, interview, '2026-01-01', '2025-12-30').slice(0, end.length)).toBe(end);
});

test('every route and note of an office has its words, and exists', () => {
  const texts = readJson(`${CONTENT_FOLDER}/text/de/handIn/routes.json`);
  const users = [...Object.values(offices.offices), ...Object.values(offices.procedures)];
  const sorted = (ids) => [...new Set(ids)].sort();
  expect(sorted(users.flatMap(({ routes }) => routes))).toEqual(sorted(Object.keys(offices.routes)));
  expect(sorted(Object.keys(texts.routes))).toEqual(sorted(Object.keys(offices.routes)));
  expect(sorted(users.flatMap(({ notes = [] }) => Object.values(notes).flat()))).toEqual(
    sorted(Object.keys(texts.routeNotes)),
  );
});

test('the route chosen at first needs no printer, and a proof on paper goes only with paper', async () => {
  const contents = await contentsOf('jobcenter-first', 'single');
  const { routes } = contents.delivery;
  const job = printJob(contents, words, { tickedProofs: [contents.proofs[0].key] });
  expect(chosenRoute(routes, 'dictate').id).toBe('upload');
  expect(['upload', 'post'].map((id) => enclosedProofs(job, chosenRoute(routes, id))[0])).toEqual([false, true]);
});

test('a person’s payslips and contract are asked for each job, under the keys that are stored', async () => {
  const { proofs, german } = await contentsOf('jobcenter-first', 'single-mother');
  for (const id of ['payslips', 'currentJobContract']) {
    expect(proofs.map(({ key }) => key)).toContain(`${id}:applicant`);
    expect(german.t(`proofs.${id}`)).toContain('für jede Stelle');
  }
});

test('the letterhead names the day of a short letter that went before', async () => {
  const contents = await contentsOf('jobcenter-first', 'single');
  const referencesOf = (announcedOn) => printJob({ ...contents, announcedOn }, words, {}).head.references;
  expect(referencesOf('2026-12-30')).toEqual([
    ...referencesOf(undefined),
    { caption: 'Formloser Antrag abgegeben am', value: '30.12.2026' },
  ]);
});

test('the address noted last wins, for its own office only', () => {
  const office = { id: 'beitragsservice', ...offices.offices.beitragsservice };
  const noted = (officeId, line, notedAt) => ({ officeAddress: { officeId, lines: [line], notedAt } });
  const other = noted('jobcenter', 'other', '2027-03-01');
  expect(addressOf(office, [other, {}])).toEqual(['ARD ZDF Deutschlandradio Beitragsservice', '50656 Köln']);
  expect(
    addressOf(office, [noted(office.id, 'old', '2027-01-01'), noted(office.id, 'new', '2027-02-01'), other]),
  ).toEqual(['new']);
});

test.each([
  [' Amt ,Weg  1, 12345 Ort ', { lines: ['Amt', 'Weg 1', '12345 Ort'] }],
  ['Amt, Team 3\r\n\r\nStraße 1\u200f\n', { lines: ['Amt, Team 3', 'Straße 1'] }],
  ['Amt، Weg ۱۲، ٢٢١١١ Ort', { lines: ['Amt', 'Weg 12', '22111 Ort'] }],
  ['Центр', { problem: 'notLatin' }],
  ['a\n'.repeat(7), { problem: 'tooLong' }],
])('the address %j is read', (text, read) => {
  expect(readAddress(text)).toMatchObject({ problem: undefined, ...read });
});

test('only the link that says so carries the postcode, and text stays text in a mail link', async () => {
  const contents = await contentsOf('jobcenter-first', 'single');
  const { office } = contents.delivery;
  expect(office.finder.url).not.toMatch(/\d{5}/);
  expect(finderWithPostcode(office, contents.interview, offices)).toMatch(/\?in=jobcenter&plz=\d{5}$/);
  const job = { ...printJob(contents, words, {}), applicantName: 'A&bcc=x\nB' };
  const parameters = new URL(mailtoUrl(mailFor(job, words))).searchParams;
  expect([...parameters.keys()]).toEqual(['subject', 'body']);
  expect(parameters.get('subject')).toMatch(/^Antrag auf Grundsicherungsgeld.*A&bcc=x B, Geburtsdatum: 01\.03\.1985/);
});

test('a short letter counts for its own household and form, until that form has followed', () => {
  const form = { householdId: 'ours', templateId: 'wohngeld' };
  const letter = { householdId: 'ours', shortLetter: { formId: 'wohngeld' }, handedInOn: '2027-01-04' };
  const dayWith = (...drafts) => shortLetterDay(form, drafts);
  expect(dayWith(letter, { ...form, handedInOn: '2026-01-10' })).toBe('2027-01-04');
  expect(dayWith(letter, { ...form, handedInOn: '2027-01-04' })).toBeUndefined();
  for (const other of [{ householdId: 'theirs' }, { shortLetter: { formId: 'kindergeld' } }, { handedInOn: undefined }])
    expect(dayWith({ ...letter, ...other })).toBeUndefined();
});

test('an answer that is changed back voids a package, but tells the office nothing new', () => {
  const stamp = (value, updatedAt) => answersStamp(indexAnswers([{ questionId: 'city', value, updatedAt }]));
  const [first, other, back] = [stamp('Bonn', '1'), stamp('Köln', '2'), stamp('Bonn', '3')];
  expect([first === back, saySame(first, back), saySame(first, other)]).toEqual([false, true, false]);
});
