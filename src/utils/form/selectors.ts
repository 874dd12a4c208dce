import { createSelector, lruMemoize } from 'reselect';
import type { Interview } from '../../interfaces/interview';
import { applyChanges } from './answers';
import { evaluate } from './evaluate';
import { missingSteps, progressOf } from './progress';

/** The screen and the save ask for the same answers in turn, so a few recent results are kept. */
export const selectInterview = lruMemoize(evaluate, { maxSize: 3 });

const sameChanges = (a: unknown, b: unknown) =>
  a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));

/** Next mostly saves what the screen has just shown, and then gets the same answers and so the same interview. */
export const selectChanged = lruMemoize(applyChanges, { equalityCheck: sameChanges });

const screensOf = (interview: Interview) => interview.screens;

export const selectProgress = createSelector([screensOf], progressOf);
export const selectMissing = createSelector([screensOf], missingSteps);
