import type { Services } from '@/infrastructure/services/services';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Ledger } from '@/ledger/ledger';
import { listRecords } from '@/ledger/readRecords';
import { type Attachment, RECORD_TYPES, type RecordType } from '@/ledger/records';
import { getLocalDate, getYear } from '@/lib/calendarDate';
import { createSubtask } from '@/lib/createSubtask';
import { splitBySize } from '@/lib/splitBySize';
import { advanceTask, type TaskControl } from '@/lib/task';

import { loadHomeContent } from './loadHomeContent';
import type { ZipSource } from './writeZip';
import { nameAttachments, type NamedAttachment } from '../domain/attachmentNames';
import { formatCsvFiles } from '../domain/csv/formatCsvFiles';
import { createExportStem, createVolumeName, LEDGER_FILE_NAME } from '../domain/fileNames';
import { type ExportedFile, formatLedgerFile } from '../domain/ledgerFile';
import { BYTES_PER_MEGABYTE } from '../domain/restoreError';

export interface ExportServices extends Pick<Services, 'files' | 'computeSha256'> {
  /** Fetches the files that are not on this device. Resolves also when some cannot be had. */
  downloadAttachments: (attachments: Attachment[], task: TaskControl) => Promise<void>;
}

export interface ExportVolume {
  /** A temporary file. The caller deletes it. */
  uri: string;
  name: string;
  byteCount: number;
}

export interface ZipExport {
  volumes: ExportVolume[];
  /** The attachments that could not be had, by the paths that they would have had. */
  missingPaths: string[];
}

interface SourceFile extends ZipSource {
  attachmentId: string;
}

/** Bounds the memory that building a volume takes, which is about twice its size. */
const MAX_VOLUME_BYTES = 25 * BYTES_PER_MEGABYTE;
const PROGRESS = { downloaded: 0.2, verified: 0.3, textsZipped: 0.35 };

/** Leaves out a file that no longer matches its digest, since restore would refuse its volume. */
async function listIntactFiles(
  { files, computeSha256 }: ExportServices,
  attachments: readonly NamedAttachment[],
  task: TaskControl,
): Promise<SourceFile[]> {
  const sourceFiles: SourceFile[] = [];
  for (const [index, attachment] of attachments.entries()) {
    await advanceTask(task, index / attachments.length);
    const uri = files.findAttachmentUri(getLocalPath(attachment));
    if (uri === null) continue;
    const readBytes = (): Promise<Uint8Array> => files.readBytes(uri);
    if ((await computeSha256(await readBytes())) !== attachment.sha256) continue;
    const { id: attachmentId, path } = attachment;
    sourceFiles.push({ attachmentId, path, byteCount: files.getByteCount(uri), readBytes });
  }
  return sourceFiles;
}

function listExportedFiles(
  attachments: readonly NamedAttachment[],
  volumes: readonly SourceFile[][],
): ExportedFile[] {
  const volumeNumberById = new Map(
    volumes.flatMap((volume, index) =>
      volume.map((file) => [file.attachmentId, index + 1] as const),
    ),
  );
  return attachments.map(({ id, path }) => ({
    attachmentId: id,
    path,
    volumeNumber: volumeNumberById.get(id) ?? null,
  }));
}

/** Writes one volume at a time. A failed or cancelled run leaves no file. */
async function writeVolumes(
  { files }: ExportServices,
  stem: string,
  textByPath: Record<string, string>,
  plannedVolumes: readonly SourceFile[][],
  task: TaskControl,
): Promise<ExportVolume[]> {
  const { createVolumeBuilder } = await import('./writeZip');
  const { verified, textsZipped } = PROGRESS;
  const buildVolume = await createVolumeBuilder(
    textByPath,
    createSubtask(task, verified, textsZipped),
  );
  const volumeFraction = (1 - textsZipped) / plannedVolumes.length;
  const volumes: ExportVolume[] = [];
  try {
    for (const [index, sourceFiles] of plannedVolumes.entries()) {
      const start = textsZipped + index * volumeFraction;
      const bytes = await buildVolume(
        sourceFiles,
        createSubtask(task, start, start + volumeFraction),
      );
      const name = createVolumeName(stem, index + 1, plannedVolumes.length);
      const uri = await files.writeTemporaryFile(name, bytes);
      volumes.push({ uri, name, byteCount: bytes.length });
    }
    await advanceTask(task, 1);
  } catch (error) {
    for (const { uri } of volumes) files.deleteTemporaryFile(uri);
    throw error;
  }
  return volumes;
}

/** Exports a home as one or more zips, each with `ledger.json` and the CSV files. */
export async function createZipExport(
  ledger: Ledger,
  services: ExportServices,
  homeId: string,
  task: TaskControl,
  maxVolumeBytes = MAX_VOLUME_BYTES,
): Promise<ZipExport> {
  await advanceTask(task, 0);
  const exportedAt = ledger.getTime();
  const content = loadHomeContent(ledger.database, homeId);
  // Only records are read, so device state such as a share's token cannot reach an export.
  const records = RECORD_TYPES.flatMap((type) =>
    listRecords<RecordType>(ledger.database, homeId, type),
  );
  const attachments = nameAttachments(content);
  await services.downloadAttachments(attachments, createSubtask(task, 0, PROGRESS.downloaded));
  const verification = createSubtask(task, PROGRESS.downloaded, PROGRESS.verified);
  const sourceFiles = await listIntactFiles(services, attachments, verification);
  const plannedVolumes = splitBySize(sourceFiles, (file) => file.byteCount, maxVolumeBytes);
  const files = listExportedFiles(attachments, plannedVolumes);
  const missingPaths = files.filter((file) => file.volumeNumber === null).map(({ path }) => path);

  const today = getLocalDate(exportedAt);
  const textByPath = {
    ...formatCsvFiles(content, attachments, missingPaths, getYear(today)),
    [LEDGER_FILE_NAME]: await formatLedgerFile(
      { homeId, exportedAt, volumeCount: plannedVolumes.length, files, records },
      services.computeSha256,
    ),
  };
  const stem = createExportStem(content.home.name, today);
  const volumes = await writeVolumes(services, stem, textByPath, plannedVolumes, task);
  return { volumes, missingPaths };
}
