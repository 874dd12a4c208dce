import type { Family, Member } from '../../src/interfaces/estimate';

interface WohngeldMember {
  income_type: string | null;
  gross_month?: number;
  pays_tax?: boolean;
  pays_health_insurance?: boolean;
  pays_pension_insurance?: boolean;
  disability_100?: boolean;
  child_under_25?: boolean;
  grundrente_33_years?: boolean;
  excluded?: boolean;
}

interface Adult {
  age?: number;
  gross_wage?: number;
  net_wage?: number;
  gross_pension?: number;
  net_pension?: number;
  arbeitslosengeld?: number;
  other_income?: number;
  mark_G?: boolean;
  pregnant?: boolean;
  grundrente_33_years?: boolean;
}

export interface Inputs {
  mietenstufe?: number;
  housing_cost_without_heating?: number;
  rent_without_heating?: number;
  rent_with_heating?: number;
  heating?: number;
  hot_water_in_flat?: boolean;
  single_parent?: boolean;
  members?: WohngeldMember[];
  member_count?: number;
  Y?: number;
  adults?: number | Adult[];
  child_ages?: number[];
  /** For each child, or one amount for all of them. */
  child_maintenance?: number | number[];
  counted_earnings?: number[];
  counted_other_income?: number;
  wohngeld?: number;
  standard_rates?: number[];
  kindergeld_per_child?: number;
  sofortzuschlag_per_child?: number;
}

/** Where a case gives no age, any of these will do. */
const ADULT_AGE = 40;
const CHILD_AGE = 10;

const pay = (gross: number | undefined, net: number | undefined) => ({
  gross: gross ?? net ?? 0,
  net: net ?? gross ?? 0,
});

function wohngeldMember(given: WohngeldMember, isChild: boolean): Omit<Member, 'id'> {
  const { income_type: kind, gross_month: amount } = given;
  const isPay = kind === 'wage' || kind === 'minijob' || kind === 'pension';
  return {
    role: isChild ? 'child' : 'adult',
    age: isChild ? CHILD_AGE : ADULT_AGE,
    getsKindergeld: isChild,
    ...(isPay ? { [kind]: pay(amount, amount) } : { otherIncome: amount }),
    pays: { tax: given.pays_tax, health: given.pays_health_insurance, pension: given.pays_pension_insurance },
    severelyDisabled: given.disability_100,
    grundrenteYears: given.grundrente_33_years,
    excludedFromWohngeld: given.excluded,
  };
}

const adultMember = (given: Adult): Omit<Member, 'id'> => ({
  role: 'adult',
  age: given.age ?? ADULT_AGE,
  wage: pay(given.gross_wage, given.net_wage),
  pension: pay(given.gross_pension, given.net_pension),
  unemploymentBenefit: given.arbeitslosengeld,
  otherIncome: given.other_income,
  markG: given.mark_G,
  pregnant: given.pregnant,
  grundrenteYears: given.grundrente_33_years,
});

function membersOf(inputs: Inputs): Omit<Member, 'id'>[] {
  const { members, single_parent, adults = inputs.member_count ?? 1, child_maintenance } = inputs;
  if (members) {
    // The allowance for single parents is given only where the case says so.
    const [first, ...others] = members.map((one, n) =>
      wohngeldMember(one, n > 0 && !!(single_parent ?? one.child_under_25)),
    );
    return first ? [first, ...others.map((one) => ({ ...one, getsKindergeld: single_parent }))] : [];
  }
  return [
    ...(typeof adults === 'number' ? Array.from({ length: adults }, (): Adult => ({})) : adults).map(adultMember),
    ...(inputs.child_ages ?? []).map((age, n) => ({
      role: 'child' as const,
      age,
      getsKindergeld: true,
      maintenance: Array.isArray(child_maintenance) ? child_maintenance[n] : child_maintenance,
    })),
  ];
}

export const publishedFamily = (inputs: Inputs): Family => ({
  members: membersOf(inputs).map((member, n) => ({ ...member, id: String(n) })),
  rent: inputs.rent_with_heating ?? inputs.rent_without_heating ?? inputs.housing_cost_without_heating ?? 0,
  heating: inputs.rent_with_heating === undefined ? (inputs.heating ?? 0) : 0,
  hotWaterInFlat: inputs.hot_water_in_flat,
});
