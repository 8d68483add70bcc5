import type { TextPage } from '@/lib/textBox';

/** A file outside app storage: picked, shared in or just photographed. */
export interface IncomingFile {
  uri: string;
  name: string;
}

export interface TextRecognizer {
  recognizeImage: (uri: string) => Promise<TextPage>;
}

export interface Pickers {
  /** Resolves with an empty list when the user cancels. */
  pickImages: (options: { allowsMultiple: boolean }) => Promise<IncomingFile[]>;
  /** Resolves with an empty list when the user cancels. */
  pickFiles: (options: { mimeTypes: string[]; allowsMultiple: boolean }) => Promise<IncomingFile[]>;
}

export interface CaptureServices {
  textRecognizer: TextRecognizer;
  pickers: Pickers;
}
