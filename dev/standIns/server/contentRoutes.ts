import type { components } from '@/infrastructure/api/generated/schema';
import { parseRecord } from '@/ledger/parseRecord';
import type { LedgerRecord } from '@/ledger/records';
import { isNewerVersion } from '@/ledger/writeRecords';

import { authenticate, RouteError, type RouteHandler, type ServerHome } from './serverState';

type Schemas = components['schemas'];
type PushResult = Schemas['PushResponse']['results'][number];

const MAX_BATCH_RECORD_COUNT = 1000;
const MAX_BATCH_BYTES = 5 * 1024 * 1024;

export const pullChanges: RouteHandler = async (state, request, homeId) => {
  const { home } = authenticate(state, request, homeId);
  const [epoch, revision] = (new URL(request.url).searchParams.get('since') ?? '').split('.');
  const startRevision = epoch === home.epoch ? Number(revision) : 0;
  const rows = [...home.records.values()]
    .filter((row) => row.revision > startRevision)
    .slice(0, MAX_BATCH_RECORD_COUNT);
  const endRevision = rows.at(-1)?.revision ?? startRevision;
  return {
    epoch: home.epoch,
    cursor: `${home.epoch}.${endRevision}`,
    hasMore: endRevision < home.revision,
    records: rows.map((row) => row.record),
  } satisfies Schemas['ChangePage'];
};

function rejectRecord(code: Schemas['RejectionCode']): PushResult {
  return { status: 'rejected', code, message: code };
}

function storeRecord(home: ServerHome, record: LedgerRecord): PushResult {
  const { status } = parseRecord(record);
  if (status === 'tooNew') return rejectRecord('unsupported_schema_version');
  if (record.type === 'home' && record.deletedAt !== null) return rejectRecord('home_tombstone');
  if (status === 'invalid') return rejectRecord('invalid_record');
  const key = `${record.type}/${record.id}`;
  if (!isNewerVersion(record, home.records.get(key)?.record)) return { status: 'unchanged' };
  home.revision += 1;
  home.records.delete(key);
  home.records.set(key, { revision: home.revision, record });
  return { status: 'applied' };
}

export const pushChanges: RouteHandler = async (state, request, homeId) => {
  const { home } = authenticate(state, request, homeId);
  const body = await request.arrayBuffer();
  if (body.byteLength > MAX_BATCH_BYTES) throw new RouteError(413, 'payload_too_large');
  const { records }: { records: LedgerRecord[] } = JSON.parse(new TextDecoder().decode(body));
  if (records.length > MAX_BATCH_RECORD_COUNT) throw new RouteError(413, 'too_many_records');
  const results = records.map((record) => storeRecord(home, record));
  return { epoch: home.epoch, results } satisfies Schemas['PushResponse'];
};

/** Returns the content of a multipart body's only part. */
async function readFilePart(request: Request): Promise<Uint8Array> {
  const boundary = request.headers.get('Content-Type')?.split('boundary=')[1];
  const body = new Uint8Array(await request.arrayBuffer());
  const head = String.fromCharCode(...body.subarray(0, 1024));
  return body.slice(head.indexOf('\r\n\r\n') + 4, -`\r\n--${boundary}--\r\n`.length);
}

export const uploadFile: RouteHandler = async (state, request, sha256) => {
  const { home } = authenticate(state, request);
  const bytes = await readFilePart(request);
  if ((await state.computeSha256(bytes)) !== sha256) throw new RouteError(422, 'checksum_mismatch');
  home.files.set(sha256, bytes);
};

export const downloadFile: RouteHandler = async (state, request, sha256) => {
  const bytes = authenticate(state, request).home.files.get(sha256);
  if (!bytes) throw new RouteError(404, 'not_found');
  return bytes;
};
