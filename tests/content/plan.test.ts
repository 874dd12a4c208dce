import { describe, expect, test } from 'vitest';
import { formIdsIn } from '../../scripts/content/checkForm';
import { content, contentFiles, wordingFor } from '../../scripts/content/diskContent';
import { fixedOptions, questionsById } from '../../src/utils/form/items';
import { planOf, shownAtFirst } from '../../src/utils/plan/plan';
import { answerAll, readHousehold, TODAY } from '../support/households';

const file = await content.file('plan');
const { steps } = file;

async function draftOf(householdId, templateId, fields = {}, changed = {}) {
  const { answers } = readHousehold(householdId);
  for (const [entry, own] of Object.entries(changed)) answers[entry] = { ...answers[entry], ...own };
  const { interview } = answerAll(await content.template(templateId), { answers });
  return { draft: { templateId, createdAt: '2027-01-01', status: 'draft', ...fields }, interview };
}
const plan = (drafts, decisions = [], today = TODAY) =>
  planOf(file, drafts, decisions, today).map(({ id, state }) => `${id} ${state}`);
const handedIn = { status: 'complete', handedInOn: '2027-01-02' };

test('its rules name forms, texts, questions and options that exist', async () => {
  const { t } = await wordingFor('de', ['plan']);
  const forms = formIdsIn(contentFiles);
  const named = steps.flatMap(({ templateId, follows = [], askedIn = [], instead }) => [
    templateId,
    ...follows,
    ...askedIn,
    ...(instead?.of ?? []),
  ]);
  expect(named.filter((id) => !forms.includes(id))).toEqual([]);
  expect(steps.filter(({ id }) => t(`outcomes.${id}`) === `outcomes.${id}`)).toEqual([]);
  const outcomes = (await content.template('estimate')).outcomes.filter(({ templateId }) => templateId);
  for (const { id, templateId } of outcomes) expect(steps).toContainEqual(expect.objectContaining({ id, templateId }));

  const questions = (await Promise.all(forms.map(content.template))).flatMap((one) => [...questionsById(one).values()]);
  const unknown = [];
  JSON.stringify(steps, (_, part) => {
    const asked = questions.filter(({ id }) => id === part?.questionId);
    const options = ['none', ...asked.flatMap(fixedOptions)];
    const fits = asked.length > 0 && [part.equals ?? part.oneOf ?? []].flat().every((one) => options.includes(one));
    if (part?.is || (part?.questionId && !fits)) unknown.push(part);
    return part;
  });
  expect(unknown).toEqual([]);
});

test('one application that points to nothing else makes no plan', async () =>
  expect(plan([await draftOf('single', 'jobcenter-first')])).toEqual([]));

test('the chosen route comes first, then what an award brings', async () => {
  const estimate = await draftOf('estimate-family', 'estimate', {
    estimate: { outcomes: ['kinderzuschlag', 'wohngeld'] },
  });
  expect(plan([estimate])).toEqual(['wohngeld open', 'kinderzuschlag open', 'bildungTeilhabe later']);
});

test('an award ends the chosen step that it excludes, unless the estimate came later', async () => {
  const outcomes = ['grundsicherungImAlter', 'wohngeld'];
  const estimateOn = (createdAt) => draftOf('estimate-pensioner', 'estimate', { estimate: { outcomes }, createdAt });
  const application = await draftOf('widow', 'grundsicherung', handedIn);
  const awarded = { ...application, draft: { ...application.draft, awardEndsOn: '2027-12-31' } };
  expect(plan([await estimateOn('2026-12-30'), application])).toContain('wohngeld open');
  expect(plan([await estimateOn('2026-12-30'), awarded])).not.toContain('wohngeld open');
  expect(plan([await estimateOn('2027-01-04'), awarded])).toContain('wohngeld open');
});

test('whoever gets Wohngeld already is pointed to Bildung und Teilhabe', async () => {
  const gets = { applicant: { incomeSources: 'kindergeld,wohngeld' } };
  const estimate = await draftOf('estimate-family', 'estimate', { estimate: { outcomes: [] } }, gets);
  expect(plan([estimate])).toEqual(['bildungTeilhabe open']);
});

test('an award opens what follows from it, and a refusal takes that away', async () => {
  const drafts = [await draftOf('single', 'jobcenter-first', handedIn)];
  const decided = (state, date = '2027-01-04') => plan(drafts, [{ forms: ['jobcenter-first'], date, state }]);
  const waiting = ['grundsicherungsgeld handedIn', 'rundfunkbeitrag later', 'furnishing later'];
  expect(plan(drafts)).toEqual(waiting);
  expect(decided('awarded')).toEqual(['rundfunkbeitrag open', 'furnishing open', 'grundsicherungsgeld awarded']);
  expect(decided('refused')).toEqual(['wohngeld open', 'backdated open', 'grundsicherungsgeld refused']);
  expect(decided('refused', '2026-12-01')).toEqual(waiting);
});

