import type { Payment } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money';

/** For each removed owner's id, the id of the owner who takes over their payments. */
export type SuccessorIds = Record<string, string>;

/** Returns the id of the owner who holds the payments that `ownerId` made. */
export function resolveOwnerId(ownerId: string, successorIds: SuccessorIds): string {
  const successorId = successorIds[ownerId];
  // A successor can have been removed later, in favor of a third owner.
  return successorId === undefined ? ownerId : resolveOwnerId(successorId, successorIds);
}

/** Moves removed owners' payments to their successors. The sum stays the same. */
export function transferPayments(
  payments: readonly Payment[],
  successorIds: SuccessorIds,
): Payment[] {
  const groups = groupBy(payments, (payment) => resolveOwnerId(payment.ownerId, successorIds));
  return [...groups].map(([ownerId, ownPayments]) => ({
    ownerId,
    amount: sumAmounts(ownPayments.map((payment) => payment.amount)),
  }));
}
