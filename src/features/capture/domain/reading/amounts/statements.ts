import { sumAmounts } from '@/lib/money';

import { isReductionRole, type AmountRole } from './amountRoles';
import { listValues, type PrintedAmount } from './printedAmount';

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

/** A printed amount read as a claim about the total. */
export interface Statement {
  source: PrintedAmount;
  total: number;
  weight: number;
}

/** The amounts that may state the total, and what decides how each is read. */
export interface StatedAmounts {
  /** The strongest role first. */
  sources: PrintedAmount[];
  lateFees: number;
  firstReductionLineIndex: number;
}

function getRoleWeight({ role }: PrintedAmount): number {
  return WEIGHT_BY_ROLE[role] ?? 0;
}

export function findStatedAmounts(amounts: readonly PrintedAmount[]): StatedAmounts {
  return {
    sources: amounts
      .filter((amount) => getRoleWeight(amount) > 0 && amount.value > 0)
      .sort((a, b) => getRoleWeight(b) - getRoleWeight(a))
      .slice(0, MAX_STATEMENT_COUNT),
    lateFees: sumAmounts(listValues(amounts, 'lateFee')),
    firstReductionLineIndex:
      amounts.find(({ role }) => isReductionRole(role))?.lineIndex ?? Infinity,
  };
}

/** Returns the totals that `source` may stand for, each with its share of the role's weight. */
function listReadings(
  { role, value, label, lineIndex }: PrintedAmount,
  { sources, lateFees, firstReductionLineIndex }: StatedAmounts,
  reduction: number,
): { total: number; share: number }[] {
  const total = value + reduction;
  if (role === 'payable') {
    const earlierAmounts = sources.filter(
      (other) => other.lineIndex < lineIndex && other.value !== value,
    );
    const paid = sumAmounts(listValues(earlierAmounts, 'payment'));
    const readings = [{ total: total - lateFees, share: 1 }];
    if (lateFees > 0) readings.push({ total, share: 0.9 });
    if (paid > 0) readings.push({ total: total + paid, share: 0.9 });
    return readings;
  }
  if (role === 'payment' || reduction === 0) return [{ total, share: 1 }];
  // A total that is printed below the reduction may be after it, whatever its label says.
  const isBelowReduction = lineIndex > firstReductionLineIndex && !/fore|innan|before/.test(label);
  return isBelowReduction
    ? [
        { total, share: 1 },
        { total: value, share: 0.8 },
      ]
    : [
        { total: value, share: 1 },
        { total, share: 0.3 },
      ];
}

/** Lists what the printed amounts claim the total to be, if the reductions sum to `reduction`. */
export function listStatements(stated: StatedAmounts, reduction: number): Statement[] {
  return stated.sources.flatMap((source) => {
    const weight = getRoleWeight(source) * (source.isBare ? BARE_FACTOR : 1);
    return listReadings(source, stated, reduction).map(({ total, share }) => ({
      source,
      total,
      weight: weight * share,
    }));
  });
}

/** A role's second statement adds little, and further ones nothing: they are often copies. */
export function sumStatementWeights(statements: Statement[]): number {
  const countByRole = new Map<AmountRole, number>();
  return sumAmounts(
    statements.map(({ source, weight }) => {
      const count = countByRole.get(source.role) ?? 0;
      countByRole.set(source.role, count + 1);
      return weight * ([1, REPEAT_FACTOR][count] ?? 0);
    }),
  );
}
