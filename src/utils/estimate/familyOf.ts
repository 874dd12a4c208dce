import Big from 'big.js';
import type { Condition } from '../../interfaces/condition';
import type { Family, Member } from '../../interfaces/estimate';
import type { AnswerSum, EstimateFile } from '../../interfaces/estimateFile';
import type { Interview, Scope } from '../../interfaces/interview';
import { amountOn } from '../dates/amounts';
import { ageInMonths } from '../form/age';
import { holds, scopesFor } from '../form/conditions';
import { less, sum, toCents } from './money';

/** Only what the entry itself was asked: a person's amount is never looked up in the household around them. */
const answerIn = (scope: Scope, questionId: string) => scope.steps.get(questionId)?.value;

function monthly({ period }: EstimateFile, scope: Scope, questionId: string): Big {
  const times = period.timesAYear[answerIn(scope, period.questionId) ?? ''] ?? 12;
  return toCents(new Big(Number(answerIn(scope, questionId) ?? 0)).times(times).div(12));
}

function total(interview: Interview, file: EstimateFile, scope: Scope, parts: AnswerSum): number {
  const amounts = parts.flatMap(({ questionId, over, where }) =>
    scopesFor(interview, scope, { forEach: over, showIf: where }).map((entry) => monthly(file, entry, questionId)),
  );
  return sum(amounts).toNumber();
}

/** A job is a Minijob by the limit of today, as on its payslip. */
function jobsOf(interview: Interview, file: EstimateFile, person: Scope) {
  const limit = amountOn(interview.template.amounts, 'minijobLimit', interview.today);
  const jobs = scopesFor(interview, person, { forEach: file.jobs.list }).map((job) => ({
    gross: monthly(file, job, file.jobs.gross),
    net: monthly(file, job, file.jobs.net),
  }));
  const pay = (isMinijob: boolean) => {
    const own = jobs.filter(({ gross }) => gross.lte(limit) === isMinijob);
    return { gross: sum(own.map(({ gross }) => gross)).toNumber(), net: sum(own.map(({ net }) => net)).toNumber() };
  };
  return { wage: pay(false), minijob: pay(true) };
}

function memberOf(interview: Interview, file: EstimateFile, person: Scope): Member {
  const is = (name: keyof EstimateFile['person']) => holds(interview, person, file.person[name]);
  const gets = (name: keyof EstimateFile['income']) => total(interview, file, person, file.income[name]);
  const { wage, minijob } = jobsOf(interview, file, person);
  const pension = { gross: gets('pensionGross'), net: gets('pensionNet') };
  return {
    id: person.entryId ?? '',
    role: is('adult') ? 'adult' : 'child',
    age: Math.floor(ageInMonths(answerIn(person, file.birthDate) ?? interview.today, interview.today) / 12),
    wage,
    minijob,
    profit: gets('profit'),
    pension,
    unemploymentBenefit: gets('unemploymentBenefit'),
    maintenance: gets('maintenance'),
    orphansPension: gets('orphansPension'),
    maintenanceAdvance: gets('maintenanceAdvance'),
    otherIncome: gets('otherIncome'),
    maintenancePaid: gets('maintenancePaid'),
    // What comes off a pension or a Minijob is that one contribution.
    pays: {
      tax: is('paysTax'),
      health: is('paysHealth') || pension.gross > pension.net,
      pension: is('paysPension') || minijob.gross > minijob.net,
    },
    getsKindergeld: is('getsKindergeld'),
    inEducation: is('inEducation'),
    hasLeftSchool: is('hasLeftSchool'),
    pregnant: is('pregnant'),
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
