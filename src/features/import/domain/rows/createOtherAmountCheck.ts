import { type Column, filterByField, type ImportField, type Mapping } from '../mapping/columns';
import { MIN_TYPICAL_PRICE } from '../mapping/numberColumns';
import type { SheetRow } from '../tables/sheet';
import { parseAmount } from '../values/parseAmount';

/** True for a header that may name one person's part, such as `Lisa` or `ROT Lisa`. */
function mayBePart({ header, role }: Column): boolean {
  return header !== '' && (role === null || role === 'rot') && !/total|summa/i.test(header);
}

/**
 * Returns a function that tells whether a row has an amount in an unmapped column of the same kind
 * as those of `field`. The headers do not say whether the two amounts add up.
 */
export function createOtherAmountCheck(
  columns: readonly Column[],
  mapping: Mapping,
  field: ImportField,
): (row: SheetRow) => boolean {
  const mappedParts = filterByField(columns, mapping, field).filter(mayBePart);
  const otherParts = columns.filter(
    (column) =>
      !mapping[column.index] &&
      mayBePart(column) &&
      mappedParts.some(({ role }) => role === column.role),
  );
  return (row) =>
    otherParts.some(
      ({ index }) =>
        Math.abs(parseAmount(row.cells[index] ?? '')?.amount ?? 0) >= MIN_TYPICAL_PRICE,
    );
}
