import { createSelector, lruMemoize } from 'reselect';
import type { Interview } from '../../interfaces/interview';
import { evaluate } from './evaluate';
import { missingSteps, progressOf } from './progress';

/** The screen and the save ask for the same answers in turn, so a few recent results are kept. */
export const selectInterview = lruMemoize(evaluate, { maxSize: 3 });

const screensOf = (interview: Interview) => interview.screens;

export const selectProgress = createSelector([screensOf], progressOf);
export const selectMissing = createSelector([screensOf], missingSteps);
