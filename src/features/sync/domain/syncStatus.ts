import type { SyncJob, SyncProblem, TransportName } from './syncJob';

export type SyncState = 'synced' | 'waiting' | 'failed';

/** What the database knows about one home and transport without counting its rows. */
export interface TransportCondition {
  transport: TransportName;
  /** Records of this device that the server refuses. */
  rejectedCount: number;
  /** A lasting problem, which holds whether or not a job has met it. */
  problem: SyncProblem | null;
}

export interface TransportBacklog extends TransportCondition {
  unsentCount: number;
  pendingFileCount: number;
  /** Invalid records that arrived and were left out. */
  skippedCount: number;
}

export interface TransportStatus extends TransportCondition {
  state: SyncState;
  isOffline: boolean;
  isReceiving: boolean;
  lastSuccessAt: number | null;
}

export interface QueueStatus {
  job: SyncJob | undefined;
  discoveryJob: SyncJob | undefined;
  isUnfinished: boolean;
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

function findProblem(condition: TransportCondition, queue: QueueStatus): SyncProblem | null {
  const discoveryProblem = condition.transport === 'icloud' ? queue.discoveryJob?.problem : null;
  const problem = condition.problem ?? queue.job?.problem ?? discoveryProblem ?? null;
  // Without a connection, an unreachable server is expected.
  return problem === 'serverUnavailable' && !queue.isConnected ? null : problem;
}

export function getTransportStatus(
  condition: TransportCondition,
  queue: QueueStatus,
): TransportStatus {
  const problem = findProblem(condition, queue);
  const isOffline = !queue.isConnected;
  const isReceiving = queue.job?.isWaiting ?? false;
  let state: SyncState = 'synced';
  if (problem !== null || condition.rejectedCount > 0) state = 'failed';
  else if (isOffline || isReceiving || queue.isUnfinished) state = 'waiting';
  return {
    ...condition,
    problem,
    state,
    isOffline,
    isReceiving,
    lastSuccessAt: queue.lastSuccessAt,
  };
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
