import { z } from 'zod';

import {
  HOME_RECORD_ID,
  type LedgerRecord,
  PART_KINDS,
  RECORD_TYPES,
  recordDataSchemas,
  recordIdSchema,
  type RecordType,
  SALE_SCENARIO_RECORD_ID,
  SCHEMA_VERSION,
  timestampSchema,
} from './records';

export type ParsedRecord =
  | { status: 'valid'; record: LedgerRecord }
  | { status: 'invalid'; reason: string }
  | { status: 'tooNew' };

const FIXED_IDS_BY_TYPE: Partial<Record<RecordType, readonly string[]>> = {
  home: [HOME_RECORD_ID],
  saleScenario: [SALE_SCENARIO_RECORD_ID],
  buildingPart: PART_KINDS,
};

const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

const envelopeSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    id: recordIdSchema,
    updatedAt: timestampSchema,
    changeId: z.guid().lowercase(),
    deletedAt: timestampSchema.nullable(),
    schemaVersion: z.literal(SCHEMA_VERSION),
    data: z.unknown(),
  })
  .refine(({ type, id }) => FIXED_IDS_BY_TYPE[type]?.includes(id) ?? true, 'Unexpected id for type')
  .refine(({ type, deletedAt }) => type !== 'home' || deletedAt === null, 'Tombstone for home');

/** Validates a record from iCloud, the server or an export. */
export function parseRecord(input: unknown): ParsedRecord {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) {
    if (newerVersionSchema.safeParse(input).success) return { status: 'tooNew' };
    return { status: 'invalid', reason: z.prettifyError(envelope.error) };
  }
  const data = recordDataSchemas[envelope.data.type].safeParse(envelope.data.data);
  if (!data.success) return { status: 'invalid', reason: z.prettifyError(data.error) };
  return { status: 'valid', record: { ...envelope.data, data: data.data } as LedgerRecord };
}
