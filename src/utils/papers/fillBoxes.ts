import type { Condition, ListRef } from '../../interfaces/condition';
import type { FieldWrite, FilledBox } from '../../interfaces/filledPaper';
import type { Scope } from '../../interfaces/interview';
import type { Box, BoxGroup, Months, PerRow, TextBox, TickBox, YesNoBox } from '../../interfaces/paper';
import { isOpen, judge } from '../form/conditions';
import { isCertain, isYes } from '../form/verdict';
import { entriesOf, entryFor } from '../form/scope';
import { formatDate } from '../text/format';
import { boxValue, decide, isPickedByHand, monthsOf, type BoxContext } from './boxValue';
import { isInEdition } from './editions';
import { pointToSurplus } from './surplus';

interface Row {
  index: number;
  surplus: boolean;
}

type Content = Pick<FilledBox, 'value' | 'writes'>;

/** Of one edition, or of all. */
export const leafBoxes = (boxes: Box[], edition?: string): Exclude<Box, BoxGroup>[] =>
  boxes
    .filter((box) => edition === undefined || isInEdition(box, edition))
    .flatMap((box) => ('boxes' in box ? leafBoxes(box.boxes, edition) : [box]));

function inRow(names: PerRow | undefined, row: Row | undefined): string | undefined {
  if (row?.surplus) return undefined;
  return (Array.isArray(names) ? names[row?.index ?? 0] : names) ?? undefined;
}

function tick(mark: { field?: PerRow; state?: PerRow }, row: Row | undefined): FieldWrite[] {
  const field = inRow(mark.field, row);
  return field === undefined ? [] : [{ field, tick: true, state: inRow(mark.state, row) }];
}

function fillText(reading: BoxContext, scope: Scope, box: TextBox, row: Row | undefined): Content {
  const value = boxValue(reading, scope, box.text);
  if (box.name) reading.column?.named.set(box.name, { text: value, gaps: reading.gaps });
  const write = (names: PerRow | undefined, text: string): FieldWrite[] => {
    const field = inRow(names, row);
    return field !== undefined && text ? [{ field, text }] : [];
  };
  if (!box.parts) return { value, writes: write(box.field, value) };
  let rest = value.replace(/\s/g, '');
  const writes = box.parts.flatMap(({ field, length }) => {
    const text = rest.slice(0, length);
    rest = rest.slice(length);
    return write(field, text);
  });
  // Too long for its cells: better written by hand than cut off.
  return { value, writes: rest ? [] : writes };
}

function fillYesNo(reading: BoxContext, scope: Scope, box: YesNoBox, row: Row | undefined): Content {
  const decision = decide(reading, scope, box.yesNo);
  if (decision === undefined) return { value: '', writes: [] };
  const mark = (decision ? box.yes : box.no) ?? { field: box.field, state: decision ? '0' : '1' };
  return { value: reading.german.t(decision ? 'answers.yes' : 'answers.no'), writes: tick(mark, row) };
}

function fillTicks(reading: BoxContext, scope: Scope, box: TickBox, row: Row | undefined): Content {
  const ticked = box.ticks.filter(({ when }) => decide(reading, scope, when));
  const conditions = ticked.length === 0 ? box.ticks.flatMap(({ when }) => when) : [];
  if (conditions.some((one) => 'questionId' in one && isPickedByHand(scope, one.questionId)))
    reading.gaps.add('onPaper');
  const writes = ticked.flatMap((mark) => tick(mark, row));
  // If one tick has no known field, the whole box is listed for handwriting.
  return {
    value: ticked
      .map(({ caption }) => caption)
      .join(', ')
      .replace(/ …,/g, ''),
    writes: writes.length < ticked.length ? [] : writes,
  };
}

/** Boxes that stay empty and are listed, because it is not known whether they apply or whom they are about. */
const leftOpen = ({ edition }: BoxContext, boxes: Box[], gap: FilledBox['gap'], row: Row | undefined): FilledBox[] =>
  leafBoxes(boxes, edition).map(({ item, caption }) => ({
    item,
    caption,
    row: row && row.index + 1,
    gap,
    value: '',
    writes: [],
  }));

