/** Every amount is an integer number of öre. */
export const ORE_PER_KRONA = 100;

/** One billion kronor. Keeps the sum of any ledger a safe integer. */
export const MAX_AMOUNT = 100_000_000_000;

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
const WEIGHT_SCALE = 1_000_000;

/** Formats öre without a unit, as `12 500` or `249,50`. */
export function formatAmount(amount: number): string {
  const magnitude = Math.abs(amount);
  const kronor = String(Math.trunc(magnitude / ORE_PER_KRONA));
  const ore = magnitude % ORE_PER_KRONA;
  const sign = amount < 0 ? MINUS_SIGN : '';
  const decimals = ore === 0 ? '' : `,${String(ore).padStart(2, '0')}`;
  return sign + kronor.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE) + decimals;
}

/** Formats öre as `12 500 kr`, in every locale. */
export function formatMoney(amount: number): string {
  return `${formatAmount(amount)}${NO_BREAK_SPACE}kr`;
}

/** Combines digit strings into öre without a float. `oreDigits` has at most two digits. */
export function combineAmountDigits(kronorDigits: string, oreDigits = ''): number {
  return Number(kronorDigits + oreDigits.padEnd(2, '0'));
}

/**
 * Parses an unsigned amount as typed in a form, with a comma or a point before the öre.
 * Returns null for any other text, including the ambiguous `12.500`, and above `MAX_AMOUNT`.
 */
export function parseAmountInput(text: string): number | null {
  const match = /^(?=[.,]?\d)(\d*)(?:[.,](\d{0,2}))?(?:kr|:-)?$/i.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const amount = combineAmountDigits(match[1] ?? '', match[2]);
  return amount <= MAX_AMOUNT ? amount : null;
}

/** Rounds öre to a multiple of 100, half away from zero. */
export function roundToKronor(amount: number): number {
  const magnitude = Math.round(Math.abs(amount) / ORE_PER_KRONA) * ORE_PER_KRONA;
  return applySign(magnitude, amount);
}

/** Gives `magnitude` the sign of `reference`. Never returns negative zero. */
export function applySign(magnitude: number, reference: number): number {
  return reference < 0 ? 0 - magnitude : magnitude;
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/**
 * Splits the integer `total` in proportion to non-negative `weights` by largest remainder, so
 * the parts sum to `total`. Ties go to the lower index. All-zero weights split equally.
 */
export function splitAmount(total: number, weights: readonly number[]): number[] {
  const hasWeight = weights.some((weight) => Math.round(weight * WEIGHT_SCALE) > 0);
  const scaledWeights = weights.map((weight) =>
    hasWeight ? BigInt(Math.round(weight * WEIGHT_SCALE)) : 1n,
  );
  const weightSum = scaledWeights.reduce((sum, weight) => sum + weight, 0n);
  const parts = scaledWeights.map((weight) => {
    const product = BigInt(Math.abs(total)) * weight;
    return { amount: Number(product / weightSum), remainder: product % weightSum };
  });
  const unassigned = Math.abs(total) - sumAmounts(parts.map((part) => part.amount));
  const partsByRemainder = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of partsByRemainder.slice(0, unassigned)) part.amount += 1;
  return parts.map((part) => applySign(part.amount, total));
}
