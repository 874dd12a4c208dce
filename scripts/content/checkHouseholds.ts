import { missingSteps } from '../../src/utils/form/progress';
import { questionsById } from '../../src/utils/form/items';
import { brokenRules } from '../../src/utils/form/rules';
import { stepKey } from '../../src/utils/form/scope';
import { leafBoxes } from '../../src/utils/papers/fillBoxes';
import {
  boxValues,
  householdIds,
  readHousehold,
  runHousehold,
  type HouseholdRun,
} from '../../tests/support/households';
import { content } from './diskContent';

const householdsApplyingFor = (formId: string): string[] =>
  householdIds().filter((id) => readHousehold(id).applications?.[formId]);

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
    if (!names.has(name.replace(/ #\d+$/, ''))) return `${key} has no box "${name}"`;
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

/** The questions and boxes of a form that no run fills. Forms share both, so the runs may be of any form. */
export async function unreached(formId: string, runs: HouseholdRun[]): Promise<string[]> {
  const template = await content.template(formId);
  const reached = new Set(
    runs.flatMap(({ interview, filled }) => [
      ...interview.screens.flatMap((screen) => screen.steps.map((step) => `question ${step.question.id}`)),
      ...filled.flatMap(({ paper, boxes }) =>
        boxes.filter(({ value }) => value).map(({ item, caption }) => `box ${paper.id} ${item} ${caption}`),
      ),
    ]),
  );
  const all = [
    ...[...questionsById(template).keys()].map((id) => `question ${id}`),
    ...template.papers.flatMap((paper) =>
      leafBoxes(paper.boxes, paper.edition).map(({ item, caption }) => `box ${paper.id} ${item} ${caption}`),
    ),
  ];
  return all.filter((name) => !reached.has(name)).map((name) => `${formId}: unreached ${name}`);
}

export const runAll = (formId: string): Promise<(HouseholdRun & { id: string })[]> =>
  Promise.all(householdsApplyingFor(formId).map(async (id) => ({ id, ...(await runHousehold(id, formId)) })));
