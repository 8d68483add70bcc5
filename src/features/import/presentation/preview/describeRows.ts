import type { Option } from '@/components/OptionSheet';
import type { PayerChoice } from '@/features/entries/domain/payments';
import { formatDate, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { Owner } from '@/ledger/records';
import { formatMoney } from '@/lib/money';

import type { ImportDraft } from '../../domain/draft';
import type { PlannedRow, SavedEntry } from '../../domain/planImport';
import type { Doubt, RowValues } from '../../domain/rows/importRow';
import { getTableTitle } from '../../domain/tables/table';
import type { Payer } from '../../domain/values/parsePayer';

export function formatRowDate(values: Pick<RowValues, 'date' | 'datePrecision'>): string {
  return values.date === null ? t('common.noDate') : formatDate(values.date, values.datePrecision);
}

/** The sheet's name, with the table's title or number where the sheet has several. */
export function getTableName({ tables }: ImportDraft, tableIndex: number): string {
  const table = tables[tableIndex]?.table;
  if (!table) return '';
  const siblings = tables.filter((other) => other.table.name === table.name);
  if (table.name !== '' && siblings.length === 1) return table.name;
  const number = siblings.findIndex((other) => other.table === table) + 1;
  return joinDetails([table.name, getTableTitle(table) || t('import.tables.unnamed', { number })]);
}

/** Returns `Row 14`, after the sheet's name where several sheets are imported. */
export function formatRowPosition(draft: ImportDraft, row: PlannedRow): string {
  const sheetName = draft.tables[row.tableIndex]?.table.name;
  const hasOtherSheets = draft.tables.some(
    ({ isSelected, table }) => isSelected && table.name !== sheetName,
  );
  return joinDetails([hasOtherSheets && sheetName, t('import.row', { number: row.source.number })]);
}

export function describeDoubt(
  { field, reason, alternativeDate }: Doubt,
  values: RowValues,
): string {
  const amount = field === 'rotAmount' ? values.rotAmount : (values.amount ?? 0);
  return t(`import.doubt.${reason}`, {
    value: field === 'date' ? formatRowDate(values) : formatMoney(amount),
    alternative: alternativeDate ? formatDate(alternativeDate.date, alternativeDate.precision) : '',
  });
}

export function describeSavedEntry(entry: SavedEntry): string {
  return joinDetails([
    entry.companyName ?? entry.description,
    formatRowDate(entry),
    formatMoney(entry.amount ?? 0),
    entry.rotAmount > 0 && t('entries.rot', { amount: formatMoney(entry.rotAmount) }),
  ]);
}

export function isSamePayer(a: Payer, b: Payer | null): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** `value` identifies the option, and `payer` is what it stands for. */
export function listPayerOptions(
  owners: readonly Owner[],
): (Option<string> & { payer: PayerChoice })[] {
  return [
    ...owners.map(({ id, name }) => ({ value: id, label: name, payer: { ownerId: id } })),
    { value: 'equal', label: t('import.payer.equal'), payer: 'equal' },
    { value: 'byShare', label: t('import.payer.byShare'), payer: 'byShare' },
  ];
}
