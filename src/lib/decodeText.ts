import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Decodes a text file in whatever encoding it was saved. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(bytes) ?? undefined);
}
