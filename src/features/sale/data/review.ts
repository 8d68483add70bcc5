import type { Database } from '@/ledger/database';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import type { Home } from '@/ledger/records';

import { listLabelledEntries } from './listSaleEntries';
import { loadDeductibleEstimate } from './loadSaleEstimate';
import { createAnswerPatch, type ReviewAnswer } from '../domain/reviewAnswer';
import { listReviewQuestions, type ReviewQuestion } from '../domain/reviewQuestions';

export function loadReviewQuestions(
  database: Database,
  home: Home,
  saleYear: number,
): ReviewQuestion[] {
  return listReviewQuestions(loadDeductibleEstimate(database, home, saleYear, listLabelledEntries));
}

export function saveReviewAnswer(
  ledger: Ledger,
  homeId: string,
  entryIds: readonly string[],
  answer: ReviewAnswer,
): void {
  const isShared = entryIds.length > 1;
  patchRecords(ledger, homeId, 'entry', entryIds, (entry) =>
    createAnswerPatch(entry, answer, isShared),
  );
}
