import { wordingFor } from '../../../scripts/content/diskContent';
import { selectDoubts } from '../../../src/utils/form/doubts';
import { stepKey } from '../../../src/utils/form/scope';
import { fillPapers } from '../../../src/utils/papers/fillPapers';
import { valueText } from '../../../src/utils/text/answerText';
import { boxDenying } from './denials';
import { amend, answeredAnewAfter, randomHousehold, remedied, stepsOf } from './randomHousehold';
import { covers, roleOf, statementsOf } from './statements';

const sameStep = (household, step) => stepsOf(household.interview).find((one) => stepKey(one) === stepKey(step));

/** Takes back every other Yes and tick that the answer can do without, since one of them may tick the same box. */
function quieten(household, step, fact) {
  const denial = ({ question }) => ({ yesno: 'no', multi: question.min ? undefined : 'none' })[question.type];
  const others = stepsOf(household.interview).filter((one) => one !== step && denial(one) && one.value !== denial(one));
  const tick = step.question.type === 'multi' && fact.split('=')[1];
  const value = tick || step.value;
  function without(current, steps) {
    const quiet = amend(
      current,
      steps.map((one) => [one, denial(one)]),
    );
    if (sameStep(quiet, step)?.value === value) return quiet;
    if (steps.length < 2) return current;
    const half = steps.length >> 1;
    return without(without(current, steps.slice(0, half)), steps.slice(half));
  }
  return without(amend(household, [[step, value]]), others);
}

const printed = (filled) =>
  filled
    .map(({ key, boxes }) => [
      key,
      ...boxes.flatMap(({ item, caption, value }) => (value ? `${item}${caption}${value}` : [])),
    ])
    .join();

/**
 * Sends random households through a form. Gives each statement that changes no paper of this form when it is taken
 * back, and each that every box asking for it answers with Nein, with whom it was about and a seed that shows it.
 */
export async function lostStatements(template, seeds, steering = []) {
  const german = await wordingFor('de', template.library);
  const fill = ({ interview }) => fillPapers(interview, template.papers, german);
  const changesPapers = (household, step, instead, before = printed(fill(household))) =>
    instead.some((value) => printed(fill(amend(household, [[step, value]]))) !== before);

  function reachesAlone(household, step, fact) {
    const quiet = quieten(household, step, fact);
    const same = sameStep(quiet, step);
    const statements = statementsOf(same, quiet.seed).filter((one) => one.fact === fact);
    // An answer may show on paper only through some of the answers to the questions that it, or another one, opens.
    const variants = [0, 1, 2, 3, 4, 5].map((variant) => ({ ...quiet, seed: `${quiet.seed}/${variant}` }));
    const reaches = (from) => statements.some(({ instead }) => changesPapers(from, same, instead));
    return variants.some((variant) => reaches(variant) || reaches(answeredAnewAfter(variant, same)));
  }

  const verdicts = new Map();
  const denied = new Map();
  for (const seed of seeds) {
    const household = remedied(randomHousehold(template, seed));
    // A household that the app refuses to complete hands nothing in.
    if (selectDoubts(household.interview).some(({ blocks }) => blocks)) continue;
    const filled = fill(household);
    const text = printed(filled);
    for (const step of stepsOf(household.interview)) {
      for (const { fact, instead, isFree } of statementsOf(step, seed)) {
        if (instead.length === 0) continue;
        const role = roleOf(step.scope);
        const key = `${fact} ${role}`;
        const rows = steering.filter((row) => covers(row, household.interview, step, fact));
        // What is said of someone whom no answer picks is on no paper's subject, so no paper can deny it.
        const box = !isFree && !rows.some((row) => row.unpicked) && boxDenying(fact, step, filled, household.interview);
        if (box) denied.set(key, `${box} says Nein to ${fact} of ${role || 'the application'} (seed ${seed})`);
        if (rows.length > 0) continue;
        if (isFree && step.value.length > 4 && text.includes(valueText(german, household.interview, step))) continue;
        // A free value has to arrive every time. A choice is tried until it has once changed a paper.
        const known = verdicts.get(key) ?? { fact, role, seed, tries: 0, isLost: !isFree };
        if (known.tries === 3 || known.isLost === Boolean(isFree)) continue;
        const reaches =
          changesPapers(household, step, instead, text) || (!isFree && reachesAlone(household, step, fact));
        verdicts.set(key, { ...known, seed, tries: known.tries + 1, isLost: !reaches });
      }
    }
  }
  const lost = [...verdicts.values()].filter(({ isLost }) => isLost);
  return {
    lost: lost.map(({ fact, role, seed }) => `${fact} of ${role || 'the application'} reaches no paper (seed ${seed})`),
    denied: [...denied.values()],
  };
}
