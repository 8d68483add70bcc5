import type { Services } from '@/infrastructure/services/services';
import { updateHomeState } from '@/ledger/homeState';
import { createLedger, type Ledger } from '@/ledger/ledger';
import { migrateDatabase } from '@/ledger/migrateDatabase';

import { attachSampleReceipts } from './sampleData/attachSampleReceipts';
import { createDemoHouse } from './sampleData/demoHouse';
import { DEMO_COTTAGE, LONG_CONTENT_FLAT } from './sampleData/otherHomes';
import { writeSampleHome } from './sampleData/sampleHome';

type Scenario = (ledger: Ledger, services: Services) => void | Promise<void>;

async function writeDemo(ledger: Ledger, services: Services, purchaseCount = 104): Promise<string> {
  const house = createDemoHouse(purchaseCount, 1);
  writeSampleHome(ledger, house);
  await attachSampleReceipts(ledger, services, house);
  writeSampleHome(ledger, DEMO_COTTAGE);
  return house.home.id;
}

const SCENARIOS: Record<string, Scenario> = {
  empty: () => undefined,
  demo: async (ledger, services) => void (await writeDemo(ledger, services)),
  large: async (ledger, services) => void (await writeDemo(ledger, services, 1_477)),
  long: (ledger) => writeSampleHome(ledger, LONG_CONTENT_FLAT),
  readOnly: async (ledger, services) =>
    updateHomeState(ledger, await writeDemo(ledger, services), { isReadOnly: true }),
  failedDatabase: (_ledger, services) => {
    services.openDatabase = () => Promise.reject(new Error('file is not a database'));
  },
};

/** Prepares the stand-ins for `?scenario=NAME`. */
export async function loadScenario(name: string, services: Services): Promise<void> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario ${name}; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const database = await services.openDatabase();
  migrateDatabase(database);
  await scenario(createLedger({ ...services, database }), services);
}
