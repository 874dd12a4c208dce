import type { KnownFact } from '../../interfaces/household';
import type { Interview } from '../../interfaces/interview';
import { joinValues, splitValues } from '../form/items';
import { keyOf } from '../form/scope';

/** A fact in the order in which it became true. An announced one carries the value that it replaced when it was written. */
export type DatedFact = KnownFact & { replaces?: string };

function firstDayOf({ template, screens }: Interview): string | undefined {
  const steps = screens.flatMap((screen) => screen.steps);
  return steps.flatMap(({ question, value }) => (question.id === template.letter?.holdsFrom && value) || []).sort()[0];
}

/** The day from which a fact is true, if a notice told of it beforehand. */
function announcedFor({ questionId, owner, at, source: { interview } }: KnownFact): string | undefined {
  const { asksAgain = [], asksAfresh = [] } = interview.template.letter ?? {};
  const isMatter = [...asksAgain, ...asksAfresh].some((id) => id === questionId || id === owner?.questionId);
  const day = isMatter ? firstDayOf(interview) : undefined;
  return day && day > at ? day : undefined;
}

/** Takes facts in the order of writing. A change that was announced is left out until its day, and is then as of that day. */
export function asTheyCameTrue(written: KnownFact[]): DatedFact[] {
  const before = new Map<string, string>();
  return written
    .flatMap((fact): DatedFact | [] => {
      const day = announcedFor(fact);
      const replaces = before.get(keyOf(fact));
      if (day && fact.value !== replaces)
        return day > fact.source.interview.today ? [] : { ...fact, at: day, replaces };
      before.set(keyOf(fact), fact.value);
      return fact;
    })
    .sort((a, b) => a.at.localeCompare(b.at));
}

/** An announced change to a list only adds and removes its own entries: a baby may have been born in between. */
export function withEntriesSince({ replaces, ...fact }: DatedFact, latest: KnownFact | undefined): KnownFact {
  if (replaces === undefined || !latest || fact.source.step.question.type !== 'list') return fact;
  const [was, is] = [splitValues(replaces), splitValues(fact.value)];
  const stayed = splitValues(latest.value).filter((id) => is.includes(id) || !was.includes(id));
  return { ...fact, value: joinValues([...new Set([...stayed, ...is.filter((id) => !was.includes(id))])]) };
}
