import { monthsLater } from '../../../src/utils/dates/months';
import { selectDoubts } from '../../../src/utils/form/doubts';
import { evaluate } from '../../../src/utils/form/evaluate';
import { isCountry, joinValues } from '../../../src/utils/form/items';
import { maxLengthOf, rangeOf } from '../../../src/utils/form/limits';
import { findStep, stepKey } from '../../../src/utils/form/scope';
import { TODAY } from '../../support/households';
import { chance, pick } from './chance';

const THIS_YEAR = Number(TODAY.slice(0, 4));
const APPLICANT_AGES = [16, 19, 23, 30, 35, 45, 60, 70];
const AGES = [1, 5, 10, 13, 17, 20, ...APPLICANT_AGES];
const YEARS_SINCE_EVENTS = [0, 0, 0, 1, 1, 2, 6, 52];
const PARTNERS = ['spouse', 'registeredPartner', 'partner'];
const COUNTRIES = ['DE', 'DE', 'DE', 'PL', 'SY', 'UA'];

const upTo = (limit, ...labels) => Math.floor(chance(...labels) * limit);
const twoDigits = (number) => String(number).padStart(2, '0');

function randomDate({ question, scope }, draw) {
  const ages = scope.entryId === 'applicant' ? APPLICANT_AGES : AGES;
  const yearsAgo = 1 + (question.format === 'birthDate' ? pick(ages, draw) : pick(YEARS_SINCE_EVENTS, draw));
  const date = [THIS_YEAR - yearsAgo, twoDigits(2 + upTo(11, draw, 'month')), twoDigits(1 + upTo(28, draw, 'day'))];
  return date.slice(0, question.format === 'month' ? 2 : 3).join('-');
}

function randomNumber({ question }, draw) {
  const { min, max } = rangeOf(question);
  const isMoney = question.type === 'currency';
  const number = min + 1 + upTo(Math.min(max - min - 1, isMoney ? 900 : 90), draw);
  return isMoney ? `${number}.${twoDigits(upTo(100, draw, 'cents'))}` : String(number);
}

function randomEntries({ question }, draw) {
  const { min, max } = rangeOf(question);
  const length = Math.min(max - (question.includesApplicant ? 1 : 0), Math.max(min, pick([0, 1, 1, 2, 3], draw)));
  return joinValues(Array.from({ length }, (_, index) => `${question.id}${upTo(1e9, draw, index)}`));
}

/** Nobody has two partners, so only the first person added to a list can be one. */
function plausibleOptions({ question, options, scope }) {
  const isFirstAdded = scope.position <= (scope.list?.includesApplicant ? 2 : 1);
  const others = options.filter((option) => !PARTNERS.includes(option));
  return isFirstAdded || others.length === 0 || !scope.list?.questions?.includes(question) ? options : others;
}

/** Free values are all but unique, so that a paper can be searched for them. */
function randomValue(step, seed, variant) {
  const { question, options } = step;
  const draw = `${seed}/${stepKey(step)}/${variant}`;
  const isYes = (option) => chance(draw, option) < pick([0.15, 0.35, 0.6], seed);
  switch (question.type) {
    case 'yesno':
      return isYes('yes') ? 'yes' : 'no';
    case 'choice':
      return pick(plausibleOptions(step), draw);
    case 'multi':
      return joinValues([...new Set([...options.filter(isYes), ...(question.min ? [pick(options, draw)] : [])])]);
    case 'list':
      return randomEntries(step, draw);
    case 'date':
      return randomDate(step, draw);
    case 'text':
      return isCountry(question) ? pick(COUNTRIES, draw) : String(1e9 + upTo(9e9, draw)).slice(-maxLengthOf(question));
    default:
      return randomNumber(step, draw);
  }
}

export const stepsOf = (interview) => interview.screens.flatMap((screen) => screen.steps);

/** Other values that a free answer could have had. */
export const variantsOf = (step, seed) => [1, 2, 3, 4].map((variant) => randomValue(step, seed, variant));

/** The open questions, without those whose options an earlier open one may yet change. */
function readyIn(interview) {
  const open = stepsOf(interview).filter(({ value }) => value === undefined);
  const plain = open.filter(({ undecidedOptions }) => !undecidedOptions);
  return plain.length > 0
    ? plain
    : open.filter(({ undecidedOptions }, index) => index === 0 || undecidedOptions.length === 0);
}

/** A finished interview with some answers replaced, given as `[step, value]`. Whatever is then open is answered at random. */
export function amend(household, changes) {
  const { template, seed } = household;
  const answers = new Map(household.answers);
  for (let open = changes, round = 0; ; round++) {
    for (const [{ question, scope }, value] of open) {
      const entry = scope.entryId ?? '';
      answers.set(entry, new Map(answers.get(entry)).set(question.id, { value }));
    }
    const interview = evaluate(template, answers, TODAY);
    open = readyIn(interview).map((step) => [step, randomValue(step, seed, 0)]);
    if (open.length === 0) return { template, seed, answers, interview };
    if (round > 100) throw new Error(`No valid answer for ${stepKey(open[0][0])}`);
  }
}

export const randomHousehold = (template, seed) => amend({ template, seed, answers: new Map() }, []);

/** What a user would change for a refusal: a month is put within its limit, and a tick without an entry is taken back. */
function remedy({ template }, { step, other, textKey }) {
  if (other?.question.format === 'month') return [[step, monthsLater(other.value, step.value < other.value ? 1 : -1)]];
  const picks = (step.entries ?? []).flatMap(
    (entry) => entry.steps.get(template.rules[textKey.replace('rules.', '')]?.leavesOut) ?? [],
  );
  const ticks = picks[0] && findStep(step.scope, picks[0].question.optionsOf.questionId);
  return ticks ? [[ticks, joinValues([...new Set(picks.map(({ value }) => value))])]] : [];
}

/** A random household that the app lets complete, as far as simple remedies get it there. */
export function remedied(household, rounds = 8) {
  const refusals = selectDoubts(household.interview).filter(({ blocks }) => blocks);
  const changes = refusals.flatMap((doubt) => remedy(household, doubt));
  return changes.length > 0 && rounds > 0 ? remedied(amend(household, changes), rounds - 1) : household;
}

export function answeredAnewAfter(household, step) {
  const steps = stepsOf(household.interview);
  const kept = steps.slice(0, steps.indexOf(step) + 1).map((one) => [one, one.value]);
  return amend({ ...household, answers: new Map() }, kept);
}
