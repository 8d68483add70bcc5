import { mergeEntries } from '@/features/duplicates/data/mergeEntries';
import type { Ledger } from '@/ledger/ledger';
import type { Entry } from '@/ledger/records';

import { eraseEntries } from './deleteEntries';
import { findStoredEntry } from './findStoredEntry';
import { type EntrySave, saveEntry } from './saveEntry';
import { isBlankDraft } from '../domain/entryDraft';
import { getReceiptTakeover } from '../domain/getReceiptTakeover';

/** Moves the form's receipt to `savedEntry`, whose empty fields are filled from the draft. */
export function attachToSavedEntry(
  ledger: Ledger,
  homeId: string,
  save: EntrySave,
  savedEntry: Entry,
): void {
  const takeover = getReceiptTakeover(savedEntry, save.draft);
  const stored = findStoredEntry(ledger.database, homeId, save.entryId);
  const wasNeverSaved = stored === null || isBlankDraft(stored.draft);
  ledger.runTransaction(() => {
    saveEntry(ledger, homeId, save);
    mergeEntries(ledger, homeId, savedEntry.id, save.entryId, takeover);
    // The user deleted nothing, and restoring this copy would count the cost twice.
    if (wasNeverSaved) eraseEntries(ledger, homeId, [save.entryId]);
  });
}
