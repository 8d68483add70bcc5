import type { Sheet, SheetRow } from './sheet';

/** One table of a sheet. `rows` are those below the header. */
export interface Table extends Sheet {
  titleRows: SheetRow[];
  headers: string[] | null;
}

/** The title directly above the table, which tells the tables of one sheet apart. */
export function getTableTitle(table: Table): string {
  return table.titleRows.at(-1)?.cells.find((cell) => cell !== '') ?? '';
}
