import type { CostFields } from '@/features/duplicates/domain/costFields';
import { createDuplicateMatcher } from '@/features/duplicates/domain/createDuplicateMatcher';
import { createFingerprint } from '@/ledger/entryStatus';
import { MAX_NAME_LENGTH } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';
import { foldText, normalizeCompanyName, truncateText } from '@/lib/text';

import { cacheByText } from './cacheByText';
import type { ImportDraft, RowAddress, RowEdit } from './draft';
import type { ImportRow, RowValues } from './rows/importRow';

export interface SavedEntry extends CostFields {
  fingerprint: string;
  importKey: string | null;
  description: string;
  companyName: string | null;
}

export interface PlannedRow extends ImportRow, RowAddress {
  /** `skipped` is already saved; `excluded` is left out or unticked. */
  outcome: 'added' | 'skipped' | 'excluded';
  /** Identifies the row as the file has it, before the user's corrections. */
  importKey: string;
  fingerprint: string;
  /** A saved entry that this row may repeat. */
  possibleDuplicate: SavedEntry | null;
}

export interface ImportPlan {
  rows: PlannedRow[];
  addedRows: PlannedRow[];
  skippedCount: number;
  flaggedCount: number;
  hasRowsWithoutPayer: boolean;
}

/** A fingerprint with a missing part is too weak alone, so the description must agree as well. */
function createMatchKey(fingerprint: string, description: string): string {
  return /^\||\|\||\|$/.test(fingerprint) ? `${fingerprint}|${foldText(description)}` : fingerprint;
}

function planRow(
  row: ImportRow,
  address: RowAddress,
  edit: RowEdit | undefined,
  getCompanyKey: (name: string) => string,
): PlannedRow {
  const createRowFingerprint = (values: RowValues): string =>
    createFingerprint(values, getCompanyKey(values.company));
  const sourceFingerprint = createRowFingerprint(row.values);
  const sourceKey = createMatchKey(sourceFingerprint, row.values.description);
  const corrections = edit?.values;
  const values = corrections ? { ...row.values, ...corrections } : row.values;
  return {
    tableIndex: address.tableIndex,
    rowIndex: address.rowIndex,
    source: row.source,
    omission: row.omission,
    values,
    doubts: corrections ? row.doubts.filter(({ field }) => !(field in corrections)) : row.doubts,
    outcome: (edit?.isSelected ?? row.omission === null) ? 'added' : 'excluded',
    importKey: truncateText(sourceKey, MAX_NAME_LENGTH),
    fingerprint: corrections ? createRowFingerprint(values) : sourceFingerprint,
    possibleDuplicate: null,
  };
}

/** Pairs rows with saved entries one to one, skips those rows, and returns the unpaired entries. */
function skipMatchingRows(
  rows: readonly PlannedRow[],
  savedEntries: readonly SavedEntry[],
  getRowKey: (row: PlannedRow) => string,
  getSavedKey: (entry: SavedEntry) => string | null,
): SavedEntry[] {
  if (savedEntries.length === 0) return [];
  const entriesByKey = groupBy(savedEntries, getSavedKey);
  for (const row of rows) {
    if (row.outcome === 'added' && entriesByKey.get(getRowKey(row))?.pop()) row.outcome = 'skipped';
  }
  return [...entriesByKey.values()].flat();
}

/** Decides what becomes of each row of the selected tables. Time is linear in rows and entries. */
export function planImport(draft: ImportDraft, savedEntries: readonly SavedEntry[]): ImportPlan {
  const getCompanyKey = cacheByText((name) =>
    normalizeCompanyName(truncateText(name, MAX_NAME_LENGTH)),
  );
  const rows = draft.tables.flatMap(({ isSelected, reading, edits }, tableIndex) =>
    isSelected
      ? reading.rows.map((row, rowIndex) =>
          planRow(row, { tableIndex, rowIndex }, edits[rowIndex], getCompanyKey),
        )
      : [],
  );
  const unpairedEntries = skipMatchingRows(
    rows,
    savedEntries,
    (row) => row.importKey,
    (entry) => entry.importKey,
  );
  skipMatchingRows(
    rows,
    unpairedEntries,
    (row) => createMatchKey(row.fingerprint, row.values.description),
    (entry) => createMatchKey(entry.fingerprint, entry.description),
  );

  const addedRows = rows.filter((row) => row.outcome === 'added');
  // An unticked row keeps its flag, so that the user can see why and tick it again.
  const newRows = rows.filter(
    ({ outcome, omission }) => outcome === 'added' || (outcome === 'excluded' && omission === null),
  );
  if (newRows.length > 0 && savedEntries.length > 0) {
    const matcher = createDuplicateMatcher(savedEntries);
    for (const row of newRows) row.possibleDuplicate = matcher.findMatch(row.values);
  }
  return {
    rows,
    addedRows,
    skippedCount: rows.filter((row) => row.outcome === 'skipped').length,
    flaggedCount: addedRows.filter((row) => row.possibleDuplicate !== null).length,
    hasRowsWithoutPayer: addedRows.some(lacksPayer),
  };
}

/** True for a row whose payer cell is empty. An unknown name is a doubt instead. */
export function lacksPayer({ values, doubts }: ImportRow): boolean {
  return values.payer === null && !doubts.some((doubt) => doubt.field === 'payer');
}
