// A slot is one binding: `{ field, state, item, caption, mark, row }`. Slots are listed as the paper's boxes are, a table row by row.

function bindingsOf(box) {
  if (box.ticks) return box.ticks.map(({ caption, field, state }) => ({ mark: caption, field, state }));
  if (box.yesNo) {
    return [
      { mark: 'ja', ...(box.yes ?? { field: box.field, state: '0' }) },
      { mark: 'nein', ...(box.no ?? { field: box.field, state: '1' }) },
    ];
  }
  return (box.parts ?? [box]).map(({ field }) => ({ field }));
}

function allSlots(boxes, row) {
  const inRow = (names) => (Array.isArray(names) ? names[row ?? 0] : names);
  return boxes.flatMap((box) => {
    if (box.capacity) return Array.from({ length: box.capacity }, (_, index) => allSlots(box.boxes, index)).flat();
    if (box.boxes) return allSlots(box.boxes, row);
    // Where each printed row has its own item number, the box names them all: `9/15`.
    const item = box.item.split('/')[row] ?? box.item;
    return bindingsOf(box)
      .map(({ mark, field, state }) => ({
        item,
        caption: box.caption,
        mark,
        row,
        field: inRow(field),
        state: inRow(state),
      }))
      .filter(({ field }) => field);
  });
}

/** The same boxes may stand twice, under conditions that exclude each other. */
export const slotsOf = (boxes) => [
  ...new Map(allSlots(boxes).map((slot) => [Object.values(slot).join(), slot])).values(),
];
