import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runAll } from '../../scripts/content/checkHouseholds';
import { content } from '../../scripts/content/diskContent';
import { applyChanges, indexAnswers, listAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { positionOf, stepKey } from '../../src/utils/form/scope';
import { selectCopyText } from '../../src/utils/form/summary';
import { leafBoxes } from '../../src/utils/papers/fillBoxes';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { needed } from '../../src/utils/papers/neededPapers';
import { TODAY } from '../support/households';
import { stepsOf } from '../support/templates';

const { forms } = await content.file('catalog');
const SEEDED = { seed: 4, numRuns: 300 };

// A row or a copy may move up while an earlier one is undecided, so their numbers are not compared.
const nameOf = ({ item, caption }) => `${item} ${caption}`;

/** Values that only one of the two sets of papers has, in a box that `changed` does not list as having a gap. */
function unannounced(changed, full) {
  return changed.flatMap(({ key, paper, boxes: all }) => {
    const numbering = leafBoxes(paper.boxes)
      .filter(({ text }) => text?.copyNumber)
      .map(nameOf);
    const isCompared = (box) => !numbering.includes(nameOf(box));
    const boxes = all.filter(isCompared);
    const fullBoxes = full.find((copy) => copy.key === key)?.boxes.filter(isCompared);
    if (!fullBoxes) return [];
    const holdsValue = (among, box) => among.some((one) => nameOf(one) === nameOf(box) && one.value === box.value);
    const hasGap = (box) => boxes.some((one) => one.gap && nameOf(one) === nameOf(box));
    const wrong = boxes.filter((box) => box.value && !box.gap && !holdsValue(fullBoxes, box));
    const leftOff = fullBoxes.filter((box) => box.value && !holdsValue(boxes, box) && !hasGap(box));
    return [
      ...wrong.map((box) => `${key} ${nameOf(box)} wrongly says ${box.value}`),
      ...leftOff.map((box) => `${key} ${nameOf(box)} lacks ${box.value}`),
    ];
  });
}

describe.each(forms)('$id', async ({ id }) => {
  const runs = await runAll(id);
  const { template, german } = runs[0];
  const [papers, proofs] = await Promise.all([template.papers, content.proofs(template)]);
  const answeredSteps = ({ interview }) => stepsOf(interview).filter((step) => step.stored);
  const changedRun = (run, changes) => evaluate(template, applyChanges(template, run.index, changes, 'draft'), TODAY);

  /** A household and a few of its answered questions. They are drawn by index to keep a failure's report short. */
  function forSomeSteps(isCandidate, check) {
    const candidates = runs.map((run) => answeredSteps(run).filter(isCandidate));
    const picks = fc.array(fc.noBias(fc.nat()), { minLength: 1, maxLength: 12 });
    const property = fc.property(fc.nat(runs.length - 1), picks, (index, numbers) => {
      const steps = numbers.flatMap((number) => candidates[index][number % candidates[index].length] ?? []);
      check(runs[index], steps, `${runs[index].id}: ${steps.map(stepKey).join(', ')}`);
    });
    fc.assert(property, SEEDED);
  }

  test('a box that a skipped answer would change is listed as missing', () => {
    forSomeSteps(
      ({ question }) => question.required,
      (run, steps, what) => {
        const filled = fillPapers(changedRun(run, steps.map(positionOf)), papers, german);
        expect(unannounced(filled, run.filled), what).toEqual([]);
      },
    );
  });

  test('a box that the user will write on the paper is listed for handwriting', () => {
    forSomeSteps(
      ({ question, value, options }) => value && (question.waivers ?? options)?.includes('onPaper'),
      (run, steps, what) => {
        const waived = steps.map((step) => ({
          ...positionOf(step),
          reply: step.options ? { value: 'onPaper' } : { value: '', waiver: 'onPaper' },
        }));
        expect(unannounced(fillPapers(changedRun(run, waived), papers, german), run.filled), what).toEqual([]);
      },
    );
  });

  test('a hidden answer changes no box, copy text or proof', () => {
    const outputs = (interview) => ({
      boxes: fillPapers(interview, papers, german).map(({ key, boxes }) => ({ key, boxes })),
      copyText: selectCopyText(interview, german),
      proofs: needed(interview, proofs).map(({ key }) => key),
    });
    const everyAnswer = runs.flatMap(({ index }) => listAnswers(index));
    const lastAnswers = [...new Map(everyAnswer.map((answer) => [answer.questionId, answer])).values()];
    for (const { id: household, interview, answers } of runs) {
      const hidden = [interview.root, ...interview.entries.values()].flatMap(({ entryId, steps }) =>
        lastAnswers.filter(({ questionId }) => !steps.get(questionId)).map((answer) => ({ ...answer, entryId })),
      );
      expect(hidden).not.toEqual([]);
      const withHidden = evaluate(template, indexAnswers([...answers, ...hidden]), TODAY);
      expect(outputs(withHidden), household).toEqual(outputs(interview));
    }
  });
});
