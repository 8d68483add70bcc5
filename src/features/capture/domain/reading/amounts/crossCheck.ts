import { sumAmounts } from '@/lib/money';

import { calculateTotals, type CalculatedTotals } from './calculatedTotals';
import { isEqualWhenRounded, isVatOnNet, type PrintedAmount } from './printedAmount';
import { sumReductions, type Reduction } from './reductions';
import {
  findStatedAmounts,
  listStatements,
  sumStatementWeights,
  type Statement,
} from './statements';

const VAT_WEIGHT = 3;
const ITEM_SUM_WEIGHT = 2;
const TENDER_WEIGHT = 2;
/** The score margin over every other reading that makes a value certain: about one agreeing figure. */
const MIN_CERTAIN_MARGIN = 2;

export interface TotalCandidate {
  total: number;
  reduction: Reduction;
  score: number;
  /** The printed amounts that state this total. Empty when it is only net plus VAT. */
  sources: PrintedAmount[];
  /** The number of calculations that give this total. */
  checkCount: number;
  matchesVat: boolean;
  matchesItems: boolean;
  /** True when the figures agree on the kronor only, and rounding does not explain the öre. */
  hasDisputedOre: boolean;
}

/**
 * Chooses among totals that are less than a krona apart. A rounded total is what the buyer paid.
 * Otherwise the öre that most figures agree on win, and the strongest label breaks a tie.
 */
function resolveOre(
  approximateTotal: number,
  statements: Statement[],
  calculatedTotals: number[],
): Pick<TotalCandidate, 'total' | 'hasDisputedOre'> {
  const stated = statements.filter(({ source }) => !source.isBare);
  const rounded = stated.find(
    ({ source, total }) => source.role !== 'payment' && total % 100 === 0,
  );
  if (rounded) return { total: rounded.total, hasDisputedOre: false };
  const totals = [...stated.map(({ total }) => total), ...calculatedTotals];
  const countVotes = (total: number): number => totals.filter((other) => other === total).length;
  const total = [...totals].sort((a, b) => countVotes(b) - countVotes(a))[0] ?? approximateTotal;
  const isDisputed =
    statements.some((statement) => statement.total !== total) ||
    (totals.length > 1 && countVotes(total) === 1);
  return { total, hasDisputedOre: isDisputed && total % 100 !== 0 };
}

function scoreTotal(
  total: number,
  allStatements: Statement[],
  { vats, vatTotals, itemSums, tenders }: CalculatedTotals,
  reduction: Reduction,
): TotalCandidate {
  const isTotal = (value: number): boolean => isEqualWhenRounded(value, total);
  const statements = allStatements.filter((statement) => isTotal(statement.total));
  const matchesVat =
    vatTotals.some(isTotal) ||
    [total, ...statements.map((statement) => statement.total)].some((value) =>
      vats.some((vat) => isVatOnNet(vat, value - vat)),
    );
  const matchesItems = itemSums.some(isTotal);
  const checkWeights = [
    matchesVat ? VAT_WEIGHT : 0,
    matchesItems ? ITEM_SUM_WEIGHT : 0,
    tenders.some((paid) => isTotal(paid + sumReductions(reduction))) ? TENDER_WEIGHT : 0,
  ].filter((weight) => weight > 0);
  const calculatedTotals = [vatTotals.find(isTotal), itemSums.find(isTotal)].filter(
    (value) => value !== undefined,
  );
  return {
    ...resolveOre(total, statements, calculatedTotals),
    reduction,
    score: sumStatementWeights(statements) + sumAmounts(checkWeights) + reduction.weight,
    sources: statements.map(({ source }) => source),
    checkCount: checkWeights.length,
    matchesVat,
    matchesItems,
  };
}

/**
 * Scores each total under each reading of the reductions, best first. Under the right reading the
 * figures agree: total = payable + reduction = net + VAT = the payment = the sum of the items.
 */
export function rankTotals(
  amounts: readonly PrintedAmount[],
  reductions: readonly Reduction[],
): TotalCandidate[] {
  const stated = findStatedAmounts(amounts);
  const calculated = calculateTotals(amounts);
  const candidates = reductions.flatMap((reduction) => {
    const reductionSum = sumReductions(reduction);
    const statements = listStatements(stated, reductionSum);
    const totals = new Set([...statements.map(({ total }) => total), ...calculated.vatTotals]);
    return [...totals]
      .filter((total) => total > reductionSum)
      .map((total) => scoreTotal(total, statements, calculated, reduction));
  });
  return candidates.sort((a, b) => b.score - a.score || b.total - a.total);
}

/** Returns true when at least two figures or calculations give the total. */
export function isConfirmed({ sources, checkCount }: TotalCandidate): boolean {
  return sources.length + checkCount > 1;
}

/** Returns true when figures from both before and after the reduction agree on its size. */
export function isReductionConfirmed(candidate: TotalCandidate): boolean {
  const { total, sources, matchesVat, matchesItems } = candidate;
  const beforeCount = sources.filter(({ value }) => isEqualWhenRounded(value, total)).length;
  return (beforeCount > 0 || matchesVat || matchesItems) && beforeCount < sources.length;
}

/** Returns true when a candidate with another `getValue` scores nearly as high as the first. */
export function hasCloseRunnerUp(
  [best, ...others]: readonly TotalCandidate[],
  getValue: (candidate: TotalCandidate) => number,
): boolean {
  if (!best) return false;
  const runnerUp = others.find((other) => !isEqualWhenRounded(getValue(other), getValue(best)));
  return runnerUp !== undefined && best.score - runnerUp.score < MIN_CERTAIN_MARGIN;
}
