import { buildHome } from '@test/factories';

import { parseRecord } from './parseRecord';

const ROOM_RECORD = {
  type: 'room',
  id: 'kitchen',
  updatedAt: 1,
  changeId: '00000000-0000-4000-8000-000000000001',
  deletedAt: null,
  schemaVersion: 1,
  data: { name: 'Kök', importBatchId: null },
};

test('accepts a valid record', () => {
  expect(parseRecord(ROOM_RECORD)).toEqual({ status: 'valid', record: ROOM_RECORD });
});

test('drops a homeId, so that a record cannot choose its home', () => {
  const input = { ...ROOM_RECORD, homeId: 'other', data: { ...ROOM_RECORD.data, homeId: 'other' } };

  expect(parseRecord(input)).toEqual({ status: 'valid', record: ROOM_RECORD });
});

test('recognizes a newer schema version even with an unknown type', () => {
  expect(parseRecord({ type: 'warranty', schemaVersion: 2 })).toEqual({ status: 'tooNew' });
});

test.each([
  ['invalid data', { data: { name: 5 } }],
  ['an id with a path', { id: '../kitchen' }],
  ['a home under another id', { type: 'home', data: buildHome() }],
  ['a tombstone for the home', { type: 'home', id: 'home', data: buildHome(), deletedAt: 1 }],
])('refuses %s', (_title, overrides) => {
  expect(parseRecord({ ...ROOM_RECORD, ...overrides }).status).toBe('invalid');
});
