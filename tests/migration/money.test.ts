import { describe, expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { migrateDraft } from '../../src/storage/migrations/migrateDraft';
import { indexAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { stepKey } from '../../src/utils/form/scope';
import { selectMissing } from '../../src/utils/form/selectors';
import { unknownAnswers } from '../../src/utils/form/templateUpdate';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { boxValues, TODAY } from '../support/households';
import { recorded, storedDraft } from './recorded';

const recordOf = (household, form) => recorded.find((run) => run.household === household && run.form === form);

/** Opens a recorded draft after `changes` in format 1, which are by `entryId/questionId`. */
async function open(household, form, changes = {}) {
  const run = recordOf(household, form);
  const values = { ...Object.fromEntries(run.answers.map(([entry, id, ...rest]) => [`${entry}/${id}`, rest])) };
  for (const [key, value] of Object.entries(changes)) values[key] = value === undefined ? undefined : [value];
  const answers = Object.entries(values).flatMap(([key, rest]) => (rest ? [[...key.split('/'), ...rest]] : []));
  const index = indexAnswers(migrateDraft(storedDraft({ ...run, answers })).answers);
  const template = await content.template(form);
  const interview = evaluate(template, index, TODAY);
  const papers = fillPapers(interview, template.papers, await wordingFor('de', template.library));
  expect(unknownAnswers(template, index)).toEqual([]);
  return {
    stored: (entryId, questionId) => index.get(entryId)?.get(questionId)?.value,
    missing: selectMissing(interview).map(stepKey),
    printed: Object.fromEntries(papers.map((copy) => [copy.key, boxValues(copy)])),
  };
}

function rowsOf(boxes, columns) {
  const rows = {};
  for (const [name, value] of Object.entries(boxes)) {
    const [caption, row] = name.split(' #');
    if (row && value && columns.test(caption)) (rows[row] ??= []).push(`${caption}: ${value}`);
  }
  return Object.values(rows)
    .map((cells) => cells.sort().join())
    .sort();
}

const INCOME = /^VIII (Personenziffer|Bezeichnung|Bewilligungsstelle|Geschäftszeichen|Betrag)$/;

test.each([
  ['jobcenter-owners', 'jobcenter-first', 'VM', /^19 /],
  ...['sozialamt-everything', 'sozialamt-uninsured'].flatMap((household) => [
    [household, 'grundsicherung', 'GruSi', /^IX Verschenktes/],
    [household, 'lebensunterhalt', 'SozA', /^X Verschenktes/],
  ]),
  ['sozialamt-everything', 'lebensunterhalt', 'SozA', INCOME],
  ['sozialamt-everything', 'lebensunterhalt', 'SozA', /^IX /],
])('%s, %s: %s %s has the same rows in another order', async (household, form, paper, columns) => {
  const before = rowsOf(recordOf(household, form).papers[paper], columns);
  expect(before.length).toBeGreaterThan(1);
  expect(rowsOf((await open(household, form)).printed[paper], columns)).toEqual(before);
});

describe('what the household declared as a whole', () => {
  const family = (changes) => open('large-family', 'jobcenter-first', changes);

  test('the car of someone who was removed goes to nobody, and the question is asked again', async () => {
    const { printed, missing } = await family({ 'van/assetHolder': 'someoneGone' });
    expect(Object.values(printed.VM)).not.toContain('Opel Zafira');
    expect(printed.VM['12 Kraftfahrzeuge']).toBe('');
    expect(missing).toContain('applicant/ownedAssets');
  });

  test('an entry that names nobody is kept, but has to be confirmed', async () => {
    const { stored, missing, printed } = await family({ 'van/assetHolder': undefined });
    expect(stored('van', 'motorVehicleModel')).toBe('Opel Zafira');
    expect(missing).toContain('applicant/ownedAssets');
    expect(Object.values(printed.VM)).not.toContain('Opel Zafira');
  });

  test('the entries of an unticked kind stay hidden with their owner', async () => {
    const { stored, missing, printed } = await family({ '/ownedAssets': 'vehicles' });
    expect([stored('amira', 'cashHoldings'), stored('wallet', 'assetWorth')]).toEqual(['wallet', '150.00']);
    expect([missing, printed.VM['18 Bargeld']]).toEqual([[], 'Nein']);
  });

  test('a Yes to gifts without an entry never becomes a No', async () => {
    const { printed, missing } = await family({ '/gaveAssetsAway': 'yes' });
    expect(printed.VM['14 Schenkungen, Spenden, Übertragungen']).toBe('');
    expect(missing).toContain('amira/gaveAssetsAway');
  });
});

test('half of two questions that are one now settles only its own options', async () => {
  const { stored, missing } = await open('large-family', 'jobcenter-first', { 'applicant/incomeBurdens': undefined });
  expect([stored('applicant', 'expenseKinds'), missing]).toEqual(['carInsurance', ['applicant/expenseKinds']]);
});

test('a basic benefit of the last six months keeps its tick', async () => {
  const changes = { 'applicant/sixMonthIncomeKinds': 'wages,basicBenefit' };
  const { printed, missing } = await open('working-parents', 'kinderzuschlag', changes);
  expect(printed['KiZ1-AnA']['5 Einnahmen: ich']).toBe('Lohnabrechnungen, Bürgergeld/Sozialhilfe/Asylleistungen');
  expect(missing).toEqual([]);
});
