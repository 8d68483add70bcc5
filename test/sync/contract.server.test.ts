import { describeServerContract } from './describeServerContract';

const serverUrl = process.env.TEST_SERVER_URL;
if (!serverUrl) throw new Error('TEST_SERVER_URL must be the address of a running server');

describeServerContract({ fetch, serverUrl });
