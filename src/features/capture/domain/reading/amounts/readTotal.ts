import { createFieldReading, type FieldReading } from '../fieldReading';
import { isReductionRole, type AmountRole } from './amountRoles';
import {
  hasCloseRunnerUp,
  isConfirmed,
  isReductionConfirmed,
  type TotalCandidate,
} from './crossCheck';
import { listValues, STANDARD_GROSS_PER_VAT, type PrintedAmount } from './printedAmount';
import { sumReductions } from './reductions';
import type { RefundReading } from './refund';

/** VAT is at most a fifth of a total, so more than that suggests an undetected reduction. */
function hasExcessVat(best: TotalCandidate, unexplained: readonly PrintedAmount[]): boolean {
  if (best.matchesVat || best.sources.some(({ role }) => role === 'payment')) return false;
  return listValues(unexplained, 'vat').some((vat) => vat * STANDARD_GROSS_PER_VAT > best.total);
}

/** Returns true when the document has a figure that should agree with `best` and does not. */
function isContradicted(best: TotalCandidate, amounts: readonly PrintedAmount[]): boolean {
  const unexplained = amounts.filter((amount) => !amount.isBare && !best.sources.includes(amount));
  const hasUnexplained = (...roles: AmountRole[]): boolean =>
    listValues(unexplained, ...roles).length > 0;
  const roleCount = new Set(listReliableSources(best).map(({ role }) => role)).size;
  const hasReduction = sumReductions(best.reduction) > 0;
  const hasUnusedReduction = !hasReduction && amounts.some(({ role }) => isReductionRole(role));
  return (
    best.hasDisputedOre ||
    hasExcessVat(best, unexplained) ||
    hasUnexplained('payable', 'lateFee') ||
    listValues(unexplained, 'gross', 'total').some((total) => total > best.total) ||
    (roleCount < 2 && !best.matchesVat && hasUnexplained('vat')) ||
    (hasReduction && !isReductionConfirmed(best) && hasUnexplained('vat', 'item')) ||
    (hasUnusedReduction && !best.matchesVat) ||
    (!isConfirmed(best) && hasUnexplained('gross', 'total', 'payment', 'item'))
  );
}

function listReliableSources({ sources }: TotalCandidate): PrintedAmount[] {
  return sources.filter(({ role, isBare }) => role !== 'subtotal' && !isBare);
}

/** Returns true when `best` is only calculated, or is a lone subtotal or bare number. */
function hasWeakSources(best: TotalCandidate): boolean {
  return (
    best.sources.length === 0 || (!isConfirmed(best) && listReliableSources(best).length === 0)
  );
}

/** Reads the signed total. `isAlwaysUncertain` marks it whatever the figures show. */
export function readTotal(
  ranking: readonly TotalCandidate[],
  amounts: readonly PrintedAmount[],
  refund: RefundReading,
  isAlwaysUncertain: boolean,
): FieldReading<number> {
  const [best] = ranking;
  const isUncertain =
    !best ||
    isAlwaysUncertain ||
    refund.isUncertain ||
    hasCloseRunnerUp(ranking, ({ total }) => total) ||
    hasWeakSources(best) ||
    isContradicted(best, amounts);
  const plausibleTotals = [
    ...(best && refund.isUncertain ? [-best.total] : []),
    ...ranking.filter(({ score }) => score >= (best?.score ?? 0) / 2).map(({ total }) => total),
    ...listValues(amounts, 'payable', 'gross', 'total', 'payment'),
    ...(isUncertain ? listValues(amounts, 'subtotal') : []),
  ];
  const sign = refund.isRefund ? -1 : 1;
  return createFieldReading(
    best ? sign * best.total : null,
    isUncertain,
    plausibleTotals.map((total) => sign * total),
  );
}
