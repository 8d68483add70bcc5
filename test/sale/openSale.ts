import { updateSaleScenario } from '@/features/sale/data/saleScenario';
import type { Entry, Home, SaleScenario } from '@/ledger/records';

import { createTestDevice, type TestDevice } from '../createTestDevice';
import { addEntry, addHome } from '../factories';
import { openTab, pressButton, renderApp } from '../renderApp';
import { SALE_SCENARIO } from './saleFactories';

interface SaleSetup {
  entries?: Partial<Entry>[];
  home?: Partial<Home>;
  saleScenario?: Partial<SaleScenario>;
}

export type SaleDevice = TestDevice & { homeId: string };

/** A phone with one home, which is to be sold as in `SALE_SCENARIO`. */
export async function createSaleDevice({
  entries = [],
  home,
  saleScenario,
}: SaleSetup = {}): Promise<SaleDevice> {
  const device = await createTestDevice();
  const homeId = addHome(device.ledger, home);
  updateSaleScenario(device.ledger, homeId, { ...SALE_SCENARIO, ...saleScenario });
  for (const entry of entries) addEntry(device.ledger, homeId, entry);
  return { ...device, homeId };
}

export async function openSale(device: TestDevice): Promise<void> {
  await renderApp(device);
  await openTab('More');
  await pressButton(/^Sale/);
}
