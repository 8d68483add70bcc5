import type { Attachment } from '@/ledger/records';

/**
 * - `single`: one shot goes straight to the form.
 * - `long`: all photos belong to one receipt.
 * - `batch`: each photo is a receipt of its own.
 */
export type CaptureMode = 'single' | 'long' | 'batch';

/** Lists the entries that `attachments` belong to, once each and in order. */
export function listEntryIds(attachments: readonly Attachment[]): string[] {
  return [...new Set(attachments.flatMap((attachment) => attachment.entryId ?? []))];
}
