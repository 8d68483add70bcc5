import type { Entry, Owner, Payment } from '@/ledger/records';
import { applySign, formatAmount, parseAmountInput, sumAmounts } from '@/lib/money';

import { type AmountFields, getAmountAfterRot, getPaidAmount } from './entryAmounts';
import { createPayments, type PayerChoice, scalePayments } from './payments';

export interface PayerHome {
  owners: readonly Owner[];
  deviceOwnerId: string | null;
}

/** Amounts typed per owner. */
export interface CustomSplit {
  textsByOwnerId: Record<string, string>;
  /** The entry's amount when they were typed. */
  entryAmount: number | null;
}

/** Who paid, in a form that outlasts changes to the amount. */
export type PayerSplit = 'deviceOwner' | 'unassigned' | PayerChoice | CustomSplit;

export function isCustomSplit(split: PayerSplit): split is CustomSplit {
  return typeof split === 'object' && 'textsByOwnerId' in split;
}

function sumPayments(payments: readonly Payment[]): number {
  return sumAmounts(payments.map((payment) => payment.amount));
}

export function createCustomSplit(
  payments: readonly Payment[],
  entryAmount: number | null,
): CustomSplit {
  const texts = payments.map(({ ownerId, amount }) => [ownerId, formatAmount(Math.abs(amount))]);
  return { textsByOwnerId: Object.fromEntries(texts), entryAmount };
}

function parsePayments(split: CustomSplit, amount: number | null): Payment[] {
  return Object.entries(split.textsByOwnerId)
    .map(([ownerId, text]) => ({
      ownerId,
      amount: applySign(parseAmountInput(text) ?? 0, amount ?? 0),
    }))
    .filter((payment) => payment.amount !== 0);
}

/** A split that added up keeps its proportions when the amount changes. Others stay as typed. */
export function adjustCustomSplit(split: CustomSplit, amount: number | null): CustomSplit {
  if (amount === null || amount === split.entryAmount) return split;
  const payments = parsePayments(split, split.entryAmount);
  const wasBalanced = payments.length > 0 && sumPayments(payments) === split.entryAmount;
  return wasBalanced ? createCustomSplit(scalePayments(payments, amount), amount) : split;
}

export function resolvePayments(
  split: PayerSplit,
  amount: number | null,
  { owners, deviceOwnerId }: PayerHome,
): Payment[] {
  if (split === 'unassigned') return [];
  if (isCustomSplit(split)) return parsePayments(adjustCustomSplit(split, amount), amount);
  // Payments of 0 keep an explicit choice until the amount is known.
  if (split !== 'deviceOwner') return createPayments(amount ?? 0, split, owners);
  return deviceOwnerId === null ? [] : createPayments(amount, { ownerId: deviceOwnerId }, owners);
}

function hasSamePayments(a: readonly Payment[], b: readonly Payment[]): boolean {
  const isInB = (payment: Payment): boolean =>
    b.some((other) => other.ownerId === payment.ownerId && other.amount === payment.amount);
  return a.length === b.length && a.every(isInB);
}

/** Returns the simplest split that gives the entry's payments. */
export function inferSplit(
  { amount, payments }: Pick<Entry, 'amount' | 'payments'>,
  { owners }: PayerHome,
): PayerSplit {
  if (payments.length === 0) {
    // Opening an imported entry must not make this phone's owner its payer.
    return amount === null || owners.length === 1 ? 'deviceOwner' : 'unassigned';
  }
  const choices: PayerChoice[] = [...owners.map(({ id }) => ({ ownerId: id })), 'equal', 'byShare'];
  const choice = choices.find((candidate) =>
    hasSamePayments(createPayments(amount ?? 0, candidate, owners), payments),
  );
  return choice ?? createCustomSplit(payments, amount);
}

/** The part of the amount that no payer has. Negative when the payments exceed the amount. */
export function getRemainder(entry: Pick<Entry, 'amount' | 'payments'>): number {
  return Math.abs(entry.amount ?? 0) - Math.abs(sumPayments(entry.payments));
}

/** True when the payments are what left the owners' accounts, so only reductions remain. */
export function isRemainderReduction(entry: AmountFields & Pick<Entry, 'payments'>): boolean {
  const paidAmounts = [getAmountAfterRot(entry), getPaidAmount(entry)];
  const hasRemainder = entry.payments.length > 0 && getRemainder(entry) > 0;
  return hasRemainder && paidAmounts.includes(sumPayments(entry.payments));
}
