import {
  calculateSaleEstimate,
  type SaleEstimate,
  type SaleInput,
} from '@/features/sale/domain/calculateSaleEstimate';
import type { LabelledEntry } from '@/features/sale/domain/labelledEntry';
import { EMPTY_SALE_SCENARIO } from '@/ledger/recordDefaults';
import type { Entry, Home } from '@/ledger/records';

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
