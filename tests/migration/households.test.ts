import { describe, expect, test } from 'vitest';
import { content, wordingFor } from '../../scripts/content/diskContent';
import { migrateDraft } from '../../src/storage/migrations/migrateDraft';
import { indexAnswers } from '../../src/utils/form/answers';
import { evaluate } from '../../src/utils/form/evaluate';
import { missingSteps } from '../../src/utils/form/progress';
import { stepKey } from '../../src/utils/form/scope';
import { unknownAnswers } from '../../src/utils/form/templateUpdate';
import { fillPapers } from '../../src/utils/papers/fillPapers';
import { needed } from '../../src/utils/papers/neededPapers';
import { boxValues, TODAY } from '../support/households';
import corrections from './corrections.json';
import { recorded, storedDraft } from './recorded';

const forms = {};
for (const id of new Set(recorded.map(({ form }) => form))) {
  const template = await content.template(id);
  const german = await wordingFor('de', template.library);
  forms[id] = { template, german, papers: template.papers, proofs: await content.proofs(template) };
}

function open(run, count) {
  const { template, german, papers, proofs } = forms[run.form];
  const { draft, answers } = migrateDraft(storedDraft(run, count));
  const index = indexAnswers(answers);
  const interview = evaluate(template, index, TODAY);
  return {
    draft,
    interview,
    unknown: unknownAnswers(template, index).map(({ questionId }) => questionId),
    printed: Object.fromEntries(fillPapers(interview, papers, german).map((copy) => [copy.key, boxValues(copy)])),
    proofs: needed(interview, proofs).map(({ key }) => key),
  };
}

/** A correction's `where` is a pattern for the start of a difference's line, and its `why` the reason. */
const isCorrected = (line) => corrections.some(({ where }) => new RegExp(`^(${where})`).test(line));

function differences(run, printed) {
  const keys = new Set([...Object.keys(run.papers), ...Object.keys(printed)]);
  const lines = [...keys].flatMap((key) => {
    const [was, is] = [run.papers[key], printed[key]];
    if (!was || !is) return `${key} is ${is ? 'new' : 'gone'}`;
    return Object.keys({ ...was, ...is })
      .filter((box) => (was[box] ?? '') !== (is[box] ?? ''))
      .map((box) => `${key} ${box}: "${was[box] ?? ''}" became "${is[box] ?? ''}"`);
  });
  return lines.map((line) => `${run.household} ${run.form} ${line}`).filter((line) => !isCorrected(line));
}

describe.each(recorded)('$household, $form, stored by 1.0.0', (run) => {
  test('opens whole, stays complete and prints the same', () => {
    const { draft, interview, unknown, printed, proofs } = open(run);
    expect({
      version: draft.templateVersion,
      unknown,
      missing: missingSteps(interview.screens).map(stepKey),
      differences: differences(run, printed),
      ticksLost: draft.tickedProofs
        .filter((key) => !proofs.includes(key))
        .map((key) => `${run.household} ${run.form} proof ${key}`)
        .filter((line) => !isCorrected(line)),
    }).toEqual({ version: interview.template.version, unknown: [], missing: [], differences: [], ticksLost: [] });
  });

  test.each([0.25, 0.5, 0.75])('unfinished at %d, gains no Nein that was not given', (share) => {
    const finished = open(run).printed;
    const { printed, unknown } = open(run, Math.floor(run.answers.length * share));
    const invented = Object.entries(printed).flatMap(([key, boxes]) =>
      Object.entries(boxes)
        .filter(([box, value]) => value === 'Nein' && finished[key]?.[box] === 'Ja')
        .map(([box]) => `${key} ${box}`),
    );
    expect({ invented, unknown }).toEqual({ invented: [], unknown: [] });
  });
});
