import { z } from 'zod';

import { parseRecord } from '@/ledger/parseRecord';
import { type LedgerRecord, recordIdSchema, timestampSchema } from '@/ledger/records';

import { LEDGER_FILE_NAME } from './fileNames';
import { listLiveEntities } from './listLiveEntities';
import { RestoreError } from './restoreError';

const FORMAT_NAME = 'stomme-export';
const FORMAT_VERSION = 1;

const fileSchema = z.object({
  attachmentId: recordIdSchema,
  path: z.string(),
  /** Null when the file was not on the device that made the export. */
  volumeNumber: z.int().min(1).nullable(),
});

const contentSchema = z.object({
  homeId: recordIdSchema,
  exportedAt: timestampSchema,
  volumeCount: z.int().min(1),
  files: z.array(fileSchema),
  records: z.array(z.unknown()),
});

const envelopeSchema = z.looseObject({ format: z.literal(FORMAT_NAME), version: z.int() });

export type ExportedFile = z.infer<typeof fileSchema>;

/** What `ledger.json` holds. Every volume of an export has the same one. */
export interface LedgerContent extends z.infer<typeof contentSchema> {
  records: LedgerRecord[];
}

export interface LedgerFile {
  /** The digest of `content`. It also identifies the export. */
  sha256: string;
  homeName: string;
  content: LedgerContent;
}

type ComputeSha256 = (bytes: Uint8Array) => Promise<string>;

function hashContent(content: unknown, computeSha256: ComputeSha256): Promise<string> {
  return computeSha256(new TextEncoder().encode(JSON.stringify(content)));
}

export async function formatLedgerFile(
  content: LedgerContent,
  computeSha256: ComputeSha256,
): Promise<string> {
  const sha256 = await hashContent(content, computeSha256);
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, sha256, content });
}

function createDamageError(zipName: string): RestoreError {
  return new RestoreError('damagedFile', zipName, LEDGER_FILE_NAME);
}

function parseJson(text: string, zipName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamageError(zipName);
  }
}

function requireRecord(input: unknown, zipName: string): LedgerRecord {
  const parsed = parseRecord(input);
  if (parsed.status === 'tooNew') throw new RestoreError('tooNew', zipName);
  if (parsed.status === 'invalid') throw createDamageError(zipName);
  return parsed.record;
}

/** Validates the text of a `ledger.json` from the zip `zipName`. Throws `RestoreError`. */
export async function parseLedgerFile(
  text: string,
  zipName: string,
  computeSha256: ComputeSha256,
): Promise<LedgerFile> {
  const envelope = envelopeSchema.safeParse(parseJson(text, zipName)).data;
  if (!envelope) throw new RestoreError('notAnExport', zipName);
  if (envelope.version > FORMAT_VERSION) throw new RestoreError('tooNew', zipName);
  const content = contentSchema.safeParse(envelope.content).data;
  if (!content) throw createDamageError(zipName);
  const records = content.records.map((input) => requireRecord(input, zipName));
  const [home] = listLiveEntities(records, 'home');
  const sha256 = await hashContent(envelope.content, computeSha256);
  if (!home || sha256 !== envelope.sha256) throw createDamageError(zipName);
  return { sha256, homeName: home.name, content: { ...content, records } };
}
