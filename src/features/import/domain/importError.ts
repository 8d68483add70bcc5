import { MAX_FILE_BYTES } from '@/ledger/records';

export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_UNZIPPED_BYTES = 60 * 1024 * 1024;

const MESSAGES = {
  tooLarge: `The file exceeds the limit of ${MAX_FILE_BYTES} bytes`,
  tooLargeUnzipped: `The unzipped content exceeds the limit of ${MAX_UNZIPPED_BYTES} bytes`,
  tooManyRows: `The file exceeds the limit of ${MAX_ROW_COUNT} rows`,
  tooManyColumns: `The file exceeds the limit of ${MAX_COLUMN_COUNT} columns`,
  tooManyPages: 'The PDF exceeds the page limit; export the spreadsheet as CSV',
  locked: 'The file is password-protected; remove the password or export it as CSV',
  damaged: 'The file is damaged or incomplete; save it again or export it as CSV',
  unreadableNumbers: 'The Numbers document has content that cannot be read; export it as CSV',
  unbalancedQuote: 'A quotation mark is not closed; remove it or save the file again as CSV',
  link: 'The file is a link to a Google spreadsheet; download the sheet as Excel or CSV',
  unsupported: 'The file is not a spreadsheet; export the table as CSV or Excel',
  empty: 'The file is empty: it has no data rows',
  noText: 'The image or PDF contains no readable table',
};

export type ImportErrorReason = keyof typeof MESSAGES;

/** A refusal to read a file, for a reason that the user can act on. */
export class ImportError extends Error {
  readonly reason: ImportErrorReason;
  readonly rowNumber: number | undefined;

  constructor(reason: ImportErrorReason, rowNumber?: number) {
    super(rowNumber === undefined ? MESSAGES[reason] : `Row ${rowNumber}: ${MESSAGES[reason]}`);
    this.reason = reason;
    this.rowNumber = rowNumber;
  }
}
