export const TRANSPORT_NAMES = ['icloud', 'server'] as const;

export type TransportName = (typeof TRANSPORT_NAMES)[number];

export interface JobTarget {
  /** Null for the job that looks for homes in iCloud. */
  homeId: string | null;
  transport: TransportName;
}

export const DISCOVERY_TARGET: JobTarget = { homeId: null, transport: 'icloud' };

export type SyncProblem =
  | 'cloudOff'
  | 'cloudFailed'
  | 'containerChanged'
  | 'deletedElsewhere'
  | 'needsUpdate'
  | 'storageFull'
  | 'serverUnavailable'
  | 'serverFull'
  | 'serverFailed'
  | 'missingToken'
  | 'accessDenied';

/** A job only says when to sync. What it sends is decided from the database when it runs. */
export interface SyncJob extends JobTarget {
  /** The number of consecutive attempts that ended as the last one did. */
  attemptCount: number;
  nextAttemptAt: number;
  problem: SyncProblem | null;
  /** True when the last attempt worked but left something that has not arrived yet. */
  isWaiting: boolean;
}

/** `hasMore` continues at once. `waiting` is retried with backoff. */
export type JobOutcome = 'done' | 'hasMore' | 'waiting';

export class SyncError extends Error {
  constructor(readonly problem: SyncProblem) {
    super(`Sync cannot continue: ${problem}`);
  }
}

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export function getJobKey(target: JobTarget): string {
  return `${target.transport}/${target.homeId ?? ''}`;
}

/** Exponential backoff. `random`, 0–1, selects a delay in the upper half of the interval. */
export function getRetryDelayMs(attemptCount: number, random: number): number {
  const intervalMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return Math.round((intervalMs * (1 + random)) / 2);
}

export function combineOutcomes(outcomes: readonly JobOutcome[]): JobOutcome {
  if (outcomes.includes('hasMore')) return 'hasMore';
  return outcomes.includes('waiting') ? 'waiting' : 'done';
}
