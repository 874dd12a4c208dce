import { misfits } from './misfits';
import { slotsOf } from './slots';

const exchange = (name, [one, other]) => (name === one ? other : name === other ? one : name);
const eachRow = (names, change) => (Array.isArray(names) ? names.map(change) : change(names, 0));

function rebind(node, change) {
  if (Array.isArray(node)) return node.map((part) => rebind(part, change));
  const parts = ['boxes', 'ticks', 'parts', 'yes', 'no'].filter((key) => node[key]);
  const own = { ...node, ...Object.fromEntries(parts.map((key) => [key, rebind(node[key], change)])) };
  if (!node.field) return own;
  if (!node.yesNo) return change(own);
  const [yes, no] = ['0', '1'].map((state) => change({ field: node.field, state }));
  return { ...own, field: undefined, yes, no };
}

function mutate(boxes, { fields, radio, states }) {
  return rebind(boxes, (binding) => {
    if (fields) return { ...binding, field: eachRow(binding.field, (name) => exchange(name, fields)) };
    const stateIn = (row) => (Array.isArray(binding.state) ? binding.state[row] : binding.state);
    const state = eachRow(binding.field, (name, row) =>
      name === radio ? exchange(stateIn(row), states) : stateIn(row),
    );
    return { ...binding, state };
  });
}

const pairsOf = (all) => all.flatMap((one, index) => all.slice(index + 1).map((other) => [one, other]));

/** Every exchange of two fields of one type, of which one at least is bound, and of two bound states of one field. */
export function mutationsOf(boxes, record) {
  const slots = slotsOf(boxes);
  const bound = new Set(slots.map(({ field }) => field));
  const statesOf = (radio) => [...new Set(slots.flatMap(({ field, state }) => (field === radio && state) || []))];
  return [
    ...pairsOf(Object.keys(record.fields))
      .filter(([one, other]) => record.fields[one].type === record.fields[other].type)
      .filter((fields) => fields.some((name) => bound.has(name)))
      .map((fields) => ({ fields })),
    ...[...bound].flatMap((radio) => pairsOf(statesOf(radio)).map((states) => ({ radio, states }))),
  ];
}

/** Whether the check of the bindings would still pass. */
export const survives = (boxes, places, mutation) => misfits(mutate(boxes, mutation), places).next().done;
