import type { Family, Rates, BenefitRoute } from '../../interfaces/estimate';
import { grundsicherungImAlter } from './grundsicherungImAlter';
import { grundsicherungsgeld } from './grundsicherungsgeld';
import { kindergeld } from './kindergeld';
import { kinderzuschlag } from './kinderzuschlag';
import { sum } from './money';
import { childrenOf } from './needs';
import { advanceFor, unterhaltsvorschuss } from './unterhaltsvorschuss';
import { wohngeld } from './wohngeld';

export interface Situation {
  /** All adults are past pension age or permanently unable to work, and there are no children. */
  isRetired: boolean;
  /** A single parent whose children's other parent lives elsewhere or has died. */
  mayGetAdvance: boolean;
}

const route = (id: BenefitRoute['id'], parts: BenefitRoute['parts']): BenefitRoute => ({
  id,
  parts,
  total: sum(parts.map(({ amount }) => amount)).toNumber(),
});

/** What is paid for the children on either route, and the family with that as their income. */
function withChildBenefits(family: Family, { mayGetAdvance }: Situation, rates: Rates, onGrundsicherung: boolean) {
  const parts: BenefitRoute['parts'] = [];
  if (childrenOf(family).length > 0) parts.push({ benefit: 'kindergeld', ...kindergeld(family, rates) });
  if (!mayGetAdvance) return { parts, family };
  parts.push({ benefit: 'unterhaltsvorschuss', ...unterhaltsvorschuss(family, rates, onGrundsicherung) });
  const members = family.members.map((member) => ({
    ...member,
    maintenanceAdvance: advanceFor(family, member, rates, onGrundsicherung).toNumber(),
  }));
  return { parts, family: { ...family, members } };
}

/** The routes that exclude each other. Each holds all that would be paid on it; Wohngeld needs the rent level. */
export function routesOf(given: Family, situation: Situation, rates: Rates): BenefitRoute[] {
  const basic = withChildBenefits(given, situation, rates, true);
  const first = route('grundsicherung', [
    situation.isRetired
      ? { benefit: 'grundsicherungImAlter', ...grundsicherungImAlter(basic.family, rates) }
      : { benefit: 'grundsicherungsgeld', ...grundsicherungsgeld(basic.family, rates) },
    ...basic.parts,
  ]);
  if (!given.rentLevel) return [first];

  const { family, parts } = withChildBenefits(given, situation, rates, false);
  const housing = wohngeld(family, given.rentLevel, rates);
  if (childrenOf(family).length > 0)
    parts.unshift({ benefit: 'kinderzuschlag', ...kinderzuschlag(family, housing.amount, rates) });
  return [first, route('wohngeld', [{ benefit: 'wohngeld', ...housing }, ...parts])];
}
