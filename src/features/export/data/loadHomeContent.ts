import type { Database } from '@/ledger/database';
import { listRecords } from '@/ledger/readRecords';
import { RECORD_TYPES, type RecordType } from '@/ledger/records';

import { type HomeContent, listLiveEntities } from '../domain/homeContent';

/** Reads only records, so device state such as a share's token cannot reach an export. */
export function loadHomeContent(database: Database, homeId: string): HomeContent {
  const records = RECORD_TYPES.flatMap((type) => listRecords<RecordType>(database, homeId, type));
  const [home] = listLiveEntities(records, 'home');
  if (!home) throw new Error(`Home ${homeId} does not exist`);
  return { home: { ...home, id: homeId }, records };
}
