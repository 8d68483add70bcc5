import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/App';
import type { Services } from '@/infrastructure/services/services';

import { injectFault } from './faults';
import { StandInPanel } from './panel/StandInPanel';
import { loadScenario } from './scenarios';
import { createCaptureStandIns } from './standIns/createCaptureStandIns';
import { createCoreStandIns } from './standIns/createCoreStandIns';
import { createDocumentStandIns } from './standIns/createDocumentStandIns';
import { createSharingStandIns, type SharingStandIns } from './standIns/createSharingStandIns';
import { createSyncStandIns, type SyncStandIns } from './standIns/createSyncStandIns';
import { DialogHost } from './standIns/DialogHost';
import { openMemoryDatabase } from './standIns/openMemoryDatabase';
import { reportFontScale } from './standIns/reportFontScale';

/** On iOS a text input has no focus ring and grows with its lines, and a switch has a white thumb. */
const IOS_LOOK_CSS = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  div:has(> input[role=switch]) > div:nth-child(2) { background-color: white !important }
`;

async function createPreviewServices(): Promise<Services & SyncStandIns & SharingStandIns> {
  const scenarioName = new URLSearchParams(location.search).get('scenario') ?? 'demo';
  const { database } = await openMemoryDatabase();
  const core = createCoreStandIns(database);
  const services = {
    ...core,
    ...createCaptureStandIns(core),
    ...createDocumentStandIns(),
    ...createSyncStandIns(core),
    ...createSharingStandIns(core),
  };
  await loadScenario(scenarioName, services);
  await injectFault(services);
  return services;
}

reportFontScale();
const servicesPromise = createPreviewServices();

function Preview(): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <style>{IOS_LOOK_CSS}</style>
      <App services={services} />
      <DialogHost />
      <StandInPanel standIns={services} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
