import type { Interview, Scope, Screen, Step } from '../../interfaces/interview';
import type { FormTemplate, Section } from '../../interfaces/template';
import { indexAnswers } from '../form/answers';
import { evaluate } from '../form/evaluate';
import { fixedOptions, flattenQuestions } from '../form/items';
import { validValue } from '../form/storedValue';

/** What is taken or left out together: one person, or one section's answers about the application as a whole. */
export interface OfferGroup {
  key: string;
  scope: Scope;
  section: Section;
  steps: Step[];
}

/** What one draft can give to a new one. All steps are the source's. */
export interface Offer {
  lists: Step[];
  groups: OfferGroup[];
  /** Optional fields that were seen and left empty, so that their screen need not be shown for them alone. */
  blanks: Step[];
}

/** A number that someone did not have may have arrived since, so its empty field is asked again. */
const staysBlank = ({ question, stored }: Step, screen: Screen): boolean =>
  !question.required &&
  !stored?.value &&
  !stored?.waiver &&
  !question.waivers?.includes('notOwned') &&
  screen.steps.some((other) => other.value !== undefined);

/** Both forms let the fact be taken over, and the target accepts the value. A waiver has no value, so it never passes. */
function candidates({ screens, today }: Interview, target: FormTemplate) {
  const wanted = flattenQuestions(target.sections.flatMap(({ questions }) => questions)).filter(
    (one) => one.lasts === 'always',
  );
  const fits = (step: Step, screen: Screen) => {
    const question = step.question.lasts === 'always' && wanted.find(({ id }) => id === step.question.id);
    if (!question) return false;
    const { value, stored } = step;
    return value && stored ? !!validValue(question, stored, fixedOptions(question), today) : staysBlank(step, screen);
  };
  return screens.flatMap((screen) =>
    screen.steps.filter((step) => fits(step, screen)).map((step) => ({ step, section: screen.section })),
  );
}

export function offerOf(source: Interview, target: FormTemplate): Offer {
  const found = candidates(source, target);
  // Trying them in the target shows which it asks, at once or after an answer that is still to come.
  const trial = evaluate(target, indexAnswers(found.flatMap(({ step }) => step.stored ?? [])), source.today);
  const isAsked = ({ scope: { entryId }, question }: Step) =>
    (entryId ? trial.entries.get(entryId) : trial.root)?.steps.has(question.id);

  const offer: Offer = { lists: [], groups: [], blanks: [] };
  for (const { step, section } of found.filter((one) => isAsked(one.step))) {
    const key = step.scope.entryId ?? `section:${section.id}`;
    const group = offer.groups.find((one) => one.key === key);
    if (!step.value) offer.blanks.push(step);
    else if (step.entries) offer.lists.push(step);
    else if (group) group.steps.push(step);
    else offer.groups.push({ key, scope: step.scope, section, steps: [step] });
  }
  return offer;
}
