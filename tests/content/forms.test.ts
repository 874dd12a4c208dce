import { expect, test } from 'vitest';
import { checkFiles } from '../../scripts/content/checkFiles';
import { checkForm, formIdsIn } from '../../scripts/content/checkForm';
import { checkRun, runAll, unknownTicks, unreached } from '../../scripts/content/checkHouseholds';
import { content, contentFiles, wordingFor } from '../../scripts/content/diskContent';
import { householdIds, readHousehold } from '../support/households';

const catalog = await content.file('catalog');
const runs = (await Promise.all(catalog.forms.map(({ id }) => runAll(id)))).flat();

test('every file has its shape, and nothing is defined twice', async () =>
  expect(await checkFiles(contentFiles)).toEqual([]));

test.each(formIdsIn(contentFiles))('%s is valid', async (id) => expect(await checkForm(contentFiles, id)).toEqual([]));

test.each(runs.map((run) => [run.id, run.template.id, run]))(
  '%s gets its papers and boxes for %s, each fact asked once',
  (_, __, run) => {
    expect(checkRun(run)).toEqual([]);
  },
);

test.each(catalog.forms)(
  'every question of $id is reached, and every box has an expected value',
  async ({ id, benefit }) => {
    expect(await unreached(id, runs)).toEqual([]);
    expect((await content.template(id)).benefit).toBe(benefit);
  },
);

test.each(householdIds())('every tick of %s is offered by some form', async (id) =>
  expect(await unknownTicks(readHousehold(id))).toEqual([]),
);

test('a mistyped tick is reported', async () =>
  expect(await unknownTicks({ answers: { applicant: { needs: 'pregnant,disabilty' } } })).toEqual([
    'no form offers the tick disabilty of needs (applicant)',
  ]));

test('sources, topics and terms have their texts', async () => {
  const { t } = await wordingFor('de', ['info', 'glossary']);
  const [sources, topics, glossary] = await Promise.all(['sources', 'topics', 'glossary'].map(content.file));
  const keys = [
    ...sources.map(({ id }) => `sources.${id}`),
    ...topics.flatMap(({ id, body, sourceIds }) => [
      ...body.flatMap((part) => [`topics.${id}.${part}.heading`, `topics.${id}.${part}.text`]),
      ...sourceIds.map((sourceId) => `sources.${sourceId}`),
    ]),
    ...glossary.map(({ id }) => `glossary.${id}`),
  ];
  expect(keys.filter((key) => t(key) === key)).toEqual([]);
  expect(glossary.length).toBeGreaterThanOrEqual(60);
});
