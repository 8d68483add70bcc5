import { sumAmounts } from '@/lib/money';

import { isReductionRole, type AmountRole } from './amountRoles';
import {
  isEqualWhenRounded,
  isVatOnNet,
  listValues,
  STANDARD_GROSS_PER_VAT,
  sumParts,
  type PrintedAmount,
} from './printedAmount';
import type { Reduction } from './reductions';

const MAX_STATEMENT_COUNT = 40;
const WEIGHT_BY_ROLE: Partial<Record<AmountRole, number>> = {
  payable: 4,
  gross: 3.75,
  total: 3,
  payment: 2,
  subtotal: 0.5,
};
const BARE_FACTOR = 0.4;
const REPEAT_FACTOR = 0.3;
const VAT_WEIGHT = 3;
const ITEM_SUM_WEIGHT = 2;
const TENDER_WEIGHT = 2;

/** A printed amount read as a claim about the total. */
interface Statement {
  source: PrintedAmount;
  total: number;
  weight: number;
}

export interface TotalCandidate {
  total: number;
  reduction: Reduction;
  score: number;
  /** The printed amounts that state this total. Empty when it is only net plus VAT. */
  sources: PrintedAmount[];
  /** The number of calculations that give this total. */
  checkCount: number;
  matchesVat: boolean;
  /** True when the figures agree on the kronor only, and rounding does not explain the öre. */
  hasDisputedOre: boolean;
}

/** The figures that a total can be calculated from. */
interface Figures {
  statedAmounts: PrintedAmount[];
  vats: number[];
  vatTotals: number[];
  itemSums: number[];
  tenders: number[];
  lateFees: number;
  firstReductionLineIndex: number;
}

function withSum(values: number[]): number[] {
  return values.length > 1 ? [...values, sumParts(values)] : values;
}

function listVatTotals(amounts: readonly PrintedAmount[], vats: number[]): number[] {
  const nets = withSum(listValues(amounts, 'net'));
  const sums = nets.flatMap((net) =>
    vats
      .filter((vat) => isVatOnNet(vat, net) || (vat < net / 4 && vat > net / 17 && nets.length < 3))
      .map((vat) => net + vat),
  );
  const rateGrosses = listValues(amounts, 'rateGross');
  // The total's label may be unreadable while its figure is not.
  const unlabelled = listValues(amounts, 'item').filter((value) =>
    vats.includes(Math.round(value / STANDARD_GROSS_PER_VAT)),
  );
  return [...(rateGrosses.length > 0 ? [sumParts(rateGrosses)] : []), ...sums, ...unlabelled];
}

/** Sums the rows above the first total, with and without their discounts. */
function listItemSums(amounts: readonly PrintedAmount[]): number[] {
  const endIndex = amounts.findIndex(({ role }) => role in WEIGHT_BY_ROLE || role === 'net');
  const rows = amounts.slice(0, Math.max(0, endIndex));
  const sumRole = (role: AmountRole): number =>
    sumAmounts(
      rows
        .filter((row) => row.role === role)
        .map(({ value, isNegative }) => (isNegative || role === 'discount' ? -value : value)),
    );
  const nets = listValues(amounts, 'net');
  return [sumRole('item'), sumRole('item') + sumRole('discount')]
    .map(Math.abs)
    .filter((sum) => !nets.includes(sum));
}

/** What was handed over less the change, and what was paid earlier plus what is left. */
function listTenders(amounts: readonly PrintedAmount[]): number[] {
  const payments = listValues(amounts, 'payment');
  const cash = listValues(amounts, 'cash');
  const change = sumAmounts(listValues(amounts, 'change'));
  const isSplit = payments.length > 1 || cash.length > 0;
  return isSplit ? [sumAmounts([...payments, ...cash]) - change] : [];
}

function collectFigures(amounts: readonly PrintedAmount[]): Figures {
  const stated = amounts.filter(({ role, value }) => role in WEIGHT_BY_ROLE && value > 0);
  const getRoleWeight = ({ role }: PrintedAmount): number => WEIGHT_BY_ROLE[role] ?? 0;
  const vats = withSum(listValues(amounts, 'vat'));
  return {
    statedAmounts: stated
      .sort((a, b) => getRoleWeight(b) - getRoleWeight(a))
      .slice(0, MAX_STATEMENT_COUNT),
    vats,
    vatTotals: listVatTotals(amounts, vats),
    itemSums: listItemSums(amounts),
    tenders: listTenders(amounts),
    lateFees: sumAmounts(listValues(amounts, 'lateFee')),
    firstReductionLineIndex:
      amounts.find(({ role }) => isReductionRole(role))?.lineIndex ?? Infinity,
  };
}

