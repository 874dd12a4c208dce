import { APPLICANT } from '../../interfaces/condition';
import type { Interview, Scope, Screen, Step } from '../../interfaces/interview';
import type { Translate } from '../../interfaces/ports';
import { NONE } from '../../interfaces/question';
import type { Question, Section } from '../../interfaces/template';
import { optionsOwner } from '../form/borrowedOptions';
import { isApplicant } from '../form/scope';
import { joined } from './direction';

const optional = (t: Translate, key: string, own = '') => t(key, { defaultValue: own });

function label(t: Translate, key: string, scope: Scope | undefined, own?: string): string {
  const toApplicant = scope && (!scope.parent || isApplicant(scope));
  return (toApplicant && optional(t, `${key}.labelYou`)) || optional(t, `${key}.label`, own);
}

export const questionLabel = (t: Translate, question: Question, scope?: Scope): string =>
  label(t, `questions.${question.id}`, scope, question.label);

export const questionHelp = (t: Translate, question: Question): string =>
  optional(t, `questions.${question.id}.help`, question.help);

export function screenLabel(t: Translate, { sharedId, scope, steps, together }: Screen): string {
  if (!sharedId) return questionLabel(t, steps[0].question, scope);
  const key = `screens.${sharedId}`;
  if (!together) return label(t, key, scope);
  if (together.members.length > 1) return t(`${key}.label`);
  const forOne = optional(t, `${key}.${isApplicant(scope) ? 'labelYou' : 'labelOne'}`);
  // "Does anyone work?" cannot be put to one person.
  return forOne || (together.mode === 'anyone' ? questionLabel(t, steps[0].question, scope) : t(`${key}.label`));
}

/** The screen's heading asks this question, so it needs no label of its own. */
export function isHeading({ sharedId, together, steps }: Screen, step: Step): boolean {
  if (!together) return !sharedId && step === steps[0];
  return step.question.id === together.leadId && (together.mode === 'anyone' || together.isOneQuestion);
}

export function screenHelp(t: Translate, screen: Screen): string {
  const [first] = screen.steps;
  const own = screen.sharedId && optional(t, `screens.${screen.sharedId}.help`);
  return own || (isHeading(screen, first) ? questionHelp(t, first.question) : '');
}

export const screenMore = (t: Translate, { sharedId }: Screen): string =>
  sharedId ? optional(t, `screens.${sharedId}.more`) : '';

/** Where to find an answer, and examples. */
export const questionMore = (t: Translate, question: Question): string => optional(t, `questions.${question.id}.more`);

export const sectionTitle = (t: Translate, section: Section): string =>
  optional(t, `sections.${section.id}`, section.title);

/** The names given for an entry, such as a person's first and last name. Empty if there are none. */
export function givenName(entry: Scope): string {
  const steps = (entry.list?.entryName ?? []).map((questionId) => entry.steps.get(questionId));
  return steps.flatMap((step) => (step?.question.type === 'text' && step.value) || []).join(' ');
}

export function applicantName({ entries }: Interview): string | undefined {
  const applicant = entries.get(APPLICANT);
  if (!applicant || applicant.list) return (applicant && givenName(applicant)) || undefined;
  // A letter that does not ask for the household has no list that names its entries.
  const names = [...applicant.steps.values()].map((step) => step?.question.format === 'name' && step.value);
  return names.filter(Boolean).join(' ') || undefined;
}

const birthYearOf = (entry: Scope) =>
  [...entry.steps.values()].find((step) => step?.question.format === 'birthDate')?.value?.slice(0, 4);

/** What tells an entry from its namesakes: the year of birth, or else its number among them. */
function distinction(entry: Scope, name: string): string {
  const namesakes = entry.parent?.children.filter((other) => givenName(other) === name) ?? [];
  const rivals = namesakes.filter((other) => other.list === entry.list || (birthYearOf(other) && birthYearOf(entry)));
  if (rivals.length < 2) return '';
  const years = new Set(rivals.map(birthYearOf));
  const toldByYear = years.size === rivals.length && !years.has(undefined);
  return toldByYear ? ` (${birthYearOf(entry) ?? ''})` : ` (${rivals.indexOf(entry) + 1})`;
}

export function entryName(t: Translate, entry: Scope): string {
  const unnamed = () =>
    entry.list && !(entry.list.includesApplicant && entry.position === 1)
      ? `${t(`questions.${entry.list.id}.entry`)} ${entry.position}`
      : t('answers.applicant');
  const name = givenName(entry);
  return name ? name + distinction(entry, name) : unnamed();
}

/** Whom or what a scope is about, outermost first. Empty for the application as a whole. */
export const scopeName = (t: Translate, scope: Scope): string =>
  scope.parent ? joined(t, [scopeName(t, scope.parent), entryName(t, scope)]) : '';

export function optionLabel(t: Translate, interview: Interview, { question }: Step, value: string): string {
  const entry = question.optionsFrom && interview.entries.get(value);
  if (entry) return scopeName(t, entry);
  const own = question.options?.find((option) => typeof option !== 'string' && option.value === value);
  const worded = optional(
    t,
    `questions.${optionsOwner(question)}.options.${value}`,
    typeof own === 'object' ? own.label : '',
  );
  return worded || t(value === NONE ? 'answers.noneOfThese' : `answers.${value}`);
}
