import type { KnownFact } from '../../interfaces/household';
import type { Interview, Step } from '../../interfaces/interview';
import type { Wording } from '../../interfaces/ports';
import { contextOf, screenOf } from '../form/summary';
import { isFigures } from '../input/readInput';
import { answerText } from '../text/answerText';
import { questionLabel, scopeName } from '../text/wording';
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
  lines: KnownLine[];
}

/** What a question belongs to away from its screen: that screen, the tick that led to it, or its entry's list. */
export function headingOf(wording: Wording, interview: Interview, step: Step): string | undefined {
  const { question, scope } = step;
  // A person's name and birth date speak for themselves, whichever screen asked them.
  if (question.lasts === 'always' && (question.format === 'name' || question.format === 'birthDate')) return undefined;
  const { together } = screenOf(interview, step) ?? {};
  const lead = together?.mode === 'anyone' && together.leadId !== question.id && scope.steps.get(together.leadId);
  if (lead) return questionLabel(wording.t, lead.question, scope);
  const list = scope.list?.includesApplicant || scope.list?.partial ? undefined : scope.list;
  return contextOf(wording, interview, step) ?? (list && questionLabel(wording.t, list, scope.parent));
}

/** Entries are named as their own draft knows them. */
function factText(wording: Wording, { value, source: { interview, step } }: KnownFact): string {
  if (step.question.optionsFrom) return answerText(wording, interview, step);
  return answerText(wording, interview, { ...step, value, entries: entriesFromNowOn(interview, step) });
}

/** People who gave the same answer share a line. Every line names whom it is about, unless that is the `subject`. */
export function knownBlocks(wording: Wording, facts: KnownFact[], subject?: string): KnownBlock[] {
  // Lines that need no heading come first, where they stand under no other.
  const blocks = new Map<string | undefined, Map<string, KnownLine>>([[undefined, new Map()]]);
  for (const fact of facts.filter(({ value }) => value)) {
    const { interview, step } = fact.source;
    const { question, scope } = step;
    const heading = headingOf(wording, interview, step);
    const lines = blocks.get(heading) ?? new Map<string, KnownLine>();
    blocks.set(heading, lines);
    const answer = factText(wording, fact);
    const key = `${question.id} ${answer}`;
    const name = fact.entryId === subject ? '' : scopeName(wording.t, scope);
    const names = [...(lines.get(key)?.names ?? []), name].filter(Boolean);
    const label = questionLabel(wording.t, question, names.length > 1 ? undefined : scope);
    lines.set(key, { label, answer, names, isFigure: isFigures(question) });
  }
  return [...blocks].flatMap(([heading, lines]) => (lines.size > 0 ? { heading, lines: [...lines.values()] } : []));
}
