import { classifyHeader, type HeaderRole } from './headerRoles';
import { isDateText } from '../values/dateColumn';
import { isAmountText } from '../values/parseAmount';

const KEY_ROLES = new Set<HeaderRole | null>([
  ...(['date', 'bookingDate', 'paymentDate', 'year', 'month'] as const),
  ...(['amount', 'total', 'price', 'paid', 'gross', 'inclVat', 'exclVat', 'afterRot'] as const),
]);
const DIGITS_ONLY_PATTERN = /^[-−]?\d[\d .,/:-]*$/;

/** True for a cell that holds a number or a date. */
export function isValueCell(cell: string): boolean {
  if (DIGITS_ONLY_PATTERN.test(cell)) return true;
  return /\d/.test(cell) && (isAmountText(cell) || isDateText(cell));
}

/**
 * Returns the number of different roles that `cells` name. It is 0 for a row with a value, and for
 * one that names neither a date nor an amount.
 */
export function countHeaderRoles(cells: readonly string[]): number {
  // A summary such as `Totalt: 46 399` can stand to the right of the headers.
  const valueIndex = cells.findIndex(isValueCell);
  const headerCells =
    valueIndex < 0 ? cells : cells.slice(0, cells.lastIndexOf('', valueIndex) + 1);
  const roles = new Set(headerCells.map(classifyHeader));
  roles.delete(null);
  return [...roles].some((role) => KEY_ROLES.has(role)) ? roles.size : 0;
}

export function isHeaderRow(cells: readonly string[]): boolean {
  return countHeaderRoles(cells) >= 2;
}

/** Returns a text that is equal for a header and its repetitions. */
export function createHeaderKey(cells: readonly string[]): string {
  return cells.join('|').replace(/\|+$/, '').toLowerCase();
}
