import type { Scope, Screen, Step } from '../../interfaces/interview';
import { splitValues } from './items';
import { belongsTo } from './scope';

/** The answer to "The same for the others?". It is not stored, since the members' own answers tell it. */
export interface SameFor {
  answer?: 'yes' | 'no';
  /** With No, the entry ids of those who answer for themselves. */
  differing: string[];
}

const membersOf = ({ together }: Screen): Scope[] => (together?.mode === 'same' ? together.members : []);

const idOf = (member: Scope) => member.entryId ?? '';

/** The first member's step whose answer can stand for this one. */
function sourceOf(screen: Screen, step: Step): Step | undefined {
  const [first, ...others] = membersOf(screen);
  const source = others.includes(step.scope) && !step.entries ? first?.steps.get(step.question.id) : undefined;
  if (!source || !screen.steps.includes(source)) return undefined;
  const isOffered = splitValues(source.value).every((option) => step.options?.includes(option) ?? true);
  const wasOffered =
    step.question.type !== 'multi' || step.options?.every((option) => source.options?.includes(option));
  return isOffered && wasOffered ? source : undefined;
}

export const isSameAnswer = (a: Step, b: Step): boolean =>
  a.value === b.value && (a.value !== '' || a.stored?.waiver === b.stored?.waiver);

/** What the stored answers amount to. It stays open while someone has none and nobody differs. */
export function storedSameFor(screen: Screen): SameFor {
  const [, ...others] = membersOf(screen);
  const stepsOf = (member: Scope) => screen.steps.filter((step) => step.scope === member);
  const isAnswered = (member: Scope) => stepsOf(member).some((step) => step.value !== undefined);
  const agrees = (member: Scope) =>
    isAnswered(member) &&
    stepsOf(member).every((step) => {
      const source = sourceOf(screen, step);
      return source ? isSameAnswer(step, source) : step.question.id !== screen.together?.leadId;
    });
  const differing = others.filter((member) => !agrees(member));
  if (differing.length === 0) return { answer: 'yes', differing: [] };
  return differing.some(isAnswered) ? { answer: 'no', differing: differing.map(idOf) } : { differing: [] };
}

/** Those who take the first member's answers. */
function followersOf(screen: Screen, { answer, differing }: SameFor): Scope[] {
  const isSettled = answer === 'yes' || (answer === 'no' && differing.length > 0);
  return isSettled ? membersOf(screen).filter((member, index) => index > 0 && !differing.includes(idOf(member))) : [];
}

/** The steps that take another's answer, each with that other step. */
export function copiedSteps(screen: Screen, sameFor: SameFor): [copy: Step, source: Step][] {
  const followers = followersOf(screen, sameFor);
  return screen.steps.flatMap((step): [Step, Step][] => {
    const source = followers.includes(step.scope) && sourceOf(screen, step);
    return source ? [[step, source]] : [];
  });
}

/** The steps that have a field on the screen. A follower keeps one where the first member's answer cannot serve. */
export function displayedSteps(screen: Screen, sameFor: SameFor): Step[] {
  const [first, second] = membersOf(screen);
  if (!first || !second) return screen.steps;
  const copied = new Set(copiedSteps(screen, sameFor).map(([copy]) => copy));
  const asked = new Set([idOf(first), ...sameFor.differing, ...followersOf(screen, sameFor).map(idOf)]);
  return screen.steps.filter((step) => !copied.has(step) && belongsTo(step.scope, (id) => asked.has(id)));
}
