import { getAmountAfterRot } from '@/features/entries/domain/entryAmounts';
import { applySign } from '@/lib/money';

import type { EntryRow } from './entryRows';
import { type CsvCell, formatCsv, formatCsvAmount } from './formatCsv';
import { CLASS_NAMES, PART_NAMES } from './wording';
import type { ExportedEntry } from '../homeContent';

/** A reduction has the sign of its amount, so that a column's sum is right with refunds too. */
function createReductionCell(entry: ExportedEntry, reduction: number): CsvCell {
  return { amount: reduction === 0 ? null : applySign(reduction, entry.amount ?? 0) };
}

/** Returns `Anna`, or `Anna 7000,00 + Erik 3000,00` unless one owner paid the whole amount. */
function describePayers({ entry, payments }: EntryRow): string {
  const [onlyPayment] = payments;
  if (payments.length === 1 && onlyPayment?.amount === entry.amount) return onlyPayment.ownerName;
  return payments
    .map(({ ownerName, amount }) => `${ownerName} ${formatCsvAmount(amount)}`)
    .join(' + ');
}

/** Import reads the columns up to `Betalare` and ignores the rest. */
export function formatEntriesCsv(rows: readonly EntryRow[]): string {
  return formatCsv(rows, [
    ['Datum', (row) => row.date],
    ['Belopp inkl. moms', ({ entry }) => ({ amount: entry.amount })],
    ['ROT-avdrag', ({ entry }) => createReductionCell(entry, entry.rotAmount)],
    ['Belopp efter ROT', ({ entry }) => ({ amount: entry.amount && getAmountAfterRot(entry) })],
    ['Företag', (row) => row.companyName],
    ['Beskrivning', (row) => row.entry.description],
    ['Rum', (row) => row.roomName],
    ['Projekt', (row) => row.projectName],
    ['Avdragstyp', (row) => CLASS_NAMES[row.entry.deductionClass]],
    ['Betalare', describePayers],
    ['Byggdel', ({ entry }) => entry.partId && PART_NAMES[entry.partId]],
    [
      'Andra avdrag och bidrag',
      ({ entry }) => createReductionCell(entry, entry.otherReductionAmount),
    ],
    ['Hör inte till bostaden', ({ entry }) => createReductionCell(entry, entry.excludedAmount)],
    ['Utgift nr', (row) => row.number],
    ['Återbetalning av nr', (row) => row.purchaseNumber],
    ['Kvitto', (row) => row.attachmentPaths.join(' | ')],
  ]);
}

export function formatPaymentsCsv(rows: readonly EntryRow[]): string {
  const paymentRows = rows.flatMap((row) => row.payments.map((payment) => ({ row, payment })));
  return formatCsv(paymentRows, [
    ['Datum', ({ row }) => row.date],
    ['Betalare', ({ payment }) => payment.ownerName],
    ['Belopp inkl. moms', ({ payment }) => ({ amount: payment.amount })],
    ['Företag', ({ row }) => row.companyName],
    ['Beskrivning', ({ row }) => row.entry.description],
    ['Utgift nr', ({ row }) => row.number],
  ]);
}
