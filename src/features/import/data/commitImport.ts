import { createReferenceResolver } from '@/features/entries/data/createReferenceResolver';
import { createPayments, scalePayments } from '@/features/entries/domain/payments';
import type { Ledger } from '@/ledger/ledger';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, type Payment } from '@/ledger/records';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';
import { truncateText } from '@/lib/text';

import { listSavedEntries } from './listSavedEntries';
import { cacheByText } from '../domain/cacheByText';
import type { ImportDraft } from '../domain/draft';
import { lacksPayer, planImport, type PlannedRow } from '../domain/planImport';

export interface ImportResult {
  /** Null when every row was skipped, so that nothing was written. */
  batchId: string | null;
  addedCount: number;
  skippedCount: number;
  flaggedCount: number;
}

function createRowPayments(row: PlannedRow, draft: ImportDraft): Payment[] {
  const { amount } = row.values;
  const payer = lacksPayer(row) ? draft.defaultPayer : row.values.payer;
  if (amount === null || payer === null) return [];
  if (Array.isArray(payer)) return scalePayments(payer, amount);
  return createPayments(amount, payer, draft.context.owners);
}

/**
 * Saves the draft's rows, all or none. It plans again, since sync may have added entries after the
 * preview. The single write gives the batch and its records one `updatedAt`, which undo relies on.
 */
export function commitImport(ledger: Ledger, homeId: string, draft: ImportDraft): ImportResult {
  const plan = planImport(draft, listSavedEntries(ledger.database, homeId));
  const { addedRows, skippedCount, flaggedCount } = plan;
  const counts = { addedCount: addedRows.length, skippedCount, flaggedCount };
  if (addedRows.length === 0) return { batchId: null, ...counts };

  const batchId = ledger.createId();
  const createdAt = ledger.getTime();
  const resolver = createReferenceResolver(ledger, homeId, batchId);
  const resolveCompany = cacheByText((name) => resolver.resolveName('company', name));
  const resolveRoom = cacheByText((name) => resolver.resolveName('room', name));
  const resolveProject = cacheByText((name) => resolver.resolveName('project', name));
  const entryChanges = addedRows.map((row): RecordChange => {
    const { values } = row;
    const importedText = row.doubts.map((doubt) => doubt.text).join(' · ');
    const data = {
      ...ENTRY_DEFAULTS,
      amount: values.amount,
      date: values.date,
      datePrecision: values.datePrecision,
      rotAmount: values.rotAmount,
      deductionClass: values.deductionClass,
      description: truncateText(values.description, MAX_DESCRIPTION_LENGTH),
      companyId: resolveCompany(values.company),
      roomId: resolveRoom(values.room),
      projectId: resolveProject(values.project),
      payments: createRowPayments(row, draft),
      importBatchId: batchId,
      importKey: row.importKey,
      importedText: truncateText(importedText, MAX_DESCRIPTION_LENGTH),
      createdAt,
    };
    return { type: 'entry', id: ledger.createId(), data };
  });
  const fileName = truncateText(draft.fileName, MAX_NAME_LENGTH);
  const batch = { source: draft.source, fileName, ...counts, createdAt, undoneAt: null };
  writeRecords(ledger, homeId, [
    { type: 'importBatch', id: batchId, data: batch },
    ...resolver.changes,
    ...entryChanges,
  ]);
  return { batchId, ...counts };
}
