import type { AnswerIndex, Interview, Position, Screen, Step } from '../../interfaces/interview';
import { NONE } from '../../interfaces/question';
import type { FormTemplate } from '../../interfaces/template';
import { doubtsAbout, isGuess } from './doubts';
import { changesOf, editOf, isOwnEdit, shownText, withEdits, type Edit, type Edits } from './edits';
import { joinValues, questionsById, splitValues } from './items';
import { screenIndexOf } from './navigation';
import { copiedSteps, displayedSteps, isSameAnswer, type SameFor } from './sameFor';
import { positionOf, stepKey } from './scope';
import { selectChanged, selectInterview } from './selectors';
import { textsOf, ticksOf, type Ticks } from './ticks';

/** A screen of a draft, before anything is edited on it. */
export interface Visit {
  template: FormTemplate;
  answers: AnswerIndex;
  /** Must be the first question of a visible screen. */
  position: Position;
  draftId: string;
  today: string;
  language: string;
}

/** The interview as it would be with some edits saved. */
export interface Preview {
  edits: Edits;
  interview: Interview;
  screen: Screen | undefined;
}

export function previewOf({ template, answers, position, draftId, today }: Visit, edits: Edits): Preview {
  const interview = selectInterview(
    template,
    selectChanged(template, answers, changesOf(edits.values()), draftId),
    today,
  );
  return { edits, interview, screen: interview.screens[screenIndexOf(interview, position)] };
}

function copyOf(step: Step, { value = '', stored }: Step): Edit {
  const shownOptions = step.question.type === 'multi' ? [...(step.options ?? [])] : undefined;
  return { ...positionOf(step), text: value, waiver: stored?.waiver, reading: { value }, shownOptions };
}

/** An entry's kind, where only one was ticked before. Like a preselected No, only Next saves it. */
function onlyKinds({ today, language }: Visit, { screen, edits }: Preview): Edit[] {
  return (screen?.steps ?? []).flatMap((step) => {
    const { question, stored, options: [only, ...others] = [] } = step;
    const isOpen = question.type === 'choice' && question.optionsOf?.ticked && !stored && !edits.has(stepKey(step));
    if (!isOpen || !only || others.length > 0) return [];
    return { ...editOf(step, only, undefined, today, language), isRecalled: true };
  });
}

/** Gives the first member's answers to those for whom they are the same. A copy can reveal a follow-up to copy too. */
export function withCopies(visit: Visit, edits: Edits, sameFor: SameFor, done = new Set<string>()): Preview {
  const preview = previewOf(visit, edits);
  const kinds = onlyKinds(visit, preview);
  if (kinds.length > 0) return withCopies(visit, withEdits(edits, ...kinds), sameFor, done);
  const due = (preview.screen ? copiedSteps(preview.screen, sameFor) : []).filter(
    ([step, source]) => !isSameAnswer(step, source) && !done.has(stepKey(step)),
  );
  if (due.length === 0) return preview;
  const copies = due.map(([step, source]) => copyOf(step, source));
  return withCopies(
    visit,
    withEdits(edits, ...copies),
    sameFor,
    new Set([...done, ...due.map(([step]) => stepKey(step))]),
  );
}

/** Whoever takes an answer that is doubtful only for them gets fields of their own, so that it can be seen and fixed. */
export function withDoubtedApart({ interview, screen }: Preview, sameFor: SameFor): SameFor {
  const isDoubted = (step: Step) => doubtsAbout(interview, step).some((doubt) => !doubt.isGuess);
  const apart = (screen ? copiedSteps(screen, sameFor) : [])
    .filter(([copy, source]) => isDoubted(copy) && !isDoubted(source))
    .map(([copy]) => copy.scope.entryId ?? '');
  return apart.length > 0 ? { answer: 'no', differing: [...new Set([...sameFor.differing, ...apart])] } : sameFor;
}

/** The steps that "Does this apply to anyone?" answers at once. */
export const anyoneSteps = ({ together, steps }: Screen): Step[] =>
  together?.mode === 'anyone' && together.members.length > 1
    ? steps.filter(({ question }) => question.id === together.leadId)
    : [];

