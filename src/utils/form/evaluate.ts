import { weakMapMemoize } from 'reselect';
import { APPLICANT } from '../../interfaces/condition';
import type { AnswerIndex, Interview, Scope, Screen, Step } from '../../interfaces/interview';
import type { FormTemplate, Group, Item, Question, Section } from '../../interfaces/template';
import { judge, NO_FOR_NOW, scopesFor, YES_FOR_NOW } from './conditions';
import { fixedOptions, isQuestion, splitValues } from './items';
import { entriesOf } from './scope';
import { validValue } from './storedValue';

interface Walk {
  interview: Interview;
  answers: AnswerIndex;
  section: Section;
}

/** A screen that several questions share. It comes to exist with its first visible question. */
interface Sharing {
  id: string | undefined;
  scope: Scope;
  screen?: Screen;
}

const NO_OPTIONS: readonly string[] = [];

/** The questions that an item asks in its own scope. */
const ownQuestionIds = weakMapMemoize((item: Item): string[] =>
  isQuestion(item) ? [item.id] : item.questions.flatMap((part) => ('forEach' in part ? [] : ownQuestionIds(part))),
);

function addEntry(interview: Interview, parent: Scope, entryId: string, position: number, list?: Question): Scope {
  const entry: Scope = { entryId, list, position, parent, children: [], steps: new Map() };
  parent.children.push(entry);
  interview.entries.set(entryId, entry);
  return entry;
}

function offerOptions(interview: Interview, step: Step): void {
  const { question, scope } = step;
  const { optionRules, optionsFrom } = question;
  step.options = fixedOptions(question);
  if (optionRules) {
    const verdicts = step.options.map((option) => judge(interview, scope, optionRules[option]?.showIf));
    step.undecidedOptions = step.options.filter((_, index) => verdicts[index] === NO_FOR_NOW);
    step.options = step.options.filter((_, index) => (verdicts[index] ?? 0) >= YES_FOR_NOW);
  }
  if (optionsFrom) {
    const entries = scopesFor(interview, interview.root, { forEach: optionsFrom.list, showIf: optionsFrom.where });
    step.options = [...entries.map((entry) => entry.entryId ?? ''), ...step.options];
  }
}

function show({ interview, section }: Walk, step: Step, sharing: Sharing): void {
  if (sharing.screen) {
    sharing.screen.steps.push(step);
    return;
  }
  sharing.screen = { section, scope: sharing.scope, sharedId: sharing.id, steps: [step] };
  interview.screens.push(sharing.screen);
}

function askEntries(walk: Walk, step: Step, sharing: Sharing): void {
  const { question, scope } = step;
  const applicant = question.includesApplicant && walk.interview.entries.get(APPLICANT);
  if (applicant) applicant.list = question;
  const entries = applicant ? [applicant] : [];
  step.entries = entries;
  for (const entryId of splitValues(step.stored?.value)) {
    if (walk.interview.entries.has(entryId)) continue;
    const entry = addEntry(walk.interview, scope, entryId, entries.length + 1, question);
    entries.push(entry);
    for (const item of question.questions ?? []) visit(walk, item, entry, sharing);
  }
}

function ask(walk: Walk, question: Question, scope: Scope, sharing: Sharing = { id: undefined, scope }): void {
  const { interview, answers } = walk;
  const stored = answers.get(scope.entryId ?? '')?.get(question.id);
  const step: Step = {
    question,
    scope,
    stored,
    value: undefined,
    options: undefined,
    undecidedOptions: undefined,
    entries: undefined,
  };
  if (question.type === 'yesno' || question.type === 'choice' || question.type === 'multi')
    offerOptions(interview, step);
  if (step.options?.length === 0) return;
  if (stored) step.value = validValue(question, stored, step.options ?? NO_OPTIONS, interview.today);
  scope.steps.set(question.id, step);

  // A stored pick of someone who has left is asked again, so that their account never passes to whoever remains.
  const onlyPick = question.optionsFrom && question.type === 'choice' && step.options?.length === 1 && step.options[0];
  if (onlyPick && !stored && interview.entries.has(onlyPick)) step.value = onlyPick;
  else show(walk, step, sharing);
  if (question.type === 'list') askEntries(walk, step, sharing);
}

function isShown({ interview }: Walk, item: Item, scope: Scope): boolean {
  const verdict = judge(interview, scope, item.showIf);
  if (verdict === NO_FOR_NOW) {
    for (const id of ownQuestionIds(item)) if (!scope.steps.has(id)) scope.steps.set(id, undefined);
  }
  return verdict >= YES_FOR_NOW;
}

function visit(walk: Walk, item: Item, scope: Scope, sharing?: Sharing): void {
  if (isQuestion(item)) {
    if (!scope.steps.get(item.id) && isShown(walk, item, scope)) ask(walk, item, scope, sharing);
    return;
  }
  for (const entry of item.forEach ? entriesOf(walk.interview, scope, item.forEach).entries : [scope]) {
    if (!isShown(walk, item, entry)) continue;
    const shared = sharing ?? (item.screen === undefined ? undefined : { id: item.screen, scope: entry });
    for (const part of item.questions) visit(walk, part, entry, shared);
  }
}

const asGroup = weakMapMemoize(({ forEach, showIf, questions }: Section): Group<Item> => ({
  forEach,
  showIf,
  questions,
}));

/** Walks a template once, in order, and decides what is asked. Nothing else decides visibility. */
export function evaluate(template: FormTemplate, answers: AnswerIndex, today: string): Interview {
  const root: Scope = { position: 1, children: [], steps: new Map() };
  const interview: Interview = { template, today, root, entries: new Map(), screens: [] };
  addEntry(interview, root, APPLICANT, 1);
  for (const section of template.sections) visit({ interview, answers, section }, asGroup(section), root);
  return interview;
}
