export type FileType = 'pdf' | 'image' | 'spreadsheet' | 'unknown';

/** PDF readers accept a header that starts anywhere in the first kilobyte. */
const PDF_HEADER_SEARCH_LENGTH = 1024;

/** Returns the type that the extension of `fileName` claims. */
export function getFileType(fileName: string): FileType {
  if (/\.pdf$/i.test(fileName)) return 'pdf';
  if (/\.(jpe?g|png|hei[cf]|webp|gif|tiff?|bmp)$/i.test(fileName)) return 'image';
  if (/\.(csv|tsv|txt|xls[xmb]?|ods|numbers)$/i.test(fileName)) return 'spreadsheet';
  return 'unknown';
}

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_HEADER_SEARCH_LENGTH)).includes('%PDF-');
}
