import { MAX_AMOUNT } from '@/lib/money';

import { createFieldReading, type FieldReading } from '../fieldReading';
import type { ReceiptDocument } from '../firstDocument';

import { isTotalRole } from './amountRoles';
import { rankTotals, type TotalCandidate } from './crossCheck';
import { selectAmountsInKronor } from './currency';
import { isEqualWhenRounded, listValues, type PrintedAmount } from './printedAmount';
import { listReductions, type Reduction } from './reductions';
import { readRefund } from './refund';

/** The lead over every other reading that makes a value certain: about one agreeing figure. */
const MIN_CERTAIN_MARGIN = 2;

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

function isDoubtful(best: TotalCandidate, amounts: readonly PrintedAmount[]): boolean {
  const sources = best.sources.filter(({ role, isBare }) => role !== 'subtotal' && !isBare);
  const isConfirmed = best.sources.length + best.checkCount > 1;
  const unexplained = amounts.filter(
    (amount) => amount.value > 0 && !best.sources.includes(amount),
  );
  const hasOtherPayable = unexplained.some(({ role, isBare }) => role === 'payable' && !isBare);
  const hasOtherTotal = unexplained.some(({ role }) => isTotalRole(role) || role === 'payment');
  const contradictsVat = !best.matchesVat && unexplained.some(({ role }) => role === 'vat');
  const hasLateFee = unexplained.some(({ role }) => role === 'lateFee');
  const hasOtherOre =
    new Set(sources.map(({ value }) => value % 100).filter((ore) => ore > 0)).size > 1;
  if (hasOtherPayable || hasLateFee || hasOtherOre || best.sources.length === 0) return true;
  if (contradictsVat && new Set(sources.map(({ role }) => role)).size < 2) return true;
  return !isConfirmed && (sources.length === 0 || hasOtherTotal);
}

function readReduction(
  kind: 'rot' | 'other',
  ranking: readonly TotalCandidate[],
  reductions: readonly Reduction[],
): FieldReading<number> {
  const [best] = ranking;
  const byWeight = [...reductions].sort((a, b) => b.weight - a.weight);
  const chosen = best?.reduction ?? byWeight[0];
  const value = chosen?.[kind] ?? 0;
  const isPrintedButUnused =
    value === 0 &&
    byWeight.some((other) => other[kind] > 0 && other.weight > 0 && (chosen?.weight ?? 0) <= 0);
  const isUnconfirmed =
    value > 0 && (!best || !chosen?.isPrinted || best.sources.length + best.checkCount < 2);
  const isUncertain =
    isPrintedButUnused ||
    isUnconfirmed ||
    hasCloseRival(ranking, ({ reduction }) => reduction[kind]);
  const values = [...ranking.map(({ reduction }) => reduction), ...byWeight].map(
    (reduction) => reduction[kind],
  );
  return createFieldReading(
    value,
    isUncertain,
    values.filter((other) => other > 0 || isUncertain),
  );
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
