import type { Answer } from '../../interfaces/draft';
import type { KnownFact, KnownFacts } from '../../interfaces/household';
import type { AnswerIndex } from '../../interfaces/interview';
import type { FormTemplate, Question } from '../../interfaces/template';
import { indexAnswers } from '../form/answers';
import { evaluate } from '../form/evaluate';
import { fixedOptions, joinValues, questionsById, splitValues } from '../form/items';
import { keyOf } from '../form/scope';
import { validValue } from '../form/storedValue';
import { mayBeAnothers } from './otherPersons';
import { withTwinsAgreed } from './twins';

function answerOf({ questionId, entryId, value, shownOptions, at }: KnownFact): Answer {
  return { id: '', draftId: '', questionId, entryId, value, shownOptions, updatedAt: at };
}

export const asAnswers = (facts: Iterable<KnownFact>): AnswerIndex => indexAnswers([...facts].map(answerOf));

/** The fact as a form's question can take it: without ticks that the form does not offer. */
function fitted(fact: KnownFact, question: Question | undefined, today: string): KnownFact | undefined {
  if (!question || question.lasts === 'never') return undefined;
  if (fact.value === '') return question.required ? undefined : fact;
  if (question.optionsFrom) return fact;
  const options = fixedOptions(question);
  if (question.type !== 'multi') return validValue(question, answerOf(fact), options, today) ? fact : undefined;
  return { ...fact, value: joinValues(splitValues(fact.value).filter((option) => options.includes(option))) };
}

/** The known facts that a form asks, at once or after an answer that is still to come. */
export function factsFor(known: KnownFacts, target: FormTemplate, today: string): KnownFact[] {
  const questions = questionsById(target);
  const agreed = withTwinsAgreed(known, questions.values());
  const facts = agreed
    .filter((fact) => !mayBeAnothers(fact, questions.get(fact.questionId), agreed))
    .flatMap((fact) => fitted(fact, questions.get(fact.questionId), today) ?? []);
  const byKey = new Map(facts.map((fact) => [keyOf(fact), fact]));
  const trial = evaluate(target, asAnswers(facts), today);

  function isAsked({ questionId, entryId, owner }: KnownFact): boolean {
    const scope = entryId ? trial.entries.get(entryId) : trial.root;
    if (scope) return scope.steps.has(questionId);
    const list = owner && byKey.get(keyOf(owner));
    return !!list && splitValues(list.value).includes(entryId ?? '') && isAsked(list);
  }
  return facts.filter(isAsked);
}
