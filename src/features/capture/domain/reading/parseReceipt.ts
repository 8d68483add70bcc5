import { MAX_RECOGNIZED_TEXT_LENGTH } from '@/ledger/records';
import { truncateText } from '@/lib/text';
import type { TextPage } from '@/lib/textBox';

import { readAmounts } from './amounts/readAmounts';
import { readSeller } from './company/readSeller';
import { readDate } from './dates/readDate';
import { selectFirstDocument } from './firstDocument';
import { READING_FIELDS, type ReadingContext, type ReceiptReading } from './receiptReading';
import { createReceiptLines } from './text/receiptLines';

/** Reads the pages of one PDF, or the possibly overlapping photos of one long receipt. */
export function parseReceipt(pages: readonly TextPage[], context: ReadingContext): ReceiptReading {
  const lines = createReceiptLines(pages);
  const receipt = selectFirstDocument(lines);
  const { company, orgNumber, phone } = readSeller(receipt.lines, context.knownCompanies);
  const fields = { ...readAmounts(receipt), date: readDate(receipt.lines, context.today), company };
  return {
    amount: fields.amount.value,
    date: fields.date.value,
    company: company.value,
    orgNumber,
    phone,
    rotAmount: fields.rotAmount.value ?? 0,
    otherReductionAmount: fields.otherReductionAmount.value ?? 0,
    uncertainFields: READING_FIELDS.filter((field) => fields[field].isUncertain),
    candidates: {
      amount: fields.amount.candidates,
      date: fields.date.candidates,
      company: company.candidates,
      rotAmount: fields.rotAmount.candidates,
    },
    text: truncateText(lines.map(({ text }) => text).join('\n'), MAX_RECOGNIZED_TEXT_LENGTH),
  };
}
