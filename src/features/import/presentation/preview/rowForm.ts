import { z } from 'zod';

import {
  amountOrZeroSchema,
  formatAmountOrZero,
  formatOptionalAmount,
  optionalAmountSchema,
} from '@/components/form/fieldSchemas';
import { t } from '@/infrastructure/localization/translate';
import { DEDUCTION_CLASSES } from '@/ledger/records';
import { DATE_PRECISIONS } from '@/lib/calendarDate';
import { applySign } from '@/lib/money';

import type { RowValues } from '../../domain/rows/importRow';
import type { Payer } from '../../domain/values/parsePayer';

export const rowFormSchema = z
  .object({
    date: z.string().nullable(),
    datePrecision: z.enum(DATE_PRECISIONS),
    amount: optionalAmountSchema,
    isRefund: z.boolean(),
    rotAmount: amountOrZeroSchema,
    company: z.string().trim(),
    description: z.string().trim(),
    room: z.string().trim(),
    project: z.string().trim(),
    deductionClass: z.enum(DEDUCTION_CLASSES),
    payer: z.custom<Payer | null>(),
  })
  .refine(({ amount, rotAmount }) => amount === null || rotAmount <= amount, {
    path: ['rotAmount'],
    error: () => t('import.edit.rotTooLarge'),
  })
  .transform(({ amount, isRefund, ...values }) => ({
    ...values,
    amount: amount === null ? null : applySign(amount, isRefund ? -1 : 1),
  }));

export type RowFormValues = z.input<typeof rowFormSchema>;

export function createRowFormValues(values: RowValues): RowFormValues {
  return {
    ...values,
    amount: formatOptionalAmount(values.amount),
    isRefund: (values.amount ?? 0) < 0,
    rotAmount: formatAmountOrZero(values.rotAmount),
  };
}
