export interface Pay {
  gross: number;
  net: number;
  /** What the work itself costs, such as the way there. */
  costs?: number;
}

/** Money is EUR a month. */
export interface Member {
  id: string;
  /** A child is the applicant's or the partner's, unmarried and under 25. */
  role: 'adult' | 'child';
  age: number;
  /** Pay above the Minijob limit, or any pay that is not taxed at a flat rate. */
  wage?: Pay;
  minijob?: Pay;
  /** From self-employment. */
  profit?: number;
  /** The state pension. */
  pension?: Pay;
  /** Company, Riester or Rürup pension. */
  extraPension?: Pay;
  unemploymentBenefit?: number;
  maintenance?: number;
  orphansPension?: number;
  maintenanceAdvance?: number;
  otherIncome?: number;
  /** Maintenance paid under a title. */
  maintenancePaid?: number;
  /** Paid without one, as far as it counts for Wohngeld. No other benefit takes it off. */
  untitledMaintenance?: number;
  /** Wohngeld takes a tenth off for each. */
  pays?: { tax?: boolean; health?: boolean; pension?: boolean };
  getsKindergeld?: boolean;
  /** At school or in training. */
  inEducation?: boolean;
  /** No longer at a general school. */
  hasLeftSchool?: boolean;
  /** Past the twelfth week. */
  pregnant?: boolean;
  /** Pregnant, but not known to be past it. */
  earlyPregnant?: boolean;
  /** Works in a workshop for people with disabilities. */
  inWorkshop?: boolean;
  markG?: boolean;
  /** Full reduction of earning capacity. */
  reducedCapacity?: boolean;
  /** A degree of disability of 100, or a severe disability with care at home. */
  severelyDisabled?: boolean;
  grundrenteYears?: boolean;
  /** Lives there, but gets another benefit that pays for housing. */
  excludedFromWohngeld?: boolean;
}

export interface Family {
  members: Member[];
  /** With service charges, without heating and hot water; for owners, what the home costs. */
  rent: number;
  heating: number;
  /** Of an owner's loans. They count for Wohngeld alone (§ 12 WoGV). */
  repayments?: number;
  hotWaterInFlat?: boolean;
  /** The town's Mietenstufe, 1 to 7. */
  rentLevel?: number;
}

/** The legal amounts of one day, by their ids in the table. */
export type Rates = (id: string, column?: number) => number;

/** One step of a calculation. Its `id` names its wording. */
export interface CalculationStep {
  id: string;
  amount: number;
  law: string;
}

export interface Calculation {
  amount: number;
  steps: CalculationStep[];
  /** Why the amount that the steps lead to is left out. */
  obstacle?: 'minimumIncome' | 'stillInNeed';
}

/** `content/places/rent-levels.json`. A town that is not listed has its district's level. */
export interface RentLevels {
  lands: Record<string, Record<'towns' | 'districts', Record<string, number>>>;
}

export interface RentPlace {
  name: string;
  land: string;
  isDistrict: boolean;
  level: number;
}

export type EstimatedBenefit =
  | 'grundsicherungsgeld'
  | 'grundsicherungImAlter'
  | 'wohngeld'
  | 'kinderzuschlag'
  | 'kindergeld'
  | 'unterhaltsvorschuss';

/** Benefits that can be had together. Routes exclude each other. */
export interface BenefitRoute {
  id: 'grundsicherung' | 'wohngeld';
  parts: (Calculation & { benefit: EstimatedBenefit })[];
  total: number;
}

export interface ShownPart extends Calculation {
  benefit: EstimatedBenefit;
  rounded: number;
  isNearLimit: boolean;
  freeAssets: number | undefined;
}

export interface ShownRoute {
  id: BenefitRoute['id'];
  parts: ShownPart[];
  /** Of the rounded parts, so that what is shown adds up. */
  total: number;
  /** The money would be too little to live on. */
  isDoubtful: boolean;
}

/** It has either routes, or the reasons why it gives no number. */
export interface Estimate {
  routes: ShownRoute[];
  reasons: string[];
  /** What this household has that could raise an amount, but is not worked out. */
  notCounted: string[];
  notes: string[];
}
