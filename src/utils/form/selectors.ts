import { createSelector, lruMemoize, weakMapMemoize } from 'reselect';
import type { Interview, Step } from '../../interfaces/interview';
import { applyChanges } from './answers';
import { evaluate } from './evaluate';
import { isMissing, progressOf } from './progress';
import { isBlocked } from './rules';

/** The screen and the save ask for the same answers in turn, so a few recent results are kept. */
export const selectInterview = lruMemoize(evaluate, { maxSize: 3 });

const sameChanges = (a: unknown, b: unknown) =>
  a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));

/** Next mostly saves what the screen has just shown, and then gets the same answers and so the same interview. */
export const selectChanged = lruMemoize(applyChanges, { equalityCheck: sameChanges });

const screensOf = (interview: Interview) => interview.screens;

export const selectProgress = createSelector([screensOf], progressOf);

/** What keeps a draft from being complete: required questions without an answer, and answers that a rule blocks. */
export const selectMissing = weakMapMemoize((interview: Interview): Step[] =>
  interview.screens.flatMap((screen) => screen.steps.filter((step) => isMissing(step) || isBlocked(interview, step))),
);
