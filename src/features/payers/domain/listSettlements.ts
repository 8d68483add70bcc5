export interface Settlement {
  fromOwnerId: string;
  toOwnerId: string;
  amount: number;
}

/** Lists the transfers that bring every balance to zero. A positive balance is money to receive. */
export function listSettlements(
  balances: readonly { ownerId: string; balance: number }[],
): Settlement[] {
  const open = balances.map((entry) => ({ ...entry }));
  const settlements: Settlement[] = [];
  for (const debtor of open) {
    for (const creditor of open) {
      const amount = Math.min(-debtor.balance, creditor.balance);
      if (amount <= 0) continue;
      debtor.balance += amount;
      creditor.balance -= amount;
      settlements.push({ fromOwnerId: debtor.ownerId, toOwnerId: creditor.ownerId, amount });
    }
  }
  return settlements;
}
