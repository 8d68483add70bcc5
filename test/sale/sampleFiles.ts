import { randomBytes } from 'node:crypto';

import { degrees, PDFDocument } from '@cantoo/pdf-lib';

/** A JPEG header of 1500 by 2000 pixels and random data. pdf-lib embeds it without decoding. */
export function createJpegBytes(byteCount = 100): Uint8Array {
  const bytes = new Uint8Array(randomBytes(byteCount));
  bytes.set([0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0x07, 0xd0, 0x05, 0xdc, 3]);
  return bytes;
}

interface InvoiceOptions {
  rotation?: number;
  /** Encrypts the file. The empty password restricts editing only. */
  userPassword?: string;
}

export async function createInvoicePdf(
  pageTexts: readonly string[],
  { rotation = 0, userPassword }: InvoiceOptions = {},
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) {
    const page = pdf.addPage();
    page.drawText(text, { x: 60, y: 760, size: 16 });
    page.setRotation(degrees(rotation));
  }
  if (userPassword !== undefined) pdf.encrypt({ userPassword, ownerPassword: 'owner' });
  return pdf.save();
}
