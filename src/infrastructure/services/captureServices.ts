import type { ComponentType, Ref } from 'react';

import type { TextPage } from '@/lib/textBox';

/** A temporary copy of a file that was picked, shared in or just photographed. */
export interface IncomingFile {
  uri: string;
  name: string;
}

export interface PdfInfo {
  pageCount: number;
  /** True when the PDF needs a password to open. */
  isLocked: boolean;
}

export interface TextRecognizer {
  /** Resolves with null when the file cannot be decoded as an image. */
  recognizeImage: (uri: string) => Promise<TextPage | null>;
  /** Resolves with null when the file cannot be parsed as a PDF. */
  inspectPdf: (uri: string) => Promise<PdfInfo | null>;
  /** Returns one box per word of the page's embedded text. */
  readPdfTextLayer: (uri: string, pageIndex: number) => Promise<TextPage>;
  recognizePdfPage: (uri: string, pageIndex: number) => Promise<TextPage>;
}

export interface Pickers {
  /** Resolves with an empty list when the user cancels. */
  pickImages: (options: { allowsMultiple: boolean }) => Promise<IncomingFile[]>;
  /** Resolves with an empty list when the user cancels. */
  pickFiles: (options: { mimeTypes: string[]; allowsMultiple: boolean }) => Promise<IncomingFile[]>;
}

export interface CameraHandle {
  /** Returns the URI of a temporary image file. */
  takePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onFailure: () => void;
}

export interface Camera {
  /** Asks the user the first time. Later calls resolve with the current setting. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Fills its parent. A photo covers exactly what the preview shows. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Files from other apps. Each stays, across restarts, until `deleteTemporaryFile` removes it. */
export interface ShareInbox {
  listFiles: () => IncomingFile[];
  /** Calls `listener` when files may have arrived. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export interface CaptureServices {
  textRecognizer: TextRecognizer;
  pickers: Pickers;
  camera: Camera;
  shareInbox: ShareInbox;
  /**
   * Re-encodes an image as an upright JPEG without metadata, scaled by what `getScale` returns for
   * its size in pixels. Resolves with null when the file cannot be decoded as an image.
   */
  convertToJpeg: (
    uri: string,
    getScale: (width: number, height: number) => number,
  ) => Promise<Uint8Array | null>;
  /** Resolves with the URI of a small image of the first page, or with null for a damaged PDF. */
  renderPdfThumbnail: (uri: string) => Promise<string | null>;
}
