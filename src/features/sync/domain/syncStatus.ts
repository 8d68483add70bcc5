import type { SyncJob, SyncProblem, TransportName } from './syncJob';

export type SyncState = 'synced' | 'waiting' | 'failed';

/** What the database knows about one home and transport. */
export interface TransportBacklog {
  transport: TransportName;
  unsentCount: number;
  pendingFileCount: number;
  /** Invalid records that arrived and were left out. */
  skippedCount: number;
  /** Records of this device that the server refuses. */
  rejectedCount: number;
  /** A lasting problem, which holds whether or not a job has met it. */
  problem: SyncProblem | null;
}

export interface TransportStatus extends TransportBacklog {
  state: SyncState;
  isOffline: boolean;
  isReceiving: boolean;
  lastSuccessAt: number | null;
}

export interface QueueStatus {
  job: SyncJob | undefined;
  discoveryJob: SyncJob | undefined;
  lastSuccessAt: number | null;
  isConnected: boolean;
}

const DEVICE_ONLY_PROBLEMS: readonly (SyncProblem | null)[] = [
  'cloudOff',
  'cloudFailed',
  'containerChanged',
  'serverUnavailable',
  'serverFull',
  'serverFailed',
  'missingToken',
];

function findProblem(backlog: TransportBacklog, queue: QueueStatus): SyncProblem | null {
  const discoveryProblem = backlog.transport === 'icloud' ? queue.discoveryJob?.problem : null;
  const problem = backlog.problem ?? queue.job?.problem ?? discoveryProblem ?? null;
  // Without a connection, an unreachable server is expected.
  return problem === 'serverUnavailable' && !queue.isConnected ? null : problem;
}

export function getTransportStatus(backlog: TransportBacklog, queue: QueueStatus): TransportStatus {
  const problem = findProblem(backlog, queue);
  const isOffline = !queue.isConnected;
  const isReceiving = queue.job?.isWaiting ?? false;
  const hasBacklog = backlog.unsentCount + backlog.pendingFileCount > 0;
  let state: SyncState = 'synced';
  if (problem !== null || backlog.rejectedCount > 0) state = 'failed';
  else if (isOffline || isReceiving || hasBacklog) state = 'waiting';
  return { ...backlog, problem, state, isOffline, isReceiving, lastSuccessAt: queue.lastSuccessAt };
}

/** The worst state among a home's transports. */
export function getOverallState(statuses: readonly TransportStatus[]): SyncState {
  const states = statuses.map((status) => status.state);
  if (states.includes('failed')) return 'failed';
  return states.includes('waiting') ? 'waiting' : 'synced';
}

/** Returns the problem that calls for "Saved on this device only", if any. */
export function findDeviceOnlyProblem(statuses: readonly TransportStatus[]): SyncProblem | null {
  return statuses.find((status) => DEVICE_ONLY_PROBLEMS.includes(status.problem))?.problem ?? null;
}