export const shownTicks = (steps: readonly Step[], edits: Edits): Ticks =>
  ticksOf(
    steps,
    steps.map((step) => shownText(step, edits.get(stepKey(step)))),
    steps.flatMap((step) => edits.get(stepKey(step))?.open ?? []),
  );

export function editsOfTicks({ today, language }: Visit, ticks: Ticks): Edit[] {
  const { texts, open } = textsOf(ticks);
  return ticks.steps.map((step, index) => ({
    ...editOf(step, texts[index] ?? '', undefined, today, language),
    open: index === 0 ? open : undefined,
  }));
}

/** An entry that was added and left empty is not saved, so that it never becomes an annex for nobody. */
function withoutBlankEntries({ template, answers }: Visit, edits: Edits): Edits {
  const settled = new Map(edits);
  const filled = new Set(changesOf(edits.values()).flatMap(({ entryId, reply }) => (reply && entryId) ?? []));
  for (const [key, edit] of edits) {
    if (!questionsById(template).get(edit.questionId)?.questions) continue;
    const stored = answers.get(edit.entryId ?? '')?.get(edit.questionId);
    const ids = splitValues(edit.text).filter((id) => filled.has(id) || splitValues(stored?.value).includes(id));
    if (ids.length > 0 || stored) settled.set(key, { ...edit, reading: { value: joinValues(ids) } });
    else settled.delete(key);
  }
  return settled;
}

/** What Next stores for a question that was left as it is shown. Empty if nothing. */
export function acceptedText(step: Step): string {
  if (step.value !== undefined) return '';
  if (step.entries && !step.stored) return step.question.min ? '' : joinValues([]);
  return step.options || !step.stored || step.stored.reopened ? shownText(step, undefined) : '';
}

/** Saving a guess as it is stored confirms it. */
function confirmationOf(step: Step): Edit {
  const { value = '', waiver, shownOptions } = step.stored ?? {};
  return { ...positionOf(step), text: value, waiver, reading: { value }, shownOptions };
}

/** Next accepts what the screen shows: a preselected No, an empty list, a guess, ticks beside a new option or person. */
function withShownAccepted(visit: Visit, screen: Screen, edits: Edits, sameFor: SameFor): Edits {
  const shared = anyoneSteps(screen);
  const ticks = shared.length > 0 ? shownTicks(shared, edits) : undefined;
  const answered = ticks?.ticked.length ? withEdits(edits, ...editsOfTicks(visit, ticks)) : edits;
  const accepted = displayedSteps(screen, sameFor).flatMap((step) => {
    const text = answered.has(stepKey(step)) ? '' : acceptedText(step);
    return text ? editOf(step, text, undefined, visit.today, visit.language) : [];
  });
  return withEdits(answered, ...accepted, ...screen.steps.filter(isGuess).map(confirmationOf));
}

/** What a screen begins with: the earlier ticks and Yeses that it asks again. */
export function onArrival(visit: Visit, edits: Edits): Preview {
  const preview = previewOf(visit, edits);
  const recalled = (preview.screen?.steps ?? []).flatMap((step) => {
    const text = step.stored && step.options && !edits.has(stepKey(step)) ? acceptedText(step) : '';
    if (['', 'no', NONE].includes(text)) return [];
    return { ...editOf(step, text, undefined, visit.today, visit.language), isRecalled: true };
  });
  return recalled.length > 0 ? onArrival(visit, withEdits(edits, ...recalled)) : preview;
}

/** What leaving a screen saves. */
export function onLeaving(visit: Visit, shown: Preview): Edits {
  return withoutBlankEntries(visit, new Map([...shown.edits].filter(([, edit]) => isOwnEdit(edit))));
}

/** What Next saves. */
export function onNext(visit: Visit, shown: Preview, sameFor: SameFor): Preview {
  const left = previewOf(visit, withoutBlankEntries(visit, shown.edits));
  return left.screen ? withCopies(visit, withShownAccepted(visit, left.screen, left.edits, sameFor), sameFor) : left;
}
