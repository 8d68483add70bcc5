import { z } from 'zod';

import { optionalAmountSchema } from '@/components/form/fieldSchemas';
import { parseSharePct } from '@/features/homes/domain/ownerShares';
import { formatDecimal } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { formatAmount } from '@/lib/money';

import type { TaxConstants } from '../../domain/taxConstants';

export type TaxConstantsInput = Record<keyof TaxConstants, string>;

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      error: () => t('sale.constants.integerInvalid', { min, max }),
    })
    .transform(Number);
}

const percentageSchema = z
  .string()
  .transform(parseSharePct)
  .pipe(z.number({ error: () => t('sale.constants.percentageInvalid') }));

export const taxConstantsSchema = z
  .object({
    yearThreshold: optionalAmountSchema.pipe(
      z.number({ error: () => t('common.validation.amount') }),
    ),
    repairWindowYears: createIntegerSchema(0, 100),
    taxableNumerator: createIntegerSchema(0, 1000),
    taxableDenominator: createIntegerSchema(1, 1000),
    taxRatePct: percentageSchema,
    deductibleLossPct: percentageSchema,
  })
  .refine((constants) => constants.taxableNumerator <= constants.taxableDenominator, {
    path: ['taxableNumerator'],
    error: () => t('sale.constants.fractionInvalid'),
  });

export function createTaxConstantsInput(constants: TaxConstants): TaxConstantsInput {
  const formatNumber = (value: number): string => formatDecimal(value, 2);
  return {
    yearThreshold: formatAmount(constants.yearThreshold),
    repairWindowYears: formatNumber(constants.repairWindowYears),
    taxableNumerator: formatNumber(constants.taxableNumerator),
    taxableDenominator: formatNumber(constants.taxableDenominator),
    taxRatePct: formatNumber(constants.taxRatePct),
    deductibleLossPct: formatNumber(constants.deductibleLossPct),
  };
}
