import dayjs from 'dayjs';

import type { ImportBatch } from '@/ledger/records';

const UNDO_WINDOW_HOURS = 24;

export function getUndoDeadline(batch: Pick<ImportBatch, 'createdAt'>): number {
  return dayjs(batch.createdAt).add(UNDO_WINDOW_HOURS, 'hour').valueOf();
}

export function canUndoImport(
  batch: Pick<ImportBatch, 'createdAt' | 'undoneAt'>,
  now: number,
): boolean {
  return batch.undoneAt === null && now <= getUndoDeadline(batch);
}
