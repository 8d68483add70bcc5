import type { Entry } from '@/ledger/records';

import type { SheetRow } from '../tables/sheet';
import type { ParsedDate } from '../values/parseDate';
import type { Payer } from '../values/parsePayer';

export interface RowValues extends Pick<
  Entry,
  'date' | 'datePrecision' | 'amount' | 'rotAmount' | 'description' | 'deductionClass'
> {
  company: string;
  room: string;
  project: string;
  /** Null when the row names nobody. */
  payer: Payer | null;
}

export type CheckedField = Exclude<keyof RowValues, 'datePrecision'>;

export type DoubtReason =
  | 'unreadable'
  | 'interpreted'
  | 'ambiguousDate'
  | 'futureDate'
  | 'foreignCurrency'
  | 'excludesVat'
  | 'unitPrice'
  | 'extraCells'
  | 'otherAmount'
  | 'inconsistentRot'
  | 'garbledText';

/** A cell that the user should check. */
export interface Doubt {
  field: CheckedField;
  reason: DoubtReason;
  /** The cell as it stands in the source. */
  text: string;
  alternativeDate?: ParsedDate;
}

/** Why a row is not an entry. The user can still tick it. */
export type Omission = 'title' | 'header' | 'total' | 'note' | 'planned';

export interface ImportRow {
  source: SheetRow;
  values: RowValues;
  doubts: Doubt[];
  omission: Omission | null;
}

export function hasDay({ date, datePrecision }: RowValues): boolean {
  return date !== null && datePrecision === 'day';
}

/** Joins the filled cells of `row` in `columns`. */
export function joinCells(
  row: SheetRow,
  columns: readonly { index: number }[],
  separator: string,
): string {
  let text = '';
  for (const { index } of columns) {
    const cell = row.cells[index];
    if (cell) text = text === '' ? cell : text + separator + cell;
  }
  return text;
}
