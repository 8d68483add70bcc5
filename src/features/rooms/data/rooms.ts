import { eq } from 'drizzle-orm';

import {
  findWithTotals,
  listWithTotals,
  type WithTotals,
} from '@/features/entries/data/referenceTotals';
import type { Database } from '@/ledger/database';
import { deleteRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity, listEntities } from '@/ledger/readRecords';
import type { PaintRecord } from '@/ledger/records';
import { paintRecords } from '@/ledger/schema/referenceTables';
import { writeRecords } from '@/ledger/writeRecords';

export interface RoomDetail extends WithTotals<'room'> {
  /** `entryId` is null where the linked entry has been deleted. */
  paints: PaintRecord[];
}

function listPaintRecords(database: Database, homeId: string, roomId: string): PaintRecord[] {
  return listEntities(database, homeId, 'paintRecord', eq(paintRecords.roomId, roomId));
}

export function listRooms(database: Database, homeId: string): WithTotals<'room'>[] {
  return listWithTotals(database, homeId, 'room');
}

export function findRoom(
  database: Database,
  homeId: string,
  roomId: string | null,
): RoomDetail | null {
  const room = roomId === null ? null : findWithTotals(database, homeId, 'room', roomId);
  if (room === null) return null;
  const paints = listPaintRecords(database, homeId, room.id).map((paint) => ({
    ...paint,
    entryId: findEntity(database, homeId, 'entry', paint.entryId)?.id ?? null,
  }));
  return { ...room, paints };
}

/** Without `roomId`, adds a room. */
export function saveRoom(
  ledger: Ledger,
  homeId: string,
  roomId: string | undefined,
  name: string,
): void {
  const data = { name, importBatchId: null };
  writeRecords(ledger, homeId, [{ type: 'room', id: roomId ?? ledger.createId(), data }]);
}

/** Deletes the room and its paint records. Its entries stay, and read as having no room. */
export function deleteRoom(ledger: Ledger, homeId: string, roomId: string): void {
  const paintIds = listPaintRecords(ledger.database, homeId, roomId).map((paint) => paint.id);
  ledger.runTransaction(() => {
    deleteRecords(ledger, homeId, 'paintRecord', paintIds);
    deleteRecords(ledger, homeId, 'room', [roomId]);
  });
}
