import type { FieldWrite, FilledBox } from '../../interfaces/filledPaper';
import type { Scope } from '../../interfaces/interview';
import type { Box, BoxGroup, PerRow, TextBox, TickBox, YesNoBox } from '../../interfaces/paper';
import { holds, scopesFor } from '../form/conditions';
import { entryFor } from '../form/scope';
import { boxValue, decide, type Reading } from './boxValue';

interface Row {
  index: number;
  surplus: boolean;
}

type Content = Pick<FilledBox, 'value' | 'writes'>;

function inRow(names: PerRow | undefined, row: Row | undefined): string | undefined {
  if (row?.surplus) return undefined;
  return (Array.isArray(names) ? names[row?.index ?? 0] : names) ?? undefined;
}

function tick(mark: { field?: PerRow; state?: PerRow }, row: Row | undefined): FieldWrite[] {
  const field = inRow(mark.field, row);
  return field === undefined ? [] : [{ field, tick: true, state: inRow(mark.state, row) }];
}

function fillText(reading: Reading, scope: Scope, box: TextBox, row: Row | undefined): Content {
  const value = boxValue(reading, scope, box.text);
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

function fillYesNo(reading: Reading, scope: Scope, box: YesNoBox, row: Row | undefined): Content {
  const decision = decide(reading, scope, box.yesNo);
  if (decision === undefined) return { value: '', writes: [] };
  const mark = (decision ? box.yes : box.no) ?? { field: box.field, state: decision ? '0' : '1' };
  return { value: reading.german.t(decision ? 'answers.yes' : 'answers.no'), writes: tick(mark, row) };
}

function fillTicks(reading: Reading, scope: Scope, box: TickBox, row: Row | undefined): Content {
  const ticked = box.ticks.filter(({ when }) => decide(reading, scope, when));
  return { value: ticked.map(({ caption }) => caption).join(', '), writes: ticked.flatMap((mark) => tick(mark, row)) };
}

function fillGroup(reading: Reading, scope: Scope, group: BoxGroup, row: Row | undefined): FilledBox[] {
  const entry = group.for === undefined ? scope : entryFor(reading.interview, scope, group.for);
  if (!entry) return [];
  if (!group.rows) return fillBoxes(reading, entry, group.boxes, row);
  return scopesFor(reading.interview, entry, { forEach: group.rows, showIf: group.where }).flatMap((rowScope, index) =>
    fillBoxes(reading, rowScope, group.boxes, { index, surplus: index >= (group.capacity ?? Infinity) }),
  );
}

export function fillBoxes(reading: Reading, scope: Scope, boxes: Box[], row?: Row): FilledBox[] {
  return boxes.flatMap((box): FilledBox | FilledBox[] => {
    if (!holds(reading.interview, scope, box.showIf)) return [];
    if ('boxes' in box) return fillGroup(reading, scope, box, row);
    const own: Reading = { ...reading, gap: undefined };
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
      surplus: row?.surplus ? true : undefined,
      gap: own.gap,
      ...content,
    };
  });
}
