import { describe, expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { betterRoute, estimateOf, pointersOf } from '../../src/utils/estimate/estimateOf';
import { familyOf } from '../../src/utils/estimate/familyOf';
import { outcomesOf } from '../../src/utils/form/outcomes';
import { applyChanges } from '../../src/utils/form/answers';
import { knowledgeOf } from '../../src/utils/household/knownFacts';
import { reviewOf, takenAnswers } from '../../src/utils/household/review';
import { screenLabel } from '../../src/utils/text/wording';
import { answerAll, readHousehold, runHousehold } from '../support/households';

const template = await content.template('estimate');
const file = await content.file('estimate');

/** A household with some answers changed, by entry. */
function run(id, changed = {}, level = 3) {
  const { answers } = readHousehold(id);
  for (const [entry, own] of Object.entries(changed)) answers[entry] = { ...answers[entry], ...own };
  const { interview, shown } = answerAll(template, { answers });
  const estimate = estimateOf(interview, file, level);
  const parts = (routeId) => estimate.routes.find((route) => route.id === routeId).parts;
  const part = (routeId, name) => parts(routeId).find(({ benefit }) => benefit === name);
  const pointers = pointersOf(interview, estimate, betterRoute(estimate)).flatMap((one) => one.templateId ?? []);
  return { interview, shown, estimate, part, pointers };
}

test.each([
  ['estimate-family', 9],
  ['estimate-mother', 9],
  ['estimate-pensioner', 7],
])('%s gets a number after at most %i screens', (id, limit) => {
  const { shown, estimate } = run(id);
  expect(estimate.reasons).toEqual([]);
  expect(shown.length).toBeLessThanOrEqual(limit);
});

describe('from answers to amounts, worked by hand from the statutes', () => {
  test('a couple with three children', () => {
    const { part, pointers } = run('estimate-family');
    // Need 2 × 506 + 390 + 390 + 357 + 1090, less pay 1950 − 378, less 3 × 259, plus 3 × 25.
    expect(part('grundsicherung', 'grundsicherungsgeld')).toMatchObject({ amount: 965, freeAssets: 35000 });
    // The parents' need, 1012 + 62 % of 1090, is above their income, so nothing comes off 3 × 297.
    expect(part('wohngeld', 'kinderzuschlag')).toMatchObject({ amount: 891, freeAssets: 100000 });
    // Y = (30000 − 1230) × 80 % ÷ 12 = 1918; M = 875 + 39.20 + 225.40 = 1139.60.
    expect(part('wohngeld', 'wohngeld').amount).toBe(758);
    expect(pointers).toEqual(['wohngeld', 'kinderzuschlag']);
  });

  test('a mother with a Minijob', () => {
    const { part, pointers } = run('estimate-mother');
    expect(part('grundsicherung', 'unterhaltsvorschuss').amount).toBe(299 - 100 + 227);
    // Need 563 + 202.68 + 390 + 357 + 700, less pay 500 − 180, less 299 + 227 + 518, plus 2 × 25.
    expect(part('grundsicherung', 'grundsicherungsgeld').amount).toBe(898.68);
    expect(part('wohngeld', 'kinderzuschlag')).toMatchObject({ amount: 0, obstacle: 'minimumIncome' });
    expect(pointers).toEqual(['jobcenter-first', 'unterhaltsvorschuss']);
  });

  test('a pensioner', () =>
    expect(run('estimate-pensioner').part('grundsicherung', 'grundsicherungImAlter').amount).toBe(563 + 560 - 790));

  test('mark G counts at the Jobcenter for a partner with a full reduction of earning capacity', () => {
    const partner = { needs: 'disability', disabilityPapers: 'cardG', ableToWork: 'no', reducedCapacity: 'temporary' };
    // 17 % of 506 is 86.02.
    expect(run('estimate-family', { partner }).part('grundsicherung', 'grundsicherungsgeld').amount).toBe(1051.02);
  });

  test('maintenance paid comes off the pay only under a title', () => {
    const paying = (maintenanceIsFixed) =>
      run('estimate-family', {
        applicant: { expenseKinds: 'maintenance', maintenancePayments: 'son' },
        son: { expenseAmount: '200.00', maintenanceIsFixed, namedTie: 'child' },
      });
    expect(paying('yes').part('grundsicherung', 'grundsicherungsgeld').amount).toBe(965 + 200);
    expect(paying('yes').part('wohngeld', 'wohngeld').steps).toContainEqual(
      expect.objectContaining({ id: 'Y', amount: 1918 - 200 }),
    );
    expect(paying('no').part('grundsicherung', 'grundsicherungsgeld').amount).toBe(965);
  });

  test.each([
    ['100', 1918 - 1800 / 12],
    ['90', 1918],
  ])('a degree of disability of %s leaves Wohngeld an income of %i', (disabilityDegree, amount) => {
    const partner = { needs: 'disability', disabilityPapers: 'none', disabilityDegree };
    const { steps } = run('estimate-family', { partner }).part('wohngeld', 'wohngeld');
    expect(steps).toContainEqual(expect.objectContaining({ id: 'Y', amount }));
  });

  test("an owner's repayments count for Wohngeld alone", () => {
    const { part, estimate } = run('estimate-family', {
      '': { housing: 'own', ownHomeCosts: '400.00', loanRepayment: '300.00' },
    });
    // 400 + 300 + 225.40 for heating.
    expect(part('wohngeld', 'wohngeld').steps).toContainEqual(expect.objectContaining({ id: 'M', amount: 925.4 }));
    expect(part('grundsicherung', 'grundsicherungsgeld').amount).toBe(965 - 970 + 400);
    expect(estimate.notCounted).toEqual([]);
  });

  const jobcenter = (changed) => run('estimate-family', changed).part('grundsicherung', 'grundsicherungsgeld').amount;
  const wohngeldIncome = (household, changed) =>
    run(household, changed)
      .part('wohngeld', 'wohngeld')
      .steps.find(({ id }) => id === 'Y').amount;
  const inOldAge = (changed) =>
    run('estimate-pensioner', changed).part('grundsicherung', 'grundsicherungImAlter').amount;

  test.each([
    ['child', 3000 / 12],
    ['formerSpouse', 400],
  ])('of 400 € paid to a %s without a title, Wohngeld takes off %i', (namedTie, counted) => {
    const applicant = { expenseKinds: 'maintenance', maintenancePayments: 'paid' };
    const paid = { expenseAmount: '400.00', maintenanceIsFixed: 'no', namedTie };
    expect(wohngeldIncome('estimate-family', { applicant, paid })).toBe(1918 - counted);
  });

  test('maintenance under a title comes off unemployment benefit too', () => {
    const partner = {
      incomeSources: 'unemployment',
      incomes: 'alg',
      expenseKinds: 'maintenance',
      maintenancePayments: 'paid',
    };
    const alg = { incomeKind: 'unemployment', incomeNet: '600.00', incomePeriod: 'monthly' };
    const paid = { expenseAmount: '200.00', maintenanceIsFixed: 'yes' };
    expect(jobcenter({ partner, alg, paid })).toBe(965 - (600 - 30 - 200));
  });

  // Twelve of forty weeks have passed 196 days before the due date. Today is 5 January.
  test.each([
    ['2027-07-20', 1051.02, []],
    ['2027-07-21', 965, ['pregnancy']],
    ['', 965, ['pregnancy']],
  ])('a baby due on "%s" gives %d', (dueDate, amount, notCounted) => {
    const partner = { needs: 'pregnant', dueDate };
    expect(jobcenter({ partner })).toBe(amount);
    expect(run('estimate-family', { partner }).pointers).not.toContain('kindergeld');
    expect(run('estimate-family', { partner }).estimate.notCounted).toEqual(notCounted);
  });

  const byTicket = (ticketCosts) => ({ hasCommuteCosts: 'yes', commuteMeans: 'transit', ticketCosts });

  test('work costs count as far as they pass the flat amounts', () => {
    // With 30 for insurance, 63 stay below the flat 100; twelve times 63 stay below 1230.
    expect(jobcenter({ job: byTicket('63.00') })).toBe(965);
    expect(wohngeldIncome('estimate-family', { job: byTicket('63.00') })).toBe(1918);
    // 30 km × 0.20 × 230 days ÷ 12 = 115, and 20 for tools.
    const job = { hasCommuteCosts: 'yes', commuteMeans: 'motor', commuteKilometres: '30', commuteDaysPerWeek: '5' };
    const applicant = { expenseKinds: 'equipment', otherWorkCosts: '20.00' };
    expect(jobcenter({ job, applicant })).toBe(965 + (30 + 135 - 100));
    expect(wohngeldIncome('estimate-family', { job, applicant })).toBe(((30000 - 135 * 12) * 0.8) / 12);
  });

  test.each([
    ['400.00', 0],
    ['401.00', 30 + 90 - 100],
  ])('with pay of %s, tickets for 90 add %i at the Jobcenter, and come off whole for Wohngeld', (pay, more) => {
    const job = { incomeGross: pay, incomeNet: pay };
    const both = [{ job }, { job: { ...job, ...byTicket('90.00') } }];
    const [without, withTickets] = both.map(
      (one) => run('estimate-mother', one).part('grundsicherung', 'grundsicherungsgeld').amount,
    );
    expect(withTickets - without).toBeCloseTo(more);
    expect(wohngeldIncome('estimate-mother', both[0]) - wohngeldIncome('estimate-mother', both[1])).toBeCloseTo(90);
  });

  test('of a company pension, 100 € and 30 % of the rest stay free, and it earns no Grundrente allowance', () => {
    const company = {
      incomeKind: 'pension',
      pensionKind: 'extra',
      incomeGross: '200.00',
      incomeNet: '200.00',
      incomePeriod: 'monthly',
    };
    expect(inOldAge({ applicant: { incomes: 'pension,company' }, company })).toBe(563 + 560 - 790 - (200 - 130));
    const applicant = { incomes: 'pension,company', hasGrundrenteYears: 'yes' };
    const pension = { incomeGross: '500.00', incomeNet: '440.00' };
    expect(inOldAge({ applicant, company, pension })).toBe(563 + 560 - (440 - 220) - (200 - 130));
  });

  test('of pay in a workshop, an eighth of the standard rate and half of the rest stay free', () => {
    const applicant = {
      birthDate: '1990-01-01',
      ableToWork: 'no',
      reducedCapacity: 'permanent',
      workKinds: 'employed',
      currentJobs: 'job',
      worksInWorkshop: 'yes',
      incomeSources: 'none',
    };
    const job = { incomeGross: '220.00', incomeNet: '220.00', incomePeriod: 'monthly', hasCommuteCosts: 'no' };
    // 70.375 + 74.8125 = 145.19.
    expect(inOldAge({ applicant, job })).toBe(1048.19);
  });

  test('a small child with a severe disability and a care level brings the Wohngeld allowance', () => {
    const third = { needs: 'disability', disabilityDegree: '60', careLevel: '2' };
    expect(wohngeldIncome('estimate-family', { third })).toBe(1918 - 1800 / 12);
  });

  // § 2 (4) UhVorschG: 394 less half of 600 − 102.50 − 100, rounded up; 227 for the younger child.
  test.each([
    ['yes', 196 + 227],
    ['no', 394 + 227],
  ])('at a vocational school (%s), a child’s pay lowers the Unterhaltsvorschuss', (attendsVocationalSchool, amount) => {
    const first = {
      birthDate: '2010-03-01',
      childMaintenance: 'none',
      attendsEducation: 'yes',
      attendsVocationalSchool,
      workKinds: 'employed',
      currentJobs: 'own',
    };
    const own = { incomeGross: '600.00', incomeNet: '600.00', incomePeriod: 'monthly', hasCommuteCosts: 'no' };
    expect(run('estimate-mother', { first, own }).part('wohngeld', 'unterhaltsvorschuss').amount).toBe(amount);
  });

  test('yearly pay and a total rent', () => {
    const { interview } = run('estimate-family', {
      '': { rentKind: 'totalOnly', totalRent: '1090.00' },
      job: { incomeGross: '30000.00', incomeNet: '23400.00', incomePeriod: 'yearly' },
    });
    expect(familyOf(interview, file)).toEqual(familyOf(run('estimate-family').interview, file));
  });

  test('each kind of income that asks for an amount is counted', () => {
    const step = run('estimate-pensioner').interview.entries.get('applicant').steps.get('incomeSources');
    const uncounted = step.options.filter((kind) => {
      const { interview } = run('estimate-pensioner', {
        applicant: { incomeSources: kind },
        pension: { incomeKind: kind },
      });
      const [member] = familyOf(interview, file).members;
      return interview.entries.has('pension') && !JSON.stringify(member).includes('790');
    });
    expect(uncounted).toEqual([]);
  });
});

test.each([
  ['1960-08-31', 'grundsicherungImAlter'],
  ['1960-09-01', 'grundsicherungsgeld'],
])('born on %s, pension age is 66 years and 4 months: %s', (birthDate, benefit) =>
  expect(
    run('estimate-pensioner', { applicant: { birthDate, incomeSources: 'none' } }).part('grundsicherung', benefit),
  ).toBeDefined(),
);

test.each([
  [[], {}],
  [
    ['parental'],
    {
      partner: { incomeSources: 'parental', incomes: 'one' },
      one: { incomeKind: 'parental', incomeNet: '300.00', incomePeriod: 'monthly' },
    },
  ],
  [['childcare'], { applicant: { expenseKinds: 'childcare' } }],
  [
    ['car'],
    { job: { hasCommuteCosts: 'yes', commuteMeans: 'motor', commuteKilometres: '9', commuteDaysPerWeek: '5' } },
  ],
  [['repayments'], { '': { housing: 'own', ownHomeCosts: '400.00' } }],
])('the result names as not counted only %j', (notCounted, changed) =>
  expect(run('estimate-family', changed).estimate).toMatchObject({ reasons: [], notCounted }),
);

test('just beyond a limit the application is still named, and far beyond it is not', () => {
  const pension = (net) => run('estimate-pensioner', { pension: { incomeGross: net, incomeNet: net } });
  expect(pension('1130.00').part('grundsicherung', 'grundsicherungImAlter')).toMatchObject({
    amount: 0,
    isNearLimit: true,
  });
  expect(pension('4000.00').pointers).toEqual([]);
});

test.each([
  ['education', { partner: { attendsEducation: 'yes' } }],
  ['asylum', { partner: { incomeSources: 'asylum' } }],
  ['residence', { partner: { nationality: 'SY', hasResidencePermit: 'no' } }],
  ['residence', { applicant: { nationality: 'RO', workKinds: 'none' }, partner: { nationality: 'RO' } }],
  ['mixed', { first: { birthDate: '2008-01-01', needs: 'pregnant' } }],
  ['mixed', { partner: { birthDate: '1950-01-01' } }],
  ['others', { first: { relation: 'parent', birthDate: '1960-01-01' } }],
  ['others', { first: { birthDate: '2001-06-01' } }],
  [
    'unableToWork',
    {
      applicant: { ableToWork: 'no', reducedCapacity: 'temporary' },
      partner: { ableToWork: 'no', reducedCapacity: 'notAssessed' },
    },
  ],
  ['missing', { job: { incomeNet: '' } }],
  [
    'missing',
    {
      applicant: { incomeSources: 'pension,unemployment', incomes: 'one' },
      one: { incomeKind: 'unemployment', incomeNet: '9.00', incomePeriod: 'daily' },
    },
  ],
])('no number: %s', (reason, changed) =>
  expect(run('estimate-family', changed).estimate).toMatchObject({ reasons: [reason], routes: [] }),
);

test('with no answers there is no number, but a form and advice', () => {
  const { interview } = answerAll(template, {});
  expect(estimateOf(interview, file).reasons).toEqual(['missing']);
  expect(outcomesOf(interview).map(({ id }) => id)).toEqual(['grundsicherungsgeld', 'advice']);
});

test.each([
  ['single', 'jobcenter-first'],
  ['couple-two-children', 'jobcenter-first'],
  ['widow', 'grundsicherung'],
  ['sick-tenant', 'lebensunterhalt'],
  ['working-parents', 'kinderzuschlag'],
])('the answers of %s point to %s', (id, form) =>
  expect(outcomesOf(run(id).interview).map(({ templateId }) => templateId)).toContain(form),
);

test('every step, reason and note has its text', async () => {
  const { t } = await wordingFor('de', ['estimate']);
  const routes = ['estimate-family', 'estimate-mother', 'estimate-pensioner'].flatMap((id) => run(id).estimate.routes);
  const keys = [
    ...routes.flatMap(({ parts }) => parts.flatMap(({ steps }) => steps.map(({ id }) => `estimate.steps.${id}`))),
    ...file.outOfReach.map(({ id }) => `estimate.reasons.${id}`),
    ...[...file.notCounted.map(({ id }) => id), 'pregnancy'].map((id) => `estimate.notCounted.${id}`),
    ...file.notes.map(({ id }) => `estimate.notes.${id}`),
  ];
  expect(keys.filter((key) => t(key) === key)).toEqual([]);
});

test('a household known from the Jobcenter form has fewer screens', async () => {
  const { interview } = await runHousehold('couple-two-children', 'jobcenter-first');
  const known = knowledgeOf([{ draft: { updatedAt: '' }, interview }]).known;
  const review = reviewOf(known, template, interview.today);
  const groups = Object.fromEntries(review.groups.map(({ key }) => [key, 'same']));
  const start = applyChanges(template, new Map(), takenAnswers(review, { groups, someoneJoined: false }), '');
  const { shown } = answerAll(template, readHousehold('couple-two-children'), start);
  expect(shown.length).toBeLessThanOrEqual(4);
});

test('the question about school names the age below which nobody can be ticked', async () => {
  const { interview, german } = await runHousehold('estimate-family', 'estimate');
  const screen = interview.screens.find(({ steps }) => steps[0].question.id === 'attendsEducation');
  expect(screenLabel(german.t, screen)).toContain('ab 15');
});

test('Wohngeld for a child alone and married children are named only to those whom they may concern', () => {
  const named = (...household) => run(...household).estimate.notes.filter((id) => /child/i.test(id));
  const adult = { birthDate: '2006-03-01', ableToWork: 'yes', attendsEducation: 'no', workKinds: 'none' };
  expect(named('estimate-mother')).toEqual(['childWohngeld']);
  expect(named('estimate-family')).toEqual([]);
  expect(named('estimate-pensioner')).toEqual([]);
  expect(named('estimate-family', { first: adult })).toEqual(['marriedChild']);
});

test('each benefit on the bars has a name in the language of the reader', async () => {
  const { t } = await wordingFor('ru', template.library);
  for (const benefit of Object.keys(file.names)) expect(t(`estimate.benefits.${benefit}`)).toMatch(/^[А-Я]/);
});

describe('Unterhaltsvorschuss', () => {
  test('comes with a word on spouses abroad, since the marital status is not asked', () => {
    expect(run('estimate-mother').estimate.notes).toContain('stillACouple');
    expect(run('estimate-family').estimate.notes).not.toContain('stillACouple');
  });

  test('shows in its steps what § 1 (1a) UhVorschG takes off for a child from 12', () => {
    const first = { birthDate: '2013-03-01', childMaintenance: 'none' };
    const { part } = run('estimate-mother', { '': { baseRent: '900.00' }, first });
    const amounts = (routeId) => part(routeId, 'unterhaltsvorschuss').steps.map(({ amount }) => amount);
    // The mother earns under 600, and 394 + 259 do not cover the child's 390 + 1100 ÷ 3.
    expect(amounts('grundsicherung')).toEqual([394 + 227, 0, 394]);
    expect(amounts('wohngeld')).toEqual([394 + 227, 0, 0]);
  });
});
