import type { FilledBox } from '../../interfaces/filledPaper';

const hasOneText = ({ writes }: FilledBox) => writes.length === 1 && writes.every((write) => 'text' in write);

/** A full table looks complete, so its last printed row says that there are more. Words take the remark before figures do. */
export function pointToSurplus(table: FilledBox[], remark: string): FilledBox[] {
  if (!table.some(({ surplus }) => surplus)) return table;
  const written = table.filter(hasOneText);
  const lastRow = written.filter(({ row }) => row === written[written.length - 1]?.row);
  const bearer = lastRow.find(({ value }) => /\p{L}{3}/u.test(value)) ?? lastRow[0];
  return table.map((box) =>
    box === bearer
      ? { ...box, writes: box.writes.map(({ field }) => ({ field, text: `${box.value} (${remark})` })) }
      : box,
  );
}
