import fc from 'fast-check';
import { expect, test } from 'vitest';
import amounts from '../../storage/content/amounts.json';
import { earningsAllowance } from './countedIncome';
import { kinderzuschlag } from './kinderzuschlag';
import { ratesOf } from './rates';
import { routesOf } from './routes';

const rates = ratesOf(amounts);
const SEEDED = { seed: 16, numRuns: 150 };
const euros = (max) =>
  fc.oneof(
    fc.constant(0),
    fc.nat(max * 100).map((cents) => cents / 100),
  );
const pay = (gross) => ({ gross, net: Math.round(gross * 80) / 100 });

const adult = fc.record({
  role: fc.constant('adult'),
  age: fc.integer({ min: 18, max: 80 }),
  wage: euros(3500).map(pay),
  pension: euros(1500).map(pay),
  otherIncome: euros(600),
  pregnant: fc.boolean(),
  grundrenteYears: fc.boolean(),
});
const child = fc.record({
  role: fc.constant('child'),
  age: fc.nat(24),
  getsKindergeld: fc.constant(true),
  maintenance: euros(700),
});
const families = fc
  .record({
    adults: fc.array(adult, { minLength: 1, maxLength: 2 }),
    children: fc.array(child, { maxLength: 12 }),
    rent: euros(1800),
    heating: euros(250),
    hotWaterInFlat: fc.boolean(),
    rentLevel: fc.integer({ min: 1, max: 7 }),
  })
  .map(({ adults, children, ...home }) => ({
    ...home,
    members: [...adults, ...children].map((member, n) => ({ ...member, id: String(n) })),
  }));

const routes = (family) =>
  routesOf(family, { isRetired: family.members.every(({ age }) => age >= 67), mayGetAdvance: true }, rates);
const amountsOf = (family) =>
  Object.fromEntries(
    routes(family).flatMap(({ id, parts }) => parts.map((one) => [`${id} ${one.benefit}`, one.amount])),
  );

test('no amount or step is negative', () => {
  fc.assert(
    fc.property(families, (family) => {
      const all = routes(family).flatMap(({ parts }) => parts.flatMap((part) => [part, ...part.steps]));
      expect(all.filter(({ amount }) => !(amount >= 0))).toEqual([]);
    }),
    SEEDED,
  );
});

test('the order of people does not matter', () => {
  fc.assert(
    fc.property(families, (family) => {
      expect(routes({ ...family, members: [...family.members].reverse() })).toEqual(routes(family));
    }),
    SEEDED,
  );
});

// The law has cliffs only where a benefit begins or ends, and where an older child's Unterhaltsvorschuss begins.
test('one euro more of pay moves a benefit by two euros at most, and never upwards', () => {
  fc.assert(
    fc.property(families, (family) => {
      const [first, ...others] = family.members;
      const before = amountsOf(family);
      const after = amountsOf({ ...family, members: [{ ...first, wage: pay(first.wage.gross + 1) }, ...others] });
      fc.pre(before['grundsicherung unterhaltsvorschuss'] === after['grundsicherung unterhaltsvorschuss']);
      for (const name of Object.keys(before).filter((one) => before[one] > 0 && after[one] > 0)) {
        expect(before[name] - after[name], name).toBeLessThanOrEqual(2);
        expect(before[name] - after[name], name).toBeGreaterThanOrEqual(0);
      }
    }),
    SEEDED,
  );
});

// The Bundesagentur's Merkblatt of August 2026.
test.each([
  [603, 208.9],
  [1900, 348],
])('%i EUR gross leave %d EUR free', (gross, free) => {
  const member = { id: 'a', role: 'adult', age: 30, wage: pay(gross) };
  expect(earningsAllowance({ members: [member] }, member, rates).toNumber()).toBe(free);
});

test.each([
  [899, 'minimumIncome'],
  [900, 'stillInNeed'],
])('a couple with %i EUR gross and no Wohngeld meets the obstacle %s of § 6a (1) BKGG', (gross, obstacle) => {
  const members = [
    { id: 'a', role: 'adult', age: 30, wage: pay(gross) },
    { id: 'b', role: 'adult', age: 30 },
    { id: 'c', role: 'child', age: 3, getsKindergeld: true },
  ];
  expect(kinderzuschlag({ members, rent: 700, heating: 90 }, 0, rates)).toMatchObject({ amount: 0, obstacle });
});
