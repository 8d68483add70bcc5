import type { Database } from '@/ledger/database';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { EMPTY_SALE_SCENARIO } from '@/ledger/recordDefaults';
import {
  HOME_RECORD_ID,
  type RecordData,
  SALE_SCENARIO_RECORD_ID,
  type SaleScenario,
} from '@/ledger/records';
import { writeRecords } from '@/ledger/writeRecords';

export function getSaleScenario(database: Database, homeId: string): SaleScenario {
  return (
    findEntity(database, homeId, 'saleScenario', SALE_SCENARIO_RECORD_ID) ?? EMPTY_SALE_SCENARIO
  );
}

export function updateSaleScenario(
  ledger: Ledger,
  homeId: string,
  patch: Partial<SaleScenario>,
): void {
  const data = { ...getSaleScenario(ledger.database, homeId), ...patch };
  writeRecords(ledger, homeId, [{ type: 'saleScenario', id: SALE_SCENARIO_RECORD_ID, data }]);
}

export interface SaleDetailChanges {
  scenario?: Partial<SaleScenario>;
  home?: Partial<Omit<RecordData<'home'>, 'owners'>>;
  deferredGainsByOwnerId?: Partial<Record<string, number>>;
}

/** Writes only the records that have changes, so that a co-owner's edit of the other survives. */
export function saveSaleDetails(
  ledger: Ledger,
  homeId: string,
  { scenario = {}, home = {}, deferredGainsByOwnerId = {} }: SaleDetailChanges,
): void {
  ledger.runTransaction(() => {
    if (Object.keys(scenario).length > 0) updateSaleScenario(ledger, homeId, scenario);
    if (Object.keys(home).length + Object.keys(deferredGainsByOwnerId).length === 0) return;
    patchRecords(ledger, homeId, 'home', [HOME_RECORD_ID], ({ owners }) => ({
      ...home,
      owners: owners.map((owner) => ({
        ...owner,
        deferredGain: deferredGainsByOwnerId[owner.id] ?? owner.deferredGain,
      })),
    }));
  });
}
