import { likeness } from './likeness';
import { slotsOf } from './slots';

/** The share of a word by which wording must favour one pairing before it overrules the order on the page. */
const CLEAR = 0.45;

const nameOf = ({ item, caption, mark, row, field }) =>
  `${item} ${caption}${mark ? ` / ${mark}` : ''}${row === undefined ? '' : ` #${row + 1}`} (${field})`;

const isAtItem = (item, printed) => printed === undefined || item === printed || /\d+/.exec(item)?.[0] === printed;
const answerIn = (text = '') => /^(ja|nein)\b/i.exec(text)?.[1].toLowerCase();

function faultOf({ slot, place }) {
  if (!place) return 'there is no such field or state';
  if (place.isOffLimits) return 'the field is for the office, or nobody knows its question';
  if (!isAtItem(slot.item, place.item)) return `the field stands at item ${place.item}`;
  if (slot.row !== undefined && (place.row ?? slot.row) !== slot.row) return `the field is in row ${place.row + 1}`;
  const [meant, printed] = [slot.mark, place.label].map(answerIn);
  return meant && printed && meant !== printed ? `the mark is printed "${printed}"` : undefined;
}

const fit = ({ words }, place) => likeness(words, place.words);

const couldStandAt = ({ slot }, place) => Boolean(slot.mark) === Boolean(place.isMark) && !faultOf({ slot, place });

/** `first` comes before `second` among the boxes. */
function fitBetterExchanged(first, second) {
  if (!couldStandAt(first, second.place) || !couldStandAt(second, first.place)) return false;
  const gain =
    fit(first, second.place) + fit(second, first.place) - fit(first, first.place) - fit(second, second.place);
  return Math.abs(gain) > CLEAR ? gain > 0 : first.position > second.position;
}

/** `expected` is where on the page the binding would follow the one before it. */
function fitsBetterAt(binding, { place, position }, expected) {
  if (!couldStandAt(binding, place)) return false;
  const gain = fit(binding, place) - fit(binding, binding.place);
  return Math.abs(gain) > CLEAR ? gain > 0 : Math.abs(position - expected) < Math.abs(binding.position - expected);
}

function bindingsAt(boxes, places) {
  const placed = places.map((place, position) => ({ place, position }));
  const byName = new Map(placed.map((one) => [`${one.place.field}/${one.place.state ?? ''}`, one]));
  const only = (field) => placed.find(({ place }) => place.field === field);
  const bindings = slotsOf(boxes).map((slot) => ({
    slot,
    words: `${slot.caption} ${slot.mark ?? ''}`,
    ...(byName.get(`${slot.field}/${slot.state ?? ''}`) ??
      byName.get(`${slot.field}/`) ??
      (!slot.state && only(slot.field))),
  }));
  const bound = new Set(bindings.map(({ slot }) => slot.field));
  return { bindings, spare: placed.filter(({ place }) => !bound.has(place.field)) };
}

/**
 * The bindings that the evidence speaks against. Of two fields and the same two exchanged, only one way can pass:
 * item number, the printed Ja or Nein, wording, and last the order on the page decide between them.
 */
export function* misfits(boxes, places) {
  const { bindings, spare } = bindingsAt(boxes, places);
  const faulty = bindings.filter(faultOf);
  for (const binding of faulty) yield `${nameOf(binding.slot)}: ${faultOf(binding)}`;
  const sound = bindings.filter((binding) => !faulty.includes(binding));
  for (const [index, binding] of sound.entries()) {
    const expected = (sound[index - 1]?.position ?? -1) + 0.9;
    for (const other of spare)
      if (fitsBetterAt(binding, other, expected)) yield `${nameOf(binding.slot)} fits ${other.place.field} better`;
    for (const later of sound.slice(index + 1))
      if (fitBetterExchanged(binding, later))
        yield `${nameOf(binding.slot)} and ${nameOf(later.slot)} fit better exchanged`;
  }
}
