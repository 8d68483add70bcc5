import { mergeEntries } from '@/features/duplicates/data/mergeEntries';
import type { Ledger } from '@/ledger/ledger';
import type { Entry } from '@/ledger/records';

import { type EntrySave, saveEntry } from './saveEntry';
import { getReceiptTakeover } from '../domain/getReceiptTakeover';

/** Moves the form's receipt to `savedEntry`, whose empty fields are filled from the draft. */
export function attachToSavedEntry(
  ledger: Ledger,
  homeId: string,
  save: EntrySave,
  savedEntry: Entry,
): void {
  const takeover = getReceiptTakeover(savedEntry, save.draft);
  ledger.runTransaction(() => {
    saveEntry(ledger, homeId, save);
    mergeEntries(ledger, homeId, savedEntry.id, save.entryId, takeover);
  });
}
