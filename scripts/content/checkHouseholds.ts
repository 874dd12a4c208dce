import { weakMapMemoize } from 'reselect';
import type { Box } from '../../src/interfaces/paper';
import { missingSteps } from '../../src/utils/form/progress';
import { fixedOptions, questionsById, splitValues } from '../../src/utils/form/items';
import { brokenRules } from '../../src/utils/form/rules';
import { stepKey } from '../../src/utils/form/scope';
import { leafBoxes } from '../../src/utils/papers/fillBoxes';
import {
  boxValues,
  householdIds,
  readHousehold,
  runHousehold,
  type Household,
  type HouseholdRun,
} from '../../tests/support/households';
import { formIdsIn } from './checkForm';
import { content, contentFiles } from './diskContent';

const householdsApplyingFor = (formId: string): string[] =>
  householdIds().filter((id) => readHousehold(id).applications?.[formId]);

const withoutRow = (name: string) => name.replace(/ #\d+$/, '');

function wrongBoxes(run: HouseholdRun, key: string, expected: Record<string, string>): string[] {
  const [copyKey, edition] = key.split('@');
  const copy = run.filled.find((one) => one.key === copyKey);
  const boxes = edition ? copy?.boxesIn[edition] : copy?.boxes;
  if (!copy || !boxes) return [`boxes are expected on ${key}, which is not needed`];
  const names = new Set(
    leafBoxes(copy.paper.boxes, edition ?? copy.paper.edition).map(({ item, caption }) => `${item} ${caption}`),
  );
  const values = boxValues({ ...copy, boxes });
  return Object.entries(expected).flatMap(([name, value]) => {
    if (!names.has(withoutRow(name))) return `${key} has no box "${name}"`;
    return (values[name] ?? '') === value ? [] : `${key} "${name}" is "${values[name] ?? ''}", expected "${value}"`;
  });
}

const repeated = (names: string[]) => names.filter((name, index) => names.indexOf(name) !== index);

/** Where a household's run differs from what its file expects. */
export function checkRun(run: HouseholdRun): string[] {
  const { papers = [], maxScreens = Infinity, boxes = {} } = run.household.applications?.[run.template.id] ?? {};
  const steps = run.shown.flatMap((screen) => screen.steps);
  const keys = run.filled.map(({ key }) => key);
  return [
    ...missingSteps(run.interview.screens).map((step) => `no valid answer for ${stepKey(step)}`),
    ...steps.filter((step) => step.stored && step.value === undefined).map((step) => `invalid: ${stepKey(step)}`),
    ...steps
      .flatMap((step) => brokenRules(run.interview, step))
      .map(({ step, textKey }) => `${stepKey(step)} breaks ${textKey}`),
    ...repeated(steps.map(stepKey)).map((key) => `asked twice: ${key}`),
    ...(run.shown.length > maxScreens ? [`${run.shown.length} screens, at most ${maxScreens} expected`] : []),
    ...keys.filter((key) => !papers.includes(key)).map((key) => `unexpected paper ${key}`),
    ...papers.filter((key) => !keys.includes(key)).map((key) => `lacks paper ${key}`),
    ...run.filled.flatMap(({ key, boxes: filled }) =>
      repeated(filled.flatMap((box) => box.writes.map(({ field }) => field))).map(
        (field) => `${key}: ${field} written twice`,
      ),
    ),
    ...Object.entries(boxes).flatMap(([key, expected]) => wrongBoxes(run, key, expected)),
  ];
}

const isLeftToHand = (box: Box) => 'text' in box && typeof box.text === 'object' && 'byHand' in box.text;

/** The boxes for which a run's household expects a value, as `paper item caption`. */
function expectedBoxes({ household, template }: HouseholdRun): string[] {
  return Object.entries(household.applications?.[template.id]?.boxes ?? {}).flatMap(([key, values]) =>
    Object.keys(values)
      .filter((name) => values[name])
      .map((name) => `${key.replace(/[:@].*/, '')} ${withoutRow(name)}`),
  );
}

/** The questions of a form that no household is asked, and its boxes for which none expects a value. */
export async function unreached(formId: string, runs: HouseholdRun[]): Promise<string[]> {
  const template = await content.template(formId);
  const asked = new Set(
    runs.flatMap(({ interview }) => interview.screens.flatMap(({ steps }) => steps.map(({ question }) => question.id))),
  );
  const expected = new Set(runs.flatMap(expectedBoxes));
  const boxes = template.papers.flatMap((paper) =>
    leafBoxes(paper.boxes)
      .filter((box) => !isLeftToHand(box))
      .map(({ item, caption }) => `${paper.id} ${item} ${caption}`),
  );
  return [
    ...[...questionsById(template).keys()].filter((id) => !asked.has(id)).map((id) => `unreached question ${id}`),
    ...boxes.filter((name) => !expected.has(name)).map((name) => `no household expects a value in ${name}`),
  ].map((problem) => `${formId}: ${problem}`);
}

export const runAll = (formId: string): Promise<(HouseholdRun & { id: string })[]> =>
  Promise.all(householdsApplyingFor(formId).map(async (id) => ({ id, ...(await runHousehold(id, formId)) })));

const everyTemplate = weakMapMemoize(() => Promise.all(formIdsIn(contentFiles).map((id) => content.template(id))));

/** A run drops the ticks that its form does not offer, so a mistyped one shows only against all the forms. */
export async function unknownTicks({ answers = {} }: Household): Promise<string[]> {
  const templates = await everyTemplate();
  return Object.entries(answers).flatMap(([entryId, given]) =>
    Object.entries(given).flatMap(([questionId, value]) => {
      const asked = templates.flatMap((template) => questionsById(template).get(questionId) ?? []);
      const tickAlls = asked.filter(({ type, optionsFrom }) => type === 'multi' && !optionsFrom);
      if (typeof value !== 'string' || tickAlls.length === 0) return [];
      const known = tickAlls.flatMap((question) => fixedOptions(question));
      return splitValues(value)
        .filter((tick) => !known.includes(tick))
        .map((tick) => `no form offers the tick ${tick} of ${questionId}${entryId && ` (${entryId})`}`);
    }),
  );
}
