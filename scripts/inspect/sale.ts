import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { isShareTotalValid } from '@/features/homes/domain/ownerShares';
import { calculateSaleEstimate } from '@/features/sale/domain/calculateSaleEstimate';
import {
  EMPTY_SALE_SCENARIO,
  ENTRY_DEFAULTS,
  HOME_DEFAULTS,
  NO_TAX_OVERRIDES,
} from '@/ledger/recordDefaults';
import { type Owner, recordDataSchemas } from '@/ledger/records';
import { decodeText } from '@/lib/decodeText';
import { MAX_AMOUNT, sumAmounts } from '@/lib/money';

const { home, saleScenario, entry } = recordDataSchemas;

const id = z.union([z.string(), z.int()]).transform(String);
const signedReduction = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT).transform(Math.abs);
const ownerSchema = home.shape.owners.element.extend({ id }).partial();

function completeOwners(owners: z.infer<typeof ownerSchema>[]): Owner[] {
  const givenShares = owners.flatMap((owner) => owner.sharePct ?? []);
  const remainingShare = Math.max(0, 100 - sumAmounts(givenShares));
  const sharePct = remainingShare / (owners.length - givenShares.length);
  return owners.map((owner) => ({ id: '', name: '', sharePct, deferredGain: 0, ...owner }));
}

const ownersSchema = z
  .array(ownerSchema)
  .min(1)
  .prefault([{}])
  .transform(completeOwners)
  .refine(
    (owners) => isShareTotalValid(owners.map((owner) => owner.sharePct)),
    'The values of sharePct must total 100 ±0.1',
  );

const entrySchema = entry
  .extend({
    id,
    refundOfEntryId: id.nullable(),
    rotAmount: signedReduction,
    otherReductionAmount: signedReduction,
    excludedAmount: signedReduction,
  })
  .omit({ payments: true })
  .partial();

function hasUniqueIds(entries: { id?: string }[]): boolean {
  const ids = entries.flatMap((candidate) => candidate.id ?? []);
  return new Set(ids).size === ids.length;
}

const inputSchema = z.object({
  home: home.partial().extend({ owners: ownersSchema }).prefault({}),
  saleScenario: saleScenario.partial().extend({
    year: saleScenario.shape.year.unwrap(),
    taxOverrides: saleScenario.shape.taxOverrides.partial().optional(),
  }),
  entries: z.array(entrySchema).refine(hasUniqueIds, 'Each id must be unique').default([]),
});

/** Estimates a sale from JSON. The figures that depend on a price are null when it is absent. */
export function inspectFile(_fileName: string, bytes: Uint8Array): object {
  const result = inputSchema.safeParse(JSON.parse(decodeText(bytes)));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const input = result.data;
  const { improvementDeduction, repairDeduction, outcome } = calculateSaleEstimate({
    home: { ...HOME_DEFAULTS, name: '', createdAt: 0, ...input.home },
    saleScenario: {
      ...EMPTY_SALE_SCENARIO,
      ...input.saleScenario,
      taxOverrides: { ...NO_TAX_OVERRIDES, ...input.saleScenario.taxOverrides },
    },
    entries: input.entries.map((fields) => ({ ...ENTRY_DEFAULTS, id: randomUUID(), ...fields })),
  });
  return {
    improvementDeduction,
    repairDeduction,
    gain: outcome?.gain ?? null,
    tax: outcome?.tax ?? null,
    maxTax: outcome?.maxTax ?? null,
    taxSaved: outcome?.taxSaved ?? null,
    deductibleLoss: outcome?.deductibleLoss ?? null,
  };
}
