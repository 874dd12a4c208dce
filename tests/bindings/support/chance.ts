import { createHash } from 'node:crypto';

/** A number from 0 to 1 that depends on its labels alone, so that a new question leaves every other draw as it was. */
export const chance = (...labels) => createHash('sha1').update(labels.join('/')).digest().readUInt32BE() / 2 ** 32;

export const pick = (choices, ...labels) => choices[Math.floor(chance(...labels) * choices.length)];
