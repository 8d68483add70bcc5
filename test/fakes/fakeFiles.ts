import type { TextPage } from '@/lib/textBox';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { type EmbeddedText, embedText } from '@dev/standIns/embeddedText';

import { createTextPage } from '../receipts/createTextPage';

/** Printed text, laid out by `createTextPage`, or positioned boxes. */
export type PageContent = string | TextPage;

const JPEG_HEADER = Uint8Array.of(0xff, 0xd8, 0xff);
const PDF_HEADER = new TextEncoder().encode('%PDF-1.7');

function convertToPage(content: PageContent): TextPage {
  return typeof content === 'string' ? createTextPage(content) : content;
}

/** An image in which the fake recognizer finds `content`. */
export function createFakePhoto(content: PageContent, name = 'IMG_0001.jpg'): FileContent {
  return { name, bytes: embedText(JPEG_HEADER, { pages: [convertToPage(content)] }) };
}

/** A PDF in which the fake recognizer finds `pages`. */
export function createFakePdf(
  pages: readonly PageContent[],
  { name = 'faktura.pdf', ...options }: Omit<EmbeddedText, 'pages'> & { name?: string } = {},
): FileContent {
  return { name, bytes: embedText(PDF_HEADER, { pages: pages.map(convertToPage), ...options }) };
}

/** A file that holds `text` as UTF-8. It is damaged if `name` claims a PDF or an image. */
export function createTextFile(name: string, text: string): FileContent {
  return { name, bytes: new TextEncoder().encode(text) };
}
