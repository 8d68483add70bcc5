import type { Entry } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';
import { applySign } from '@/lib/money';

/** The fields of an entry that the calculation reads. */
export type TaxEntry = Pick<
  Entry,
  | 'id'
  | 'amount'
  | 'date'
  | 'datePrecision'
  | 'rotAmount'
  | 'otherReductionAmount'
  | 'excludedAmount'
  | 'deductionClass'
  | 'replacementCost'
  | 'conditionAtPurchase'
  | 'conditionAtSale'
  | 'isSuperseded'
  | 'refundOfEntryId'
>;

/** An entry with its linked refunds subtracted. Negative for a refund without a purchase. */
export interface Cost<Source extends TaxEntry = TaxEntry> {
  entry: Source;
  refunds: readonly Source[];
  /** The part of the amount that is for the home. */
  eligibleAmount: number;
  /** `eligibleAmount` less ROT and other reductions. */
  netAmount: number;
  /** True when the parts and refunds exceed the amount, or a refund's parts exceed its own. */
  needsFix: boolean;
}

export function isRefund(entry: Pick<TaxEntry, 'amount'>): boolean {
  return entry.amount !== null && entry.amount < 0;
}

function createCost<Source extends TaxEntry>(
  entry: Source,
  refunds: readonly Source[],
): Cost<Source> {
  // Both are relative to the entry's own sign, so a negative value has crossed zero.
  let eligibleMagnitude = Math.abs(entry.amount ?? 0) - entry.excludedAmount;
  let netMagnitude = eligibleMagnitude - entry.rotAmount - entry.otherReductionAmount;
  let hasInvalidRefund = false;
  for (const refund of refunds) {
    const refundCost = createCost(refund, []);
    eligibleMagnitude += refundCost.eligibleAmount;
    netMagnitude += refundCost.netAmount;
    hasInvalidRefund ||= refundCost.needsFix;
  }
  const hasCrossedZero = entry.amount !== null && Math.min(eligibleMagnitude, netMagnitude) < 0;
  return {
    entry,
    refunds,
    eligibleAmount: applySign(Math.max(0, eligibleMagnitude), entry.amount ?? 0),
    netAmount: eligibleMagnitude > 0 ? applySign(Math.max(0, netMagnitude), entry.amount ?? 0) : 0,
    needsFix: hasCrossedZero || hasInvalidRefund,
  };
}

/** A refund whose purchase is missing, or is itself a refund, is a cost of its own. */
export function listCosts<Source extends TaxEntry>(entries: readonly Source[]): Cost<Source>[] {
  const refundsByPurchaseId = groupBy(entries.filter(isRefund), (entry) => entry.refundOfEntryId);
  const costs: Cost<Source>[] = [];
  for (const entry of entries) {
    if (isRefund(entry)) continue;
    costs.push(createCost(entry, refundsByPurchaseId.get(entry.id) ?? []));
    refundsByPurchaseId.delete(entry.id);
  }
  const unlinkedRefunds = [...refundsByPurchaseId.values()].flat();
  return costs.concat(unlinkedRefunds.map((refund) => createCost(refund, [])));
}
