import type { IncomingFile } from '@/infrastructure/services/captureServices';
import type { Services } from '@/infrastructure/services/services';
import { storeAttachmentFile, type StoredFile } from '@/ledger/attachmentFiles';

import { checkFileSize, checkPdf } from './checkFile';
import { getFileType, hasPdfHeader } from '../domain/fileTypes';
import { getPhotoScale } from '../domain/getPhotoScale';
import { UnreadableFileError } from '../domain/unreadableFile';

export type AttachmentServices = Pick<
  Services,
  'files' | 'computeSha256' | 'textRecognizer' | 'convertToJpeg'
>;

/** Copies a PDF into app storage unchanged, and an image as a JPEG. Its content decides which. */
export async function storeIncomingFile(
  services: AttachmentServices,
  file: IncomingFile,
): Promise<StoredFile> {
  checkFileSize(services, file.uri);
  const bytes = await services.files.readBytes(file.uri);
  if (hasPdfHeader(bytes)) {
    await checkPdf(services, file.uri);
    return storeAttachmentFile(services, 'pdf', bytes);
  }
  const jpeg = await services.convertToJpeg(file.uri, getPhotoScale);
  if (jpeg !== null) return storeAttachmentFile(services, 'photo', jpeg);
  const claimedType = getFileType(file.name);
  const isSupportedType = claimedType === 'pdf' || claimedType === 'image';
  throw new UnreadableFileError(isSupportedType ? 'damaged' : 'unsupported');
}
