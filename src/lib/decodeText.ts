import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** About 2,000 spreadsheet rows. chardet takes half a second per megabyte. */
const SAMPLE_BYTE_COUNT = 128 * 1024;

/** Decodes a text file in whatever encoding it was saved. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(bytes.subarray(0, SAMPLE_BYTE_COUNT)) ?? undefined);
}
