import type { Interview, Scope, Step } from '../../interfaces/interview';
import { holds } from '../form/conditions';
import { joinValues, splitValues } from '../form/items';

function endedIn(interview: Interview, { question: { endsIf }, entries = [] }: Step): (string | undefined)[] {
  return endsIf ? entries.filter((entry) => holds(interview, entry, endsIf)).map(({ entryId }) => entryId) : [];
}

/** A list's entries, without those that a notice ends. */
export const entriesFromNowOn = (interview: Interview, step: Step): Scope[] =>
  (step.entries ?? []).filter(({ entryId }) => !endedIn(interview, step).includes(entryId));

/** The ticks of a step that only led to a list of which every entry has ended. */
function emptiedTicks(interview: Interview, { question, scope }: Step): string[] {
  return [...scope.steps.values()].flatMap((list) => {
    if (!list?.entries?.length || endedIn(interview, list).length < list.entries.length) return [];
    return (list.question.showIf ?? []).flatMap((one) =>
      'equals' in one && one.questionId === question.id ? one.equals : [],
    );
  });
}

/** A notice still names the job that ends or the person who leaves. What is true afterwards does not. */
export function valueFromNowOn(interview: Interview, step: Step): string {
  const { value = '', question } = step;
  const gone = question.type === 'multi' ? emptiedTicks(interview, step) : endedIn(interview, step);
  return value && gone.length > 0 ? joinValues(splitValues(value).filter((one) => !gone.includes(one))) : value;
}
