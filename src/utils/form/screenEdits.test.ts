import { describe, expect, test } from 'vitest';
import { answered, ask, templateOf, when } from '../../../tests/support/templates';
import { changesOf, editOf, isUnfinished, withEdit, withEdits } from './edits';
import { displayedSteps, storedSameFor } from './sameFor';
import { keyOf, stepKey } from './scope';
import {
  anyoneSteps,
  editsOfTicks,
  onArrival,
  onLeaving,
  onNext,
  previewOf,
  shownTicks,
  withCopies,
} from './screenEdits';
import { linesOf, tickFor, tickLine, tickNone } from './ticks';

const people = ask('people', 'list', { includesApplicant: true });

/** One screen, as a user works on it. */
function open(group, values = {}, entryId = group.together && 'applicant', later = {}) {
  const template = templateOf([people, { screen: 'one', ...(group.together && { forEach: 'people' }), ...group }]);
  const answers = answered(template, later, answered(template, { people: 'mia,can', ...values }));
  const position = { questionId: group.questions[0].id, entryId };
  const visit = { template, answers, position, draftId: 'd', today: '2027-01-05', language: 'de' };
  let { edits } = onArrival(visit, new Map());
  const saved = (preview) =>
    Object.fromEntries(
      changesOf(preview.edits.values()).map((one) => [
        keyOf(one).replace(/^\//, ''),
        one.reply?.waiver ?? one.reply?.value,
      ]),
    );
  const screen = {
    sameFor: storedSameFor(previewOf(visit, edits).screen),
    shown: () => withCopies(visit, edits, screen.sameFor),
    fields: () => displayedSteps(screen.shown().screen, screen.sameFor).map(stepKey),
    type(key, text, waiver?) {
      const step = screen.shown().screen.steps.find((one) => stepKey(one).endsWith(key));
      edits = withEdit(edits, step, editOf(step, text, waiver, visit.today, 'de'));
    },
    ticks() {
      const shown = screen.shown().screen;
      return shownTicks(group.together ? anyoneSteps(shown) : [shown.steps[0]], edits);
    },
    change: (how) => (edits = withEdits(edits, ...editsOfTicks(visit, how(screen.ticks())))),
    tick: (key, isOn = true) =>
      screen.change((ticks) =>
        tickLine(ticks, linesOf(ticks.steps).find((line) => line.key === key) ?? { key, options: [key] }, isOn),
      ),
    who: (option, index, isOn = true) => screen.change((ticks) => tickFor(ticks, index, option, isOn)),
    isUnfinished: () => [...edits.values()].some(isUnfinished),
    back: () => saved({ edits: onLeaving(visit, screen.shown()) }),
    next: () => saved(onNext(visit, screen.shown(), screen.sameFor)),
  };
  return screen;
}

const each = (id, ...values) =>
  Object.fromEntries(['applicant', 'mia', 'can'].map((who, at) => [`${who}/${id}`, values[at]]));

describe('a plain screen', () => {
  test('Next accepts a preselected No and an empty list, and Back nothing', () => {
    const questions = [
      ask('a', 'yesno'),
      ask('b', 'list'),
      ask('c', 'choice', { options: ['x'] }),
      ask('d', 'multi', { options: ['x'] }),
      ask('e', 'currency'),
    ];
    expect(open({ questions }).next()).toEqual({ a: 'no', b: 'none' });
    expect(open({ questions }).back()).toEqual({});
  });

  test('invalid text changes nothing, and an emptied field removes the answer', () => {
    const screen = open({ questions: [ask('rent', 'currency')] }, { rent: '400.00' });
    screen.type('rent', '-5');
    expect(screen.back()).toStrictEqual({});
    screen.type('rent', ' ');
    expect(screen.back()).toStrictEqual({ rent: undefined });
  });

  test('an entry that was added and left empty is not saved', () => {
    const screen = open({ questions: [ask('jobs', 'list', { questions: [ask('name', 'text')] })] }, { jobs: 'old' });
    screen.type('jobs', 'old,filled,blank');
    screen.type('filled/name', 'Bakery');
    expect(screen.next()).toEqual({ jobs: 'old,filled', 'filled/name': 'Bakery' });
  });

  test('a Yes that a new person reopened shows its follow-ups, and only Next confirms it', () => {
    const questions = [ask('car', 'yesno'), ask('worth', 'currency', { showIf: when('car') })];
    const screen = open({ questions }, { car: 'yes', worth: '900.00' }, undefined, { people: 'mia,can,wife' });
    expect(screen.fields()).toEqual(['/car', '/worth']);
    expect(screen.back()).toEqual({});
    expect(screen.next()).toEqual({ car: 'yes' });
  });

  test.each(['multi', 'choice'])('a group of a %s question needs one of its options', (type) => {
    const options = ['wage', 'oldAge', 'widow'];
    const screen = open({ questions: [ask('income', type, { options, optionGroups: { pension: options.slice(1) } })] });
    screen.tick('wage');
    screen.tick('group:pension');
    expect(screen.isUnfinished()).toBe(true);
    screen.tick('widow');
    expect(screen.isUnfinished()).toBe(false);
    expect(screen.next()).toEqual({ income: type === 'multi' ? 'wage,widow' : 'widow' });
    screen.tick('group:pension', false);
    expect(screen.next()).toEqual({ income: type === 'multi' ? 'wage' : undefined });
  });
});

describe('Does this apply to anyone?', () => {
  const works = {
    together: 'anyone',
    questions: [ask('works', 'yesno'), ask('abroad', 'yesno', { showIf: when('works') })],
  };
  const optionRules = { pregnant: { showIf: [{ isApplicant: true }] } };
  const needs = {
    together: 'anyone',
    questions: [ask('needs', 'multi', { options: ['diet', 'pregnant'], optionRules })],
  };

  test('the preselected No is stored for all by Next alone', () => {
    expect(open(works).next()).toEqual(each('works', 'no', 'no', 'no'));
    expect(open(works).back()).toEqual({});
  });

  test('a Yes gives nobody a No until it names someone', () => {
    const screen = open(works);
    screen.tick('yes');
    expect(screen.isUnfinished()).toBe(true);
    expect(screen.back()).toEqual({});
    screen.who('yes', 1);
    expect(screen.next()).toEqual({ ...each('works', 'no', 'yes', 'no'), 'mia/abroad': 'no' });
    screen.who('yes', 1, false);
    expect(screen.isUnfinished()).toBe(true);
  });

  test('a tick-all question starts empty, and an option that only one person is offered is theirs', () => {
    const screen = open(needs);
    expect(screen.next()).toEqual({});
    screen.tick('pregnant');
    expect(screen.next()).toEqual(each('needs', 'pregnant', 'none', 'none'));
    screen.tick('diet');
    expect(screen.isUnfinished()).toBe(true);
    screen.who('diet', 0);
    screen.who('diet', 2);
    expect(screen.next()).toEqual(each('needs', 'diet,pregnant', 'none', 'diet'));
    screen.change((ticks) => tickNone(ticks, true));
    expect(screen.next()).toEqual(each('needs', 'none', 'none', 'none'));
  });

  test('for a person added later, "None of these" must be ticked again', () => {
    const screen = open(needs, { 'applicant/needs': 'none', 'mia/needs': 'none' });
    expect(screen.ticks().isNone).toBe(false);
    expect(screen.next()).toEqual({});
    expect(open(needs, { 'applicant/needs': 'diet', 'mia/needs': 'none' }).next()).toEqual(
      each('needs', 'diet', 'none', 'none'),
    );
  });
});

describe('The same for the others?', () => {
  const insurance = {
    together: 'same',
    questions: [
      ask('kind', 'choice', { options: ['own', 'public'], optionRules: { own: { showIf: [{ isApplicant: true }] } } }),
      ask('insurer', 'text', { showIf: when('kind', 'public'), waivers: ['onPaper'] }),
      ask('changing', 'yesno'),
    ],
  };
  const filled = () => {
    const screen = open(insurance);
    screen.type('applicant/kind', 'public');
    screen.type('applicant/insurer', 'AOK');
    return screen;
  };

  test('it starts empty, and the others get no answer until it has one', () => {
    expect(filled().fields()).toEqual(['applicant/kind', 'applicant/insurer', 'applicant/changing']);
    expect(Object.keys(filled().next())).toEqual(filled().fields());
  });

  test('Yes copies every answer, with follow-ups, waivers and later corrections', () => {
    const screen = filled();
    screen.sameFor = { answer: 'yes', differing: [] };
    expect(screen.back()).toEqual({
      ...each('kind', 'public', 'public', 'public'),
      ...each('insurer', 'AOK', 'AOK', 'AOK'),
    });
    screen.type('applicant/insurer', '', 'onPaper');
    expect(screen.next()).toMatchObject({
      ...each('insurer', 'onPaper', 'onPaper', 'onPaper'),
      ...each('changing', 'no', 'no', 'no'),
    });
  });

  test('whoever differs gets their own fields, and so does whoever is not offered the answer', () => {
    const screen = filled();
    screen.sameFor = { answer: 'no', differing: ['can'] };
    expect(screen.fields().slice(3)).toEqual(['can/kind', 'can/changing']);
    expect(screen.next()).toMatchObject({ 'mia/insurer': 'AOK' });
    expect(screen.next()).not.toHaveProperty('can/kind');
    screen.type('applicant/kind', 'own');
    expect(screen.fields()).toContain('mia/kind');
  });

  test('on a later visit it follows from what is stored', () => {
    const stored = (...insurers) =>
      open(insurance, { ...each('kind', 'public', 'public', 'public'), ...each('insurer', ...insurers) });
    expect(stored('AOK', 'AOK', 'AOK').sameFor).toEqual({ answer: 'yes', differing: [] });
    expect(stored('AOK', 'TK', 'AOK').sameFor).toEqual({ answer: 'no', differing: ['mia'] });
    expect(stored('AOK', 'TK', 'AOK').back()).toEqual({});
    expect(open(insurance, { 'applicant/kind': 'public', 'mia/kind': 'public' }).sameFor.answer).toBeUndefined();
  });
});

describe('the kind of an entry', () => {
  const kind = ask('kind', 'choice', {
    options: ['x', 'y'],
    optionsOf: { questionId: 'kinds', ticked: true },
    optionRules: Object.fromEntries(['x', 'y'].map((one) => [one, { showIf: [{ questionId: 'kinds', equals: one }] }])),
  });
  const questions = [ask('kinds', 'multi', { options: ['x', 'y'] }), ask('list', 'list', { questions: [kind] })];
  function withEntry(kinds) {
    const screen = open({ questions }, { kinds });
    screen.type('list', 'e');
    return screen;
  }

  test('is preselected where only one was ticked, and only Next saves it', () => {
    expect(withEntry('y').next()).toEqual({ list: 'e', 'e/kind': 'y' });
    expect(withEntry('y').back()).toEqual({});
  });

  test('is left to the user where there are two', () => expect(withEntry('x,y').next()).not.toHaveProperty('e/kind'));
});
