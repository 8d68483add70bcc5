import { formatDate, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { Owner } from '@/ledger/records';
import { formatMoney } from '@/lib/money';

import type { EntryField, NamedValues } from '../domain/entryFields';
import type { ReceiptValues } from '../domain/getReceiptTakeover';

type Formatter = (entry: NamedValues, owners: readonly Owner[]) => string | null;

function formatOptionalMoney(amount: number | null): string | null {
  return amount === null ? null : formatMoney(amount);
}

export function getOwnerName(owners: readonly Owner[], ownerId: string): string {
  return owners.find(({ id }) => id === ownerId)?.name ?? t('entries.value.formerOwner');
}

/** Returns one line per payment. A sole payer of the whole amount is shown by name alone. */
export function formatPayments(
  { payments, amount }: Pick<NamedValues, 'payments' | 'amount'>,
  owners: readonly Owner[],
): string {
  return payments
    .map((payment) => {
      const name = getOwnerName(owners, payment.ownerId);
      const isNameEnough = amount === null || payment.amount === amount;
      return isNameEnough ? name : `${name} ${formatMoney(payment.amount)}`;
    })
    .join('\n');
}

function formatPart({ partId, isMaintenanceOnly }: NamedValues): string | null {
  if (partId === null) return null;
  const part = t(`common.partKind.${partId}`);
  return isMaintenanceOnly ? t('entries.value.maintenance', { part }) : part;
}

function formatCondition({ conditionAtPurchase, conditionAtSale }: NamedValues): string | null {
  if (conditionAtPurchase === null && conditionAtSale === null) return null;
  const values = { atPurchase: conditionAtPurchase ?? '–', atSale: conditionAtSale ?? '–' };
  return t('entries.value.condition', values);
}

const FORMATTERS: Record<EntryField, Formatter> = {
  amount: (entry) => formatOptionalMoney(entry.amount),
  rotAmount: (entry) => formatOptionalMoney(entry.rotAmount || null),
  date: (entry) => entry.date && formatDate(entry.date, entry.datePrecision),
  company: (entry) => entry.companyName,
  description: (entry) => entry.description,
  deductionClass: ({ deductionClass }) =>
    deductionClass === 'unset' ? null : t(`common.deductionClass.${deductionClass}`),
  room: (entry) => entry.roomName,
  project: (entry) => entry.projectName,
  part: formatPart,
  payments: formatPayments,
  otherReductionAmount: (entry) => formatOptionalMoney(entry.otherReductionAmount || null),
  excludedAmount: (entry) => formatOptionalMoney(entry.excludedAmount || null),
  replacementCost: (entry) => formatOptionalMoney(entry.replacementCost),
  condition: formatCondition,
  isSuperseded: (entry) => (entry.isSuperseded ? t('common.yes') : null),
  refundOf: (entry) => entry.refundOfEntryId && (entry.purchaseName || t('entries.untitled')),
};

/** Returns a field's value as the user reads it, or null when it is empty. */
export function formatEntryField(
  field: EntryField,
  entry: NamedValues,
  owners: readonly Owner[],
): string | null {
  return FORMATTERS[field](entry, owners) || null;
}

/** Returns `12 500 kr · ROT 3 000 kr · 18 Nov 2026`, with the values that are present. */
export function formatReceiptValues(values: Partial<ReceiptValues>): string {
  const { amount, rotAmount, otherReductionAmount, date, datePrecision } = values;
  const parts = [
    typeof amount === 'number' && formatMoney(amount),
    !!rotAmount && t('entries.rot', { amount: formatMoney(rotAmount) }),
    !!otherReductionAmount &&
      t('entries.otherReduction', { amount: formatMoney(otherReductionAmount) }),
    date && formatDate(date, datePrecision),
  ];
  // No-break spaces make the text wrap between its parts only.
  return joinDetails(parts.map((part) => part && part.replaceAll(' ', '\u00a0')));
}