function listStatements(source: PrintedAmount, figures: Figures, reduction: number): Statement[] {
  const { role, value, lineIndex } = source;
  const weight = (WEIGHT_BY_ROLE[role] ?? 0) * (source.isBare ? BARE_FACTOR : 1);
  const state = (total: number, factor = 1): Statement => ({
    source,
    total,
    weight: weight * factor,
  });
  if (role === 'payable') {
    const earlierPayments = figures.statedAmounts.filter(
      (other) => other.role === 'payment' && other.lineIndex < lineIndex && other.value !== value,
    );
    const paid = sumAmounts(listValues(earlierPayments, 'payment'));
    const total = value + reduction;
    return [
      ...(figures.lateFees > 0
        ? [state(total - figures.lateFees), state(total, 0.9)]
        : [state(total)]),
      ...(paid > 0 ? [state(total + paid, 0.9)] : []),
    ];
  }
  if (role === 'payment') return [state(value + reduction)];
  if (reduction === 0) return [state(value)];
  // A total that is printed below the reduction may be after it, whatever its label says.
  const isBelowReduction =
    lineIndex > figures.firstReductionLineIndex && !/fore|innan|before/.test(source.label);
  return isBelowReduction
    ? [state(value + reduction), state(value, 0.8)]
    : [state(value), state(value + reduction, 0.3)];
}

function sumStatementWeights(statements: Statement[]): number {
  const countByRole = new Map<AmountRole, number>();
  return sumAmounts(
    statements.map(({ source, weight }) => {
      const count = countByRole.get(source.role) ?? 0;
      countByRole.set(source.role, count + 1);
      return weight * ([1, REPEAT_FACTOR][count] ?? 0);
    }),
  );
}

/**
 * Chooses among totals that are less than a krona apart. A rounded total is what the buyer paid.
 * Otherwise the öre that most figures agree on win, and the strongest label settles a tie.
 */
function selectExactTotal(statements: Statement[], calculatedTotals: number[]): number | undefined {
  const stated = statements.filter(({ source }) => !source.isBare);
  const rounded = stated.find(({ source, total }) => source.role !== 'payment' && total % 100 === 0);
  const totals = [...stated.map(({ total }) => total), ...calculatedTotals];
  const countVotes = (total: number): number => totals.filter((other) => other === total).length;
  const [mostAgreed] = [...totals].sort((a, b) => countVotes(b) - countVotes(a));
  return rounded?.total ?? mostAgreed;
}

function scoreTotal(
  total: number,
  allStatements: Statement[],
  figures: Figures,
  reduction: Reduction,
): TotalCandidate {
  const isTotal = (value: number): boolean => isEqualWhenRounded(value, total);
  const statements = allStatements.filter((statement) => isTotal(statement.total));
  const matchesVat =
    figures.vatTotals.some(isTotal) ||
    [total, ...statements.map((statement) => statement.total)].some((value) =>
      figures.vats.some((vat) => isVatOnNet(vat, value - vat)),
    );
  const checkWeights = [
    matchesVat ? VAT_WEIGHT : 0,
    figures.itemSums.some(isTotal) ? ITEM_SUM_WEIGHT : 0,
    figures.tenders.some((paid) => isTotal(paid + reduction.rot + reduction.other))
      ? TENDER_WEIGHT
      : 0,
  ].filter((weight) => weight > 0);
  const calculatedTotals = [figures.vatTotals, figures.itemSums].flatMap(
    (totals) => totals.find(isTotal) ?? [],
  );
  const exactTotal = selectExactTotal(statements, calculatedTotals) ?? total;
  return {
    total: exactTotal,
    hasDisputedOre:
      exactTotal % 100 !== 0 && statements.some((statement) => statement.total !== exactTotal),
    reduction,
    score: sumStatementWeights(statements) + sumAmounts(checkWeights) + reduction.weight,
    sources: statements.map(({ source }) => source),
    checkCount: checkWeights.length,
    matchesVat,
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
  const figures = collectFigures(amounts);
  const candidates = reductions.flatMap((reduction) => {
    const reductionSum = reduction.rot + reduction.other;
    const statements = figures.statedAmounts.flatMap((source) =>
      listStatements(source, figures, reductionSum),
    );
    const totals = new Set([...statements.map(({ total }) => total), ...figures.vatTotals]);
    return [...totals]
      .filter((total) => total > reductionSum)
      .map((total) => scoreTotal(total, statements, figures, reduction));
  });
  return candidates.sort((a, b) => b.score - a.score || b.total - a.total);
}
