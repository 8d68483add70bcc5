import type { Entry } from '@/ledger/records';

export type ReviewAnswer =
  | { conditionAtPurchase: number; conditionAtSale: number }
  | { replacementCost: number }
  /** A replacement of the same standard, whose whole amount is a repair. */
  | { isLikeForLike: true }
  | Pick<Entry, 'refundOfEntryId'>
  | Pick<Entry, 'isSuperseded'>;

type Conditions = Pick<Entry, 'conditionAtPurchase' | 'conditionAtSale'>;

export function hasOneCondition(entry: Conditions): boolean {
  return (entry.conditionAtPurchase === null) !== (entry.conditionAtSale === null);
}

/** An answer that `isShared` by several entries keeps a condition that one of them has noted. */
export function createAnswerPatch(
  entry: Conditions & Pick<Entry, 'amount'>,
  answer: ReviewAnswer,
  isShared: boolean,
): Partial<Entry> {
  if ('isLikeForLike' in answer) return { replacementCost: Math.abs(entry.amount ?? 0) };
  if (!('conditionAtSale' in answer && isShared && hasOneCondition(entry))) return answer;
  return {
    conditionAtPurchase: entry.conditionAtPurchase ?? answer.conditionAtPurchase,
    conditionAtSale: entry.conditionAtSale ?? answer.conditionAtSale,
  };
}
