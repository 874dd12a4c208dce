import type { InTurn } from '../../utils/async/queue';

/** Lets one window of the web app use the store at a time. Version 1.0.0 takes the same lock. */
export const windowLock: InTurn = async (task) => await navigator.locks.request('antragshilfe', task);
