import {
  createReferenceResolver,
  type ReferenceResolver,
} from '@/features/entries/data/createReferenceResolver';
import { createPayments, scalePayments } from '@/features/entries/domain/payments';
import { getHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import {
  type LedgerRecord,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type Payment,
} from '@/ledger/records';
import { createVersion, type RecordChange, writeNewRecords } from '@/ledger/writeRecords';
import { advanceTask, type TaskControl } from '@/lib/task';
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

/** The rows that are prepared between two progress reports. */
export const STEP_ROW_COUNT = 500;
/** The share of the progress bar before the transaction. */
const PREPARATION_SHARE = 0.8;

function createRowPayments(row: PlannedRow, draft: ImportDraft): Payment[] {
  const { amount } = row.values;
  const payer = lacksPayer(row) ? draft.defaultPayer : row.values.payer;
  if (amount === null || payer === null) return [];
  if (Array.isArray(payer)) return scalePayments(payer, amount);
  return createPayments(amount, payer, draft.context.owners);
}

/** Returns a function that turns a row into a new entry of the batch. */
function createEntryFactory(
  ledger: Ledger,
  draft: ImportDraft,
  resolver: ReferenceResolver,
  batch: { id: string; createdAt: number },
): (row: PlannedRow) => RecordChange {
  const resolveCompany = cacheByText((name) => resolver.resolveName('company', name));
  const resolveRoom = cacheByText((name) => resolver.resolveName('room', name));
  const resolveProject = cacheByText((name) => resolver.resolveName('project', name));
  const defaults = { ...ENTRY_DEFAULTS, importBatchId: batch.id, createdAt: batch.createdAt };
  return (row) => {
    const { values } = row;
    const importedText = row.doubts.map((doubt) => doubt.text).join(' · ');
    const data = {
      ...defaults,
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
      importKey: row.importKey,
      importedText: truncateText(importedText, MAX_DESCRIPTION_LENGTH),
    };
    return { type: 'entry', id: ledger.createId(), data };
  };
}

/** Creates the import's records without writing. They share one `updatedAt`, which undo relies on. */
async function prepareImport(
  ledger: Ledger,
  homeId: string,
  draft: ImportDraft,
  task: TaskControl,
): Promise<{ result: ImportResult; records: LedgerRecord[] }> {
  const plan = planImport(draft, listSavedEntries(ledger.database, homeId));
  const { addedRows, skippedCount, flaggedCount } = plan;
  const counts = { addedCount: addedRows.length, skippedCount, flaggedCount };
  if (addedRows.length === 0) return { result: { batchId: null, ...counts }, records: [] };

  const batchId = ledger.createId();
  const createdAt = ledger.getTime();
  const resolver = createReferenceResolver(ledger, homeId, batchId);
  const createEntry = createEntryFactory(ledger, draft, resolver, { id: batchId, createdAt });
  const records: LedgerRecord[] = [];
  const addRecord = (change: RecordChange): void =>
    void records.push(createVersion(ledger, change, createdAt));
  for (const [index, row] of addedRows.entries()) {
    const isStepStart = index > 0 && index % STEP_ROW_COUNT === 0;
    if (isStepStart) await advanceTask(task, (PREPARATION_SHARE * index) / addedRows.length);
    addRecord(createEntry(row));
  }
  resolver.changes.forEach(addRecord);
  const fileName = truncateText(draft.fileName, MAX_NAME_LENGTH);
  const batch = { source: draft.source, fileName, ...counts, createdAt, undoneAt: null };
  addRecord({ type: 'importBatch', id: batchId, data: batch });
  return { result: { batchId, ...counts }, records };
}

/** Saves the draft's rows, all or none. It can be cancelled until the one transaction starts. */
export async function commitImport(
  ledger: Ledger,
  homeId: string,
  draft: ImportDraft,
  task: TaskControl,
): Promise<ImportResult> {
  const getChangeSequence = (): number => getHomeState(ledger.database, homeId).lastChangeSequence;
  await advanceTask(task, 0);
  const changeSequence = getChangeSequence();
  const { result, records } = await prepareImport(ledger, homeId, draft, task);
  // Sync has written to the home meanwhile, perhaps one of the same entries or companies.
  if (getChangeSequence() !== changeSequence) return commitImport(ledger, homeId, draft, task);
  if (records.length > 0) writeNewRecords(ledger, homeId, records);
  return result;
}
