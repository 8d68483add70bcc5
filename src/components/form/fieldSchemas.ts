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

/** Text to a whole number from `min` to `max`. An empty field gives null. */
export function createOptionalIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  const isInRange = (text: string): boolean => /^\d+$/.test(text) && +text >= min && +text <= max;
  return z
    .string()
    .trim()
    .refine((text) => text === '' || isInRange(text), {
      error: () => t('common.validation.integer', { min, max }),
    })
    .transform((text) => (text === '' ? null : Number(text)));
}
