import * as v from 'valibot';
import { boxesSchema, type Box, type Paper, type PerRow, type TextBox } from '../../src/interfaces/paper';
import { leafBoxes } from '../../src/utils/papers/fillBoxes';
import { ROOT, type Chain, type References } from './references';

export type KnownFields = Record<string, { type: string; states?: string[] }>;

interface Binding {
  field?: PerRow;
  state?: PerRow;
  types: string[];
}

const TEXT = ['text', 'dropdown'];
const MARK = ['checkbox', 'radio'];

function bindingsOf(box: Box): Binding[] {
  if ('boxes' in box) return [];
  if ('text' in box) return [box, ...(box.parts ?? [])].map(({ field }) => ({ field, types: TEXT }));
  if ('ticks' in box) return box.ticks.map(({ field, state }) => ({ field, state, types: MARK }));
  const marks = [box.yes ?? { field: box.field, state: '0' }, box.no ?? { field: box.field, state: '1' }];
  return marks.map((mark) => ({ ...mark, types: MARK }));
}

export const boundFields = (paper: Paper): Set<string> =>
  new Set(
    leafBoxes(paper.boxes).flatMap((box) =>
      bindingsOf(box).flatMap(({ field }) => [field].flat().flatMap((name) => name ?? [])),
    ),
  );

export function checkPaper(paper: Paper, fields: KnownFields, references: References): void {
  const { report } = references;

  function checkBinding({ field, state, types }: Binding, capacity: number | undefined, place: string): void {
    const names = field === undefined ? [] : [field].flat();
    if (names.length > 0 && names.length !== (capacity ?? 1)) report(`${place}: needs one field per printed row`);
    names.forEach((name, row) => {
      if (name === null) return;
      const known = fields[name];
      const wanted = Array.isArray(state) ? state[row] : state;
      if (!known) report(`${place}: the PDF has no field ${name}`);
      else if (!types.includes(known.type)) report(`${place}: ${name} is a ${known.type}`);
      else if (wanted && known.states && !known.states.includes(wanted))
        report(`${place}: ${name} has no state ${wanted}`);
      else if (!wanted && known.type === 'radio' && (known.states?.length ?? 1) > 1)
        report(`${place}: ${name} needs a state`);
    });
  }

  const named = new Set<string>();
  function checkTotal({ text, name }: TextBox, place: string): void {
    const parts = typeof text === 'object' && 'add' in text ? [...text.add, ...(text.subtract ?? [])] : [];
    for (const part of parts) if (!named.has(part)) report(`${place}: no earlier box is named ${part}`);
    if (name) named.add(name);
  }

  function checkBox(box: Box, chain: Chain, capacity?: number): void {
    const place = `${paper.id} ${leafBoxes([box])[0]?.item ?? ''}`;
    references.conditions(box.showIf, chain, place);
    for (const binding of bindingsOf(box)) checkBinding(binding, capacity, place);
    if ('text' in box) {
      references.value(box.text, chain, place);
      checkTotal(box, place);
    } else if ('yesNo' in box) references.conditions(box.yesNo, chain, place);
    else if ('ticks' in box) box.ticks.forEach(({ when }) => references.conditions(when, chain, place));
    else {
      if (box.rows && capacity !== undefined) report(`${place}: a table inside a table`);
      for (const id of box.months ? [...box.months.from, ...box.months.until] : [])
        references.question(id, chain, place);
      const outer = box.for === undefined ? chain : references.chainFor(box.for, chain, place);
      const inner = references.repeat(box.rows, box.where, outer, place);
      for (const part of box.boxes) checkBox(part, inner, box.capacity ?? capacity);
    }
  }

  // The shape is checked here, since a file's blocks are boxes only once they have their parameters.
  const { issues = [] } = v.safeParse(boxesSchema, paper.boxes);
  for (const issue of issues) report(`${paper.id}: ${v.getDotPath(issue) ?? ''}: ${issue.message}`);
  if (issues.length > 0) return;

  references.conditions(paper.officialIf, ROOT, paper.id);
  const chain = references.repeat(paper.forEach, paper.showIf, ROOT, paper.id);
  for (const box of paper.boxes) checkBox(box, chain);

  const bound = boundFields(paper);
  const blank = new Set(Object.values(paper.blank ?? {}).flat());
  for (const name of Object.keys(fields)) {
    if (bound.has(name) === blank.has(name)) report(`${paper.id}: ${name} must be either bound or blank for a reason`);
  }
  for (const name of blank) if (!fields[name]) report(`${paper.id}: the PDF has no field ${name}`);
}