describe('after a refusal', () => {
  // Posted on 4 January, it can be objected to until 8 February.
  const refusal = (...forms) => ({ forms, date: '2027-01-04', dueOn: '2027-02-08', state: 'refused' });
  const lastDays = (drafts, decisions) =>
    planOf(file, drafts, decisions, TODAY).flatMap(({ backdates, lastDay }) =>
      backdates ? `${backdates.templateId} ${lastDay}` : [],
    );

  test.each([
    // § 40 (7) SGB II and § 5 (3) BKGG: at once after the month in which it becomes final.
    ['working-parents', 'wohngeld', ['jobcenter-first 2027-02-28']],
    ['working-parents', 'kinderzuschlag', ['jobcenter-first 2027-02-28']],
    // § 28 SGB X: six months after that month.
    ['pensioner-munich', 'wohngeld', ['grundsicherung 2027-08-31']],
    // § 25 (3) WoGG: the month after learning of it.
    ['couple-two-children', 'jobcenter-first', ['wohngeld 2027-02-28', 'kinderzuschlag 2027-02-28']],
    ['widow', 'grundsicherung', ['wohngeld 2027-02-28']],
  ])('%s, refused %s, can have counted back: %j', async (household, form, expected) =>
    expect(lastDays([await draftOf(household, form, handedIn)], [refusal(form)])).toEqual(expected),
  );

  test('the letter alone is enough, and each step goes when its time is well past', () => {
    const on = (today) => plan([], [refusal('wohngeld')], today);
    expect(on('2027-03-31')).toEqual(['grundsicherungsgeld open', 'backdated open']);
    expect(on('2027-04-01')).toEqual(['grundsicherungsgeld open']);
    expect(on('2027-09-01')).toEqual([]);
  });

  test.each([
    ['2027-01-05', 'wohngeld refused'],
    ['2026-12-31', 'wohngeld open'],
  ])('kept on %s, it leaves the step of an estimate of 1 January as %s', async (keptAt, step) => {
    const estimate = await draftOf('estimate-family', 'estimate', { estimate: { outcomes: ['wohngeld'] } });
    expect(plan([estimate], [{ ...refusal('wohngeld'), keptAt }])).toContain(step);
  });

  test('nothing is offered that was refused too, or is under way', async () => {
    expect(plan([], [refusal('wohngeld'), refusal('jobcenter-first', 'jobcenter-renewal')])).toEqual([]);
    expect(lastDays([await draftOf('single', 'jobcenter-first', handedIn)], [refusal('wohngeld')])).toEqual([]);
  });

  test('an award that has ended is applied for anew', async () => {
    const ended = { status: 'complete', handedInOn: '2025-10-01', awardEndsOn: '2026-09-30' };
    expect(plan([await draftOf('single', 'jobcenter-first', ended)], [refusal('wohngeld')])).toEqual([
      'grundsicherungsgeld open',
      'backdated open',
    ]);
  });

  test('of another request, an award that runs stays one', async () => {
    const award = { forms: ['jobcenter-first'], date: '2027-01-03', state: 'awarded' };
    const drafts = [await draftOf('single', 'jobcenter-first', handedIn)];
    expect(plan(drafts, [award, refusal('jobcenter-first')])).toEqual(plan(drafts, [award]));
  });

  test('each office’s letter has its own state', async () => {
    const letter = await draftOf(
      'single',
      'letter-backdated',
      { ...handedIn, createdAt: TODAY },
      { '': { letterOffice: 'wohngeldstelle' } },
    );
    const drafts = [await draftOf('couple-two-children', 'jobcenter-first', handedIn), letter];
    expect(lastDays(drafts, [refusal('jobcenter-first')])).toEqual(['kinderzuschlag 2027-02-28', 'wohngeld undefined']);
  });
});

test.each([
  [{ childMaintenance: 'none', maintenanceAdvance: 'notApplied' }, true],
  [{ childMaintenance: 'money', childMaintenancePaid: '100.00', maintenanceAdvance: 'notApplied' }, true],
  [{ childMaintenance: 'money', childMaintenancePaid: '600.00', maintenanceAdvance: 'notApplied' }, false],
  [{ childMaintenance: 'none', maintenanceAdvance: 'paid' }, false],
])('on the Jobcenter form, %j points to Unterhaltsvorschuss: %s', async (child, points) => {
  const children = readHousehold('single-mother').answers[''].people.split(',');
  const draft = await draftOf(
    'single-mother',
    'jobcenter-first',
    {},
    Object.fromEntries(children.map((id) => [id, child])),
  );
  expect(plan([draft]).includes('unterhaltsvorschuss open')).toBe(points);
});

test.each([
  ['none', true],
  ['kindergeld', false],
])('parents whose income is %s are pointed to Kindergeld: %s', async (incomeSources, points) => {
  const draft = await draftOf('couple-two-children', 'jobcenter-first', {}, { emre: { incomeSources } });
  expect(plan([draft]).includes('kindergeld open')).toBe(points);
});

test('a newborn needs Kindergeld of its own, until it is in such a draft', async () => {
  const { people } = readHousehold('couple-two-children').answers[''];
  const withBaby = { '': { people: `${people},baby` }, baby: { relation: 'child', birthDate: '2026-12-20' } };
  const earlier = await draftOf('couple-two-children', 'kindergeld', handedIn);
  const birth = await draftOf('couple-two-children', 'letter-birth', {}, withBaby);
  const own = await draftOf('couple-two-children', 'kindergeld', { ...handedIn, createdAt: TODAY }, withBaby);
  expect(plan([birth])).toEqual(['kindergeld open']);
  expect(plan([earlier, birth])).toEqual(['kindergeld open']);
  expect(plan([earlier, birth, own])).toEqual([]);
});

test.each([
  ['handedIn handedIn handedIn later', 4],
  ['open open open open handedIn', 4],
  ['open handedIn handedIn later', 3],
  ['handedIn handedIn awarded awarded', 3],
])('of the steps "%s", Home shows %i at first', (states, count) =>
  expect(shownAtFirst(states.split(' ').map((state) => ({ state })))).toHaveLength(count),
);
