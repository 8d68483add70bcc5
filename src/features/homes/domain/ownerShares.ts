import { splitAmount, sumAmounts } from '@/lib/money';

/** Shares are compared in hundredths of a percent, to avoid floating-point error. */
const UNITS_PER_PERCENT = 100;
const TOLERANCE_UNITS = 10;

/** Parses `50`, `33,3` or `33.33 %`. Returns null unless the text is a percentage from 0 to 100. */
export function parseSharePct(text: string): number | null {
  const match = /^(\d{1,3})(?:[.,](\d{0,2}))?%?$/.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const sharePct = Number(`${match[1]}.${match[2] || 0}`);
  return sharePct <= 100 ? sharePct : null;
}

function convertToUnits(sharePct: number): number {
  return Math.round(sharePct * UNITS_PER_PERCENT);
}

function sumShareUnits(sharePcts: readonly number[]): number {
  return sumAmounts(sharePcts.map(convertToUnits));
}

export function sumSharePcts(sharePcts: readonly number[]): number {
  return sumShareUnits(sharePcts) / UNITS_PER_PERCENT;
}

/** True when the shares total 100% ±0.1. */
export function isShareTotalValid(sharePcts: readonly number[]): boolean {
  return Math.abs(sumShareUnits(sharePcts) - 100 * UNITS_PER_PERCENT) <= TOLERANCE_UNITS;
}

/** Returns shares that total exactly 100%, such as 33.34, 33.33 and 33.33. */
export function createEqualSharePcts(ownerCount: number): number[] {
  const weights = Array.from({ length: ownerCount }, () => 1);
  return splitAmount(100 * UNITS_PER_PERCENT, weights).map((units) => units / UNITS_PER_PERCENT);
}

/** True for shares that differ only by rounding, such as 33.34, 33.33 and 33.33. */
export function areSharesEqual(sharePcts: readonly number[]): boolean {
  const units = sharePcts.map(convertToUnits);
  return Math.max(...units) - Math.min(...units) <= TOLERANCE_UNITS;
}
