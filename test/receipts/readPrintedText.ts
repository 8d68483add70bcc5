import { parseReceipt } from '@/features/capture/domain/reading/parseReceipt';
import type {
  ReadingContext,
  ReceiptReading,
} from '@/features/capture/domain/reading/receiptReading';

import { createTextPage } from './createTextPage';

export const READING_CONTEXT: ReadingContext = { today: '2027-01-10', knownCompanies: [] };

/** Reads a one-page receipt that is given as its printed lines. */
export function readPrintedText(
  lines: readonly string[],
  context: Partial<ReadingContext> = {},
): ReceiptReading {
  return parseReceipt([createTextPage(lines.join('\n'))], { ...READING_CONTEXT, ...context });
}
