import type { Ledger } from '@/ledger/ledger';

import { createTestDevice } from './createTestDevice';
import { addHome } from './factories';
import { openTab, pressButton, renderApp } from './renderApp';

interface HomePageSetUp {
  ledger: Ledger;
  homeId: string;
  /** Starts the app, opens `tab` and presses the buttons in order. */
  openPage: (tab: string, ...buttonNames: (string | RegExp)[]) => Promise<void>;
}

/** A phone with one home, to arrange records in before the app starts. */
export async function setUpHomePage(): Promise<HomePageSetUp> {
  const device = await createTestDevice();
  return {
    ledger: device.ledger,
    homeId: addHome(device.ledger),
    async openPage(tab, ...buttonNames) {
      await renderApp(device);
      await openTab(tab);
      for (const name of buttonNames) await pressButton(name);
    },
  };
}
