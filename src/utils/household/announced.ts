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

/**
 * Takes facts in the order of writing. A change that was announced is as of its day, also where a draft has taken it
 * in advance. Until that day it has `from`.
 */
export function asTheyComeTrue(written: KnownFact[]): DatedFact[] {
  const before = new Map<string, string>();
  const announced = new Map<string, string>();
  return written
    .map((fact): DatedFact => {
      const change = `${keyOf(fact)} ${fact.value}`;
      const day = announcedFor(fact) ?? announced.get(change);
      const replaces = before.get(keyOf(fact));
      if (day && day > fact.at && fact.value !== replaces) {
        announced.set(change, day);
        return { ...fact, at: day, replaces, from: day > fact.source.interview.today ? day : undefined };
      }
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
