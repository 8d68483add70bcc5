import type { CalendarDate } from '@/lib/calendarDate';

export const READING_FIELDS = [
  'amount',
  'date',
  'company',
  'rotAmount',
  'otherReductionAmount',
] as const;
export type ReadingField = (typeof READING_FIELDS)[number];

export interface KnownCompany {
  name: string;
  orgNumber: string | null;
}

export interface ReadingContext {
  today: CalendarDate;
  /** The home's saved companies. A match is returned with its saved spelling. */
  knownCompanies: readonly KnownCompany[];
}

/** What a receipt or invoice states. Amounts are in öre. */
export interface ReceiptReading {
  /** The total including VAT and before reductions. Negative for a credit note or a return. */
  amount: number | null;
  date: CalendarDate | null;
  company: string | null;
  /** The seller's, as `NNNNNN-NNNN` with a valid check digit. */
  orgNumber: string | null;
  phone: string | null;
  /** Unsigned, like `otherReductionAmount`. */
  rotAmount: number;
  /** RUT and grön teknik. */
  otherReductionAmount: number;
  /** Fields whose value the user should compare with the document. Never lists a null field. */
  uncertainFields: ReadingField[];
  /** The other plausible values of each field, best first, at most four. */
  candidates: { amount: number[]; date: CalendarDate[]; company: string[]; rotAmount: number[] };
  /** The recognized text, one printed line per line. */
  text: string;
}
