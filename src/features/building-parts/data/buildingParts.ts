import { and, isNotNull } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import type { Ledger } from '@/ledger/ledger';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import { PART_KINDS, type PartKind, type RecordData } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';
import { writeRecords } from '@/ledger/writeRecords';
import { groupBy } from '@/lib/groupBy';

import { type BuildingPart, createBuildingPart } from '../domain/buildingPart';

/** Returns a function that builds any part from one read of the linked entries. */
function createPartLoader(
  database: Database,
  homeId: string,
  currentYear: number,
): (kind: PartKind) => BuildingPart {
  const { amount, date, isMaintenanceOnly, partId } = entries;
  const condition = and(isLiveIn(entries, homeId), isNotNull(partId));
  const rows = selectRows(
    database,
    entries,
    { amount, date, isMaintenanceOnly, partId },
    condition,
  );
  const rowsByKind = groupBy(rows, (row) => row.partId);
  const storedParts = listEntities(database, homeId, 'buildingPart');
  return (kind) => {
    const stored = storedParts.find(({ id }) => id === kind);
    return createBuildingPart(kind, stored, rowsByKind.get(kind) ?? [], currentYear);
  };
}

export function loadBuildingPart(
  database: Database,
  homeId: string,
  kind: PartKind,
  currentYear: number,
): BuildingPart {
  return createPartLoader(database, homeId, currentYear)(kind);
}

export function listBuildingParts(
  database: Database,
  homeId: string,
  currentYear: number,
): BuildingPart[] {
  return PART_KINDS.map(createPartLoader(database, homeId, currentYear));
}

export function saveBuildingPart(
  ledger: Ledger,
  homeId: string,
  kind: PartKind,
  data: RecordData<'buildingPart'>,
): void {
  writeRecords(ledger, homeId, [{ type: 'buildingPart', id: kind, data }]);
}
