import type { Database } from '@/ledger/database';
import { findEntity } from '@/ledger/readRecords';
import type { Entry } from '@/ledger/records';

import { listNearbyCosts } from './listCosts';
import { type CostFields, countDaysBetween, getPeriod } from '../domain/costFields';
import { isReceiptMatch } from '../domain/isReceiptMatch';

export interface SavedMatch extends Entry {
  companyName: string | null;
}

const MAX_MATCH_COUNT = 5;

/** Returns the saved entries that a new receipt may belong to, nearest in date first. */
export function findSavedMatches(
  database: Database,
  homeId: string,
  candidate: CostFields,
): SavedMatch[] {
  const period = getPeriod(candidate);
  if (period === null) return [];
  const getDistance = (cost: CostFields): number =>
    countDaysBetween(period, getPeriod(cost) ?? period);
  return listNearbyCosts(database, homeId, candidate)
    .filter((cost) => isReceiptMatch(candidate, cost))
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, MAX_MATCH_COUNT)
    .flatMap(({ id }) => findEntity(database, homeId, 'entry', id) ?? [])
    .map((entry) => ({
      ...entry,
      companyName: findEntity(database, homeId, 'company', entry.companyId)?.name ?? null,
    }));
}
