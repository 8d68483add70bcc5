import { randomUUID } from 'node:crypto';

import { getLocalPath, storeAttachmentFile } from '@/ledger/attachmentFiles';
import { updateHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { ENTRY_DEFAULTS, HOME_DEFAULTS } from '@/ledger/recordDefaults';
import {
  type Attachment,
  type Entry,
  type Home,
  HOME_RECORD_ID,
  type Owner,
  type RecordData,
  type RecordType,
} from '@/ledger/records';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';

import { type StorageServices, TEST_START_TIME } from './createTestLedger';

export const ANNA: Owner = { id: 'anna', name: 'Anna', sharePct: 50, deferredGain: 0 };
export const ERIK: Owner = { id: 'erik', name: 'Erik', sharePct: 50, deferredGain: 0 };

/** A house that Anna owns alone, bought in 2010 for 2 000 000 kr. */
export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    ...HOME_DEFAULTS,
    id: randomUUID(),
    name: 'Björkvägen 12',
    purchaseDate: '2010-06-01',
    purchasePrice: 200_000_000,
    owners: [{ ...ANNA, sharePct: 100 }],
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

/** An improvement of 10 000 kr that Anna paid in 2026. It has no company. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const { amount = 1_000_000 } = overrides;
  return {
    ...ENTRY_DEFAULTS,
    id: randomUUID(),
    date: '2026-05-04',
    deductionClass: 'improvement',
    payments: amount === null ? [] : [{ ownerId: ANNA.id, amount }],
    createdAt: TEST_START_TIME,
    ...overrides,
    amount,
  };
}

/** Writes one record and returns its id. */
export function addRecord<Type extends RecordType>(
  ledger: Ledger,
  homeId: string,
  type: Type,
  data: RecordData<Type>,
  id: string = randomUUID(),
): string {
  writeRecords(ledger, homeId, [{ type, id, data } as RecordChange]);
  return id;
}

/** Writes a home whose first owner uses this device, and returns its id. */
export function addHome(ledger: Ledger, overrides: Partial<Home> = {}): string {
  const home = buildHome(overrides);
  addRecord(ledger, home.id, 'home', home, HOME_RECORD_ID);
  updateHomeState(ledger, home.id, { deviceOwnerId: home.owners[0]?.id });
  return home.id;
}

export function addEntry(ledger: Ledger, homeId: string, overrides: Partial<Entry> = {}): string {
  const entry = buildEntry(overrides);
  return addRecord(ledger, homeId, 'entry', entry, entry.id);
}

export function addCompany(ledger: Ledger, homeId: string, name: string): string {
  const company = { name, phone: null, orgNumber: null, importBatchId: null };
  return addRecord(ledger, homeId, 'company', company);
}

export function addRoom(ledger: Ledger, homeId: string, name: string): string {
  return addRecord(ledger, homeId, 'room', { name, importBatchId: null });
}

export function addProject(
  ledger: Ledger,
  homeId: string,
  overrides: Partial<RecordData<'project'>> = {},
): string {
  const defaults = { name: 'Nytt kök', budget: null, year: null, importBatchId: null };
  return addRecord(ledger, homeId, 'project', { ...defaults, state: 'ongoing', ...overrides });
}

/** Stores `bytes` as a file and writes its attachment record. */
export async function addAttachment(
  ledger: Ledger,
  services: Pick<StorageServices, 'files' | 'computeSha256'>,
  homeId: string,
  bytes: Uint8Array,
  overrides: Partial<Attachment>,
): Promise<Attachment & { localPath: string }> {
  const attachment: Attachment = {
    id: randomUUID(),
    purpose: 'entry',
    entryId: null,
    originalName: '',
    sortIndex: 0,
    createdAt: TEST_START_TIME,
    ...(await storeAttachmentFile(services, overrides.kind ?? 'photo', bytes)),
    ...overrides,
  };
  addRecord(ledger, homeId, 'attachment', attachment, attachment.id);
  return { ...attachment, localPath: getLocalPath(attachment) };
}
