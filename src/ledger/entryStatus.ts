import { type CalendarDate, type DatePrecision, truncateDate } from '@/lib/calendarDate';
import { sumAmounts } from '@/lib/money';

import type { Entry } from './records';

export type MissingField = 'amount' | 'date' | 'company' | 'deductionClass' | 'payments';

export type StatusFields = Pick<
  Entry,
  'amount' | 'date' | 'deductionClass' | 'refundOfEntryId' | 'payments'
>;

/** An entry is incomplete while this list is not empty. */
export function listMissingFields(entry: StatusFields, hasCompany: boolean): MissingField[] {
  const missingFields: MissingField[] = [];
  if (entry.amount === null) missingFields.push('amount');
  if (entry.date === null) missingFields.push('date');
  if (!hasCompany) missingFields.push('company');
  // A linked refund is deducted through its purchase, so it needs no class of its own.
  if (entry.deductionClass === 'unset' && entry.refundOfEntryId === null) {
    missingFields.push('deductionClass');
  }
  const paidAmount = sumAmounts(entry.payments.map((payment) => payment.amount));
  if (entry.amount !== null && paidAmount !== entry.amount) missingFields.push('payments');
  return missingFields;
}

export interface FingerprintFields {
  amount: number | null;
  date: CalendarDate | null;
  datePrecision: DatePrecision;
}

/** `companyKey` comes from `normalizeCompanyName`. A missing value leaves its part empty. */
export function createFingerprint(entry: FingerprintFields, companyKey: string): string {
  const date = entry.date === null ? '' : truncateDate(entry.date, entry.datePrecision);
  return `${date}|${entry.amount ?? ''}|${companyKey}`;
}
