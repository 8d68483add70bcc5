import { isCalendarDate } from '@/lib/calendarDate';
import { parseAmountInput } from '@/lib/money';
import type { TextPage } from '@/lib/textBox';
import { groupBoxesIntoLines } from '@/lib/textLines';

import type { ReadingContext, ReceiptReading } from './receiptReading';

function findAmount(text: string, label: string): number | null {
  const match = new RegExp(`(?:${label})\\D{0,20}(\\d[\\d ]{0,12}(?:,\\d\\d)?)`, 'i').exec(text);
  return match?.[1] ? parseAmountInput(match[1]) : null;
}

/** Reads the pages of one PDF, or the possibly overlapping photos of one long receipt. */
export function parseReceipt(pages: readonly TextPage[], context: ReadingContext): ReceiptReading {
  const lines = pages.flatMap(groupBoxesIntoLines);
  const text = lines.map((line) => line.map((box) => box.text).join(' ')).join('\n');
  const dates = text.match(/\d{4}-\d\d-\d\d/g) ?? [];
  return {
    amount: findAmount(text, 'totalt?|att betala'),
    date: dates.filter((date) => isCalendarDate(date) && date <= context.today).sort()[0] ?? null,
    company: lines[0]?.[0]?.text ?? null,
    orgNumber: null,
    phone: null,
    rotAmount: findAmount(text, '\\brot\\b') ?? 0,
    otherReductionAmount: 0,
    uncertainFields: [],
    candidates: { amount: [], date: [], company: [], rotAmount: [] },
    text,
  };
}
