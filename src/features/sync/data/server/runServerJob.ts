import { isAccessDenied } from '@/infrastructure/api/apiErrors';
import { getHomeState, updateHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { BACKGROUND_TASK, type TaskControl, TaskCancelledError } from '@/lib/task';

import { type JobOutcome, SyncError } from '../../domain/syncJob';
import { pullRecords } from '../pullRecords';
import { pushRecords } from '../pushRecords';
import { disconnectShare, findShare } from '../shareState';
import type { SyncContext } from '../syncContext';
import { transferFiles } from '../transferFiles';
import type { Link, Transport } from '../transport';
import { isHomeDeleted, isPausedForUpdate, requireTransportState } from '../transportState';
import { createServerTransport } from './createServerTransport';
import { sendServerDeletions } from './sendServerDeletions';

function setReadOnly(ledger: Ledger, link: Link, isReadOnly: boolean): void {
  requireTransportState(ledger.database, link);
  if (getHomeState(ledger.database, link.homeId).isReadOnly === isReadOnly) return;
  updateHomeState(ledger, link.homeId, { isReadOnly });
}

/**
 * Pulls and pushes a shared home's rows, and returns the transport, or null if it is not shared.
 * A 401 or 403 makes the home read-only, and an accepted token makes it editable again.
 */
export async function exchangeServerRecords(
  context: SyncContext,
  homeId: string,
  task: TaskControl,
): Promise<Transport | null> {
  const { ledger } = context;
  const share = findShare(ledger.database, homeId);
  if (share === null) return null;
  if (isPausedForUpdate(ledger.database, homeId)) throw new SyncError('needsUpdate');
  const transport = await createServerTransport(context, homeId, share, task.signal);
  try {
    await pullRecords(context, transport, task);
    setReadOnly(ledger, transport.link, false);
    await pushRecords(ledger, transport, task);
    return transport;
  } catch (error) {
    if (task.signal.aborted) throw new TaskCancelledError();
    if (isAccessDenied(error)) setReadOnly(ledger, transport.link, true);
    throw error;
  }
}

export async function runServerJob(context: SyncContext, homeId: string): Promise<JobOutcome> {
  const { ledger } = context;
  if (isHomeDeleted(ledger.database, homeId)) disconnectShare(ledger, homeId);
  await sendServerDeletions(context, homeId);
  const transport = await exchangeServerRecords(context, homeId, BACKGROUND_TASK);
  // A 401 for a file fails the job, and the pull of the next attempt makes the home read-only.
  return transport ? transferFiles(context, transport) : 'done';
}
