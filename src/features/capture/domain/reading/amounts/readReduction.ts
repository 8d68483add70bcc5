import { createFieldReading, type FieldReading } from '../fieldReading';
import { hasCloseRunnerUp, isReductionConfirmed, type TotalCandidate } from './crossCheck';
import { sumReductions, type Reduction } from './reductions';

type ReductionKind = 'rot' | 'other';

const NO_REDUCTION: Reduction = { rot: 0, other: 0, weight: 0, isPrinted: true };

/** Returns true when the buyer was charged the whole total and the VAT is on that total. */
function isChargedInFull(best: TotalCandidate | undefined): boolean {
  const isCharged = best?.sources.some(({ role }) => role === 'payable' || role === 'payment');
  return isCharged === true && best?.matchesVat === true;
}

/** Returns true when another reading of the reduction fits the VAT and the best one does not. */
function isContradictedByVat(kind: ReductionKind, ranking: readonly TotalCandidate[]): boolean {
  const [best] = ranking;
  if (!best || best.matchesVat) return false;
  return ranking.some(
    ({ matchesVat, reduction }) => matchesVat && reduction[kind] !== best.reduction[kind],
  );
}

/** Reads one kind of reduction. `isMentioned` is true when the document's text names a reduction. */
export function readReduction(
  kind: ReductionKind,
  ranking: readonly TotalCandidate[],
  reductions: readonly Reduction[],
  isMentioned: boolean,
): FieldReading<number> {
  const [best] = ranking;
  const byWeight = [...reductions].sort((a, b) => b.weight - a.weight);
  const chosen = best?.reduction ?? byWeight[0] ?? NO_REDUCTION;
  const isUnconfirmed =
    chosen[kind] > 0 && !(best && chosen.isPrinted && isReductionConfirmed(best));
  const isPrintedButUnused =
    chosen[kind] === 0 &&
    chosen.weight <= 0 &&
    byWeight.some((other) => other[kind] > 0 && other.weight > 0 && other.isPrinted);
  const mayBeUnreadable = isMentioned && sumReductions(chosen) === 0 && !isChargedInFull(best);
  const isUncertain =
    isUnconfirmed ||
    isPrintedButUnused ||
    mayBeUnreadable ||
    isContradictedByVat(kind, ranking) ||
    hasCloseRunnerUp(ranking, ({ reduction }) => reduction[kind]);
  const plausibleValues = [...ranking.map(({ reduction }) => reduction), ...byWeight]
    .filter((reduction) => isUncertain || reduction.weight > 0)
    .map((reduction) => reduction[kind]);
  return createFieldReading(chosen[kind], isUncertain, plausibleValues);
}
