import { countHeaderRoles, createHeaderKey, isHeaderRow, isValueCell } from './headerRow';
import { splitSideBySideTables, unpivotPeriodColumns } from './reshapeTable';
import { countColumns, listFilledCells, type Sheet, type SheetRow } from './sheet';
import type { Table } from './table';
import { isDateText } from '../values/dateColumn';
import { isAmountText } from '../values/parseAmount';

/** Fewer dated amounts than this above the first header are export details, not a table. */
const MIN_HEADERLESS_ROW_COUNT = 3;
const MAX_TITLE_ROW_COUNT = 30;

interface Section {
  titleRows: SheetRow[];
  header: SheetRow | null;
  rows: SheetRow[];
}

function hasDateAndAmount({ cells }: SheetRow): boolean {
  return cells.some(isDateText) && cells.some(isAmountText);
}

/** Joins a header to the qualifiers below it, or fills its gaps from group names above it. */
function mergeHeaderRows(upper: SheetRow, lower: SheetRow): SheetRow {
  const isLowerLeading =
    !isSubheaderRow(lower) && countHeaderRoles(lower.cells) >= countHeaderRoles(upper.cells);
  const length = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({ length }, (_, index) => {
    const [above = '', below = ''] = [upper.cells[index], lower.cells[index]];
    return isLowerLeading ? below || above : `${above} ${below}`.trim();
  });
  return { number: lower.number, cells };
}

/** True for a row of units or qualifiers, such as `kr` or `inkl. moms`, below the header. */
function isSubheaderRow(row: SheetRow): boolean {
  const qualifierPattern =
    /^[([]?(?:t?kr|k?sek|kronor|st|%|(?:inkl?|incl|exkl?|excl|före|efter|before|after)\b.*|[åy]{2,4}-mm-dd|material|arbete|totalt?)[)\]]?$/i;
  return listFilledCells(row).every((cell) => qualifierPattern.test(cell));
}

/** Removes and returns the rows at the end of `rows` that are titles of what follows. */
function takeTrailingTitles(rows: SheetRow[]): SheetRow[] {
  const titleRows: SheetRow[] = [];
  for (let row = rows.at(-1); row; row = rows.at(-1)) {
    const cells = listFilledCells(row);
    if (cells.some((cell) => isValueCell(cell) && !/^(?:19|20)\d\d$/.test(cell))) break;
    if (cells.length > 1) break;
    titleRows.unshift(row);
    rows.pop();
  }
  return titleRows;
}

/** A row such as `Byggfirman; Extra kostnad` has a header's words, but not above the next values. */
function isNewHeader(row: SheetRow, header: SheetRow, nextRow: SheetRow | undefined): boolean {
  if (!nextRow || createHeaderKey(row.cells) === createHeaderKey(header.cells)) return false;
  return nextRow.cells.every(
    (cell, index) => !isValueCell(cell) || !!row.cells[index] || !header.cells[index],
  );
}

/** Starts a section at each header that differs from the one above it. */
function splitAtHeaders(rows: readonly SheetRow[]): Section[] {
  let section: Section = { titleRows: [], header: null, rows: [] };
  const sections = [section];
  for (const [index, row] of rows.entries()) {
    const { header } = section;
    const isHeader = isHeaderRow(row.cells);
    if (header && section.rows.length === 0 && (isHeader || isSubheaderRow(row))) {
      section.header = mergeHeaderRows(header, row);
    } else if (isHeader && (!header || isNewHeader(row, header, rows[index + 1]))) {
      section = { titleRows: takeTrailingTitles(section.rows), header: row, rows: [] };
      sections.push(section);
    } else {
      section.rows.push(row);
    }
  }
  return sections;
}

/** Finds a header with unknown words: text directly above the first number. */
function findUnknownHeader(section: Section): Section {
  const { rows } = section;
  const isSingleColumn = countColumns(rows) === 1;
  const dataIndex = rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .findIndex(
      (row) => row.cells.some(isValueCell) && (isSingleColumn || listFilledCells(row).length > 1),
    );
  const headerIndex = dataIndex < 0 ? 0 : dataIndex - 1;
  const header = rows[headerIndex];
  if (!header || header.cells.some(isValueCell)) return section;
  const isTitle = listFilledCells(header).length < 2 && !isSingleColumn;
  const isAboveValues = (rows[dataIndex]?.cells ?? []).every(
    (cell, index) => !isValueCell(cell) || !!header.cells[index] || index === 0,
  );
  if (isTitle || !isAboveValues) return section;
  return { titleRows: rows.slice(0, headerIndex), header, rows: rows.slice(headerIndex + 1) };
}

/** Finds the tables of a sheet, above or beside each other, with their titles and headers. */
export function findTables(sheet: Sheet): Table[] {
  const [preamble, first, ...others] = splitAtHeaders(unpivotPeriodColumns(sheet.rows));
  if (!preamble) return [];
  let sections = [findUnknownHeader(preamble)];
  if (first) {
    const isPreambleTable =
      preamble.rows.length > MAX_TITLE_ROW_COUNT ||
      preamble.rows.filter(hasDateAndAmount).length >= MIN_HEADERLESS_ROW_COUNT;
    sections = isPreambleTable
      ? [...sections, first, ...others]
      : [{ ...first, titleRows: [...preamble.rows, ...first.titleRows] }, ...others];
  }
  return sections
    .filter((section) => section.rows.length > 0)
    .flatMap(({ titleRows, header, rows }) =>
      splitSideBySideTables({ ...sheet, titleRows, headers: header?.cells ?? null, rows }),
    );
}
