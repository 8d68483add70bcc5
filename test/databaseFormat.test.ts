import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listHomes } from '@/features/homes/data/listHomes';
import { loadOverview } from '@/features/overview/data/loadOverview';
import { migrateDatabase } from '@/ledger/migrateDatabase';
import { parseRecord } from '@/ledger/parseRecord';
import { listRecords } from '@/ledger/readRecords';
import { RECORD_TYPES } from '@/ledger/records';
import { entryVersions } from '@/ledger/schema/entryTables';
import { openMemoryDatabase } from '@dev/standIns/openMemoryDatabase';

const HOME_ID = 'demo-house';

async function openSample() {
  const fileBytes = readFileSync(join(__dirname, 'fixtures/formats/database-v1.sqlite'));
  const { database } = await openMemoryDatabase(fileBytes);
  migrateDatabase(database);
  return database;
}

describe('a version 1 database', () => {
  test('opens with its homes and their chosen owner', async () => {
    expect(listHomes(await openSample())).toMatchObject([
      { name: 'Björkvägen 12', deviceOwnerId: 'anna' },
      { name: 'Stugan', deviceOwnerId: 'anna' },
    ]);
  });

  test('holds valid records of every type', async () => {
    const database = await openSample();

    const validCounts = RECORD_TYPES.map((type) => {
      const results = listRecords(database, HOME_ID, type).map(parseRecord);
      return [type, results.filter((result) => result.status === 'valid').length];
    });

    expect(Object.fromEntries(validCounts)).toEqual({
      home: 1,
      saleScenario: 1,
      company: 11,
      room: 5,
      project: 9,
      buildingPart: 2,
      importBatch: 1,
      entry: 23,
      attachment: 1,
      paintRecord: 2,
    });
  });

  test('gives the total that it was saved with', async () => {
    expect(loadOverview(await openSample(), HOME_ID).amount).toBe(72616400);
  });

  test('keeps the history of its entries', async () => {
    const versions = (await openSample()).select().from(entryVersions).all();

    expect(versions.map((version) => version.data.description)).toContain('Takomläggning, förråd');
  });
});
