import { hasErrorCode, isAccessDenied, isServerUnavailable } from '@/infrastructure/api/apiErrors';
import { isStorageFullError } from '@/lib/isStorageFullError';

import {
  getJobKey,
  type JobOutcome,
  type JobTarget,
  SyncError,
  type SyncProblem,
} from '../domain/syncJob';
import { discoverHomes, runCloudJob } from './cloud/runCloudJob';
import { listSyncTargets } from './listSyncTargets';
import { runServerJob } from './server/runServerJob';
import type { SyncContext } from './syncContext';
import { StaleLinkError } from './transportState';

/** `obsolete` is a job that the database no longer calls for. */
export type JobResult =
  { outcome: JobOutcome | 'obsolete'; problem: null } | { outcome: 'failed'; problem: SyncProblem };

function getProblem(error: unknown, target: JobTarget): SyncProblem {
  if (error instanceof SyncError) return error.problem;
  if (isStorageFullError(error)) return 'storageFull';
  if (target.transport === 'icloud') return 'cloudFailed';
  if (isAccessDenied(error)) return 'accessDenied';
  if (hasErrorCode(error, 'record_quota_exceeded') || hasErrorCode(error, 'file_quota_exceeded')) {
    return 'serverFull';
  }
  return isServerUnavailable(error) ? 'serverUnavailable' : 'serverFailed';
}

function runTarget(context: SyncContext, { homeId, transport }: JobTarget): Promise<JobOutcome> {
  if (homeId === null) return discoverHomes(context);
  return transport === 'icloud' ? runCloudJob(context, homeId) : runServerJob(context, homeId);
}

/** Makes one attempt. It never rejects: a failure becomes the job's problem. */
export async function runJob(context: SyncContext, target: JobTarget): Promise<JobResult> {
  try {
    const requiredKeys = listSyncTargets(context.ledger.database).map(getJobKey);
    if (!requiredKeys.includes(getJobKey(target))) return { outcome: 'obsolete', problem: null };
    return { outcome: await runTarget(context, target), problem: null };
  } catch (error) {
    if (error instanceof StaleLinkError) return { outcome: 'hasMore', problem: null };
    return { outcome: 'failed', problem: getProblem(error, target) };
  }
}
