import { z } from 'zod';

import { t } from '@/infrastructure/localization/translate';
import { formatAmount, parseAmountInput } from '@/lib/money';

/** Text to öre. An empty field gives null. */
export const optionalAmountSchema = z
  .string()
  .refine((text) => text.trim() === '' || parseAmountInput(text) !== null, {
    error: () => t('common.validation.amount'),
  })
  .transform(parseAmountInput);

/** Text to öre. An empty field gives 0. */
export const amountOrZeroSchema = optionalAmountSchema.transform((amount) => amount ?? 0);

export const nameSchema = z
  .string()
  .trim()
  .min(1, { error: () => t('common.validation.name') });

/** Text to a year. An empty field gives null. */
export const optionalYearSchema = z
  .string()
  .trim()
  .regex(/^([12]\d{3})?$/, { error: () => t('common.validation.year') })
  .transform((text) => (text === '' ? null : Number(text)));

/** The initial text of an `optionalAmountSchema` field. */
export function formatOptionalAmount(amount: number | null): string {
  return amount === null ? '' : formatAmount(Math.abs(amount));
}

/** The initial text of an `amountOrZeroSchema` field. */
export function formatAmountOrZero(amount: number): string {
  return amount === 0 ? '' : formatOptionalAmount(amount);
}
