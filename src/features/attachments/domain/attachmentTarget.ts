/** What a group of attachments documents. */
export type AttachmentTarget =
  { purpose: 'entry'; entryId: string } | { purpose: 'purchaseCosts' | 'sellingCosts' };

export function getTargetEntryId(target: AttachmentTarget): string | null {
  return target.purpose === 'entry' ? target.entryId : null;
}
