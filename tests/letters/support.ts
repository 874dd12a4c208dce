import { content, wordingFor } from '../../scripts/content/diskContent';
import { lettersFile } from '../../src/storage/letterDrafts';
import { applyChanges } from '../../src/utils/form/answers';
import { deliveryOf } from '../../src/utils/handIn/delivery';
import { letterText } from '../../src/utils/letters/letterText';
import { givenAnswers, splitKnown } from '../../src/utils/letters/startingAnswers';
import { needed } from '../../src/utils/papers/neededPapers';
import { printJob } from '../../src/utils/papers/printJob';
import { make, offices, press } from '../pdf/support/print';
import { answerAll, readHousehold, runHousehold, TODAY } from '../support/households';
import { afterReview, knownFrom } from '../support/inTurn';
import { CASES } from './cases';

const FAMILY = 'couple-two-children';
export const application = await runHousehold(FAMILY, 'jobcenter-first');

const merged = (...all) =>
  Object.fromEntries(
    all.flatMap(Object.keys).map((entryId) => [entryId, Object.assign({}, ...all.map((one) => one[entryId]))]),
  );

/** A letter of the family, begun as the app begins it after their first application. `more` overrides its case. */
export async function write(id, more = {}, { known = knownFrom([application.interview]) } = {}) {
  const template = await content.template(id);
  const { toReview, prefilled } = splitKnown(known, template, TODAY);
  const office = template.letter.toEachOffice ? 'jobcenter' : undefined;
  const given = givenAnswers(template, lettersFile, { office });
  const start = applyChanges(template, afterReview(toReview, template), [...prefilled, ...given], 'letter');
  const answers = merged(readHousehold(FAMILY).answers, { '': { letterOffice: 'jobcenter' } }, CASES[id].answers, more);
  const run = answerAll(template, { answers }, start);
  const german = await wordingFor('de', template.library);
  const { interview } = run;
  const delivery = deliveryOf(interview, offices);
  return { ...run, template, start, german, delivery, letter: letterText({ interview, german }, lettersFile) };
}

export async function pdfOf({ interview, german, delivery, letter, template }) {
  const proofs = needed(interview, await content.proofs(template));
  const job = printJob({ interview, german, delivery, letter, papers: [], proofs }, press.words, {
    tickedProofs: proofs.map(({ key }) => key),
    officeAddress: [delivery.office.name, 'Postfach 12 34', '12345 Musterstadt'],
  });
  return (await make(job, 'forPrinting')).files[0];
}
