import type { Home, TaxOverrides } from '@/ledger/records';

export type TaxConstants = Record<keyof TaxOverrides, number>;

export type TaxedHome = Pick<Home, 'type' | 'isUnqualifiedAssociation'>;

/** Conditions run from 0 (very poor) to this value (new). */
export const MAX_CONDITION = 5;

const DEFAULT_TAX_CONSTANTS: TaxConstants = {
  yearThreshold: 500_000,
  repairWindowYears: 5,
  taxableNumerator: 22,
  taxableDenominator: 30,
  taxRatePct: 30,
  deductibleLossPct: 50,
};

const UNQUALIFIED_ASSOCIATION_NUMERATOR = 25;

/** Costs from before this year are not deductible. */
export function getFirstDeductibleYear(home: Pick<Home, 'type'>): number {
  return home.type === 'flat' ? 1974 : 1952;
}

export function getDefaultTaxConstants(home: TaxedHome): TaxConstants {
  if (home.type !== 'flat' || !home.isUnqualifiedAssociation) return DEFAULT_TAX_CONSTANTS;
  return { ...DEFAULT_TAX_CONSTANTS, taxableNumerator: UNQUALIFIED_ASSOCIATION_NUMERATOR };
}

export function resolveTaxConstants(home: TaxedHome, overrides: TaxOverrides): TaxConstants {
  const definedOverrides = Object.entries(overrides).filter(([, value]) => value !== null);
  return { ...getDefaultTaxConstants(home), ...Object.fromEntries(definedOverrides) };
}

/** Stores a value that equals its default as null, so that it follows a change in the law. */
export function createTaxOverrides(home: TaxedHome, constants: TaxConstants): TaxOverrides {
  const defaults = getDefaultTaxConstants(home);
  const overrides: TaxOverrides = { ...constants };
  for (const name of Object.keys(constants) as (keyof TaxConstants)[]) {
    if (constants[name] === defaults[name]) overrides[name] = null;
  }
  return overrides;
}

export function hasTaxOverrides(overrides: TaxOverrides): boolean {
  return Object.values(overrides).some((value) => value !== null);
}

/** Returns the deductible percentage of a repair that changed the condition by `conditionChange`. */
export function getConditionPercentage(conditionChange: number): number {
  return (100 * Math.max(0, conditionChange)) / MAX_CONDITION;
}
