import type { Calculation, Family, Rates } from '../../src/interfaces/estimate';
import amounts from '../../src/storage/content/amounts.json';
import { earningsAllowance } from '../../src/utils/estimate/countedIncome';
import { grundsicherungImAlter } from '../../src/utils/estimate/grundsicherungImAlter';
import { grundsicherungsgeld } from '../../src/utils/estimate/grundsicherungsgeld';
import { kindergeld } from '../../src/utils/estimate/kindergeld';
import { kinderzuschlag } from '../../src/utils/estimate/kinderzuschlag';
import { sum } from '../../src/utils/estimate/money';
import { levelOf } from '../../src/utils/estimate/needs';
import { ratesOf } from '../../src/utils/estimate/rates';
import { unterhaltsvorschuss } from '../../src/utils/estimate/unterhaltsvorschuss';
import { wohngeld } from '../../src/utils/estimate/wohngeld';
import { publishedFamily, type Inputs } from './publishedFamily';

export interface PublishedCase {
  id: string;
  benefit: string;
  year: number;
  inputs: Inputs;
}

/** A case's own amounts go before the table's. One that states its Kindergeld states its Sofortzuschlag too, or has none. */
function ratesFor({ year, inputs }: PublishedCase, family: Family): Rates {
  const own: Record<string, number | undefined> = {
    kindergeld: inputs.kindergeld_per_child,
    sofortzuschlag: inputs.sofortzuschlag_per_child ?? (inputs.kindergeld_per_child === undefined ? undefined : 0),
    ...Object.fromEntries(
      family.members.map((one, n) => [`regelbedarf${levelOf(family, one)}`, inputs.standard_rates?.[n]]),
    ),
  };
  const table = ratesOf(amounts, year);
  return (id, column) => own[id] ?? table(id, column);
}

/** The Familienkasse's cases give income as it counts. This finds pay that counts as just that much. */
function withCountedIncome(
  family: Family,
  { counted_earnings = [], counted_other_income }: Inputs,
  rates: Rates,
): Family {
  const members = family.members.map((member, n) => {
    if (member.role !== 'adult') return member;
    const counted = counted_earnings[n] ?? 0;
    const gross = counted > 0 ? counted + rates('earningsBand3WithChild') : 0;
    const net = earningsAllowance(family, { ...member, wage: { gross, net: gross } }, rates)
      .plus(counted)
      .toNumber();
    const other =
      n === 0 && counted_other_income
        ? sum([counted_other_income, gross ? 0 : rates('insuranceAllowance')])
        : undefined;
    return { ...member, wage: { gross, net }, otherIncome: other?.toNumber() };
  });
  return { ...family, members };
}

function calculate(example: PublishedCase): Calculation {
  const { benefit, inputs } = example;
  const family = publishedFamily(inputs);
  const rates = ratesFor(example, family);
  switch (benefit) {
    case 'wohngeld':
      if (!inputs.mietenstufe) throw new Error('The case has no mietenstufe');
      return wohngeld(family, inputs.mietenstufe, rates, inputs.Y);
    case 'kinderzuschlag': {
      const isCounted = inputs.counted_earnings ?? inputs.counted_other_income;
      // Where a case names no Wohngeld, it shows the amount alone and leaves out the check of need.
      const help = inputs.wohngeld ?? family.rent + family.heating + rates('regelbedarf1') * family.members.length;
      return kinderzuschlag(isCounted ? withCountedIncome(family, inputs, rates) : family, help, rates);
    }
    case 'grundsicherungsgeld':
      return grundsicherungsgeld(family, rates);
    case 'grundsicherung_im_alter':
      return grundsicherungImAlter(family, rates);
    case 'unterhaltsvorschuss':
      return unterhaltsvorschuss(family, rates, false);
    case 'kindergeld':
      return kindergeld(family, rates);
    default:
      throw new Error(`No benefit is named ${benefit}`);
  }
}

export function estimateCase(example: PublishedCase): { amount: number; steps: Record<string, number> } {
  const { amount, steps } = calculate(example);
  return { amount, steps: Object.fromEntries(steps.map((step) => [step.id, step.amount])) };
}
