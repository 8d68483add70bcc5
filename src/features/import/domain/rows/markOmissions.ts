import { createRunningSums, type RunningSums } from './createRunningSums';
import { hasDay, type ImportRow, type Omission } from './importRow';
import { isTotalRow, listLeadingTotals } from './totalRows';
import { isRepeatedHeader, type Mapping } from '../mapping/columns';
import { listFilledCells } from '../tables/sheet';
import type { Table } from '../tables/table';
import { isAmountText } from '../values/parseAmount';

const PLANNED_PATTERN =
  /^(?:planera[dt]|planeras|offert|ej påbörja[dt]|planned|quoted?|not started)$/i;

/** True for a heading, a remark or a row of units: too little of it would reach an entry. */
function isNoteRow({ source, values }: ImportRow, mapping: Mapping): boolean {
  const hasText = values.company !== '' || values.description !== '';
  const [cell = '', ...otherCells] = listFilledCells(source);
  if (otherCells.length === 0 && !isAmountText(cell)) return true;
  // A formula that is filled down a template gives its unused rows the amount 0.
  if (values.amount !== null) return values.amount === 0 && !hasText && values.date === null;
  if (otherCells.length === 0) return true;
  if (hasDay(values)) return false;
  const fields = mapping.filter(
    (field, index) =>
      field && source.cells[index] && (field !== 'date' || /\d/.test(source.cells[index])),
  );
  return !hasText || fields.length < 2;
}

/** True for a cost with a status such as `Planerad`, and no day on which it was paid. */
function isPlannedRow({ source, values }: ImportRow): boolean {
  return !hasDay(values) && source.cells.some((cell) => PLANNED_PATTERN.test(cell));
}

/** Sets `omission` on the rows that are repeated headers, totals, notes or plans. */
export function markOmissions(table: Table, rows: readonly ImportRow[], mapping: Mapping): void {
  const datedRowCount = rows.filter((row) => row.values.date !== null).length;
  const shape = {
    isDatedTable: mapping.includes('date') && datedRowCount * 3 >= rows.length,
    columnCount: mapping.map(Boolean).lastIndexOf(true) + 1,
  };

  function findOmission(row: ImportRow, sums: RunningSums): Omission | null {
    if (isRepeatedHeader(row.source.cells, table)) return 'header';
    if (isTotalRow(row, sums, shape)) return 'total';
    return isNoteRow(row, mapping) ? 'note' : null;
  }

  function markFromTop(): void {
    const sums = createRunningSums();
    for (const row of rows) {
      row.omission ??= findOmission(row, sums);
      if (row.omission === null) sums.addAmount(row.values.amount);
      else sums.endSection();
    }
  }

  markFromTop();
  const leadingTotals = listLeadingTotals(rows);
  for (const row of leadingTotals) row.omission = 'total';
  // Without the leading totals, the entries may now add up to a total below them.
  if (leadingTotals.length > 0) markFromTop();
  // Last, because a sheet's totals usually include its planned costs.
  for (const row of rows) if (row.omission === null && isPlannedRow(row)) row.omission = 'planned';
}
