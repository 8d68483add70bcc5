import { z } from 'zod';

import { type LedgerRecord, SCHEMA_VERSION, timestampSchema } from '@/ledger/records';

export const cloudPaths = {
  containers: 'containers',
  homes: 'homes',
  deletedHomes: 'deleted-homes',
  getHome: (homeId: string): string => `homes/${homeId}`,
  getChanges: (homeId: string): string => `homes/${homeId}/changes`,
  getAttachment: (homeId: string, sha256: string): string =>
    `homes/${homeId}/attachments/${sha256}`,
  getDeletion: (homeId: string): string => `deleted-homes/${homeId}`,
};

export const SHARE_FILE_NAME = 'share.json';

/** `incomplete` is a file that is not downloaded, or is cut short and therefore not JSON. */
export type ParsedCloudFile<Content> =
  | { status: 'valid'; content: Content }
  | { status: 'incomplete' }
  | { status: 'invalid'; json: unknown }
  | { status: 'tooNew' };

export const changeFileSchema = z.object({ records: z.array(z.unknown()) });

export const shareFileSchema = z.object({
  updatedAt: timestampSchema,
  share: z
    .object({
      serverHomeId: z.guid(),
      shareId: z.guid(),
      role: z.enum(['inviter', 'member']),
      token: z.string(),
    })
    .nullable(),
});

/** Names the change files that the deleting device had seen. */
export const deletionFileSchema = z.object({ knownFileNames: z.array(z.string()) });

export type ShareFile = z.infer<typeof shareFileSchema>;

type CloudFileContent =
  { records: readonly LedgerRecord[] } | ShareFile | z.infer<typeof deletionFileSchema>;

const newerFileSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

export function formatCloudFile(content: CloudFileContent): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...content });
}

export function parseCloudFile<Content>(
  schema: z.ZodType<Content>,
  text: string | null,
): ParsedCloudFile<Content> {
  let json: unknown;
  try {
    json = JSON.parse(text ?? '');
  } catch {
    return { status: 'incomplete' };
  }
  if (newerFileSchema.safeParse(json).success) return { status: 'tooNew' };
  const result = schema.safeParse(json);
  return result.success ? { status: 'valid', content: result.data } : { status: 'invalid', json };
}
