import createClient from 'openapi-fetch';

import { startTimer } from '@/lib/startTimer';

import { ApiError, hasErrorCode, ServerUnreachableError } from './apiErrors';
import { encodeMultipartFile } from './encodeMultipartFile';
import type { SyncServices } from '../services/syncServices';
import type { components, paths } from './generated/schema';

type Schemas = components['schemas'];

export type IssuedToken = Schemas['IssuedToken'];
export type Member = Schemas['Member'];

/** Each call rejects with `ApiError` or `ServerUnreachableError`. */
export interface ApiClient {
  /** Without a token: a new home. With the inviter's: an invitation. With an invitation: joins. */
  createShare: (label: string) => Promise<IssuedToken>;
  listMembers: () => Promise<Member[]>;
  revokeShare: (shareId: string) => Promise<void>;
  deleteHome: (serverHomeId: string) => Promise<void>;
  pullChanges: (serverHomeId: string, cursor: string) => Promise<Schemas['ChangePage']>;
  pushChanges: (
    serverHomeId: string,
    records: Schemas['LedgerRecord'][],
  ) => Promise<Schemas['PushResponse']>;
  hasFile: (sha256: string) => Promise<boolean>;
  uploadFile: (sha256: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves with null until the file has been uploaded. */
  downloadFile: (sha256: string) => Promise<Uint8Array | null>;
}

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
}

/** Each timeout covers the response body too. A page has up to 5 MiB, and a file up to 25 MiB. */
const TIMEOUTS_MS = { small: 15_000, page: 60_000, file: 300_000 };

/** Returns a client that sends `token`. Aborting `signal` ends its open requests. */
export function createApiClient(
  services: Pick<SyncServices, 'fetch' | 'serverUrl'>,
  token: string | null,
  signal?: AbortSignal,
): ApiClient {
  const client = createClient<paths>({
    baseUrl: services.serverUrl,
    fetch: services.fetch,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
  });

  async function sendRequest<Data>(
    size: keyof typeof TIMEOUTS_MS,
    send: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  ): Promise<Data> {
    if (signal?.aborted) throw new ServerUnreachableError(signal.reason);
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const cancelTimeout = startTimer(abort, TIMEOUTS_MS[size]);
    signal?.addEventListener('abort', abort);
    const { data, error, response } = await send(controller.signal)
      .catch((cause: unknown) => Promise.reject(new ServerUnreachableError(cause)))
      .finally(() => {
        cancelTimeout();
        signal?.removeEventListener('abort', abort);
      });
    if (!response.ok) throw new ApiError(response.status, error?.code ?? null);
    // `data` is undefined only for the routes that answer 204.
    return data as Data;
  }

  async function getFile(sha256: string, range?: string): Promise<Uint8Array | null> {
    const options = { params: { path: { id: sha256 } }, headers: { Range: range } };
    try {
      const content = await sendRequest(range ? 'small' : 'file', (signal) =>
        client.GET('/attachments/{id}', { ...options, parseAs: 'arrayBuffer', signal }),
      );
      return new Uint8Array(content);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      // An empty file has no byte range.
      if (error instanceof ApiError && error.status === 416) return new Uint8Array();
      throw error;
    }
  }

  return {
    createShare: (label) =>
      sendRequest('small', (signal) => client.POST('/shares', { body: { label }, signal })),
    listMembers: async () =>
      (await sendRequest('small', (signal) => client.GET('/shares', { signal }))).members,
    revokeShare: (id) =>
      sendRequest('small', (signal) =>
        client.DELETE('/shares/{id}', { params: { path: { id } }, signal }),
      ),
    deleteHome: (id) =>
      sendRequest('small', (signal) =>
        client.DELETE('/homes/{id}', { params: { path: { id } }, signal }),
      ),
    pullChanges: (id, since) =>
      sendRequest('page', (signal) =>
        client.GET('/homes/{id}/changes', { params: { path: { id }, query: { since } }, signal }),
      ),
    pushChanges: (id, records) =>
      sendRequest('page', (signal) =>
        client.POST('/homes/{id}/changes', { params: { path: { id } }, body: { records }, signal }),
      ),
    hasFile: async (sha256) => (await getFile(sha256, 'bytes=0-0')) !== null,
    uploadFile(sha256, bytes) {
      const multipart = encodeMultipartFile(sha256, bytes);
      return sendRequest('file', (signal) =>
        client.PUT('/attachments/{id}', {
          params: { path: { id: sha256 } },
          headers: { 'Content-Type': multipart.contentType },
          // The generated type calls a binary part a string; the serializer supplies the content.
          body: { file: '' },
          bodySerializer: () => multipart.bytes,
          signal,
        }),
      );
    },
    downloadFile: (sha256) => getFile(sha256),
  };
}
