import { z } from 'zod';

import {
  amountOrZeroSchema,
  formatAmountOrZero,
  formatOptionalAmount,
  optionalAmountSchema,
} from '@/components/form/fieldSchemas';
import type { Home, SaleScenario } from '@/ledger/records';

import type { SaleDetailChanges } from '../../data/saleScenario';

export const saleDetailsSchema = z.object({
  scenario: z.object({
    price: optionalAmountSchema,
    sellingCosts: optionalAmountSchema,
    capitalContribution: amountOrZeroSchema,
    repairFundAtSale: amountOrZeroSchema,
    repairFundAtPurchase: amountOrZeroSchema,
  }),
  home: z.object({
    purchaseDate: z.string().nullable(),
    purchasePrice: optionalAmountSchema,
    purchaseCosts: optionalAmountSchema,
    wasNewAtPurchase: z.boolean(),
    isUnqualifiedAssociation: z.boolean(),
    propertyDesignation: z.string().trim(),
  }),
  deferrals: z.array(
    z.object({ ownerId: z.string(), ownerName: z.string(), amount: amountOrZeroSchema }),
  ),
});

export type SaleDetailsInput = z.input<typeof saleDetailsSchema>;
export type SaleDetailsOutput = z.output<typeof saleDetailsSchema>;

export function createSaleDetailsInput(home: Home, scenario: SaleScenario): SaleDetailsInput {
  return {
    scenario: {
      price: formatOptionalAmount(scenario.price),
      sellingCosts: formatOptionalAmount(scenario.sellingCosts),
      capitalContribution: formatAmountOrZero(scenario.capitalContribution),
      repairFundAtSale: formatAmountOrZero(scenario.repairFundAtSale),
      repairFundAtPurchase: formatAmountOrZero(scenario.repairFundAtPurchase),
    },
    home: {
      purchaseDate: home.purchaseDate,
      purchasePrice: formatOptionalAmount(home.purchasePrice),
      purchaseCosts: formatOptionalAmount(home.purchaseCosts),
      wasNewAtPurchase: home.wasNewAtPurchase,
      isUnqualifiedAssociation: home.isUnqualifiedAssociation,
      propertyDesignation: home.propertyDesignation,
    },
    deferrals: home.owners.map((owner) => ({
      ownerId: owner.id,
      ownerName: owner.name,
      amount: formatAmountOrZero(owner.deferredGain),
    })),
  };
}

function pickChangedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name of Object.keys(after) as (keyof Fields)[]) {
    if (after[name] !== before[name]) changes[name] = after[name];
  }
  return changes;
}

function indexDeferrals({ deferrals }: SaleDetailsOutput): Record<string, number> {
  return Object.fromEntries(deferrals.map(({ ownerId, amount }) => [ownerId, amount]));
}

/** Returns only what the user changed, so that values synced while the form was open are kept. */
export function listSaleDetailChanges(
  initialInput: SaleDetailsInput,
  output: SaleDetailsOutput,
): SaleDetailChanges {
  const initial = saleDetailsSchema.parse(initialInput);
  return {
    scenario: pickChangedFields(initial.scenario, output.scenario),
    home: pickChangedFields(initial.home, output.home),
    deferredGainsByOwnerId: pickChangedFields(indexDeferrals(initial), indexDeferrals(output)),
  };
}
