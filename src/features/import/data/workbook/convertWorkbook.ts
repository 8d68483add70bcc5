import type { CellObject, WorkBook, WorkSheet } from 'xlsx';

import { ORE_PER_KRONA } from '@/lib/money';

import { cacheByText } from '../../domain/cacheByText';
import { ImportError, MAX_COLUMN_COUNT } from '../../domain/importError';
import { cleanCell, isBlankRow, type Sheet, type SheetRow } from '../../domain/tables/sheet';
import { convertSerialToDate } from '../../domain/values/parseDate';

const MAX_DATE_SERIAL = 100_000;
const HALF_SECOND_IN_DAYS = 0.5 / 86_400;

/** Rounds to öre, after removing the float error that would turn 1.005 into 1.00499…. */
function formatNumber(value: number): string {
  const ore = Math.round(Number((Math.abs(value) * ORE_PER_KRONA).toPrecision(15)));
  return String((Math.sign(value) * ore) / ORE_PER_KRONA).replace('.', ',');
}

/** Writes a date as precisely as its format shows it: `mar-24` is a month. */
function formatSerial(serial: number, hasDay: boolean, uses1904Dates: boolean): string {
  // A year typed into a date column is stored as that many days, and shown as a day in 1905.
  const isTypedYear = Number.isInteger(serial) && serial >= 1950 && serial <= 2100;
  if (isTypedYear || serial < 0 || serial > MAX_DATE_SERIAL) return formatNumber(serial);
  const date = convertSerialToDate(serial + HALF_SECOND_IN_DAYS, uses1904Dates);
  return !hasDay && date.endsWith('-01') ? date.slice(0, 7) : date;
}

/** Returns a function that writes numbers as what the cell format says that they are. */
function createNumberWriter(format: string, uses1904Dates: boolean): (value: number) => string {
  const codes = format.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '').toLowerCase();
  const isNumeric = /[#0]|general|standard/.test(codes.replace(/ss[.,]0+/, ''));
  if (!isNumeric && /[dy]|mmm/.test(codes)) {
    return (value) => formatSerial(value, codes.includes('d'), uses1904Dates);
  }
  if (!isNumeric && /[hs]/.test(codes)) return (value) => `${formatNumber(value * 24)} h`;
  if (codes.includes('%')) return (value) => `${formatNumber(value * 100)} %`;
  const currency = /[€£]|\b(?:EUR|USD|GBP|NOK|DKK)\b/.exec(format);
  return currency ? (value) => `${formatNumber(value)} ${currency[0]}` : formatNumber;
}

function createCellFormatter(uses1904Dates: boolean): (cell: CellObject | undefined) => string {
  const getNumberWriter = cacheByText((format) => createNumberWriter(format, uses1904Dates));
  return (cell) => {
    // A formula without a stored result has no value that could be trusted.
    if (cell?.t === 'e' || (cell?.f && cell.v === undefined)) return cell.w ?? '#ERROR!';
    if (typeof cell?.v === 'number') return getNumberWriter(String(cell.z ?? ''))(cell.v);
    return cleanCell(String(cell?.v ?? ''));
  };
}

/** Repeats a cell that is merged over several rows in each of them, unless it is an amount. */
function fillMergedRows(worksheet: WorkSheet, rowsByIndex: ReadonlyMap<number, SheetRow>): void {
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const text = rowsByIndex.get(start.r)?.cells[start.c] ?? '';
    if (/^-?\d*(?:,\d+)?$/.test(text) && !/^(?:19|20)\d\d$/.test(text)) continue;
    const lastIndex = Math.min(end.r, start.r + rowsByIndex.size);
    for (let index = start.r + 1; index <= lastIndex; index += 1) {
      const cells = rowsByIndex.get(index)?.cells ?? [];
      while (cells.length < start.c) cells.push('');
      cells[start.c] = text;
    }
  }
}

/** Converts the visible sheets of a workbook that was read in dense mode. */
export function convertWorkbook(workbook: WorkBook): Sheet[] {
  const uses1904Dates = workbook.Workbook?.WBProps?.date1904 ?? false;
  const formatCell = createCellFormatter(uses1904Dates);
  return workbook.SheetNames.flatMap((name, sheetIndex) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet || workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden) return [];
    const rowsByIndex = new Map<number, SheetRow>();
    const cellRows: (CellObject | undefined)[][] = worksheet['!data'] ?? [];
    cellRows.forEach((cellRow, index) => {
      if (cellRow.slice(MAX_COLUMN_COUNT).some(formatCell)) throw new ImportError('tooManyColumns');
      const cells = Array.from(cellRow.slice(0, MAX_COLUMN_COUNT), formatCell);
      const row = { number: index + 1, cells };
      if (!isBlankRow(row)) rowsByIndex.set(index, row);
    });
    fillMergedRows(worksheet, rowsByIndex);
    // xlsx reports every Numbers document as 1904, which holds for its date cells only.
    const has1904Serials = uses1904Dates && workbook.bookType !== 'numbers';
    return { name, rows: [...rowsByIndex.values()], uses1904Dates: has1904Serials };
  });
}
