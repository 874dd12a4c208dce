import { describe, expect, test } from 'vitest';
import { formIdsIn } from '../../scripts/content/checkForm';
import { runAll } from '../../scripts/content/checkHouseholds';
import { content, contentFiles } from '../../scripts/content/diskContent';
import { fixedOptions, questionsById } from '../../src/utils/form/items';
import { ask, templateOf, when } from '../support/templates';
import { ownQuestions } from './support/ownQuestions';
import { randomHousehold, stepsOf } from './support/randomHousehold';
import { lostStatements } from './support/reach';

const seeds = [...Array(Number(process.env.HOUSEHOLDS ?? 40)).keys()];
const steering = await content.file('steering');
const templates = await Promise.all(formIdsIn(contentFiles).map((id) => content.template(id)));

describe.each(templates.filter(({ papers }) => papers?.length).map((one) => [one.id, one]))('%s', (id, template) => {
  const rows = steering.filter(({ forms }) => forms.includes(id));

  test('every answer reaches a paper or only steers, and no paper denies what was declared', async () => {
    expect(await lostStatements(template, seeds, rows)).toEqual({ lost: [], denied: [] });
  });

  test('every question is asked of some household that applies with this very form', async () => {
    const unasked = new Set(ownQuestions(template));
    const strike = ({ interview }) => stepsOf(interview).forEach(({ question }) => unasked.delete(question.id));
    (await runAll(id)).forEach(strike);
    for (let seed = 0; seed < 3000 && unasked.size > 0; seed++) strike(randomHousehold(template, seed));
    expect([...unasked]).toEqual([]);
  });

  test('the steering list names only what the form asks, with a reason', () => {
    const asked = [...questionsById(template).values()].flatMap((question) => [
      question.id,
      ...fixedOptions(question).map((option) => `${question.id}=${option}`),
    ]);
    const named = rows.flatMap(({ facts, unpicked, by }) => facts ?? [unpicked, ...by]);
    expect(named.filter((fact) => !asked.includes(fact))).toEqual([]);
    expect(rows.filter(({ reason }) => !reason)).toEqual([]);
  });
});

test('an answer that only one person gets printed, and a Nein to the others, are both found', async () => {
  const template = templateOf([
    ask('people', 'list', { includesApplicant: true }),
    { forEach: 'people', questions: [ask('gave', 'yesno'), ask('gift', 'currency', { showIf: when('gave') })] },
  ]);
  const boxes = [
    { item: '1', caption: 'Schenkung', yesNo: when('gave') },
    { item: '2', caption: 'Wert', text: 'gift' },
  ];
  const found = await lostStatements({ ...template, papers: [{ id: 'P', forEach: 'applicant', boxes }] }, seeds);
  expect([...found.lost, ...found.denied].map((line) => line.replace(/ \(seed.*/, '')).sort()).toEqual([
    'P 1 Schenkung says Nein to gave=yes of people',
    'gave=yes of people reaches no paper',
    'gift of people reaches no paper',
    'people of the application reaches no paper',
  ]);
});
