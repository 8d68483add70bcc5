import { between, type SQL } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { findEntity } from '@/ledger/readRecords';
import type { Entry } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { addDays, type CalendarDate, getPeriodEnd, getYear } from '@/lib/calendarDate';

import { listCosts } from './listCosts';
import {
  type CostFields,
  countDaysBetween,
  getPeriod,
  PAYMENT_WINDOW_DAYS,
} from '../domain/costFields';
import { isReceiptMatch } from '../domain/isReceiptMatch';

export interface SavedMatch extends Entry {
  companyName: string | null;
}

const MAX_MATCH_COUNT = 5;

/** Starts on 1 January, the stored date of a year-only entry. */
function isNearDate(date: CalendarDate, candidate: CostFields): SQL {
  const firstYear = getYear(addDays(date, -PAYMENT_WINDOW_DAYS));
  const lastDate = addDays(getPeriodEnd(date, candidate.datePrecision), PAYMENT_WINDOW_DAYS);
  return between(entries.date, `${firstYear}-01-01`, lastDate);
}

/** Returns the saved entries that a new receipt may belong to, nearest in date first. */
export function findSavedMatches(
  database: Database,
  homeId: string,
  candidate: CostFields,
): SavedMatch[] {
  const period = getPeriod(candidate);
  if (candidate.date === null || period === null || !candidate.amount) return [];
  const getDistance = (cost: CostFields): number =>
    countDaysBetween(period, getPeriod(cost) ?? period);
  return listCosts(database, homeId, isNearDate(candidate.date, candidate))
    .filter((cost) => isReceiptMatch(candidate, cost))
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, MAX_MATCH_COUNT)
    .flatMap(({ id }) => findEntity(database, homeId, 'entry', id) ?? [])
    .map((entry) => ({
      ...entry,
      companyName: findEntity(database, homeId, 'company', entry.companyId)?.name ?? null,
    }));
}
