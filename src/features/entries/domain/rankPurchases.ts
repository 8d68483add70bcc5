import type { Entry } from '@/ledger/records';

export type Refund = Pick<Entry, 'id' | 'amount' | 'date' | 'companyId'>;

export interface Purchase extends Pick<
  Entry,
  'id' | 'date' | 'datePrecision' | 'companyId' | 'description'
> {
  amount: number;
  companyName: string | null;
}

function scorePurchase(purchase: Purchase, refund: Refund): number {
  const isEarlier = refund.date === null || purchase.date === null || purchase.date <= refund.date;
  const isLargeEnough = purchase.amount >= Math.abs(refund.amount ?? 0);
  const isSameCompany = refund.companyId !== null && purchase.companyId === refund.companyId;
  return (isSameCompany ? 2 : 0) + (isEarlier && isLargeEnough ? 1 : 0);
}

/** Puts the purchases that `refund` most likely reduces first. Equally likely ones keep their order. */
export function rankPurchases(purchases: readonly Purchase[], refund: Refund): Purchase[] {
  return purchases
    .filter((purchase) => purchase.id !== refund.id)
    .sort((a, b) => scorePurchase(b, refund) - scorePurchase(a, refund));
}
