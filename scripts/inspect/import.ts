import { readSpreadsheet } from '@/features/import/data/readSpreadsheet';
import { listEntryRows } from '@/features/import/domain/draft';
import { getLocalDate } from '@/lib/calendarDate';
import { BACKGROUND_TASK } from '@/lib/task';

/** Reads a spreadsheet as the import screen first shows it: the suggested tables and mapping. */
export async function inspectFile(fileName: string, bytes: Uint8Array): Promise<object> {
  const context = { today: getLocalDate(Date.now()), owners: [] };
  const draft = await readSpreadsheet(fileName, bytes, context, BACKGROUND_TASK);
  const rows = draft.tables
    .filter((table) => table.isSelected)
    .flatMap(listEntryRows)
    .map(({ values, doubts }) => ({
      date: values.date,
      datePrecision: values.datePrecision,
      amount: values.amount,
      company: values.company || null,
      rotAmount: values.rotAmount,
      description: values.description,
      room: values.room || null,
      project: values.project || null,
      deductionClass: values.deductionClass,
      uncertainFields: doubts.map((doubt) => doubt.field),
    }));
  if (rows.some((row) => row.date !== null || row.amount !== null)) return { rows };
  const tables = draft.tables.map(({ table }) => table.name);
  return { error: 'No column holds dates or amounts; choose the columns by hand', tables };
}
