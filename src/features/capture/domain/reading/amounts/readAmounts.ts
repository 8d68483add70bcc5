import { MAX_AMOUNT } from '@/lib/money';

import { createFieldReading, type FieldReading } from '../fieldReading';
import type { ReceiptDocument } from '../firstDocument';
import type { AmountRole } from './amountRoles';
import { rankTotals, type TotalCandidate } from './crossCheck';
import { selectAmountsInKronor } from './currency';
import {
  isEqualWhenRounded,
  listValues,
  STANDARD_GROSS_PER_VAT,
  type PrintedAmount,
} from './printedAmount';
import { listReductions, type Reduction } from './reductions';
import { readRefund } from './refund';

/** The lead over every other reading that makes a value certain: about one agreeing figure. */
const MIN_CERTAIN_MARGIN = 2;

const NO_REDUCTION: Reduction = { rot: 0, other: 0, weight: 0, isPrinted: true };

export interface AmountReadings {
  amount: FieldReading<number>;
  rotAmount: FieldReading<number>;
  otherReductionAmount: FieldReading<number>;
}

/** A subtotal or a sum of the items is not a total: the rest of the paper may be cut off. */
function isStated({ sources, matchesVat }: TotalCandidate): boolean {
  return matchesVat || sources.some(({ role }) => role !== 'subtotal');
}

function hasCloseRival(
  [best, ...others]: readonly TotalCandidate[],
  getValue: (candidate: TotalCandidate) => number,
): boolean {
  const rival =
    best && others.find((other) => !isEqualWhenRounded(getValue(other), getValue(best)));
  return rival !== undefined && best !== undefined && best.score - rival.score < MIN_CERTAIN_MARGIN;
}

function isConfirmed({ sources, checkCount }: TotalCandidate): boolean {
  return sources.length + checkCount > 1;
}

/** VAT is at most a fifth of a total, so more than that suggests an overlooked reduction. */
function isBelowVatBase(best: TotalCandidate, amounts: readonly PrintedAmount[]): boolean {
  if (best.matchesVat || best.sources.some(({ role }) => role === 'payment')) return false;
  return listValues(amounts, 'vat').some((vat) => vat * STANDARD_GROSS_PER_VAT > best.total);
}

/** Returns true when `best` rests on weak figures, or leaves a figure that should agree unexplained. */
function isDoubtful(best: TotalCandidate, amounts: readonly PrintedAmount[]): boolean {
  const firmSources = best.sources.filter(({ role, isBare }) => role !== 'subtotal' && !isBare);
  const unexplained = amounts.filter((amount) => !amount.isBare && !best.sources.includes(amount));
  const hasUnexplained = (...roles: AmountRole[]): boolean =>
    listValues(unexplained, ...roles).length > 0;
  const hasOneRole = new Set(firmSources.map(({ role }) => role)).size < 2;
  return (
    best.sources.length === 0 ||
    best.hasDisputedOre ||
    isBelowVatBase(best, unexplained) ||
    hasUnexplained('payable', 'lateFee') ||
    listValues(unexplained, 'gross', 'total').some((total) => total > best.total) ||
    (hasOneRole && !best.matchesVat && hasUnexplained('vat')) ||
    (!isConfirmed(best) &&
      (firmSources.length === 0 || hasUnexplained('gross', 'total', 'payment', 'item')))
  );
}

function readReduction(
  kind: 'rot' | 'other',
  ranking: readonly TotalCandidate[],
  reductions: readonly Reduction[],
): FieldReading<number> {
  const [best] = ranking;
  const byWeight = [...reductions].sort((a, b) => b.weight - a.weight);
  const chosen = best?.reduction ?? byWeight[0] ?? NO_REDUCTION;
  const isClearlyPrinted = byWeight.some(
    (other) => other[kind] > 0 && other.weight > 0 && other.isPrinted,
  );
  const isUnsupported =
    chosen[kind] > 0
      ? !(best && chosen.isPrinted && isConfirmed(best))
      : isClearlyPrinted && chosen.weight <= 0;
  const isContradictedByVat =
    !best?.matchesVat &&
    ranking.some(({ matchesVat, reduction }) => matchesVat && reduction[kind] !== chosen[kind]);
  const isUncertain =
    isUnsupported ||
    isContradictedByVat ||
    hasCloseRival(ranking, ({ reduction }) => reduction[kind]);
  const plausibleValues = [...ranking.map(({ reduction }) => reduction), ...byWeight]
    .filter((reduction) => isUncertain || reduction.weight > 0)
    .map((reduction) => reduction[kind]);
  return createFieldReading(chosen[kind], isUncertain, plausibleValues);
}

/** Reads the total and the tax reductions together, since each is the check of the other. */
export function readAmounts(receipt: ReceiptDocument): AmountReadings {
  const { lines, hasEnclosure } = receipt;
  const { amounts, isForeign } = selectAmountsInKronor(receipt.amounts, lines);
  const reductions = listReductions(amounts, lines.map(({ folded }) => folded).join('\n'));
  const ranking = rankTotals(amounts, reductions).filter(
    (candidate) => isStated(candidate) && candidate.total <= MAX_AMOUNT,
  );
  const [best] = ranking;
  const refund = readRefund(lines, amounts, best?.sources ?? []);
  const sign = refund.isRefund ? -1 : 1;
  const amount = best ? sign * best.total : null;
  const isUncertain =
    isForeign ||
    hasEnclosure ||
    refund.isUncertain ||
    hasCloseRival(ranking, ({ total }) => total) ||
    (best !== undefined && isDoubtful(best, amounts));
  const plausibleTotals = [
    ...ranking.filter(({ score }) => score >= (best?.score ?? 0) / 2).map(({ total }) => total),
    ...listValues(amounts, 'payable', 'gross', 'total', 'payment'),
    ...(isUncertain || !best ? listValues(amounts, 'subtotal') : []),
  ];
  return {
    amount: createFieldReading(amount, isUncertain, [
      ...(amount !== null && refund.isUncertain ? [-amount] : []),
      ...plausibleTotals.map((total) => sign * total),
    ]),
    rotAmount: readReduction('rot', ranking, reductions),
    otherReductionAmount: readReduction('other', ranking, reductions),
  };
}
