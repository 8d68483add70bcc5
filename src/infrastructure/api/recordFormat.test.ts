import { readFileSync } from 'node:fs';

import { z } from 'zod';

import {
  type LedgerRecord,
  RECORD_TYPES,
  recordDataSchemas,
  SCHEMA_VERSION,
} from '@/ledger/records';

import type { components } from './generated/schema';

type ServerRecord = components['schemas']['LedgerRecord'];

// tsc fails here unless each record type is assignable to the other.
[] as ServerRecord[] satisfies LedgerRecord[];
[] as LedgerRecord[] satisfies ServerRecord[];

const { schemas } = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components;
const serverRecordReferences = schemas.LedgerRecord.discriminator.mapping;

// zod checks a date with a function, which has no JSON Schema.
const DATE_PATTERN = '^[1-9][0-9]{3}-[0-9]{2}-[0-9]{2}$';
const ANNOTATION_KEYWORDS = ['$schema', 'title', 'description'];

function resolveReference(reference: string) {
  return schemas[reference.replace('#/components/schemas/', '')];
}

/** Inlines references and removes the keywords that constrain nothing. */
function normalizeSchema(schema: unknown): unknown {
  const text = JSON.stringify(schema, (key, value) => {
    const isAnnotation = ANNOTATION_KEYWORDS.includes(key) && typeof value === 'string';
    if (isAnnotation || value === DATE_PATTERN) return undefined;
    if (Array.isArray(value?.type)) return { anyOf: value.type.map((type: string) => ({ type })) };
    return value?.$ref ? resolveReference(value.$ref) : value;
  });
  return JSON.parse(text);
}

describe.each(RECORD_TYPES)("the server's %s record", (type) => {
  const { properties } = resolveReference(serverRecordReferences[type]);

  it("has the app's fields and limits", () => {
    const appSchema = z.toJSONSchema(recordDataSchemas[type]);

    expect(normalizeSchema(properties.data)).toEqual(normalizeSchema(appSchema));
  });

  it("accepts the app's schema version", () => {
    expect(properties.schemaVersion.maximum).toBe(SCHEMA_VERSION);
  });
});
