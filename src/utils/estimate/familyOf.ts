import Big from 'big.js';
import dayjs from 'dayjs';
import type { Condition } from '../../interfaces/condition';
import type { Family, Member } from '../../interfaces/estimate';
import type { AnswerSum, EstimateFile } from '../../interfaces/estimateFile';
import type { Interview, Scope } from '../../interfaces/interview';
import { amountOn } from '../dates/amounts';
import { ageInMonths } from '../form/age';
import { holds, scopesFor } from '../form/conditions';
import { least, less, sum, toCents } from './money';
import { ratesOf } from './rates';

/** Of a year, after leave and holidays. The statute counts each day of travel, and names no number. */
const WORKING_WEEKS = 46;
/** The due date ends the fortieth week, and the extra need begins after the twelfth (§ 21 (2) SGB II). */
const WEEKS_OF_PREGNANCY_NEED = 40 - 12;

/** Only what the entry itself was asked: a person's amount is never looked up in the household around them. */
const answerIn = (scope: Scope, questionId: string) => scope.steps.get(questionId)?.value;

function monthly({ period }: EstimateFile, scope: Scope, questionId: string): Big {
  const times = period.timesAYear[answerIn(scope, period.questionId) ?? ''] ?? 12;
  return toCents(new Big(Number(answerIn(scope, questionId) ?? 0)).times(times).div(12));
}

function total(interview: Interview, file: EstimateFile, scope: Scope, parts: AnswerSum): number {
  const rates = ratesOf(interview.template.amounts);
  const amounts = parts.flatMap(({ questionId, over, where, upTo }) =>
    scopesFor(interview, scope, { forEach: over, showIf: where })
      .map((entry) => monthly(file, entry, questionId))
      .map((amount) => (upTo ? least(amount, new Big(rates(upTo)).div(12)) : amount)),
  );
  return sum(amounts).toNumber();
}

/** Tickets, and the flat amount for a car. They are asked by the month, whatever the period of the pay. */
function commuteCosts({ template }: Interview, { jobs }: EstimateFile, job: Scope): Big {
  const given = (questionId: string) => new Big(Number(answerIn(job, questionId) ?? 0));
  const kilometres = given(jobs.kilometres).times(given(jobs.daysAWeek)).times(WORKING_WEEKS).div(12);
  return toCents(kilometres.times(ratesOf(template.amounts)('commutePerKilometre')).plus(given(jobs.tickets)));
}

/** A job is a Minijob by the limit of today, as on its payslip. */
function jobsOf(interview: Interview, file: EstimateFile, person: Scope) {
  const limit = amountOn(interview.template.amounts, 'minijobLimit', interview.today);
  const jobs = scopesFor(interview, person, { forEach: file.jobs.list }).map((job) => ({
    gross: monthly(file, job, file.jobs.gross),
    net: monthly(file, job, file.jobs.net),
    costs: commuteCosts(interview, file, job),
  }));
  const pay = (isMinijob: boolean) => {
    const own = jobs.filter(({ gross }) => gross.lte(limit) === isMinijob);
    const all = (item: 'gross' | 'net' | 'costs') => sum(own.map((job) => job[item])).toNumber();
    return { gross: all('gross'), net: all('net'), costs: all('costs') };
  };
  const [wage, minijob] = [pay(false), pay(true)];
  const main = wage.gross > 0 ? wage : minijob;
  main.costs = sum([main.costs, total(interview, file, person, file.income.otherWorkCosts)]).toNumber();
  return { wage, minijob };
}

function isPastTwelfthWeek({ today }: Interview, file: EstimateFile, person: Scope): boolean {
  const dueDate = answerIn(person, file.dueDate);
  return !!dueDate && dayjs(dueDate).diff(today, 'week', true) <= WEEKS_OF_PREGNANCY_NEED;
}

function memberOf(interview: Interview, file: EstimateFile, person: Scope): Member {
  const is = (name: keyof EstimateFile['person']) => holds(interview, person, file.person[name]);
  const gets = (name: keyof EstimateFile['income']) => total(interview, file, person, file.income[name]);
  const { wage, minijob } = jobsOf(interview, file, person);
  const pension = { gross: gets('pensionGross'), net: gets('pensionNet') };
  const extraPension = { gross: gets('extraPensionGross'), net: gets('extraPensionNet') };
  const pregnant = isPastTwelfthWeek(interview, file, person);
  return {
    id: person.entryId ?? '',
    role: is('adult') ? 'adult' : 'child',
    age: Math.floor(ageInMonths(answerIn(person, file.birthDate) ?? interview.today, interview.today) / 12),
    wage,
    minijob,
    profit: gets('profit'),
    pension,
    extraPension,
    unemploymentBenefit: gets('unemploymentBenefit'),
    maintenance: gets('maintenance'),
    orphansPension: gets('orphansPension'),
    maintenanceAdvance: gets('maintenanceAdvance'),
    otherIncome: gets('otherIncome'),
    maintenancePaid: gets('maintenancePaid'),
    untitledMaintenance: gets('untitledMaintenance'),
    // What comes off a pension or a Minijob is that one contribution.
    pays: {
      tax: is('paysTax'),
      health: is('paysHealth') || [pension, extraPension].some(({ gross, net }) => gross > net),
      pension: is('paysPension') || minijob.gross > minijob.net,
    },
    getsKindergeld: is('getsKindergeld'),
    inEducation: is('inEducation'),
    hasLeftSchool: is('hasLeftSchool'),
    pregnant,
    earlyPregnant: is('pregnant') && !pregnant,
    inWorkshop: is('inWorkshop'),
    markG: is('markG'),
    reducedCapacity: is('reducedCapacity'),
    severelyDisabled: is('severelyDisabled'),
    grundrenteYears: is('grundrenteYears'),
  };
}

/** The estimate's answers as the calculation takes them. */
export function familyOf(interview: Interview, file: EstimateFile): Family {
  const { root } = interview;
  const costs = (name: keyof EstimateFile['home']) => total(interview, file, root, file.home[name]);
  const belongs: Condition = { any: [{ all: file.person.adult }, { all: file.person.child }] };
  const people = scopesFor(interview, root, { forEach: file.people, showIf: [belongs] });
  return {
    members: people.map((person) => memberOf(interview, file, person)),
    rent: less(costs('withHeating'), costs('heating')).plus(costs('withoutHeating')).toNumber(),
    heating: costs('heating'),
    repayments: costs('repayments'),
    hotWaterInFlat: holds(interview, root, file.household.hotWaterInFlat),
  };
}
