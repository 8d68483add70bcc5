import fc from 'fast-check';

import {
  calculateSaleEstimate,
  type SaleEstimate,
  type SaleInput,
} from '@/features/sale/domain/calculateSaleEstimate';
import type { LabelledEntry } from '@/features/sale/domain/labelledEntry';
import { EMPTY_SALE_SCENARIO } from '@/ledger/recordDefaults';
import { DEDUCTION_CLASSES, type Entry, type Home } from '@/ledger/records';

import { buildEntry, buildHome } from '../factories';

export type EntryOverrides = Partial<Entry & LabelledEntry>;

interface SaleOverrides {
  home?: Partial<Home>;
  saleScenario?: Partial<SaleInput['saleScenario']>;
}

/** A sale in 2027 for 3 000 000 kr, which is a gain of 1 000 000 kr before deductions. */
export const SALE_SCENARIO = { ...EMPTY_SALE_SCENARIO, year: 2027, price: 3_000_000_00 };

export function buildSaleInput(
  entries: readonly EntryOverrides[],
  { home, saleScenario }: SaleOverrides = {},
): SaleInput<LabelledEntry> {
  return {
    home: buildHome(home),
    saleScenario: { ...SALE_SCENARIO, ...saleScenario },
    entries: entries.map((overrides) => ({
      companyName: null,
      roomName: null,
      projectName: null,
      ...buildEntry(overrides),
    })),
  };
}

export function estimateSale(
  entries: readonly EntryOverrides[],
  overrides?: SaleOverrides,
): SaleEstimate<LabelledEntry> {
  return calculateSaleEstimate(buildSaleInput(entries, overrides));
}

const reduction = fc.oneof(fc.constant(0), fc.nat(5_000_00));
const condition = fc.option(fc.nat(5));

/** Up to 12 entries, with refunds that link to each other and dates around the repair window. */
export const anyTaxEntries = fc
  .array(
    fc.record({
      amount: fc.option(fc.integer({ min: -8_000_00, max: 30_000_00 })),
      date: fc.constantFrom(null, '2009-03-01', '2021-12-31', '2022-01-01', '2027-05-01'),
      deductionClass: fc.constantFrom(...DEDUCTION_CLASSES),
      rotAmount: reduction,
      excludedAmount: reduction,
      replacementCost: fc.option(reduction),
      conditionAtPurchase: condition,
      conditionAtSale: condition,
      refundOfEntryId: fc.option(fc.nat(12).map(String)),
    }),
    { maxLength: 12, size: 'max' },
  )
  .map((items) => items.map((item, index) => ({ ...item, id: String(index) })));
