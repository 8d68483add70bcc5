import { findPrintedAmounts } from './amounts/findPrintedAmounts';
import { isEqualWhenRounded, type PrintedAmount } from './amounts/printedAmount';
import type { ReceiptLine } from './text/receiptLines';

const DOCUMENT_TITLE = /^(?:faktura|kvitto|invoice|receipt)(?: (?:nr\.? )?\d+)?$|^bilaga\b/;

export interface ReceiptDocument {
  lines: ReceiptLine[];
  amounts: PrintedAmount[];
  /** True when another invoice follows in the same file. */
  hasEnclosure: boolean;
}

/** Excludes enclosed invoices, such as those from a contractor's suppliers. */
export function selectFirstDocument(lines: ReceiptLine[]): ReceiptDocument {
  const amounts = findPrintedAmounts(lines);
  const [first, ...others] = amounts.filter(
    ({ role, value, isBare }) => role === 'payable' && value > 0 && !isBare,
  );
  const other = first && others.find(({ value }) => !isEqualWhenRounded(value, first.value));
  for (let index = other?.lineIndex ?? 0; first && index > first.lineIndex; index -= 1) {
    if (lines[index]?.cells.some(({ folded }) => DOCUMENT_TITLE.test(folded))) {
      const ownLines = lines.slice(0, index);
      return { lines: ownLines, amounts: findPrintedAmounts(ownLines), hasEnclosure: true };
    }
  }
  return { lines, amounts, hasEnclosure: false };
}
