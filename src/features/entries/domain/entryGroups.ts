import type { MissingField } from '@/ledger/entryStatus';
import type { Entry } from '@/ledger/records';
import { type CalendarDate, truncateDate } from '@/lib/calendarDate';
import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money';

/** What a list row shows of an entry. */
export interface EntrySummary extends Pick<
  Entry,
  | 'id'
  | 'amount'
  | 'rotAmount'
  | 'date'
  | 'datePrecision'
  | 'description'
  | 'partId'
  | 'deductionClass'
> {
  companyName: string | null;
  roomName: string | null;
  missingFields: MissingField[];
}

/** A month, the entries of a year whose month is unknown, or the undated entries. */
export type GroupPeriod = { kind: 'month' | 'year'; date: CalendarDate } | { kind: 'undated' };

export interface EntryGroup {
  key: string;
  period: GroupPeriod;
  total: number;
  entries: EntrySummary[];
}

function getGroupPeriod({ date, datePrecision }: EntrySummary): GroupPeriod {
  if (date === null) return { kind: 'undated' };
  if (datePrecision === 'year') return { kind: 'year', date };
  return { kind: 'month', date: `${truncateDate(date, 'month')}-01` };
}

function getGroupKey(entry: EntrySummary): string {
  const period = getGroupPeriod(entry);
  return period.kind === 'undated' ? period.kind : truncateDate(period.date, period.kind);
}

/** Groups entries by period, in the order given. A total covers only the entries given. */
export function groupEntries(entries: readonly EntrySummary[]): EntryGroup[] {
  return [...groupBy(entries, getGroupKey)].map(([key, members]) => ({
    key,
    period: members[0] ? getGroupPeriod(members[0]) : { kind: 'undated' },
    total: sumAmounts(members.map((entry) => entry.amount ?? 0)),
    entries: members,
  }));
}
