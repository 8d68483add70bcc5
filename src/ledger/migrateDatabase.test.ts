import { openMemoryDatabase } from '@dev/standIns/openMemoryDatabase';

import { DatabaseTooNewError, migrateDatabase } from './migrateDatabase';

const FIRST_MIGRATION = ['create table notes (text)', "insert into notes values ('kept')"];

test('applies only the pending migrations', async () => {
  const { database, client } = await openMemoryDatabase();
  migrateDatabase(database, [FIRST_MIGRATION]);

  migrateDatabase(database, [FIRST_MIGRATION, ["insert into notes values ('added')"]]);

  expect(client.exec('select text from notes')[0]?.values).toEqual([['kept'], ['added']]);
});

test('leaves the file byte for byte as it was when a migration fails', async () => {
  const { database, client } = await openMemoryDatabase();
  migrateDatabase(database, [FIRST_MIGRATION]);
  const fileBytes = client.export();

  const migrate = () =>
    migrateDatabase(database, [FIRST_MIGRATION, ['drop table notes', 'invalid']]);

  expect(migrate).toThrow();
  expect(client.export()).toEqual(fileBytes);
});

test('refuses a database from a newer release', async () => {
  const { database } = await openMemoryDatabase();
  migrateDatabase(database, [FIRST_MIGRATION, []]);

  expect(() => migrateDatabase(database, [FIRST_MIGRATION])).toThrow(DatabaseTooNewError);
});
