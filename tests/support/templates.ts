import { applyChanges } from '../../src/utils/form/answers';
import { assembleTemplate } from '../../src/utils/form/assembleTemplate';
import { evaluate } from '../../src/utils/form/evaluate';
import { stepKey } from '../../src/utils/form/scope';

export const ask = (id, type, more = {}) => ({
  id,
  type,
  label: id,
  help: id,
  formFieldLabel: `F ${id}`,
  required: true,
  ...more,
});

export const when = (questionId, equals = 'yes') => [{ questionId, equals }];

/** Each argument is a section, or just its questions. */
export const templateOf = (...sections) =>
  assembleTemplate(
    { id: 'test', version: 1, sections: [] },
    sections.map((one, index) => ({
      id: `s${index}`,
      title: `Section ${index}`,
      ...(Array.isArray(one) ? { questions: one } : one),
    })),
    [],
    { papers: [], amounts: { year: 2026, amounts: {} } },
  );

/** `values` are by question id, or by `entryId/questionId`. */
export function answered(template, values, before = new Map()) {
  const changes = Object.entries(values).map(([key, value]) => {
    const [questionId, entryId] = key.split('/').reverse();
    return { questionId, entryId, reply: typeof value === 'string' ? { value } : value };
  });
  return applyChanges(template, before, changes, 'draft');
}

export const interviewOf = (template, values = {}, today = '2027-01-05') =>
  evaluate(template, answered(template, values), today);

export const stepsOf = (interview) => interview.screens.flatMap((screen) => screen.steps);

export const asked = (interview) => stepsOf(interview).map((step) => stepKey(step).replace(/^\//, ''));
