import type { FactDefinition } from '../../interfaces/question';
import type { Question } from '../../interfaces/template';
import { fixedOptions } from './items';

/** The question under whose id the options and their groups are worded. */
export const optionsOwner = ({ id, optionsOf }: Question): string => optionsOf?.questionId ?? id;

/** Spells out `optionsOf` as options and their rules, so that nothing else needs to know of it. */
export function withBorrowedOptions(question: Question, facts: ReadonlyMap<string, FactDefinition>): Question {
  if (!question.optionsOf) return question;
  const { questionId, ticked } = question.optionsOf;
  const lender = facts.get(questionId);
  const borrowing = { options: lender?.options, ...question };
  // One pick is made from a plain list.
  if (!ticked) return question.type === 'multi' ? { optionGroups: lender?.optionGroups, ...borrowing } : borrowing;
  const rules = fixedOptions(borrowing).map((option) => {
    const showIf = [{ questionId, equals: option }, ...(question.optionRules?.[option]?.showIf ?? [])];
    return [option, { showIf }] as const;
  });
  return { ...borrowing, optionRules: Object.fromEntries(rules) };
}
