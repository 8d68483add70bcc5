import type { PartKind } from '@/ledger/records';

/**
 * Selects the entries that meet every condition given. Null selects what is undated or
 * unassigned, which includes a reference to a deleted room, project or owner.
 */
export interface EntryFilter {
  year?: number | null;
  roomId?: string | null;
  projectId?: string | null;
  companyId?: string;
  partId?: PartKind;
  payerId?: string | null;
  importBatchId?: string;
  ids?: string[];
  isIncomplete?: true;
  hasNoReceipt?: true;
  isPossibleDuplicate?: true;
}

export function isFilterEmpty(filter: EntryFilter): boolean {
  return Object.values(filter).every((condition) => condition === undefined);
}
