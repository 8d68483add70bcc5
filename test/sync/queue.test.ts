import { reconcilePlaceholderHome } from '@/features/homes/data/placeholderHome';
import { createSyncEngine } from '@/features/sync/data/createSyncEngine';
import { getJobKey } from '@/features/sync/domain/syncJob';
import { BACKGROUND_TASK, TaskCancelledError } from '@/lib/task';

import { createSyncDevice, findBacklog, findJob, syncDevices } from '../createSyncDevice';
import { addAttachment, addEntry } from '../factories';
import { createCoOwners, PHOTO_BYTES } from './createDevicePairs';

const MINUTE_MS = 60_000;

test('sends a burst of writes as one batch within a second', async () => {
  const { server, inviter, homeId } = await createCoOwners();
  server.requestLog.length = 0;

  addEntry(inviter.ledger, homeId);
  addEntry(inviter.ledger, homeId);
  await inviter.services.advanceTimers(1_000);

  expect(server.requestLog.filter((line) => line.startsWith('POST'))).toHaveLength(1);
  expect(findBacklog(inviter, homeId, 'server')?.unsentCount).toBe(0);
});

test('backs off from a failing server, whatever the poll interval', async () => {
  const { server, inviter, homeId } = await createCoOwners();
  server.switches.failure = 'unavailable';
  server.requestLog.length = 0;

  addEntry(inviter.ledger, homeId);
  await inviter.services.advanceTimers(8 * MINUTE_MS);

  expect(server.requestLog.length).toBeGreaterThanOrEqual(8);
  expect(server.requestLog.length).toBeLessThanOrEqual(10);
});

test('a reconnect ends the backoff', async () => {
  const { inviter, homeId } = await createCoOwners();
  inviter.services.setConnected(false);
  addEntry(inviter.ledger, homeId);
  await inviter.services.advanceTimers(MINUTE_MS);

  inviter.services.setConnected(true);
  await inviter.services.advanceTimers(0);

  expect(findBacklog(inviter, homeId, 'server')?.unsentCount).toBe(0);
});

test('a reconnect clears the failures that being offline caused', async () => {
  const { inviter, homeId } = await createCoOwners();
  inviter.services.setConnected(false);
  await inviter.engine.syncNow();

  inviter.services.setConnected(true);

  expect(findJob(inviter, homeId, 'server')).toMatchObject({ attemptCount: 0, problem: null });
});

test('a restart keeps the attempt count and the problem', async () => {
  const { server, inviter, homeId } = await createCoOwners();
  server.switches.failure = 'unavailable';
  await inviter.engine.syncNow();
  inviter.engine.stop();

  inviter.engine = createSyncEngine(inviter);
  await inviter.engine.start();

  const expectedJob = { attemptCount: 1, problem: 'serverUnavailable' };
  expect(findJob(inviter, homeId, 'server')).toMatchObject(expectedJob);
});

test('start-up sends what is unsent even if the stored queue is damaged', async () => {
  const { inviter, homeId } = await createCoOwners();
  inviter.engine.stop();
  addEntry(inviter.ledger, homeId);
  await inviter.services.keyValueStorage.setItem('syncQueue', '{"state":');

  await createSyncEngine(inviter).start();
  await inviter.services.advanceTimers(0);

  expect(findBacklog(inviter, homeId, 'server')?.unsentCount).toBe(0);
});

test('runs one sync at a time for a home', async () => {
  const { server, inviter, homeId } = await createCoOwners();
  server.switches.delayMs = 1;
  server.requestLog.length = 0;
  addEntry(inviter.ledger, homeId);

  await Promise.all([inviter.engine.syncNow(), inviter.engine.syncNow()]);

  expect(server.requestLog.filter((line) => line.startsWith('POST'))).toHaveLength(1);
});

test('cancelling an exchange does not wait for the running job', async () => {
  const { inviter, homeId } = await createCoOwners();
  addEntry(inviter.ledger, homeId);
  await new Promise<void>((reportWrite) => {
    inviter.services.cloudFiles.writeText = () => new Promise(() => reportWrite());
    void inviter.engine.syncNow();
  });
  const controller = new AbortController();
  const task = { ...BACKGROUND_TASK, signal: controller.signal };
  const exchange = inviter.engine.syncWithServer(homeId, task);

  controller.abort();

  await expect(exchange).rejects.toThrow(TaskCancelledError);
});

test('a poll that finds nothing commits nothing, so no screen reruns its queries', async () => {
  const { inviter } = await createCoOwners();
  await syncDevices(inviter);
  const commitCount = inviter.ledger.getCommitCount();

  await syncDevices(inviter);

  expect(inviter.ledger.getCommitCount()).toBe(commitCount);
});

test('a job is unfinished from a write until its file is uploaded', async () => {
  const { server, inviter, homeId } = await createCoOwners();
  const isUnfinished = () =>
    inviter.engine.store
      .getState()
      .unfinishedKeys.includes(getJobKey({ homeId, transport: 'server' }));
  let wasUnfinishedDuringUpload = false;
  inviter.services.setServer({
    fetch(request) {
      if (request.method === 'PUT') wasUnfinishedDuringUpload = isUnfinished();
      return server.fetch(request);
    },
  });

  await addAttachment(inviter.ledger, inviter.services, homeId, PHOTO_BYTES, {});
  await syncDevices(inviter);

  expect([wasUnfinishedDuringUpload, isUnfinished()]).toEqual([true, false]);
});

test('never syncs an untouched placeholder', async () => {
  const account = new Map<string, Uint8Array>();
  const device = await createSyncDevice({ account });

  reconcilePlaceholderHome(device.ledger);
  await syncDevices(device);

  expect([...account.keys()].filter((path) => path.startsWith('homes/'))).toEqual([]);
});

test('leaves no timer when it is stopped during a failing attempt', async () => {
  const { inviter } = await createCoOwners();
  inviter.services.setServer({
    async fetch() {
      inviter.engine.stop();
      throw new TypeError('The connection was lost');
    },
  });

  await inviter.engine.syncNow();

  expect(inviter.services.getTimerCount()).toBe(0);
});
