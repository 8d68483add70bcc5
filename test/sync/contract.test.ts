import { randomUUID } from 'node:crypto';

import { createMemoryServer } from '@dev/standIns/server/createMemoryServer';

import { createStorageServices } from '../createTestLedger';
import { describeServerContract } from './describeServerContract';

const { computeSha256 } = createStorageServices();
const server = createMemoryServer({ getTime: Date.now, createId: randomUUID, computeSha256 });

describeServerContract({ fetch: server.fetch, serverUrl: 'http://server.test' });
