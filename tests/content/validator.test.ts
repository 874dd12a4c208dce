import { expect, test } from 'vitest';
import { checkFiles } from '../../scripts/content/checkFiles';
import { checkForm } from '../../scripts/content/checkForm';
import { ask, when } from '../support/templates';

const gate = ask('gate', 'yesno', { default: 'no' });
const followUp = ask('followUp', 'choice', { showIf: when('gate'), options: [{ value: 'a', label: 'A' }] });
const box = { item: '1', caption: 'Gate', yesNo: when('gate'), field: 'radio' };

/** A template exactly as the specification shapes it, with one paper. */
async function problemsWith({ questions = [gate, followUp], boxes = [box], fields = {}, rules = {} }) {
  const sections = [{ id: 'main', title: 'Main', order: 1, questions, rules }];
  const data = {
    'catalog.json': { version: '1', guideId: 'test', forms: [], letters: [] },
    'sources.json': [{ id: 'office', name: 'Office', kind: 'authority', url: 'https://example.org' }],
    'forms/test.json': {
      id: 'test',
      benefit: 'child',
      title: 'T',
      issuer: 'I',
      sourceId: 'office',
      version: 1,
      sections,
      papers: ['P'],
    },
    'papers/P/paper.json': { id: 'P', title: 'P', edition: '1', evidence: 'seen' },
    'papers/P/boxes-1.json': boxes,
    'blanks/P.json': { fields: { radio: { type: 'radio', states: ['0', '1'] }, ...fields } },
    'text/de/app/papers.json': { papers: { P: { about: 'About', sign: 'Sign' } } },
  };
  const files = Object.fromEntries(Object.entries(data).map(([path, file]) => [path, async () => file]));
  return [...(await checkFiles(files)), ...(await checkForm(files, 'test'))];
}

test('a template written to the specification is valid', async () => expect(await problemsWith({})).toEqual([]));

test.each([
  ['a dangling reference', { boxes: [box, { item: '2', caption: 'X', text: 'nowhere' }] }, /nowhere is not asked/],
  ['a forward condition', { questions: [followUp, gate] }, /gate is not asked before/],
  ['an unknown option', { questions: [gate, { ...followUp, showIf: when('gate', 'ja') }] }, /no option ja/],
  ['an unaccounted field', { fields: { spare: { type: 'text' } } }, /spare must be either bound or blank/],
  ['a field of another type', { fields: { radio: { type: 'text' } } }, /radio is a text/],
  ['a missing label', { questions: [{ ...gate, label: undefined }] }, /missing text questions.gate.label/],
  ['a rule without a text', { rules: { odd: { at: 'gate', when: when('gate') } } }, /missing text rules.odd/],
  ['a rule on nothing', { rules: { odd: { at: 'gate', below: 'nowhere' } } }, /rule odd: no question nowhere/],
  [
    '"anyone" with a question that is not ticked',
    { questions: [gate, { screen: 's', forEach: 'applicant', together: 'anyone', questions: [ask('name', 'text')] }] },
    /anyone begins with/,
  ],
  ['a misspelt setting', { questions: [{ ...gate, showif: [] }] }, /forms\/test.json/],
  [
    'a fact of another entry',
    { questions: [ask('kids', 'list', { questions: [gate] }), followUp] },
    /gate belongs to another entry/,
  ],
])('it fails on %s', async (_, fault, problem) =>
  expect(await problemsWith(fault)).toContainEqual(expect.stringMatching(problem)),
);
