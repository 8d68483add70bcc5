import type { Owner } from '@/ledger/records';
import { ORE_PER_KRONA, roundToKronor, splitAmount } from '@/lib/money';

import type { TaxConstants } from './taxConstants';

export interface OwnerTax {
  owner: Owner;
  /** The owner's share of the home's gain. Negative for a loss. */
  gain: number;
  /** `gain` plus the owner's earlier deferral. */
  totalGain: number;
  tax: number;
  deductibleLoss: number;
}

/** Percentages are applied with four decimals. */
const PERCENTAGE_SCALE = 10_000;

/** Returns `amount × percentage / 100 × numerator / denominator`, rounded down to whole öre. */
function applyRate(amount: number, percentage: number, numerator = 1, denominator = 1): number {
  const multiplier = BigInt(Math.round(percentage * PERCENTAGE_SCALE) * numerator);
  return Number((BigInt(amount) * multiplier) / BigInt(100 * PERCENTAGE_SCALE * denominator));
}

function calculateTax(gain: number, constants: TaxConstants): number {
  const { taxRatePct, taxableNumerator, taxableDenominator } = constants;
  const tax = applyRate(Math.max(0, gain), taxRatePct, taxableNumerator, taxableDenominator);
  return tax - (tax % ORE_PER_KRONA);
}

/** Splits `amount` in whole kronor, in the order of `owners`. Shares need not total exactly 100. */
export function splitByShare(amount: number, owners: readonly Owner[]): number[] {
  const shares = owners.map((owner) => owner.sharePct);
  return splitAmount(roundToKronor(amount) / ORE_PER_KRONA, shares).map(
    (kronor) => kronor * ORE_PER_KRONA,
  );
}

export function calculateOwnerTaxes(
  homeGain: number,
  owners: readonly Owner[],
  constants: TaxConstants,
): OwnerTax[] {
  const gains = splitByShare(homeGain, owners);
  return owners.map((owner, index) => {
    const gain = gains[index] ?? 0;
    const totalGain = gain + owner.deferredGain;
    return {
      owner,
      gain,
      totalGain,
      tax: calculateTax(totalGain, constants),
      deductibleLoss: applyRate(Math.max(0, -totalGain), constants.deductibleLossPct),
    };
  });
}
