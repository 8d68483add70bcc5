export const MAX_PDF_PAGE_COUNT = 100;

export type UnreadableReason = 'locked' | 'damaged' | 'tooLarge' | 'tooManyPages' | 'unsupported';

export class UnreadableFileError extends Error {
  constructor(readonly reason: UnreadableReason) {
    super(`The file cannot be read: ${reason}`);
  }
}
