import { APPLICANT } from '../../interfaces/condition';
import type { Change } from '../../interfaces/draft';
import type { KnownFact, KnownFacts } from '../../interfaces/household';
import type { Interview } from '../../interfaces/interview';
import type { LetterStart, LettersFile } from '../../interfaces/reply';
import type { FormTemplate } from '../../interfaces/template';
import { evaluate } from '../form/evaluate';
import { fixedOptions, questionsById } from '../form/items';
import { factsFor } from '../household/factsFor';

function optionsOf(template: FormTemplate, questionId: string): readonly string[] {
  const question = questionsById(template).get(questionId);
  return question ? fixedOptions(question) : [];
}

/** The offices that a letter can go to. */
export const officesOf = (template: FormTemplate, { officeIn }: LettersFile) => optionsOf(template, officeIn);

/**
 * What has changed is not put to the review, which would pass its screen by. It is `prefilled` on that screen, or
 * left out, so that no old amount or account is reported as the new one.
 */
export function splitKnown(known: KnownFacts, template: FormTemplate, today: string) {
  const { asksAgain = [], asksAfresh = [] } = template.letter ?? {};
  const isAgain = ({ questionId, owner }: KnownFact) =>
    asksAgain.some((id) => id === questionId || id === owner?.questionId);
  const kept = [...known].filter(([, { questionId }]) => !asksAfresh.includes(questionId));
  const prefilled = factsFor(new Map(kept), template, today)
    .filter((fact) => fact.value && isAgain(fact))
    .map(({ questionId, entryId, value, shownOptions }): Change => ({
      questionId,
      entryId,
      reply: { value, shownOptions },
    }));
  const toReview: KnownFacts = new Map(kept.filter(([, fact]) => !isAgain(fact)));
  return { toReview, prefilled };
}

/**
 * The answers that another page starts a letter with. An office that the user has named is not asked again; the only
 * one that the household deals with is a proposal.
 */
export function givenAnswers(
  template: FormTemplate,
  file: LettersFile,
  start: LetterStart,
  dealtWith: readonly string[] = [],
): Change[] {
  const { dateIn, aboutIn = '', answersAnotherOffice } = template.letter ?? {};
  const offered = officesOf(template, file);
  const only = (offices: readonly string[]) => (offices.length === 1 ? offices[0] : undefined);
  const named = answersAnotherOffice ? undefined : offered.find((office) => office === start.office);
  const certain = named ?? only(offered);
  const proposed = answersAnotherOffice ? undefined : only(offered.filter((office) => dealtWith.includes(office)));
  const about = optionsOf(template, aboutIn).find((option) => option === start.about);
  const answer = (questionId: string | undefined, value: string | undefined, takenOver?: boolean): Change[] =>
    questionId && value ? [{ questionId, reply: { value, takenOver } }] : [];
  return [
    ...answer(file.officeIn, certain ?? proposed, certain !== undefined),
    ...answer(file.fileNumberAt[named ?? ''] ?? file.fileNumberIn, named && start.fileNumber, true),
    ...answer(dateIn, start.date),
    ...answer(aboutIn, about),
  ];
}

/** What was just typed for the short letter, placed where a letter asks it. */
export function senderAnswers(short: Interview, template: FormTemplate): Change[] {
  const applicant = evaluate(template, new Map(), short.today).entries.get(APPLICANT);
  return short.screens
    .flatMap(({ steps }) => steps)
    .flatMap(({ question: { id }, stored }): Change | [] => {
      if (!stored || !questionsById(template).has(id)) return [];
      const reply = { value: stored.value, waiver: stored.waiver, takenOver: true };
      return { questionId: id, entryId: applicant?.steps.has(id) ? APPLICANT : undefined, reply };
    });
}
