import {
  changeFileSchema,
  cloudPaths,
  formatCloudFile,
  parseCloudFile,
} from '../../domain/cloudFormat';
import type { SyncContext } from '../syncContext';
import type { Link, Transport } from '../transport';
import { pauseForUpdate } from '../transportState';
import { addKnownChangeFiles, listKnownChangeFiles } from './changeFiles';

const MIN_PAGE_RECORD_COUNT = 500;

/** A transport for one run: it lists the change files once and reads each new one once. */
export function createCloudTransport({ ledger, services }: SyncContext, link: Link): Transport {
  const { cloudFiles } = services;
  const { homeId } = link;
  const directory = cloudPaths.getChanges(homeId);
  let unreadFileNames: string[] | undefined;
  let isWaiting = false;

  async function listNewFileNames(): Promise<string[]> {
    const names = await cloudFiles.listNames(directory);
    const knownFiles = listKnownChangeFiles(ledger.database, homeId);
    const knownNames = new Set(knownFiles.map((file) => file.fileName));
    return names.filter((name) => name.endsWith('.json') && !knownNames.has(name));
  }

  /** Returns null when the file has not fully arrived. */
  async function readChangeFile(fileName: string): Promise<unknown[] | null> {
    const text = await cloudFiles.readText(`${directory}/${fileName}`);
    const file = parseCloudFile(changeFileSchema, text);
    if (file.status === 'tooNew') pauseForUpdate(ledger, link);
    if (file.status === 'incomplete') return null;
    // The content of an invalid file fails as a record, and so is quarantined.
    return file.status === 'valid' ? file.content.records : [file.json];
  }

  const pullPage: Transport['pullPage'] = async () => {
    unreadFileNames ??= await listNewFileNames();
    const fileNames: string[] = [];
    let records: unknown[] = [];
    while (records.length < MIN_PAGE_RECORD_COUNT) {
      const fileName = unreadFileNames.pop();
      if (fileName === undefined) break;
      const fileRecords = await readChangeFile(fileName);
      if (fileRecords === null) {
        isWaiting = true;
      } else {
        fileNames.push(fileName);
        records = records.concat(fileRecords);
      }
    }
    const saveCursor = (): void => addKnownChangeFiles(ledger.database, homeId, fileNames, false);
    const hasMore = unreadFileNames.length > 0;
    return { records, hasMore, isWaiting, saveCursor: fileNames.length > 0 ? saveCursor : null };
  };

  const downloadFile: Transport['downloadFile'] = (sha256) =>
    cloudFiles.readBytes(cloudPaths.getAttachment(homeId, sha256));

  return {
    link,
    pullPage,
    async pushRecords(records) {
      const fileName = `${ledger.createId()}.json`;
      await cloudFiles.writeText(`${directory}/${fileName}`, formatCloudFile({ records }));
      addKnownChangeFiles(ledger.database, homeId, [fileName], true);
      return [];
    },
    // A listed name is no proof: an interrupted copy leaves a partial file.
    async hasFile(sha256) {
      const bytes = await downloadFile(sha256);
      return bytes !== null && (await services.computeSha256(bytes)) === sha256;
    },
    uploadFile: (sha256, bytes) =>
      cloudFiles.writeBytes(cloudPaths.getAttachment(homeId, sha256), bytes),
    downloadFile,
  };
}
