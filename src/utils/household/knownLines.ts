import { APPLICANT } from '../../interfaces/condition';
import type { KnownFact } from '../../interfaces/household';
import type { Interview, Step } from '../../interfaces/interview';
import type { Translate, Wording } from '../../interfaces/ports';
import { contextOf, screenOf } from '../form/summary';
import { isFigures } from '../input/readInput';
import { answerText } from '../text/answerText';
import { applicantName, questionLabel, scopeName } from '../text/wording';
import { entriesFromNowOn } from './ended';

export interface KnownLine {
  label: string;
  answer: string;
  names: string[];
  isFigure: boolean;
}

/** Lines under the question that they belong to, as "Street" does to "Who is your landlord?". */
export interface KnownBlock {
  heading: string | undefined;
  /** The job, account or other thing that all its lines are about. */
  about: string;
  lines: KnownLine[];
}

/** What a question belongs to away from its screen: that screen, the tick that led to it, or its entry's list. */
export function headingOf(wording: Wording, interview: Interview, step: Step): string | undefined {
  const { question, scope } = step;
  // A name or birth date speaks for itself.
  const isPlain = question.format === 'name' || question.format === 'birthDate';
  if (question.lasts === 'always' && isPlain) return undefined;
  const list = scope.list?.includesApplicant || scope.list?.partial ? undefined : scope.list;
  const listLabel = list && questionLabel(wording.t, list, scope.parent);
  // A letter's screens speak of its occasion ("Which job ends?"), and those of an estimate gather unrelated questions.
  if (interview.template.letter || interview.template.papers.length === 0) return listLabel;
  const { together } = screenOf(interview, step) ?? {};
  const lead = together?.mode === 'anyone' && together.leadId !== question.id && scope.steps.get(together.leadId);
  if (lead) return questionLabel(wording.t, lead.question, scope);
  return contextOf(wording, interview, step) ?? listLabel;
}

/** Entries are named as their own draft knows them. */
function factText(wording: Wording, { value, source: { interview, step } }: KnownFact): string {
  if (step.question.optionsFrom) return answerText(wording, interview, step);
  return answerText(wording, interview, { ...step, value, entries: entriesFromNowOn(interview, step) });
}

/** Whom or what a fact is about. A letter has no list of people that would name its sender. */
export function subjectName(t: Translate, { entryId, namedAs, source: { interview, step } }: KnownFact): string {
  return (!namedAs && entryId === APPLICANT && applicantName(interview)) || scopeName(t, namedAs ?? step.scope);
}

/** The lines of one block. People who gave the same answer share a line. */
function linesOf(wording: Wording, facts: KnownFact[], nameOf: (fact: KnownFact) => string): KnownLine[] {
  const lines = new Map<string, KnownLine>();
  for (const fact of facts) {
    const { question, scope } = fact.source.step;
    const answer = factText(wording, fact);
    const key = `${question.id} ${answer}`;
    const names = [...(lines.get(key)?.names ?? []), nameOf(fact)].filter(Boolean);
    const label = questionLabel(wording.t, question, names.length > 1 ? undefined : scope);
    lines.set(key, { label, answer, names, isFigure: isFigures(question) });
  }
  return [...lines.values()];
}

/** Each thing keeps its lines together. Whom they are about is named, unless that is the `subject`. */
export function knownBlocks(wording: Wording, facts: KnownFact[], subject?: string): KnownBlock[] {
  const nameOf = (fact: KnownFact) => (fact.entryId === subject ? '' : subjectName(wording.t, fact));
  const blocks = new Map<string, Omit<KnownBlock, 'lines'> & { facts: KnownFact[] }>();
  for (const fact of facts.filter(({ value }) => value)) {
    const { interview, step } = fact.source;
    const isThing = step.scope.list && !step.scope.list.includesApplicant && fact.entryId !== subject;
    const heading = headingOf(wording, interview, step);
    const key = `${isThing ? (fact.entryId ?? '') : ''} ${heading ?? ''}`;
    const block = blocks.get(key) ?? { heading, about: isThing ? nameOf(fact) : '', facts: [] };
    blocks.set(key, block);
    block.facts.push(fact);
  }
  // Lines without a heading come first, where they stand under no other.
  const order = [...new Set(['', ...[...blocks.values()].map(({ about }) => about)])];
  return [...blocks.values()]
    .sort((a, b) => order.indexOf(a.about) - order.indexOf(b.about) || Number(!!a.heading) - Number(!!b.heading))
    .map(({ facts: own, ...block }) => ({ ...block, lines: linesOf(wording, own, block.about ? () => '' : nameOf) }));
}
