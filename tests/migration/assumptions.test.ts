import { expect, test } from 'vitest';
import { content } from '../../scripts/content/diskContent';
import { migrateDraft } from '../../src/storage/migrations/migrateDraft';
import { applyChanges, indexAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { knowledgeOf } from '../../src/utils/household/knownFacts';
import { TODAY } from '../support/households';
import { recorded, storedDraft } from './recorded';

/** Whether the migrated draft has an answer, and whether a further application would get it. */
async function fate(run, questionId, entryId, changes = []) {
  const template = await content.template(run.form);
  const { draft, answers } = migrateDraft(storedDraft(run));
  const interview = evaluate(template, applyChanges(template, indexAnswers(answers), changes, draft.id), TODAY);
  const step = (entryId ? interview.entries.get(entryId) : interview.root).steps.get(questionId);
  const known = [...knowledgeOf([{ draft, interview }]).known.values()];
  return { answered: step?.value !== undefined, known: known.some(({ source }) => source.step === step) };
}

/** The first recorded draft with such an old answer, and whose it is. */
function withOld(questionId, pattern) {
  const fits = ([, id, value]) => id === questionId && pattern.test(value);
  const run = recorded.find(({ answers }) => answers.some(fits));
  return [run, run.answers.find(fits)[0]];
}

test.each([
  ['guardian or proxy', 'lifeSituation', /guardian/, 'representation'],
  ['no disability card', 'sozHealth', /^none$/, 'needs'],
  ['an owner’s running costs', 'renewalOwnerCosts', /running/, 'ownerCosts'],
  ['a total rent', 'sozTotalRent', /./, 'rentKind'],
  ['a total of savings', 'sozSavingsValue', /./, 'paymentAccounts'],
  ['the income of six months', 'sixMonthIncomeKinds', /wages/, 'workKinds'],
  ['a property of the household', 'ownedAssets', /property/, 'ownedAssets', 'applicant'],
])('%s answers its own draft and no later one', async (_, old, pattern, fact, person) => {
  const [run, entryId] = withOld(old, pattern);
  expect(await fate(run, fact, person ?? entryId)).toEqual({ answered: true, known: false });
});

test('no father in law does not say that no proceedings are pending', async () => {
  const [run, entryId] = withOld('sozPaternity', /./);
  const answers = run.answers.map((one) => (one[1] === 'sozPaternity' ? [entryId, 'sozPaternity', 'no'] : one));
  expect(await fate({ ...run, answers }, 'paternity', entryId)).toEqual({ answered: true, known: false });
});

test('a No to guardian and proxy alike is known', async () => {
  const [run, entryId] = withOld('lifeSituation', /^none$/);
  expect(await fate(run, 'representation', entryId)).toEqual({ answered: true, known: true });
});

test('an assumption that the user has corrected is known', async () => {
  const [run, entryId] = withOld('lifeSituation', /guardian/);
  const change = { questionId: 'representation', entryId, reply: { value: 'proxy' } };
  expect(await fate(run, 'representation', entryId, [change])).toEqual({ answered: true, known: true });
});
