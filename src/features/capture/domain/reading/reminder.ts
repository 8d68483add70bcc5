import type { ReceiptLine } from './text/receiptLines';

const REMINDER_TITLE =
  /^(?:(?:betalnings|faktura)?paminnelse(?:faktura)?|inkassokrav|(?:payment )?reminder)\b(?! ?avg)|\b(?:ab|hb) (?:betalnings)?paminnelse$| inkassokrav$/;

/** Returns true for a payment reminder, which is read as the invoice that it refers to. */
export function isReminder(lines: readonly ReceiptLine[]): boolean {
  return lines.some(({ cells }) => cells.some(({ folded }) => REMINDER_TITLE.test(folded)));
}
