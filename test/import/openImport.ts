import type { FileContent } from '@dev/standIns/createMemoryShareInbox';

import type { TestDevice } from '../createTestDevice';
import { openTab, pressButton, renderApp } from '../renderApp';

/** Starts the app and picks `file` on the import screen. */
export async function openImport(device: TestDevice, file: FileContent): Promise<void> {
  device.services.queuePickedFiles(file);
  await renderApp(device);
  await openTab('More');
  await pressButton('Import old receipts');
  await pressButton(/Choose a file/);
}
