import type { KnownFact, KnownFacts } from '../../interfaces/household';
import type { Question } from '../../interfaces/template';
import { joinValues, splitValues } from '../form/items';
import { keyOf } from '../form/scope';

/** An option of a tick-all question, and the answer to another question that says the same about a person. */
interface Twins {
  question: Question;
  option: string;
  other: { questionId: string; equals: string };
}

function twinsAmong(questions: Question[]): Twins[] {
  return [...new Map(questions.map((question) => [question.id, question])).values()].flatMap((question) =>
    Object.entries(question.sameAs ?? {}).map(([option, other]) => ({ question, option, other })),
  );
}

const includes = (fact: KnownFact | undefined, value: string) => splitValues(fact?.value).includes(value);

/** The ticks with one option set as `told` has it. Where there were none, they are known only that far. */
function asTold(ticks: KnownFact | undefined, told: KnownFact, { question, option, other }: Twins): KnownFact {
  const { interview, step } = told.source;
  const base = ticks ?? {
    ...told,
    questionId: question.id,
    value: '',
    shownOptions: [],
    source: { interview, step: { ...step, question } },
  };
  const rest = splitValues(base.value).filter((one) => one !== option);
  return {
    ...base,
    value: joinValues(includes(told, other.equals) ? [...rest, option] : rest),
    shownOptions: [...new Set([...(base.shownOptions ?? []), option])],
  };
}

/**
 * One office asks what a child's parent pays, another lists it among all kinds of income. The later answer counts for
 * both: it sets the tick, or the other answer is forgotten and asked again. Within one draft, a Yes on either side stands.
 */
export function withTwinsAgreed(known: KnownFacts, asked: Iterable<Question>): KnownFact[] {
  const all = [...known.values()];
  const agreed = new Map(known);
  for (const twins of twinsAmong([...all.map(({ source }) => source.step.question), ...asked])) {
    const { question, option, other } = twins;
    for (const told of all.filter(({ questionId, value }) => questionId === other.questionId && value)) {
      const key = keyOf({ questionId: question.id, entryId: told.entryId });
      const ticks = known.get(key);
      const saysYes = includes(told, other.equals);
      if (saysYes === includes(ticks, option)) continue;
      const sawOption = ticks?.source.step.options?.includes(option);
      const isSameDraft = sawOption && ticks?.source.interview === told.source.interview;
      if (ticks && sawOption && !isSameDraft && ticks.at > told.at) agreed.delete(keyOf(told));
      else if (saysYes || !isSameDraft) agreed.set(key, asTold(agreed.get(key), told, twins));
    }
  }
  return [...agreed.values()];
}
