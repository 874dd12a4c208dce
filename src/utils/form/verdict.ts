import type { Interview, Scope } from '../../interfaces/interview';

export const NO = 0;
export const NO_FOR_NOW = 1;
export const YES_FOR_NOW = 2;
export const YES = 3;

/**
 * A verdict that rests on a missing answer is only "for now". That is enough to show or hide a question, but never to
 * tick a box.
 */
export type Verdict = typeof NO | typeof NO_FOR_NOW | typeof YES_FOR_NOW | typeof YES;

const OPPOSITES = [YES, YES_FOR_NOW, NO_FOR_NOW, NO] as const;

export const and = (a: Verdict, b: Verdict): Verdict => (a < b ? a : b);
export const or = (a: Verdict, b: Verdict): Verdict => (a > b ? a : b);
export const not = (verdict: Verdict): Verdict => OPPOSITES[verdict];

export const isYes = (verdict: Verdict): boolean => verdict === YES || verdict === YES_FOR_NOW;
export const isCertain = (verdict: Verdict): boolean => verdict === YES || verdict === NO;

/** A condition as a function. A large household has each judged thousands of times, so its shape is read only once. */
export type Judge = (interview: Interview, scope: Scope) => Verdict;
