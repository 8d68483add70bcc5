import type { ImportRow, RowValues } from './importRow';

/**
 * Returns the values that the user changed or, by leaving a doubtful reading as it was, confirmed.
 * An unreadable cell that is left empty stays in doubt, so that its text is kept with the entry.
 */
export function createCorrections(row: ImportRow, entered: Partial<RowValues>): Partial<RowValues> {
  const confirmedFields = new Set<string>(
    row.doubts.filter((doubt) => doubt.reason !== 'unreadable').map((doubt) => doubt.field),
  );
  const corrections: Partial<RowValues> = Object.fromEntries(
    Object.entries(entered).filter(
      ([field, value]) =>
        confirmedFields.has(field) ||
        JSON.stringify(value) !== JSON.stringify(row.values[field as keyof RowValues]),
    ),
  );
  // A date and its precision belong together, also after the mapping changes.
  if (!('date' in corrections || 'datePrecision' in corrections)) return corrections;
  return { ...corrections, date: entered.date, datePrecision: entered.datePrecision };
}
