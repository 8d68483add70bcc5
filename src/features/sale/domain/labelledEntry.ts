import type { Entry } from '@/ledger/records';

import type { TaxEntry } from './costs';

/** An entry with the names that the sale screens and the PDF show. A dangling reference is null. */
export interface LabelledEntry
  extends TaxEntry, Pick<Entry, 'description' | 'partId' | 'companyId'> {
  companyName: string | null;
  roomName: string | null;
  projectName: string | null;
}

/** The form's "åtgärd": the description, else the project or the room. */
export function getWorkName(entry: LabelledEntry): string | null {
  return entry.description.trim() || entry.projectName || entry.roomName;
}
