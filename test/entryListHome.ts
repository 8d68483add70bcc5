import { findEntity } from '@/ledger/readRecords';
import type { Entry } from '@/ledger/records';

import { createTestDevice, type TestDevice } from './createTestDevice';
import { addCompany, addEntry, addHome, ANNA, ERIK } from './factories';
import { openTab, renderApp } from './renderApp';

export interface EntryListHome extends TestDevice {
  homeId: string;
  findEntry: (id: string) => Entry | null;
  /** Starts the app and opens the Entries tab. */
  openEntries: () => Promise<void>;
}

/** A phone whose home has two owners, the complete entry `roof` and the incomplete entry `paint`. */
export async function createEntryListHome(): Promise<EntryListHome> {
  const device = await createTestDevice();
  const { ledger } = device;
  const homeId = addHome(ledger, { owners: [ANNA, ERIK], createdAt: 1 });
  const companyId = addCompany(ledger, homeId, 'Söders Tak AB');
  addEntry(ledger, homeId, {
    id: 'roof',
    description: 'Roof',
    companyId,
    amount: 12_500_00,
    rotAmount: 3_000_00,
  });
  addEntry(ledger, homeId, {
    id: 'paint',
    description: 'Paint',
    amount: 900_00,
    date: '2025-03-02',
  });
  return {
    ...device,
    homeId,
    findEntry: (id) => findEntity(ledger.database, homeId, 'entry', id),
    async openEntries() {
      await renderApp(device);
      await openTab('Entries');
    },
  };
}
