import type { Interview, Scope, Step } from '../../interfaces/interview';
import type { Section } from '../../interfaces/template';
import { selectMissing } from './selectors';

/** A section, for one entry if it repeats. */
export interface OutlinePart {
  key: string;
  section: Section;
  subject: Scope;
  first: Step;
  /** What keeps it from being done. */
  open: Step[];
  isBegun: boolean;
}

export interface OutlineChapter {
  chapter: Section['chapter'];
  parts: OutlinePart[];
}

const outermost = (scope: Scope): Scope => (scope.parent?.parent ? outermost(scope.parent) : scope);

function partsOf(interview: Interview): OutlinePart[] {
  const missing = new Set(selectMissing(interview));
  const parts = new Map<string, OutlinePart>();
  for (const { section, scope, steps } of interview.screens) {
    const subject = section.forEach ? outermost(scope) : interview.root;
    const key = `${section.id}/${subject.entryId ?? ''}`;
    const part = parts.get(key) ?? { key, section, subject, first: steps[0], open: [], isBegun: false };
    parts.set(key, part);
    part.open.push(...steps.filter((step) => missing.has(step)));
    part.isBegun ||= steps.some((step) => step.stored !== undefined);
  }
  return [...parts.values()];
}

/** The interview's table of contents. */
export function outlineOf(interview: Interview): OutlineChapter[] {
  const chapters: OutlineChapter[] = [];
  for (const part of partsOf(interview)) {
    const { chapter } = part.section;
    const last = chapters[chapters.length - 1];
    if (last && (!chapter || chapter === last.chapter)) last.parts.push(part);
    else chapters.push({ chapter, parts: [part] });
  }
  return chapters;
}
