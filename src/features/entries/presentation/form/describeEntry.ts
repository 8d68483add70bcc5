import { formatDate, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { Entry, Owner, Payment } from '@/ledger/records';
import { formatMoney } from '@/lib/money';

import type { DraftGroup, EntryDraft } from '../../domain/entryDraft';
import type { ReceiptValues } from '../../domain/getReceiptTakeover';

type NamedEntry = Pick<Entry, 'description'> & { companyName: string | null };

export function getOwnerName(owners: readonly Owner[], ownerId: string): string {
  return owners.find(({ id }) => id === ownerId)?.name ?? t('entryForm.payers.formerOwner');
}

export function getEntryTitle({ description, companyName }: NamedEntry): string {
  return description || companyName || t('entryForm.refund.untitled');
}

/** Returns `12 500 kr · ROT 3 000 kr · 18 Nov 2026`, with the values that are present. */
export function describeValues(values: Partial<ReceiptValues>): string {
  const { amount, rotAmount, otherReductionAmount, date, datePrecision } = values;
  return joinDetails([
    typeof amount === 'number' && formatMoney(amount),
    !!rotAmount && `${t('entryForm.label.rotAmount')} ${formatMoney(rotAmount)}`,
    !!otherReductionAmount &&
      `${t('entryForm.label.otherReductionAmount')} ${formatMoney(otherReductionAmount)}`,
    date && formatDate(date, datePrecision),
  ]);
}

/** What the ids in a draft stand for. */
export interface DraftReferences {
  owners: readonly Owner[];
  purchase: NamedEntry | undefined;
}

/** Returns the group's values in lines of text. An empty group has no lines. */
export function describeGroup(
  draft: EntryDraft,
  group: DraftGroup,
  { owners, purchase }: DraftReferences,
): string[] {
  switch (group) {
    case 'amount':
      return draft.amount === null
        ? []
        : [formatMoney(draft.amount), ...describePayments(draft.payments, owners)];
    case 'rotAmount':
    case 'otherReductionAmount':
    case 'excludedAmount':
      return draft[group] === 0 ? [] : [formatMoney(draft[group])];
    case 'date':
      return draft.date === null ? [] : [formatDate(draft.date, draft.datePrecision)];
    case 'refundOfEntryId':
      return purchase ? [getEntryTitle(purchase)] : [];
    case 'deductionClass':
      return describeClass(draft);
    case 'partId':
      return describePart(draft);
    case 'condition':
      return describeCondition(draft);
    case 'isSuperseded':
      return draft.isSuperseded ? [t('common.yes')] : [];
    default:
      return draft[group] === '' ? [] : [draft[group]];
  }
}

export function describePayments(payments: readonly Payment[], owners: readonly Owner[]): string[] {
  return payments.map(
    ({ ownerId, amount }) => `${getOwnerName(owners, ownerId)} ${formatMoney(amount)}`,
  );
}

function describeClass({ deductionClass, replacementCost }: EntryDraft): string[] {
  if (deductionClass === 'unset') return [];
  const lines = [t(`common.deductionClass.${deductionClass}`)];
  if (!replacementCost) return lines;
  return [...lines, `${t('entryForm.details.replacementCost')} ${formatMoney(replacementCost)}`];
}

function describePart({ partId, isMaintenanceOnly }: EntryDraft): string[] {
  if (partId === null) return [];
  const lines = [t(`common.partKind.${partId}`)];
  return isMaintenanceOnly ? [...lines, t('entryForm.part.maintenanceOnly')] : lines;
}

function describeCondition({ conditionAtPurchase, conditionAtSale }: EntryDraft): string[] {
  if (conditionAtPurchase === null && conditionAtSale === null) return [];
  const values = { atPurchase: conditionAtPurchase ?? '–', atSale: conditionAtSale ?? '–' };
  return [t('entryForm.condition.range', values)];
}
