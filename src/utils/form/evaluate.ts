import { weakMapMemoize } from 'reselect';
import { APPLICANT } from '../../interfaces/condition';
import type { AnswerIndex, Gathering, Interview, Scope, Screen, Step } from '../../interfaces/interview';
import type { FormTemplate, Group, Item, Question, Section, Together } from '../../interfaces/template';
import { judge } from './conditions';
import { fixedOptions, isQuestion, questionIdsIn, splitValues } from './items';
import { entriesOf, isWithin } from './scope';
import { validValue } from './storedValue';
import { entriesAsked, leaveUndecided } from './undecided';
import { isCertain, isYes, NO_FOR_NOW } from './verdict';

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
  together?: Gathering;
}

const NO_OPTIONS: readonly string[] = [];

function addEntry(interview: Interview, parent: Scope, entryId: string, position: number, list?: Question): Scope {
  const entry: Scope = {
    entryId,
    list,
    position,
    parent,
    children: [],
    steps: new Map(),
    askedOfFutureEntries: new Set(),
  };
  parent.children.push(entry);
  interview.entries.set(entryId, entry);
  return entry;
}

/** Returns false while a missing answer could add or remove an option. */
function offerOptions(interview: Interview, step: Step): boolean {
  const { question, scope } = step;
  const { optionRules, optionsFrom } = question;
  step.options = fixedOptions(question);
  if (!optionRules && !optionsFrom) return true;
  const { entries, complete } = entriesOf(interview, interview.root, optionsFrom?.list ?? []);
  const judged = [
    ...entries
      .filter((entry) => !optionsFrom?.notSelf || !isWithin(scope, entry))
      .map((entry) => ({ option: entry.entryId ?? '', verdict: judge(interview, entry, optionsFrom?.where) })),
    ...step.options.map((option) => ({ option, verdict: judge(interview, scope, optionRules?.[option]?.showIf) })),
  ];
  step.options = judged.filter(({ verdict }) => isYes(verdict)).map(({ option }) => option);
  step.undecidedOptions = judged.filter(({ verdict }) => verdict === NO_FOR_NOW).map(({ option }) => option);
  return complete && judged.every(({ verdict }) => isCertain(verdict));
}

function show({ interview, section }: Walk, step: Step, sharing: Sharing): void {
  if (sharing.screen) {
    sharing.screen.steps.push(step);
    return;
  }
  sharing.screen = { section, scope: sharing.scope, sharedId: sharing.id, together: sharing.together, steps: [step] };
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
  const hasOptions = question.type === 'yesno' || question.type === 'choice' || question.type === 'multi';
  const isOfferFinal = hasOptions && offerOptions(interview, step);
  if (step.options?.length === 0) {
    if (!isOfferFinal) leaveUndecided(interview, question, scope);
    return;
  }
  if (stored) step.value = validValue(question, stored, step.options ?? NO_OPTIONS, interview.today);
  scope.steps.set(question.id, step);

  // A stored pick of someone who has left is asked again, so that their account never passes to whoever remains.
  const onlyPick = question.optionsFrom && question.type === 'choice' && step.options?.length === 1 && step.options[0];
  if (onlyPick && isOfferFinal && !stored && interview.entries.has(onlyPick)) step.value = onlyPick;
  else show(walk, step, sharing);
  if (question.type === 'list') askEntries(walk, step, sharing);
}

function isShown({ interview }: Walk, item: Item, scope: Scope): boolean {
  const verdict = judge(interview, scope, item.showIf);
  if (verdict === NO_FOR_NOW) leaveUndecided(interview, item, scope);
  return isYes(verdict);
}

/** One screen for all the entries. Those of whom it asks something are its members. */
function visitTogether(walk: Walk, group: Group<Item>, mode: Together, scope: Scope): void {
  const [leadId = '', ...furtherIds] = questionIdsIn(group);
  const together: Gathering = { mode, leadId, isOneQuestion: furtherIds.length === 0, members: [] };
  const sharing: Sharing = { id: group.screen, scope, together };
  for (const entry of entriesAsked(walk.interview, group, scope)) {
    if (!isShown(walk, group, entry)) continue;
    const askedBefore = sharing.screen?.steps.length;
    for (const part of group.questions) visit(walk, part, entry, sharing);
    if (sharing.screen?.steps.length !== askedBefore) together.members.push(entry);
  }
  const [first, second] = together.members;
  if (sharing.screen && first && !second) sharing.screen.scope = first;
}

function visit(walk: Walk, item: Item, scope: Scope, sharing?: Sharing): void {
  if (isQuestion(item)) {
    if (!scope.steps.get(item.id) && isShown(walk, item, scope)) ask(walk, item, scope, sharing);
    return;
  }
  if (item.together && !sharing) {
    visitTogether(walk, item, item.together, scope);
    return;
  }
  for (const entry of entriesAsked(walk.interview, item, scope)) {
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
  const root: Scope = { position: 1, children: [], steps: new Map(), askedOfFutureEntries: new Set() };
  const interview: Interview = { template, today, root, entries: new Map(), screens: [] };
  addEntry(interview, root, APPLICANT, 1);
  for (const section of template.sections) visit({ interview, answers, section }, asGroup(section), root);
  return interview;
}
