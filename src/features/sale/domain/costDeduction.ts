import { applySign, ORE_PER_KRONA, roundToKronor } from '@/lib/money';

import type { Cost, TaxEntry } from './costs';
import {
  type DeductionRules,
  type Exclusion,
  findCostExclusion,
  findRepairExclusion,
  getConditionChange,
  type RepairExclusion,
} from './exclusions';
import { MAX_CONDITION } from './taxConstants';

export interface Deductions {
  improvementDeduction: number;
  repairDeduction: number;
}

/** What one cost deducts, in whole kronor, or why it does not. */
export interface CostDeduction<Source extends TaxEntry = TaxEntry> extends Deductions {
  cost: Cost<Source>;
  /** Why the whole cost is left out. */
  exclusion: Exclusion | null;
  /** Why the repair part is left out of an improvement that otherwise counts. */
  repairExclusion: RepairExclusion | null;
  /** The repair part before wear, in öre. */
  repairAmount: number;
  /** What the cost contributes to its year's threshold, in öre. */
  qualifyingAmount: number;
}

/** The magnitudes of a cost's two parts. The deductions are exact before their one rounding. */
interface CostParts extends Deductions {
  repairAmount: number;
}

export function sumDeductions({ improvementDeduction, repairDeduction }: Deductions): number {
  return improvementDeduction + repairDeduction;
}

/**
 * True for a deducted repair that counts in full only because its conditions are not given. An
 * unlinked refund is not one, since counting it in full cannot overstate the deduction.
 */
export function isUnassessed(row: CostDeduction): boolean {
  return row.repairDeduction > 0 && getConditionChange(row.cost.entry) === null;
}

/** True when the entry lacks a field that its deduction depends on, or has amounts to fix. */
export function isIncomplete({ cost, exclusion }: CostDeduction): boolean {
  return (
    cost.needsFix || exclusion === 'noAmount' || exclusion === 'noDate' || exclusion === 'noClass'
  );
}

/** Returns a row that deducts nothing. */
export function excludeCost<Source extends TaxEntry>(
  cost: Cost<Source>,
  exclusion: Exclusion,
): CostDeduction<Source> {
  return {
    cost,
    exclusion,
    repairExclusion: null,
    repairAmount: 0,
    qualifyingAmount: 0,
    improvementDeduction: 0,
    repairDeduction: 0,
  };
}

function divideRoundingHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

function divideRoundingUp(dividend: bigint, divisor: bigint): number {
  return Number((dividend + divisor - 1n) / divisor);
}

/** Returns the repair part's fraction of a cost as a numerator and a denominator, within 0–1. */
function getRepairRatio({ entry, eligibleAmount }: Cost): [number, number] {
  if (entry.deductionClass === 'repair') return [1, 1];
  if (!entry.replacementCost || eligibleAmount <= 0) return [0, 1];
  return [Math.min(entry.replacementCost, eligibleAmount), eligibleAmount];
}

function splitCost(cost: Cost): CostParts {
  const magnitude = Math.abs(cost.netAmount);
  const roundedMagnitude = roundToKronor(magnitude);
  const [numerator, denominator] = getRepairRatio(cost);
  if (numerator === 0) {
    return { repairAmount: 0, improvementDeduction: roundedMagnitude, repairDeduction: 0 };
  }
  const conditionChange = Math.max(0, getConditionChange(cost.entry) ?? MAX_CONDITION);
  // Only a cost with both parts multiplies two amounts, and needs the slower BigInt.
  if (numerator === denominator) {
    const kronor = Math.ceil((magnitude * conditionChange) / (MAX_CONDITION * ORE_PER_KRONA));
    const repairDeduction = Math.min(kronor * ORE_PER_KRONA, roundedMagnitude);
    return { repairAmount: magnitude, improvementDeduction: 0, repairDeduction };
  }
  // Dividing either product by `kronaDivisor` gives that part in kronor.
  const repairProduct = BigInt(magnitude) * BigInt(numerator);
  const improvementProduct = BigInt(magnitude) * BigInt(denominator - numerator);
  const kronaDivisor = BigInt(denominator * ORE_PER_KRONA);
  const improvementKronor = divideRoundingHalfUp(improvementProduct, kronaDivisor);
  const repairKronor = divideRoundingUp(
    repairProduct * BigInt(conditionChange),
    kronaDivisor * BigInt(MAX_CONDITION),
  );
  const improvementDeduction = improvementKronor * ORE_PER_KRONA;
  return {
    repairAmount: divideRoundingHalfUp(repairProduct, BigInt(denominator)),
    improvementDeduction,
    repairDeduction: Math.min(
      repairKronor * ORE_PER_KRONA,
      roundedMagnitude - improvementDeduction,
    ),
  };
}

/**
 * Returns what `cost` deducts if its year reaches the threshold. A negative cost mirrors a
 * positive one, so a purchase and an equal unlinked refund cancel out.
 */
export function calculateCostDeduction<Source extends TaxEntry>(
  cost: Cost<Source>,
  rules: DeductionRules,
): CostDeduction<Source> {
  const exclusion = findCostExclusion(cost, rules);
  if (exclusion !== null) return excludeCost(cost, exclusion);
  const [numerator, denominator] = getRepairRatio(cost);
  const repairExclusion = numerator > 0 ? findRepairExclusion(cost.entry, rules) : null;
  if (repairExclusion !== null && numerator === denominator) {
    return excludeCost(cost, repairExclusion);
  }
  const { netAmount } = cost;
  const parts = splitCost(cost);
  const repairAmount = applySign(parts.repairAmount, netAmount);
  return {
    cost,
    exclusion: null,
    repairExclusion,
    repairAmount,
    qualifyingAmount: repairExclusion === null ? netAmount : netAmount - repairAmount,
    improvementDeduction: applySign(parts.improvementDeduction, netAmount),
    repairDeduction: repairExclusion === null ? applySign(parts.repairDeduction, netAmount) : 0,
  };
}
