import type { PartKind } from '@/ledger/records';

export type EntryFormParams = {
  /** Without it, the form creates an entry. */
  entryId?: string;
  /** True when `entryId` is the blank entry of a receipt that was just captured. */
  isCaptured?: boolean;
  /** Further captured entries, which open one after the other. */
  nextEntryIds?: string[];
  /** The position of `entryId` among the captured entries, from 1. */
  stepNumber?: number;
  /** The next four preselect a value in a new entry. */
  roomId?: string;
  projectId?: string;
  partId?: PartKind;
  companyId?: string;
};
