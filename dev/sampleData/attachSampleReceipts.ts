import type { Services } from '@/infrastructure/services/services';
import { storeAttachmentFile } from '@/ledger/attachmentFiles';
import type { Ledger } from '@/ledger/ledger';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';
import { formatAmount } from '@/lib/money';

import type { SampleEntry, SampleHome } from './sampleHome';
import { drawReceipt } from '../standIns/drawReceipt';

const LINE_WIDTH = 34;

function formatLine(label: string, amount: number): string {
  const amountText = formatAmount(amount);
  return label.padEnd(LINE_WIDTH - amountText.length) + amountText;
}

function printReceipt({ company, date, description, amount, rotAmount = 0 }: SampleEntry): string {
  const total = amount ?? 0;
  return [
    company,
    `Datum ${date}`,
    '',
    formatLine(description ?? 'Byggvaror', total),
    '',
    formatLine('Totalt inkl. moms', total),
    ...(rotAmount > 0 ? [formatLine('ROT-avdrag', -rotAmount)] : []),
    formatLine('Att betala', total - rotAmount),
  ].join('\n');
}

/** Draws a photo for each entry that has a fixed id. Drawing every receipt would slow the start. */
export async function attachSampleReceipts(
  ledger: Ledger,
  services: Services,
  { home, entries }: SampleHome,
): Promise<void> {
  const changes: RecordChange[] = [];
  for (const entry of entries) {
    if (entry.id === undefined) continue;
    const file = await storeAttachmentFile(
      services,
      'photo',
      await drawReceipt(printReceipt(entry)),
    );
    const details = {
      entryId: entry.id,
      originalName: '',
      sortIndex: 0,
      createdAt: ledger.getTime(),
    };
    changes.push({
      type: 'attachment',
      id: ledger.createId(),
      data: { ...file, ...details, purpose: 'entry' },
    });
  }
  writeRecords(ledger, home.id, changes);
}
