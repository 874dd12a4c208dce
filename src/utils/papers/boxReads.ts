import { weakMapMemoize } from 'reselect';
import type { Condition, ListRef } from '../../interfaces/condition';
import type { Box, BoxGroup, Paper, ValueRule } from '../../interfaces/paper';
import type { FormTemplate } from '../../interfaces/template';

/** One move on the way from the application as a whole to the entries that a box is about. */
export type Turn = { to: string } | { each: ListRef; where?: Condition[] } | { where: Condition[] };

/** From the closest use of an answer to the loosest. */
export const USES = ['wholeText', 'partOfText', 'mark', 'derived', 'steersBox', 'steersPaper'] as const;
type Use = (typeof USES)[number];

/** A place where a paper reads a question. */
export interface BoxRead {
  paper: Paper;
  box?: Exclude<Box, BoxGroup>;
  use: Use;
  /** Leads to the entries whose answer is read. */
  way: Turn[];
  /** Leads to the entry for which the box is worked out. */
  wayToBox: Turn[];
}

const loosened = (read: BoxRead, use: Use): BoxRead =>
  USES.indexOf(use) > USES.indexOf(read.use) ? { ...read, use } : read;
const turned = (read: BoxRead, turn: Turn): BoxRead => ({ ...read, way: [...read.way, turn] });

function firstLeaf(box: Box): BoxRead['box'] {
  return 'boxes' in box ? box.boxes[0] && firstLeaf(box.boxes[0]) : box;
}

/** Where a form's papers read each of its questions. */
export const readsByQuestion = weakMapMemoize((template: FormTemplate): ReadonlyMap<string, BoxRead[]> => {
  const reads = new Map<string, BoxRead[]>();

  function note(questionIds: ListRef, read: BoxRead): void {
    for (const id of [questionIds].flat()) {
      if (!reads.has(id)) reads.set(id, []);
      reads.get(id)?.push(read);
    }
  }

  function inEntries(lists: ListRef | undefined, where: Condition[] | undefined, read: BoxRead): BoxRead {
    if (!lists) return read;
    note(lists, loosened(read, 'mark'));
    inConditions(where, turned(loosened(read, 'derived'), { each: lists }));
    return turned(read, { each: lists, where });
  }

  function inPicked(target: string, read: BoxRead): BoxRead {
    note(target, loosened(read, 'derived'));
    return turned(read, { to: target });
  }

  /** Each part is read only of the entries that the other parts let through. */
  function inSome(lists: ListRef, where: Condition[], read: BoxRead): void {
    note(lists, loosened(read, 'mark'));
    for (const part of where) {
      const whom = where.filter((other) => other !== part && !('questionId' in other) && !('any' in other));
      inConditions([part], turned(read, { each: lists, where: whom }));
    }
  }

  function inConditions(conditions: Condition[] | undefined, read: BoxRead): void {
    for (const one of conditions ?? []) {
      if ('questionId' in one) note(one.questionId, read);
      else if ('is' in one) inConditions(template.conditions[one.is], loosened(read, 'derived'));
      else if ('all' in one) inConditions(one.all, read);
      else if ('any' in one) inConditions(one.any, read);
      else if ('not' in one) inConditions([one.not], read);
      else if ('some' in one) inSome(one.some, one.where ?? [], read);
      else if ('for' in one) inConditions(one.where, inPicked(one.for, read));
    }
  }

  function inValue(rule: ValueRule | undefined, read: BoxRead): void {
    const part = loosened(read, 'partOfText');
    if (rule === undefined) return;
    if (typeof rule === 'string') note(rule, read);
    else if ('questionId' in rule) note(rule.questionId, read);
    else if ('join' in rule) for (const one of rule.join) inValue(one, part);
    else if ('first' in rule) for (const one of rule.first) inValue(one, read);
    else if ('for' in rule) inValue(rule.value, inPicked(rule.for, read));
    else if ('each' in rule) inValue(rule.value, inEntries(rule.each, rule.where, part));
    else if ('count' in rule) inEntries(rule.count, rule.where, read);
    else if ('sum' in rule) note([...rule.sum, rule.inMonth ?? []].flat(), inEntries(rule.over, rule.where, part));
    else if ('dayOf' in rule) note(rule.dayOf, read);
    else if ('when' in rule) {
      inConditions(rule.when, loosened(read, 'derived'));
      for (const one of [rule.then, rule.else]) inValue(one, read);
    }
  }

  function inBox(box: Box, paper: Paper, way: Turn[]): void {
    const read: BoxRead = { paper, box: firstLeaf(box), use: 'wholeText', way, wayToBox: way };
    inConditions(box.showIf, loosened(read, 'steersBox'));
    const shown = box.showIf ? turned(read, { where: box.showIf }) : read;
    if ('boxes' in box) {
      const inner = inEntries(box.rows, box.where, box.for === undefined ? shown : inPicked(box.for, shown));
      for (const part of box.boxes) inBox(part, paper, inner.way);
      return;
    }
    const own = { ...shown, wayToBox: shown.way };
    if ('text' in box) inValue(box.text, own);
    else inConditions('yesNo' in box ? box.yesNo : box.ticks.flatMap(({ when }) => when), loosened(own, 'mark'));
  }

  for (const paper of template.papers) {
    const copies: Turn[] = paper.forEach ? [{ each: paper.forEach }] : [];
    inConditions(paper.showIf, { paper, use: 'steersPaper', way: copies, wayToBox: copies });
    const way = paper.showIf ? [...copies, { where: paper.showIf }] : copies;
    for (const box of paper.boxes) inBox(box, paper, way);
  }
  return reads;
});
