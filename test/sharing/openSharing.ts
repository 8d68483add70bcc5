import type { TestDevice } from '../createTestDevice';
import { openTab, pressButton, renderApp } from '../renderApp';

/** Starts the app and opens Sharing from More. */
export async function openSharing(phone: TestDevice): Promise<void> {
  await renderApp(phone);
  await openTab('More');
  await pressButton(/^Sharing/);
}
