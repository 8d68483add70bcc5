import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  amountOrZeroSchema,
  formatAmountOrZero,
  formatOptionalAmount,
  nameSchema,
  optionalAmountSchema,
} from '@/components/form/fieldSchemas';
import { formatDecimal, formatPercentage } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { HOME_TYPES } from '@/ledger/records';

import type { HomeEdit } from '../../data/saveHome';
import { isShareTotalValid, parseSharePct, sumSharePcts } from '../../domain/ownerShares';

const ownerSchema = z.object({
  id: z.string(),
  name: nameSchema,
  sharePct: z
    .string()
    .transform(parseSharePct)
    .pipe(z.number({ error: () => t('homes.form.shareInvalid') })),
  deferredGain: amountOrZeroSchema,
});

const ownersSchema = z.array(ownerSchema).superRefine((owners, context) => {
  const sharePcts = owners.map((owner) => owner.sharePct);
  if (isShareTotalValid(sharePcts)) return;
  const total = formatPercentage(sumSharePcts(sharePcts), 2);
  context.addIssue({ code: 'custom', message: t('homes.form.shareTotalInvalid', { total }) });
});

export const homeFormSchema = z.object({
  name: nameSchema,
  type: z.enum(HOME_TYPES),
  purchaseDate: z.string().nullable(),
  purchasePrice: optionalAmountSchema,
  purchaseCosts: optionalAmountSchema,
  propertyDesignation: z.string().trim(),
  wasNewAtPurchase: z.boolean(),
  isUnqualifiedAssociation: z.boolean(),
  owners: ownersSchema,
  deviceOwnerId: z.string().nullable(),
  successorIds: z.record(z.string(), z.string()),
});

export type HomeFormValues = z.input<typeof homeFormSchema>;
export type HomeForm = UseFormReturn<HomeFormValues, unknown, HomeEdit>;

export function createHomeFormValues(home: Omit<HomeEdit, 'successorIds'>): HomeFormValues {
  return {
    ...home,
    purchasePrice: formatOptionalAmount(home.purchasePrice),
    purchaseCosts: formatOptionalAmount(home.purchaseCosts),
    owners: home.owners.map((owner) => ({
      ...owner,
      sharePct: formatDecimal(owner.sharePct, 2),
      deferredGain: formatAmountOrZero(owner.deferredGain),
    })),
    successorIds: {},
  };
}
