import { and, eq } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import type { Ledger } from '@/ledger/ledger';
import { findEntity, isLiveIn } from '@/ledger/readRecords';
import { PART_KINDS, type PartKind, type RecordData } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';
import { writeRecords } from '@/ledger/writeRecords';

import { type BuildingPart, createBuildingPart } from '../domain/buildingPart';

export function loadBuildingPart(
  database: Database,
  homeId: string,
  kind: PartKind,
  currentYear: number,
): BuildingPart {
  const { amount, date, isMaintenanceOnly } = entries;
  const condition = and(isLiveIn(entries, homeId), eq(entries.partId, kind));
  const linkedEntries = selectRows(
    database,
    entries,
    { amount, date, isMaintenanceOnly },
    condition,
  );
  const stored = findEntity(database, homeId, 'buildingPart', kind) ?? undefined;
  return createBuildingPart(kind, stored, linkedEntries, currentYear);
}

export function listBuildingParts(
  database: Database,
  homeId: string,
  currentYear: number,
): BuildingPart[] {
  return PART_KINDS.map((kind) => loadBuildingPart(database, homeId, kind, currentYear));
}

export function saveBuildingPart(
  ledger: Ledger,
  homeId: string,
  kind: PartKind,
  data: RecordData<'buildingPart'>,
): void {
  writeRecords(ledger, homeId, [{ type: 'buildingPart', id: kind, data }]);
}
