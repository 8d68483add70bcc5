import type {
  CaptureServices,
  PdfInfo,
  TextRecognizer,
} from '@/infrastructure/services/captureServices';
import type { CoreServices, FileStore } from '@/infrastructure/services/coreServices';

import { chooseBrowserFiles, listenForDroppedFiles } from './browserFiles';
import { createDrawnCamera } from './createDrawnCamera';
import { BLANK_PAGE, createEmbeddedTextRecognizer } from './createEmbeddedTextRecognizer';
import { createMemoryShareInbox, writeIncomingFiles } from './createMemoryShareInbox';
import { drawPdfThumbnail } from './drawPdfThumbnail';
import { encodeJpeg } from './drawReceipt';
import { embedText, findEmbeddedText } from './embeddedText';

const RECOGNITION_DELAY_MS = 700;
const SLOW_RECOGNITION_DELAY_MS = 60_000;

async function inspectRealPdf(bytes: Uint8Array): Promise<PdfInfo | null> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  try {
    const pdf = await PDFDocument.load(bytes, { ignoreEncryption: true });
    return { isLocked: pdf.isEncrypted, pageCount: pdf.isEncrypted ? 0 : pdf.getPageCount() };
  } catch {
    return null;
  }
}

/** Reads drawn receipts, and finds no text in other files. `state` is the `recognition` parameter. */
function createPreviewRecognizer(files: FileStore, state: string | null): TextRecognizer {
  const recognizer = createEmbeddedTextRecognizer(files);
  const delay = state === 'slow' ? SLOW_RECOGNITION_DELAY_MS : RECOGNITION_DELAY_MS;
  return {
    ...recognizer,
    async recognizeImage(uri) {
      await new Promise((resolve) => setTimeout(resolve, delay));
      if (state === 'failing') throw new Error('Recognition is set to fail');
      return (await recognizer.recognizeImage(uri)) ?? BLANK_PAGE;
    },
    inspectPdf: async (uri) =>
      (await recognizer.inspectPdf(uri)) ?? inspectRealPdf(await files.readBytes(uri)),
  };
}

async function convertToJpeg(
  bytes: Uint8Array,
  getScale: (width: number, height: number) => number,
): Promise<Uint8Array | null> {
  const image = await createImageBitmap(new Blob([new Uint8Array(bytes)])).catch(() => null);
  if (image === null) return null;
  const scale = getScale(image.width, image.height);
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await encodeJpeg(canvas);
  const text = findEmbeddedText(bytes);
  return text ? embedText(jpeg, text) : jpeg;
}

/** Dropping files on the window stands in for sharing them from another app. */
export function createCaptureStandIns(core: CoreServices): CaptureServices {
  const { files } = core;
  const parameters = new URLSearchParams(location.search);
  const shareInbox = createMemoryShareInbox(files);
  listenForDroppedFiles(shareInbox.receiveFiles);
  return {
    textRecognizer: createPreviewRecognizer(files, parameters.get('recognition')),
    pickers: {
      pickImages: async ({ allowsMultiple }) =>
        writeIncomingFiles(files, await chooseBrowserFiles('image/*', allowsMultiple)),
      pickFiles: async ({ mimeTypes, allowsMultiple }) =>
        writeIncomingFiles(files, await chooseBrowserFiles(mimeTypes.join(), allowsMultiple)),
    },
    camera: createDrawnCamera(core, parameters.get('camera')),
    shareInbox,
    convertToJpeg: async (uri, getScale) => convertToJpeg(await files.readBytes(uri), getScale),
    renderPdfThumbnail: drawPdfThumbnail,
  };
}
