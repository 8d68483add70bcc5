import type { TextRecognizer } from '@/infrastructure/services/captureServices';
import type { FileStore } from '@/infrastructure/services/coreServices';
import type { TextPage } from '@/lib/textBox';

import { type EmbeddedText, findEmbeddedText } from './embeddedText';

export const BLANK_PAGE: TextPage = { boxes: [], aspectRatio: 210 / 297 };

/** Recognizes what `embedText` put in a file. Any other file counts as damaged. */
export function createEmbeddedTextRecognizer(files: FileStore): TextRecognizer {
  async function readText(uri: string): Promise<EmbeddedText | null> {
    return findEmbeddedText(await files.readBytes(uri));
  }

  return {
    recognizeImage: async (uri) => (await readText(uri))?.pages[0] ?? null,
    async inspectPdf(uri) {
      const text = await readText(uri);
      return text && { pageCount: text.pages.length, isLocked: text.isLocked ?? false };
    },
    async readPdfTextLayer(uri, pageIndex) {
      const text = await readText(uri);
      return (text?.textLayers ?? text?.pages)?.[pageIndex] ?? BLANK_PAGE;
    },
    recognizePdfPage: async (uri, pageIndex) =>
      (await readText(uri))?.pages[pageIndex] ?? BLANK_PAGE,
  };
}
