import { getHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import type { LedgerRecord } from '@/ledger/records';
import { advanceTask, type TaskControl } from '@/lib/task';

import { markFilesPending } from './fileStates';
import { listQuarantinedRecords, updateQuarantine } from './quarantine';
import type { Transport } from './transport';
import { requireTransportState, updateTransportState } from './transportState';
import { findUnsentBatch } from './unsentRecords';

const MAX_RESENT_RECORD_COUNT = 20;

async function sendRecords(
  ledger: Ledger,
  { link, pushRecords }: Transport,
  records: LedgerRecord[],
  acknowledgedSequence: number,
): Promise<void> {
  const rejectedRecords = await pushRecords(records);
  ledger.runTransaction(() => {
    updateTransportState(ledger, link, { acknowledgedSequence });
    updateQuarantine(ledger.database, link, 'outgoing', records, rejectedRecords);
    markFilesPending(ledger.database, link, records);
  });
}

/** Offers rejected records again, since a later release of the server may accept them. */
async function resendRejectedRecords(ledger: Ledger, transport: Transport): Promise<void> {
  const { acknowledgedSequence } = requireTransportState(ledger.database, transport.link);
  const records = listQuarantinedRecords(ledger.database, transport.link, 'outgoing')
    .slice(0, MAX_RESENT_RECORD_COUNT)
    .map((json): LedgerRecord => JSON.parse(json));
  if (records.length > 0) await sendRecords(ledger, transport, records, acknowledgedSequence);
}

/** Sends every row that the transport lacks, oldest first. Reports progress from 0.5 to 1. */
export async function pushRecords(
  ledger: Ledger,
  transport: Transport,
  task: TaskControl,
): Promise<void> {
  const { link } = transport;
  await resendRejectedRecords(ledger, transport);
  for (;;) {
    const state = requireTransportState(ledger.database, link);
    const { lastChangeSequence } = getHomeState(ledger.database, link.homeId);
    if (state.acknowledgedSequence >= lastChangeSequence) return;
    const batch = findUnsentBatch(ledger.database, state);
    if (batch === null) {
      // The remaining rows came from this transport.
      updateTransportState(ledger, link, { acknowledgedSequence: lastChangeSequence });
      return;
    }
    await sendRecords(ledger, transport, batch.records, batch.lastSequence);
    if (batch.lastSequence < lastChangeSequence) {
      await advanceTask(task, 0.5 + (0.5 * batch.lastSequence) / lastChangeSequence);
    }
  }
}
