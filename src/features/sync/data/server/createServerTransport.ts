import { type ApiClient, createApiClient } from '@/infrastructure/api/createApiClient';

import type { Share } from '../../domain/share';
import { SyncError } from '../../domain/syncJob';
import { getTokenKey } from '../shareState';
import type { SyncContext } from '../syncContext';
import type { Link, Transport } from '../transport';
import {
  openLink,
  requireTransportState,
  resetTransportState,
  updateTransportState,
} from '../transportState';

/** Returns a client with the share's token. Rejects with `SyncError` when the keychain lacks it. */
export async function createShareClient(
  services: SyncContext['services'],
  share: Share,
  signal?: AbortSignal,
): Promise<ApiClient> {
  const token = await services.tokenStore.getItem(getTokenKey(share));
  if (token === null) throw new SyncError('missingToken');
  return createApiClient(services, token, signal);
}

export async function createServerTransport(
  { ledger, services }: SyncContext,
  homeId: string,
  share: Share,
  signal?: AbortSignal,
): Promise<Transport> {
  const link: Link = { homeId, transport: 'server', remoteId: share.shareId };
  openLink(ledger, link);
  const { pullChanges, pushChanges, hasFile, uploadFile, downloadFile } = await createShareClient(
    services,
    share,
    signal,
  );

  const pullPage: Transport['pullPage'] = async () => {
    const state = requireTransportState(ledger.database, link);
    const { records, cursor, epoch, hasMore } = await pullChanges(share.serverHomeId, state.cursor);
    function saveCursor(): void {
      // A restored server may lack anything. Its page already starts from the first record.
      if (state.epoch !== null && state.epoch !== epoch) resetTransportState(ledger, link);
      updateTransportState(ledger, link, { cursor, epoch });
    }
    const hasMoved = cursor !== state.cursor;
    return { records, hasMore, isWaiting: false, saveCursor: hasMoved ? saveCursor : null };
  };

  const pushRecords: Transport['pushRecords'] = async (records) => {
    const { results } = await pushChanges(share.serverHomeId, records);
    return records.flatMap((record, index) => {
      const result = results[index];
      if (result === undefined) throw new SyncError('serverFailed');
      if (result.status !== 'rejected') return [];
      // The server is older than the app, so the whole batch waits for its update.
      if (result.code === 'unsupported_schema_version') throw new SyncError('serverFailed');
      return { record, reason: result.message };
    });
  };

  return { link, pullPage, pushRecords, hasFile, uploadFile, downloadFile };
}
