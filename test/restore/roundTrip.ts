import { createZipExport } from '@/features/export/data/createZipExport';
import { type InspectedExport, inspectExport } from '@/features/export/data/inspectExport';
import { restoreExport, type RestoreResult } from '@/features/export/data/restoreExport';
import { listHomes } from '@/features/homes/data/listHomes';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Ledger } from '@/ledger/ledger';
import { listEntities, listRecords } from '@/ledger/readRecords';
import { type LedgerRecord, RECORD_TYPES, type RecordType } from '@/ledger/records';
import { BACKGROUND_TASK } from '@/lib/task';
import { type FileContent, writeIncomingFiles } from '@dev/standIns/createMemoryShareInbox';

import { createStorageServices, createTestLedger, type StorageServices } from '../createTestLedger';
import { addAttachment, addEntry, addHome } from '../factories';

export interface ExportDevice {
  ledger: Ledger;
  services: StorageServices;
}

export const RECEIPT_BYTE_COUNT = 100;

export async function createExportDevice(): Promise<ExportDevice> {
  return { ledger: await createTestLedger(), services: createStorageServices() };
}

/** Adds a home whose entry number N is dated 2026-05-0N and has a photo filled with the byte N. */
export async function addHomeWithReceipts(
  { ledger, services }: ExportDevice,
  receiptCount: number,
): Promise<string> {
  const homeId = addHome(ledger);
  for (let number = 1; number <= receiptCount; number += 1) {
    const entry = { id: `entry-${number}`, date: `2026-05-0${number}`, description: 'Färg' };
    const entryId = addEntry(ledger, homeId, entry);
    const bytes = new Uint8Array(RECEIPT_BYTE_COUNT).fill(number);
    await addAttachment(ledger, services, homeId, bytes, { id: `photo-${number}`, entryId });
  }
  return homeId;
}

export async function exportZips(
  { ledger, services }: ExportDevice,
  homeId: string,
  maxVolumeBytes?: number,
): Promise<FileContent[]> {
  const exportServices = { ...services, downloadAttachments: async () => undefined };
  const result = await createZipExport(
    ledger,
    exportServices,
    homeId,
    BACKGROUND_TASK,
    maxVolumeBytes,
  );
  return Promise.all(
    result.volumes.map(async ({ name, uri }) => ({
      name,
      bytes: await services.files.readBytes(uri),
    })),
  );
}

export async function inspectZips(
  { services }: ExportDevice,
  zips: FileContent[],
): Promise<InspectedExport> {
  return inspectExport(services, await writeIncomingFiles(services.files, zips), BACKGROUND_TASK);
}

export async function restoreZips(
  device: ExportDevice,
  zips: FileContent[],
  task = BACKGROUND_TASK,
): Promise<RestoreResult> {
  return restoreExport(device.ledger, device.services, await inspectZips(device, zips), task);
}

interface HomeSnapshot {
  homeId: string;
  records: LedgerRecord[];
  /** Each live attachment's bytes by its id, or null for a file that is not on the device. */
  files: Record<string, number[] | null>;
}

/** Everything that the device has of each home, for comparing with `toEqual`. */
export async function readHomes({ ledger, services }: ExportDevice): Promise<HomeSnapshot[]> {
  const snapshots: HomeSnapshot[] = [];
  for (const { id: homeId } of listHomes(ledger.database)) {
    const records = RECORD_TYPES.flatMap((type) =>
      listRecords<RecordType>(ledger.database, homeId, type),
    ).sort((first, second) => first.changeId.localeCompare(second.changeId));
    const files: HomeSnapshot['files'] = {};
    for (const attachment of listEntities(ledger.database, homeId, 'attachment')) {
      const uri = services.files.findAttachmentUri(getLocalPath(attachment));
      files[attachment.id] = uri === null ? null : [...(await services.files.readBytes(uri))];
    }
    snapshots.push({ homeId, records, files });
  }
  return snapshots;
}
