import type { Database } from '@/ledger/database';

import { findStoredEntry } from './findStoredEntry';
import { type DraftGroup, type EntryDraft, pickGroups } from '../domain/entryDraft';
import { mergeDrafts } from '../domain/mergeDrafts';

export type ConflictChoice = 'edited' | 'stored' | 'cancel';

export interface EntryEdit {
  entryId: string;
  /** The stored draft that `edited` started from. */
  base: EntryDraft;
  edited: EntryDraft;
}

export interface ConflictHandlers {
  askForVersion: (
    group: DraftGroup,
    edited: EntryDraft,
    stored: EntryDraft,
  ) => Promise<ConflictChoice>;
  /** Asks whether to bring back an entry that was deleted during the edit. */
  confirmRestore: () => Promise<boolean>;
  commit: (draft: EntryDraft) => void;
}

/**
 * Merges an edit with the stored entry and commits the result, unless the user cancels. Sync can
 * store a further version while a question is open, so the entry is read again after each answer,
 * and `commit` runs synchronously with the last read.
 */
export async function resolveAndCommit(
  database: Database,
  homeId: string,
  edit: EntryEdit,
  handlers: ConflictHandlers,
): Promise<void> {
  let { base, edited } = edit;
  let mayRestore = false;
  for (;;) {
    const stored = findStoredEntry(database, homeId, edit.entryId);
    if (stored?.isDeleted && !mayRestore) {
      mayRestore = await handlers.confirmRestore();
      if (!mayRestore) return;
      continue;
    }
    // A permanently deleted entry has been emptied, which is not a change to merge.
    const storedDraft = stored === null || stored.data.isPurged ? base : stored.draft;
    const { merged, conflicts } = mergeDrafts(base, edited, storedDraft);
    const [group] = conflicts;
    if (group === undefined) return handlers.commit(merged);

    const choice = await handlers.askForVersion(group, edited, storedDraft);
    if (choice === 'cancel') return;
    const storedValues = pickGroups(storedDraft, [group]);
    base = { ...base, ...storedValues };
    if (choice === 'stored') edited = { ...edited, ...storedValues };
  }
}
