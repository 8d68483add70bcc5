import { formatDate } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { Owner } from '@/ledger/records';
import { formatMoney } from '@/lib/money';

import type { EntryField, NamedEntry } from '../domain/entryFields';

type Formatter = (entry: NamedEntry, owners: readonly Owner[]) => string | null;

function formatOptionalMoney(amount: number | null): string | null {
  return amount === null ? null : formatMoney(amount);
}

function formatPayments({ payments, amount }: NamedEntry, owners: readonly Owner[]): string {
  return payments
    .map((payment) => {
      const owner = owners.find(({ id }) => id === payment.ownerId);
      const name = owner?.name ?? t('entries.value.formerOwner');
      return payment.amount === amount ? name : `${name} ${formatMoney(payment.amount)}`;
    })
    .join('\n');
}

function formatPart({ partId, isMaintenanceOnly }: NamedEntry): string | null {
  if (partId === null) return null;
  const part = t(`common.partKind.${partId}`);
  return isMaintenanceOnly ? t('entries.value.maintenance', { part }) : part;
}

function formatCondition({ conditionAtPurchase, conditionAtSale }: NamedEntry): string | null {
  if (conditionAtPurchase === null || conditionAtSale === null) return null;
  return t('entries.value.condition', { atPurchase: conditionAtPurchase, atSale: conditionAtSale });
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
  refundOf: (entry) => entry.refundOfEntryId && (entry.purchaseName ?? t('entries.untitled')),
};

/** Returns a field's value as the user reads it, or null when it is empty. */
export function formatEntryField(
  field: EntryField,
  entry: NamedEntry,
  owners: readonly Owner[],
): string | null {
  return FORMATTERS[field](entry, owners) || null;
}
