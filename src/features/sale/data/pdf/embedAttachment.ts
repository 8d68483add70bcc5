import { PDFDocument, type PDFImage, type PDFPage } from '@cantoo/pdf-lib';

import type { FileStore } from '@/infrastructure/services/coreServices';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Attachment } from '@/ledger/records';

import type { FileProblem } from '../../domain/pdf/appendices';

/** An attachment's content, which belongs to the volume but is not yet on any of its pages. */
export type EmbeddedAttachment = { photo: PDFImage } | { pages: PDFPage[] };

/** Copies the pages of the PDF in `bytes` into `volume`, without adding them to its page tree. */
export async function copyPdfPages(volume: PDFDocument, bytes: Uint8Array): Promise<PDFPage[]> {
  // The empty password opens invoices that are encrypted only to restrict editing.
  const source = await PDFDocument.load(bytes, { password: '' });
  const pages = await volume.copyPages(source, source.getPageIndices());
  if (pages.length === 0) throw new Error('The PDF has no pages');
  // Both throw on a malformed page, which would otherwise fail later, when it is numbered.
  for (const page of pages) {
    page.node.normalize();
    page.getCropBox();
  }
  return pages;
}

export async function embedAttachment(
  volume: PDFDocument,
  files: FileStore,
  attachment: Attachment,
): Promise<EmbeddedAttachment | { problem: FileProblem }> {
  const uri = files.findAttachmentUri(getLocalPath(attachment));
  if (uri === null) return { problem: 'missing' };
  try {
    const bytes = await files.readBytes(uri);
    // pdf-lib reads only a JPEG's header, so it would accept a truncated file.
    if (bytes.length !== attachment.byteCount) return { problem: 'damaged' };
    if (attachment.kind === 'pdf') return { pages: await copyPdfPages(volume, bytes) };
    const photo = await volume.embedJpg(bytes);
    return photo.width > 0 && photo.height > 0 ? { photo } : { problem: 'damaged' };
  } catch (error) {
    // pdf-lib has no error class for a missing password.
    const isLocked = error instanceof Error && /password/i.test(error.message);
    return { problem: isLocked ? 'locked' : 'damaged' };
  }
}
