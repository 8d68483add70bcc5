import type { PayerChoice } from '@/features/entries/domain/payments';
import type { ImportSource } from '@/ledger/records';
import { foldText } from '@/lib/text';

import { ImportError, MAX_ROW_COUNT } from './importError';
import { type Column, listColumns } from './mapping/columns';
import { type ImportContext, suggestMapping } from './mapping/suggestMapping';
import { hasDay, type ImportRow, type RowValues } from './rows/importRow';
import { readTable, type TableReading, type TableSettings } from './rows/readTable';
import { getTableTitle, type Table } from './tables/table';

/** What the user has changed about one row. */
export interface RowEdit {
  isSelected?: boolean;
  /** Values that the user has entered or confirmed. They settle the doubts about their fields. */
  values?: Partial<RowValues>;
}

export interface DraftTable {
  table: Table;
  columns: Column[];
  isSelected: boolean;
  settings: TableSettings;
  reading: TableReading;
  /** By index in `reading.rows`, which no setting changes. */
  edits: Record<number, RowEdit>;
}

/** A file that has been read, with the user's choices, before anything is saved. */
export interface ImportDraft {
  fileName: string;
  source: ImportSource;
  context: ImportContext;
  tables: DraftTable[];
  /** Who paid the rows that name nobody. Null until one of several owners is chosen. */
  defaultPayer: PayerChoice | null;
}

export interface RowAddress {
  tableIndex: number;
  rowIndex: number;
}

/** Sheets that repeat other sheets' costs, or hold costs that have not been paid. */
const SECONDARY_TABLE_PATTERN =
  /sammanst|summering|sammanfatt|oversikt|summary|overview|pivot|budget|offert|quote|planer|planned|onske|wish|^(?:totalt?|summa)$/;

export function createDraftTable(table: Table, context: ImportContext): DraftTable {
  const columns = listColumns(table);
  const mapping = suggestMapping(table, columns, context);
  const settings = { mapping, dateOrder: null, isSignFlipped: null };
  const reading = readTable(table, columns, settings, context);
  return { table, columns, isSelected: false, settings, reading, edits: {} };
}

export function listEntryRows({ reading }: DraftTable): ImportRow[] {
  return reading.rows.filter((row) => row.omission === null);
}

/** Ranks how much a table looks like a list of costs. 0 is a table without amounts. */
function rankTable(draftTable: DraftTable): number {
  const { table, settings } = draftTable;
  const costs = listEntryRows(draftTable).filter(({ values }) => values.amount !== null);
  if (costs.length === 0) return 0;
  const names = [table.name, getTableTitle(table)];
  if (names.some((name) => SECONDARY_TABLE_PATTERN.test(foldText(name)))) return 1;
  const hasText = costs.some(({ values }) => values.company !== '' || values.description !== '');
  const hasDates = costs.some(({ values }) => values.date !== null);
  const hasDays = costs.some(({ values }) => hasDay(values));
  const isCostList = hasDates && (hasText || (hasDays && settings.mapping.includes('date')));
  return isCostList ? 3 : 2;
}

/** Selects the tables that look most like lists of costs, such as one sheet per year. */
export function createDraft(
  file: Pick<ImportDraft, 'fileName' | 'source'>,
  draftTables: readonly DraftTable[],
  context: ImportContext,
): ImportDraft {
  if (draftTables.length === 0) throw new ImportError('empty');
  const rowCount = draftTables.reduce((count, table) => count + listEntryRows(table).length, 0);
  if (rowCount > MAX_ROW_COUNT) throw new ImportError('tooManyRows');
  const ranks = draftTables.map(rankTable);
  const bestRank = Math.max(...ranks);
  const firstUsableIndex = draftTables.findIndex((table) => listEntryRows(table).length > 0);
  const tables = draftTables.map((table, index) => ({
    ...table,
    isSelected: bestRank > 0 ? ranks[index] === bestRank : index === Math.max(0, firstUsableIndex),
  }));
  const [owner, ...otherOwners] = context.owners;
  const defaultPayer = owner && otherOwners.length === 0 ? { ownerId: owner.id } : null;
  return { ...file, context, tables, defaultPayer };
}

function patchTable(
  draft: ImportDraft,
  tableIndex: number,
  createPatch: (table: DraftTable) => Partial<DraftTable>,
): ImportDraft {
  const tables = draft.tables.map((table, index) =>
    index === tableIndex ? { ...table, ...createPatch(table) } : table,
  );
  return { ...draft, tables };
}

export function toggleTable(draft: ImportDraft, tableIndex: number): ImportDraft {
  return patchTable(draft, tableIndex, ({ isSelected }) => ({ isSelected: !isSelected }));
}

/** Reads the tables again with `patch` applied. The user's edits of single rows stay. */
export function changeSettings(
  draft: ImportDraft,
  tableIndexes: readonly number[],
  patch: Partial<TableSettings>,
): ImportDraft {
  return tableIndexes.reduce(
    (changedDraft, tableIndex) =>
      patchTable(changedDraft, tableIndex, ({ table, columns, settings: oldSettings }) => {
        const settings = { ...oldSettings, ...patch };
        return { settings, reading: readTable(table, columns, settings, draft.context) };
      }),
    draft,
  );
}

export function editRow(draft: ImportDraft, address: RowAddress, edit: RowEdit): ImportDraft {
  return patchTable(draft, address.tableIndex, ({ edits }) => {
    const oldEdit = edits[address.rowIndex];
    const values = { ...oldEdit?.values, ...edit.values };
    return { edits: { ...edits, [address.rowIndex]: { ...oldEdit, ...edit, values } } };
  });
}

/** Groups the indexes of the selected tables with equal headers and mappings, to be mapped together. */
export function groupTablesByLayout(draft: ImportDraft): number[][] {
  const groups = new Map<string, number[]>();
  draft.tables.forEach(({ columns, isSelected, settings }, tableIndex) => {
    if (!isSelected) return;
    const key = columns
      .map(({ index, header }) => `${index}:${header.toLowerCase()}:${settings.mapping[index]}`)
      .join();
    groups.set(key, [...(groups.get(key) ?? []), tableIndex]);
  });
  return [...groups.values()];
}
