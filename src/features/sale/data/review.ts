import type { Database } from '@/ledger/database';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import type { Entry, Home } from '@/ledger/records';

import { listReviewQuestions, type ReviewQuestion } from '../domain/reviewQuestions';
import { loadLabelledEstimate } from './loadSaleEstimate';

export type ReviewAnswer =
  | { conditionAtPurchase: number; conditionAtSale: number }
  | { replacementCost: number }
  /** A like-for-like replacement: each entry's whole amount is a repair. */
  | { isLikeForLike: true }
  | Pick<Entry, 'refundOfEntryId'>
  | Pick<Entry, 'isSuperseded'>;

export function loadReviewQuestions(
  database: Database,
  home: Home,
  saleYear: number,
): ReviewQuestion[] {
  return listReviewQuestions(loadLabelledEstimate(database, home, saleYear));
}

export function saveReviewAnswer(
  ledger: Ledger,
  homeId: string,
  entryIds: readonly string[],
  answer: ReviewAnswer,
): void {
  patchRecords(ledger, homeId, 'entry', entryIds, ({ amount }) =>
    'isLikeForLike' in answer ? { replacementCost: Math.abs(amount ?? 0) } : answer,
  );
}
