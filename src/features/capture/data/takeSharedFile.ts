import { checkFileSize } from '@/features/attachments/data/checkFile';
import type { IncomingFile } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';

/** Moves a file from the share inbox to the cache, for a screen that reads it at its own pace. */
export async function takeSharedFile(
  services: Pick<Services, 'files'>,
  file: IncomingFile,
): Promise<IncomingFile> {
  const { files } = services;
  checkFileSize(services, file.uri);
  const uri = await files.writeTemporaryFile('shared', await files.readBytes(file.uri));
  files.deleteTemporaryFile(file.uri);
  return { uri, name: file.name };
}
