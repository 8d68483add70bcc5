import { ORE_PER_KRONA } from '@/lib/money';

export interface Settlement {
  fromOwnerId: string;
  toOwnerId: string;
  amount: number;
}

/** Lists the transfers, of 1 kr or more, that even out the balances. A positive one is owed money. */
export function listSettlements(
  balances: readonly { ownerId: string; balance: number }[],
): Settlement[] {
  const open = balances.map((entry) => ({ ...entry }));
  const settlements: Settlement[] = [];
  for (const debtor of open) {
    for (const creditor of open) {
      const amount = Math.min(-debtor.balance, creditor.balance);
      if (amount < ORE_PER_KRONA) continue;
      debtor.balance += amount;
      creditor.balance -= amount;
      settlements.push({ fromOwnerId: debtor.ownerId, toOwnerId: creditor.ownerId, amount });
    }
  }
  return settlements;
}
