import type { IncomingFile } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Attachment } from '@/ledger/records';
import { createSubtask } from '@/lib/createSubtask';
import type { TaskControl } from '@/lib/task';

import { type ExportSummary, summarizeContent } from './loadExportSummary';
import { getBaseName, LEDGER_FILE_NAME } from '../domain/fileNames';
import { type LedgerFile, parseLedgerFile } from '../domain/ledgerFile';
import { listLiveEntities } from '../domain/listLiveEntities';
import { findMissingFiles, type MissingFiles } from '../domain/missingFiles';
import { RestoreError } from '../domain/restoreError';

export type RestoreServices = Pick<Services, 'files' | 'keyValueStorage' | 'computeSha256'>;

export interface InspectedZip extends IncomingFile {
  sha256ByPath: Map<string, string>;
}

/** An export that has passed every check. */
export interface InspectedExport extends LedgerFile {
  zips: InspectedZip[];
  summary: ExportSummary;
  missing: MissingFiles;
}

/** Hashes every file of the zips, and parses each distinct `ledger.json` once. */
async function readZips(
  { files, computeSha256 }: RestoreServices,
  zipFiles: readonly IncomingFile[],
  task: TaskControl,
): Promise<{ ledgerFile: LedgerFile; zips: InspectedZip[] }> {
  const { readZip } = await import('./readZip');
  const ledgerFileBySha256 = new Map<string, LedgerFile>();
  const zips: InspectedZip[] = [];
  for (const [index, zipFile] of zipFiles.entries()) {
    const sha256ByPath = new Map<string, string>();
    const subtask = createSubtask(task, index / zipFiles.length, (index + 1) / zipFiles.length);
    await readZip(files, zipFile, subtask, async (path, bytes) => {
      const sha256 = await computeSha256(bytes);
      sha256ByPath.set(path, sha256);
      if (getBaseName(path) !== LEDGER_FILE_NAME || ledgerFileBySha256.has(sha256)) return;
      const text = new TextDecoder().decode(bytes);
      const ledgerFile = await parseLedgerFile(text, zipFile.name, computeSha256);
      if ([...ledgerFileBySha256.values()].some((other) => other.sha256 !== ledgerFile.sha256)) {
        throw new RestoreError('differentExports', zipFile.name);
      }
      ledgerFileBySha256.set(sha256, ledgerFile);
    });
    if (![...sha256ByPath.values()].some((sha256) => ledgerFileBySha256.has(sha256))) {
      throw new RestoreError('notAnExport', zipFile.name);
    }
    zips.push({ ...zipFile, sha256ByPath });
  }
  const [ledgerFile] = ledgerFileBySha256.values();
  if (!ledgerFile) throw new Error('zipFiles must not be empty');
  return { ledgerFile, zips };
}

/** Refuses a file that has an attachment's name but the content of none. */
function verifyAttachmentFiles(
  { content }: LedgerFile,
  attachments: readonly Attachment[],
  zips: readonly InspectedZip[],
): void {
  const expectedNames = new Set(content.files.map((file) => getBaseName(file.path)));
  const expectedDigests = new Set(attachments.map((attachment) => attachment.sha256));
  for (const zip of zips) {
    for (const [path, sha256] of zip.sha256ByPath) {
      if (expectedNames.has(getBaseName(path)) && !expectedDigests.has(sha256)) {
        throw new RestoreError('damagedFile', zip.name, path);
      }
    }
  }
}

/**
 * Checks the volumes of one export, given in any order, and writes nothing. Attachments are found
 * by their digest, so directories and names may have changed. Throws `RestoreError`.
 */
export async function inspectExport(
  services: RestoreServices,
  zipFiles: readonly IncomingFile[],
  task: TaskControl,
): Promise<InspectedExport> {
  const { ledgerFile, zips } = await readZips(services, zipFiles, task);
  const { records } = ledgerFile.content;
  const attachments = listLiveEntities(records, 'attachment');
  verifyAttachmentFiles(ledgerFile, attachments, zips);
  const foundDigests = new Set(zips.flatMap((zip) => [...zip.sha256ByPath.values()]));
  const missingAttachments = attachments.filter(
    (attachment) =>
      !foundDigests.has(attachment.sha256) &&
      services.files.findAttachmentUri(getLocalPath(attachment)) === null,
  );
  return {
    ...ledgerFile,
    zips,
    summary: summarizeContent(listLiveEntities(records, 'entry').length, attachments),
    missing: findMissingFiles(ledgerFile.content, missingAttachments),
  };
}
