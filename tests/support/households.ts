import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { content, jsonPathsIn, readJson, wordingFor } from '../../scripts/content/diskContent';
import type { Change, Reply, Waiver } from '../../src/interfaces/draft';
import type { FilledPaper } from '../../src/interfaces/filledPaper';
import type { AnswerIndex, Screen, Step } from '../../src/interfaces/interview';
import type { FormTemplate } from '../../src/interfaces/template';
import { applyChanges, listAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { fixedOptions, joinValues, splitValues } from '../../src/utils/form/items';
import { screenAfter, screenIndexOf } from '../../src/utils/form/navigation';
import { positionOf } from '../../src/utils/form/scope';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { needed } from '../../src/utils/papers/neededPapers';
import { GERMAN } from '../../src/utils/text/translator';

export const TODAY = '2027-01-05';
const FOLDER = join(import.meta.dirname, '../households');

export interface Expectation {
  papers?: string[];
  maxScreens?: number;
  boxes?: Record<string, Record<string, string>>;
}

export interface Household {
  like?: string;
  onPaper?: boolean;
  applications?: Record<string, Expectation>;
  answers?: Record<string, Record<string, string | { waiver: Waiver }>>;
}

function merge(base: unknown, more: unknown): unknown {
  const isRecord = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null && !Array.isArray(value);
  if (!isRecord(base) || !isRecord(more)) return more;
  return { ...base, ...Object.fromEntries(Object.entries(more).map(([key, value]) => [key, merge(base[key], value)])) };
}

export const householdIds = () => readdirSync(FOLDER).sort();

export function readHousehold(id: string): Household {
  const files = jsonPathsIn(join(FOLDER, id)).map((path) => readJson(join(FOLDER, id, path)));
  const own = files.reduce(merge, {}) as Household;
  return own.like ? (merge({ answers: readHousehold(own.like).answers }, own) as Household) : own;
}

/** A household has one answer to a tick-all question for all its forms, and each form offers only some of the ticks. */
function givenTo({ answers }: Household, { question, scope }: Step) {
  const given = answers?.[scope.entryId ?? '']?.[question.id];
  if (!given || typeof given === 'object' || question.type !== 'multi' || question.optionsFrom) return given;
  return joinValues(splitValues(given).filter((option) => fixedOptions(question).includes(option)));
}

function replyOf(household: Household, step: Step): Reply | undefined {
  const { question, options } = step;
  const given = givenTo(household, step);
  if (household.onPaper && question.waivers?.includes('onPaper') && (given || question.required)) {
    return { value: '', waiver: 'onPaper' };
  }
  const shownOptions = question.type === 'multi' ? [...(options ?? [])] : undefined;
  return typeof given === 'object'
    ? { value: '', waiver: given.waiver }
    : given
      ? { value: given, shownOptions }
      : undefined;
}

/** Goes from Start to Summary as the app does, answering each screen from the household's file. */
export function answerAll(template: FormTemplate, household: Household, start: AnswerIndex = new Map()) {
  let answers = start;
  let interview = evaluate(template, answers, TODAY);
  const shown: Screen[] = [];
  for (let screen = screenAfter(interview, -1); screen;) {
    const position = positionOf(screen.steps[0]);
    // An answer can reveal more on the same screen.
    for (let before; before !== answers;) {
      before = answers;
      screen = interview.screens[screenIndexOf(interview, position)] ?? screen;
      const changes = screen.steps.map((step): Change => ({ ...positionOf(step), reply: replyOf(household, step) }));
      answers = applyChanges(template, answers, changes, 'household');
      if (before !== answers) interview = evaluate(template, answers, TODAY);
    }
    shown.push(screen);
    screen = screenAfter(interview, screenIndexOf(interview, position));
  }
  return { interview, index: answers, answers: listAnswers(answers), shown };
}

export async function runHousehold(id: string, templateId: string, start?: AnswerIndex) {
  const household = readHousehold(id);
  const template = await content.template(templateId);
  const german = await wordingFor(GERMAN, template.library);
  const run = answerAll(template, household, start);
  return {
    ...run,
    household,
    template,
    german,
    filled: fillPapers(run.interview, template.papers, german),
    proofs: needed(run.interview, await content.proofs(template)),
  };
}

export type HouseholdRun = Awaited<ReturnType<typeof runHousehold>>;

/** A paper's values under the names that household files use. */
export function boxValues({ boxes }: FilledPaper): Record<string, string> {
  const values: Record<string, string> = {};
  for (const { item, caption, row, value } of boxes) values[`${item} ${caption}${row ? ` #${row}` : ''}`] ||= value;
  return values;
}
