import type { Interview, Scope } from '../../interfaces/interview';
import type { ValueRule } from '../../interfaces/paper';
import type { Wording } from '../../interfaces/ports';
import type { Letterhead, LetterText } from '../../interfaces/printing';
import type { LettersFile, ParagraphRule } from '../../interfaces/reply';
import { holds, scopesFor } from '../form/conditions';
import { findStep } from '../form/scope';
import { boxValue, type BoxContext } from '../papers/boxValue';
import { otherSigners, type Answers } from '../papers/letterhead';
import { answerText } from '../text/answerText';
import { questionLabel } from '../text/wording';

const LINE_TO_WRITE_ON = '_'.repeat(20);

/** What is missing, or will be written by hand, leaves a line in its place. */
function valueOf(interview: Interview, wording: Wording, scope: Scope, rule: ValueRule): string {
  const reading: BoxContext = {
    interview,
    german: wording,
    edition: '',
    copyNumber: 1,
    isFinished: true,
    gaps: new Set(),
  };
  return [boxValue(reading, scope, rule), reading.gaps.size > 0 && LINE_TO_WRITE_ON].filter(Boolean).join(' ');
}

function detail(interview: Interview, wording: Wording, scope: Scope, questionId: string): string[] {
  const step = findStep(scope, questionId);
  const value = step?.value ? answerText(wording, interview, step) : valueOf(interview, wording, scope, questionId);
  if (!step || !value) return [];
  const label = questionLabel(wording.t, step.question);
  return [`${label}${/[?؟]$/.test(label) ? '' : ':'} ${value}`];
}

function linesOf(interview: Interview, wording: Wording, scope: Scope, rule: ParagraphRule): string[] {
  const values = Object.entries(rule.values ?? {}).map(([name, value]): [string, string] => [
    name,
    valueOf(interview, wording, scope, value),
  ]);
  // Filled in here and in one pass, so that nothing a user has typed is ever read as a placeholder.
  const placeholders = Object.fromEntries(values.map(([name]) => [name, `\u{E000}${name}\u{E000}`]));
  const sentence = wording
    .t(`paragraphs.${rule.id}`, placeholders)
    .replace(/\u{E000}(\w+)\u{E000}/gu, (_, name: string) => new Map(values).get(name) ?? '');
  return [sentence, ...(rule.details ?? []).flatMap((questionId) => detail(interview, wording, scope, questionId))];
}

/** The body of a letter. Every language has the same paragraphs, so they can stand side by side. */
export function letterParagraphs(interview: Interview, wording: Wording): string[] {
  const paragraphs: string[][] = [];
  for (const rule of interview.template.letter?.paragraphs ?? []) {
    for (const scope of scopesFor(interview, interview.root, rule)) {
      const begun = (rule.continues && paragraphs.pop()) ?? [];
      paragraphs.push([...begun, ...linesOf(interview, wording, scope, rule)]);
    }
  }
  return paragraphs.map((lines) => lines.join('\n'));
}

/** The keys of the texts that say what the letter cannot do, as far as the answers are known. */
export const letterLimits = (interview: Interview): string[] =>
  (interview.template.letter?.limits ?? [])
    .filter(({ showIf }) => holds(interview, interview.root, showIf))
    .map(({ id }) => `letterLimits.${id}`);

function referencesOf({ interview, german }: Answers, file: LettersFile): Letterhead['references'] {
  const all = file.references.map(({ caption, questionId }) => ({
    caption,
    value: valueOf(interview, german, interview.root, questionId),
  }));
  return all.filter(({ value }, index) => value && all.findIndex((other) => other.value === value) === index);
}

/** The German that is sent. Undefined for a template that is no letter. */
export function letterText(answers: Answers, file: LettersFile): LetterText | undefined {
  const { interview, german } = answers;
  if (!interview.template.letter) return undefined;
  const { title, subject, signers, asksForReceipt } = interview.template.letter;
  const [first = '', ...rest] = letterParagraphs(interview, german);
  return {
    title,
    subject: subject ? valueOf(interview, german, interview.root, subject) : title,
    // The greeting ends in a comma.
    paragraphs: [first.charAt(0).toLowerCase() + first.slice(1), ...rest],
    references: referencesOf(answers, file),
    signers: otherSigners(interview, signers),
    asksForReceipt,
  };
}
