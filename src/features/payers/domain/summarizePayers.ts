import { type AmountFields, getPaidAmount } from '@/features/entries/domain/entryAmounts';
import type { Entry, Owner } from '@/ledger/records';
import { getYear } from '@/lib/calendarDate';
import { groupBy } from '@/lib/groupBy';
import { splitAmount, sumAmounts } from '@/lib/money';

import { allocatePayments } from './allocatePayments';
import { listSettlements, type Settlement } from './listSettlements';

export type PayerEntry = AmountFields & Pick<Entry, 'date' | 'payments'>;

export interface OwnerTotal extends Owner {
  paidAmount: number;
  /** The owner's part of what all owners paid. Null when that sum is not positive. */
  paidPct: number | null;
}

/** The owners' amounts and `unassignedAmount` add up to `paidAmount`. */
export interface PayerTotals {
  paidAmount: number;
  owners: OwnerTotal[];
  unassignedAmount: number;
  settlements: Settlement[];
}

export interface PayerSummary {
  overall: PayerTotals;
  /** Latest first. Undated entries come last, under a null year. */
  years: (PayerTotals & { year: number | null })[];
}

function createTotals(
  paidAmount: number,
  amounts: readonly number[],
  owners: readonly Owner[],
): PayerTotals {
  const assignedAmount = sumAmounts(amounts);
  const dueAmounts = splitAmount(
    assignedAmount,
    owners.map((owner) => owner.sharePct),
  );
  const ownerTotals = owners.map((owner, index) => {
    const amount = amounts[index] ?? 0;
    return {
      ...owner,
      paidAmount: amount,
      paidPct: assignedAmount > 0 ? (100 * amount) / assignedAmount : null,
    };
  });
  const balances = ownerTotals.map((owner, index) => ({
    ownerId: owner.id,
    balance: owner.paidAmount - (dueAmounts[index] ?? 0),
  }));
  return {
    paidAmount,
    owners: ownerTotals,
    unassignedAmount: paidAmount - assignedAmount,
    settlements: listSettlements(balances),
  };
}

function sumPayers(entries: readonly PayerEntry[], owners: readonly Owner[]): PayerTotals {
  const amountByOwnerId = new Map<string, number>();
  for (const entry of entries) {
    for (const { ownerId, amount } of allocatePayments(entry)) {
      amountByOwnerId.set(ownerId, (amountByOwnerId.get(ownerId) ?? 0) + amount);
    }
  }
  const amounts = owners.map((owner) => amountByOwnerId.get(owner.id) ?? 0);
  return createTotals(sumAmounts(entries.map(getPaidAmount)), amounts, owners);
}

/** Compares what each owner really paid, after ROT and other reductions, with their share. */
export function summarizePayers(
  entries: readonly PayerEntry[],
  owners: readonly Owner[],
): PayerSummary {
  const years = [...groupBy(entries, ({ date }) => (date === null ? null : getYear(date)))]
    .map(([year, yearEntries]) => ({ year, ...sumPayers(yearEntries, owners) }))
    .sort((a, b) => (b.year ?? 0) - (a.year ?? 0));
  const amounts = owners.map((_, index) =>
    sumAmounts(years.map((year) => year.owners[index]?.paidAmount ?? 0)),
  );
  const paidAmount = sumAmounts(years.map((year) => year.paidAmount));
  return { overall: createTotals(paidAmount, amounts, owners), years };
}
