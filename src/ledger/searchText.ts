import { formatAmount } from '@/lib/money';
import { foldText } from '@/lib/text';

import type { RecordData } from './records';

/** The text that the entry search matches against. SQLite's `LIKE` folds only ASCII. */
export function createSearchText(entry: RecordData<'entry'>, companyName: string | null): string {
  const amount = entry.amount === null ? '' : formatAmount(entry.amount).replace(/\s/g, '');
  const { description, importedText, recognizedText } = entry;
  return foldText([companyName ?? '', description, amount, importedText, recognizedText].join(' '));
}
