import type { ReceiptReading } from '@/features/capture/domain/reading/receiptReading';
import { markDistinct } from '@/features/duplicates/data/markDistinct';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { MAX_RECOGNIZED_TEXT_LENGTH } from '@/ledger/records';
import { writeRecords } from '@/ledger/writeRecords';
import { normalizeCompanyName, truncateText } from '@/lib/text';

import { createReferenceResolver, type ReferenceType } from './createReferenceResolver';
import { findStoredEntry } from './findStoredEntry';
import { findReferenceId } from './listReferenceOptions';
import { type EntryDraft, listChangedGroups } from '../domain/entryDraft';

export interface EntrySave {
  entryId: string;
  draft: EntryDraft;
  /** What was read from the entry's attachments while the form was open. */
  reading: ReceiptReading | null;
  /** Saved entries that matched the receipt, but that the user says are other costs. */
  distinctEntryIds: readonly string[];
}

/** Fills in what the company lacks. A saved company gets nothing from another seller's receipt. */
function saveCompanyDetails(
  ledger: Ledger,
  homeId: string,
  { id, isNew }: { id: string | null; isNew: boolean },
  reading: ReceiptReading,
): void {
  const company = findEntity(ledger.database, homeId, 'company', id);
  if (company === null) return;
  const sellerKeys = [reading.company ?? '', ...reading.candidates.company].map(
    normalizeCompanyName,
  );
  if (!isNew && !sellerKeys.includes(normalizeCompanyName(company.name))) return;
  const orgNumber = company.orgNumber ?? reading.orgNumber;
  const phone = company.phone ?? reading.phone;
  if (orgNumber === company.orgNumber && phone === company.phone) return;
  patchRecords(ledger, homeId, 'company', [company.id], () => ({ orgNumber, phone }));
}

/** Writes the entry and the companies, rooms and projects that it introduces, atomically. */
export function saveEntry(
  ledger: Ledger,
  homeId: string,
  { entryId, draft, reading, distinctEntryIds }: EntrySave,
): void {
  const stored = findStoredEntry(ledger.database, homeId, entryId);
  const isUnchanged = stored?.isDeleted === false && !listChangedGroups(stored.draft, draft).length;
  // A new version would add a history item, and make an import's undo keep the entry as edited.
  if (isUnchanged && reading === null) return;

  const resolver = createReferenceResolver(ledger, homeId);
  // An unchanged name keeps its id: two rooms can share a name, and a reference can be unsynced.
  const resolveId = (type: ReferenceType): string | null =>
    stored?.draft[`${type}Name`] === draft[`${type}Name`]
      ? stored.data[`${type}Id`]
      : (findReferenceId(ledger.database, homeId, type, draft[`${type}Name`]) ??
        resolver.resolveName(type, draft[`${type}Name`]));
  const previous = stored?.data ?? { ...ENTRY_DEFAULTS, createdAt: ledger.getTime() };
  const data = {
    ...previous,
    ...draft,
    companyId: resolveId('company'),
    roomId: resolveId('room'),
    projectId: resolveId('project'),
    recognizedText: truncateText(
      reading?.text || previous.recognizedText,
      MAX_RECOGNIZED_TEXT_LENGTH,
    ),
    isPurged: false,
  };
  const isNewCompany = resolver.changes.some((change) => change.type === 'company');
  ledger.runTransaction(() => {
    writeRecords(ledger, homeId, [...resolver.changes, { type: 'entry', id: entryId, data }]);
    for (const otherId of distinctEntryIds) markDistinct(ledger, homeId, entryId, otherId);
    if (reading === null) return;
    saveCompanyDetails(ledger, homeId, { id: data.companyId, isNew: isNewCompany }, reading);
  });
}
