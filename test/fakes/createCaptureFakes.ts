import { useEffect, useImperativeHandle } from 'react';

import type {
  CameraPreviewProps,
  CaptureServices,
  IncomingFile,
} from '@/infrastructure/services/captureServices';
import type { CoreServices } from '@/infrastructure/services/coreServices';
import { createEmbeddedTextRecognizer } from '@dev/standIns/createEmbeddedTextRecognizer';
import {
  createMemoryShareInbox,
  type FileContent,
  type MemoryShareInbox,
  writeIncomingFiles,
} from '@dev/standIns/createMemoryShareInbox';
import { findEmbeddedText } from '@dev/standIns/embeddedText';

import { createFakePhoto, type PageContent } from './fakeFiles';

export interface CaptureFakes extends CaptureServices {
  shareInbox: MemoryShareInbox;
  /** Sets what the next photo shows. Without one, the camera photographs a blank page. */
  queuePhoto: (content: PageContent) => void;
  /** Sets what the user selects in the next picker. Without a selection, the user cancels. */
  queuePickedFiles: (...contents: FileContent[]) => void;
}

export function createCaptureFakes({ files }: Pick<CoreServices, 'files'>): CaptureFakes {
  const photoQueue: PageContent[] = [];
  const selectionQueue: FileContent[][] = [];

  function takePhoto(): Promise<string> {
    const { name, bytes } = createFakePhoto(photoQueue.shift() ?? '');
    return files.writeTemporaryFile(name, bytes);
  }

  function Preview({ ref, onReady }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(onReady, [onReady]);
    return null;
  }

  function pickQueuedFiles(): Promise<IncomingFile[]> {
    return writeIncomingFiles(files, selectionQueue.shift() ?? []);
  }

  return {
    textRecognizer: createEmbeddedTextRecognizer(files),
    pickers: { pickImages: pickQueuedFiles, pickFiles: pickQueuedFiles },
    camera: { requestPermission: async () => true, openSettings: async () => undefined, Preview },
    shareInbox: createMemoryShareInbox(files),
    async convertToJpeg(uri) {
      const bytes = await files.readBytes(uri);
      return findEmbeddedText(bytes) ? bytes : null;
    },
    renderPdfThumbnail: async () => null,
    queuePhoto: (content) => void photoQueue.push(content),
    queuePickedFiles: (...contents) => void selectionQueue.push(contents),
  };
}
