import { truncateText } from '@/lib/text';

export const LEDGER_FILE_NAME = 'ledger.json';

/** Keeps a file name under the file system's limit of 255 bytes in any script. */
const MAX_NAME_PART_LENGTH = 40;

/** Reduces a user's text to characters that every file system accepts in a name. */
export function createNamePart(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}&-]+/gu) ?? [];
  return truncateText(words.join(' '), MAX_NAME_PART_LENGTH).trim();
}

export function joinNameParts(parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Returns `Stomme Björkvägen 12 2027-01-10`. */
export function createExportStem(homeName: string, date: string): string {
  return joinNameParts(['Stomme', createNamePart(homeName), date]);
}

export function createVolumeName(stem: string, volumeNumber: number, volumeCount: number): string {
  return volumeCount === 1 ? `${stem}.zip` : `${stem} del ${volumeNumber} av ${volumeCount}.zip`;
}

/** Returns the last segment of `path`, composed, since Finder decomposes å, ä and ö. */
export function getBaseName(path: string): string {
  return path.replace(/^.*[\\/]/s, '').normalize('NFC');
}

/** True for an absolute path and for one with a `..` segment, with either kind of slash. */
export function isUnsafePath(path: string): boolean {
  return /^(?:[\\/]|[a-z]:)/i.test(path) || path.split(/[\\/]/).includes('..');
}
