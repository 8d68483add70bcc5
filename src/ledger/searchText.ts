import { ORE_PER_KRONA } from '@/lib/money';
import { foldText } from '@/lib/text';

import type { RecordData } from './records';

/** Returns ` 12500,00`. The space and the decimals let a search match a whole amount. */
function formatSearchAmount(amount: number): string {
  const ore = String(amount % ORE_PER_KRONA).padStart(2, '0');
  return ` ${Math.trunc(amount / ORE_PER_KRONA)},${ore}`;
}

/** The unsigned amount and, after a reduction, what was paid. */
function listSearchAmounts(entry: RecordData<'entry'>): number[] {
  if (entry.amount === null) return [];
  const amount = Math.abs(entry.amount);
  const reduction = entry.rotAmount + entry.otherReductionAmount;
  return reduction > 0 && reduction < amount ? [amount, amount - reduction] : [amount];
}

/** The text that the entry search matches against. It is folded, since SQLite folds only ASCII. */
export function createSearchText(entry: RecordData<'entry'>, companyName: string | null): string {
  const { description, importedText, recognizedText } = entry;
  const text = foldText([companyName ?? '', description, importedText, recognizedText].join(' '));
  return text + listSearchAmounts(entry).map(formatSearchAmount).join('');
}
