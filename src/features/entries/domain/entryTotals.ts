import type { Entry } from '@/ledger/records';

import { getAmountAfterRot } from './entryAmounts';

export interface EntryTotals {
  amount: number;
  amountAfterRot: number;
  entryCount: number;
}

export function sumEntries(entries: readonly Pick<Entry, 'amount' | 'rotAmount'>[]): EntryTotals {
  const totals = { amount: 0, amountAfterRot: 0, entryCount: entries.length };
  for (const entry of entries) {
    totals.amount += entry.amount ?? 0;
    totals.amountAfterRot += getAmountAfterRot(entry);
  }
  return totals;
}
