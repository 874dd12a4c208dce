import type { Interview, Scope } from '../../interfaces/interview';

/**
 * A verdict that rests on a missing answer is only "for now". That is enough to show or hide a question, but never to
 * tick a box. In this order, "and" is the minimum, "or" the maximum and "not" the mirror image.
 */
export const NO = 0;
export const NO_FOR_NOW = 1;
export const YES_FOR_NOW = 2;
export const YES = 3;
export type Verdict = number;

export const isCertain = (verdict: Verdict): boolean => verdict === YES || verdict === NO;

/** A condition as a function. A large household has each judged thousands of times, so its shape is read only once. */
export type Judge = (interview: Interview, scope: Scope) => Verdict;
