import type { TextPage } from '@/lib/textBox';

/** What the stand-in recognizer finds in a file. */
export interface EmbeddedText {
  pages: TextPage[];
  /** The text layer of a PDF, where it differs from what OCR finds in `pages`. */
  textLayers?: TextPage[];
  isLocked?: boolean;
}

const MARKER = '\n%STAND-IN-TEXT ';

/** Appends `text` to a file. JPEG and PDF readers ignore what follows the end marker. */
export function embedText(bytes: Uint8Array, text: EmbeddedText): Uint8Array {
  const trailer = new TextEncoder().encode(MARKER + JSON.stringify(text));
  const result = new Uint8Array(bytes.length + trailer.length);
  result.set(bytes);
  result.set(trailer, bytes.length);
  return result;
}

export function findEmbeddedText(bytes: Uint8Array): EmbeddedText | null {
  const json = new TextDecoder().decode(bytes).split(MARKER)[1];
  return json === undefined ? null : (JSON.parse(json) as EmbeddedText);
}
