import { TaskCancelledError, type TaskControl } from '@/lib/task';

import { createJobQueue } from './createJobQueue';
import { listSyncTargets, type SyncTarget } from './listSyncTargets';
import type { JobResult } from './runJob';
import { exchangeServerRecords } from './server/runServerJob';
import type { SyncContext } from './syncContext';
import { createSyncStore, setUnfinished, type SyncStore } from './syncStore';
import { DISCOVERY_TARGET, getJobKey, type JobTarget } from '../domain/syncJob';

export interface SyncEngine extends SyncContext {
  store: SyncStore;
  /** Loads the queue and starts reacting to writes, reconnects and the poll timer. */
  start: () => Promise<void>;
  /** Cancels every timer. A running attempt finishes, and nothing follows it. */
  stop: () => void;
  /** Syncs everything soon, ignoring backoff. */
  requestSync: () => void;
  /** Makes one attempt at everything and resolves after it. Problems go to the store. */
  syncNow: () => Promise<void>;
  /**
   * Exchanges a shared home's rows, and rejects when that fails; files follow in the background.
   * For a read-only home it is the retry that makes it editable if the token works again.
   */
  syncWithServer: (homeId: string, task: TaskControl) => Promise<void>;
}

/** Lets a burst of writes leave as one batch. */
const WRITE_DELAY_MS = 1_000;
export const POLL_INTERVAL_MS = 30_000;

function rejectOnAbort<Result>(operation: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new TaskCancelledError());
    signal.addEventListener('abort', cancel);
    operation.then(resolve, reject).finally(() => signal.removeEventListener('abort', cancel));
  });
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { ledger, services } = context;
  const store = createSyncStore(services.keyValueStorage);
  const queue = createJobQueue(context, store, handleJobEnd);
  const listTargets = (): SyncTarget[] => listSyncTargets(ledger.database);
  let session: AbortController | null = null;
  let cancelPoll: (() => void) | undefined;

  function enqueueWork(targets = listTargets()): void {
    for (const target of targets.filter(({ hasWork }) => hasWork)) {
      setUnfinished(store, getJobKey(target), true);
      queue.enqueue(target, WRITE_DELAY_MS);
    }
  }

  function handleJobEnd(ended: JobTarget, { outcome }: JobResult): void {
    setUnfinished(store, getJobKey(ended), outcome !== 'done' && outcome !== 'obsolete');
    const targets = listTargets();
    // A new file concerns the home's other transport, and a discovery concerns its new homes.
    for (const target of outcome === 'hasMore' ? targets : []) {
      if (ended.homeId === null || target.homeId === ended.homeId) queue.enqueue(target, 0);
    }
    // Writes during the attempt were not queued. A waiting job keeps its backoff.
    const waitingKey = outcome === 'waiting' ? getJobKey(ended) : null;
    enqueueWork(targets.filter((target) => getJobKey(target) !== waitingKey));
  }

  function schedulePoll(): void {
    cancelPoll = services.startTimer(() => {
      schedulePoll();
      for (const target of listTargets()) queue.enqueue(target, 0);
    }, POLL_INTERVAL_MS);
  }

  function requestSync(): void {
    const storedJobs = Object.values(store.getState().jobs);
    for (const target of [...listTargets(), ...storedJobs]) queue.expedite(target);
  }

  function handleConnectivity(isConnected: boolean): void {
    const state = store.getState();
    if (isConnected === state.isConnected) return;
    // Failures without a connection say nothing about the server.
    const jobs = Object.entries(state.jobs).filter(
      ([, job]) => !isConnected || job.problem !== 'serverUnavailable',
    );
    store.setState({ isConnected, jobs: Object.fromEntries(jobs) });
    if (isConnected) requestSync();
  }

  async function start(): Promise<void> {
    session = new AbortController();
    const { signal } = session;
    await store.persist.rehydrate();
    if (signal.aborted) return;
    queue.setRunning(true);
    signal.addEventListener('abort', ledger.subscribe(enqueueWork));
    signal.addEventListener('abort', services.subscribeToConnectivity(handleConnectivity));
    requestSync();
    enqueueWork();
    schedulePoll();
  }

  function stop(): void {
    session?.abort();
    cancelPoll?.();
    queue.setRunning(false);
  }

  async function syncNow(): Promise<void> {
    await queue.run(DISCOVERY_TARGET);
    const homeTargets = listTargets().filter((target) => target.homeId !== null);
    await Promise.all(homeTargets.map(queue.run));
  }

  async function syncWithServer(homeId: string, task: TaskControl): Promise<void> {
    const exchange = queue.runExclusively(homeId, () =>
      exchangeServerRecords(context, homeId, task),
    );
    try {
      // Cancelling must not wait for a running job, whose file transfers can take minutes.
      await rejectOnAbort(exchange, task.signal);
    } finally {
      queue.expedite({ homeId, transport: 'server' });
    }
  }

  return { ...context, store, start, stop, requestSync, syncNow, syncWithServer };
}