/** Undefined while a required answer that the conditions may rest on is missing. */
function applies({ interview, isFinished }: BoxContext, scope: Scope, conditions?: Condition[]): boolean | undefined {
  const verdict = judge(interview, scope, conditions);
  return isFinished || isCertain(verdict) ? isYes(verdict) : undefined;
}

function fillTable(reading: BoxContext, scope: Scope, lists: ListRef, group: BoxGroup): FilledBox[] {
  const { where, notSelf, capacity, boxes } = group;
  const { entries, complete } = entriesOf(reading.interview, scope, lists);
  const decisions = entries.map((entry) => !(notSelf && entry === scope) && applies(reading, entry, where));
  const filled = entries
    .filter((_, index) => decisions[index])
    .flatMap((entry, index) => fillBoxes(reading, entry, boxes, { index, surplus: index >= (capacity ?? Infinity) }));
  const rows = pointToSurplus(filled, reading.german.t('answers.moreOnOverflow'));
  const mayGrow = decisions.includes(undefined) || !(complete || reading.isFinished);
  return mayGrow ? [...rows, ...leftOpen(reading, boxes, 'missing', undefined)] : rows;
}

function fillMonths(reading: BoxContext, scope: Scope, months: Months, boxes: Box[]): FilledBox[] {
  const own: BoxContext = { ...reading, gaps: new Set() };
  const columns = monthsOf(own, scope, months);
  if (own.gaps.size > 0) return leftOpen(reading, boxes, 'missing', undefined);
  return columns.flatMap((month, index) =>
    fillBoxes({ ...reading, column: { month, named: new Map() } }, scope, boxes, { index, surplus: false }),
  );
}

function fillGroup(reading: BoxContext, scope: Scope, group: BoxGroup, row: Row | undefined): FilledBox[] {
  if (group.for !== undefined) {
    const entry = entryFor(reading.interview, scope, group.for);
    if (entry) return fillGroup(reading, entry, { ...group, for: undefined }, row);
    if (isPickedByHand(scope, group.for)) return leftOpen(reading, group.boxes, 'onPaper', row);
    return isOpen(scope, group.for) && !reading.isFinished ? leftOpen(reading, group.boxes, 'missing', row) : [];
  }
  if (group.months) return fillMonths(reading, scope, group.months, group.boxes);
  return group.rows ? fillTable(reading, scope, group.rows, group) : fillBoxes(reading, scope, group.boxes, row);
}

function gapOf({ gaps, isFinished }: BoxContext): FilledBox['gap'] {
  if (gaps.has('missing') && !isFinished) return 'missing';
  return gaps.has('onPaper') ? 'onPaper' : undefined;
}

export function fillBoxes(reading: BoxContext, scope: Scope, boxes: Box[], row?: Row): FilledBox[] {
  return boxes.flatMap((box): FilledBox | FilledBox[] => {
    if (!isInEdition(box, reading.edition)) return [];
    const isShown = applies(reading, scope, box.showIf);
    if (!isShown) return isShown === undefined ? leftOpen(reading, [box], 'missing', row) : [];
    if ('boxes' in box) return fillGroup(reading, scope, box, row);
    const amounts = new Set<string>();
    const own: BoxContext = { ...reading, gaps: new Set(), amounts };
    const content =
      'text' in box
        ? fillText(own, scope, box, row)
        : 'yesNo' in box
          ? fillYesNo(own, scope, box, row)
          : fillTicks(own, scope, box, row);
    return {
      item: box.item,
      caption: box.caption,
      row: row && row.index + 1,
      rowName: reading.column && formatDate(reading.column.month),
      surplus: row?.surplus ? true : undefined,
      gap: gapOf(own),
      amounts: amounts.size > 0 ? [...amounts] : undefined,
      ...content,
    };
  });
}
