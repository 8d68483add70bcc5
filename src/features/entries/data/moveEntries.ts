import { or } from 'drizzle-orm';

import { type Database, isAnyOf } from '@/ledger/database';
import type { Ledger } from '@/ledger/ledger';
import { listEntities } from '@/ledger/readRecords';
import type { Entry } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';

import { createReferenceResolver } from './createReferenceResolver';
import { deleteEntries } from './deleteEntries';
import { listEntryAttachments } from './listEntryAttachments';

interface CompanyMapping {
  targetIdBySourceId: Map<string | null, string | null>;
  changes: RecordChange[];
}

/** Finds each company in the target home by name. A new one gets its phone and org. number. */
function mapCompanies(
  ledger: Ledger,
  sourceHomeId: string,
  targetHomeId: string,
  movedEntries: readonly Entry[],
): CompanyMapping {
  const usedIds = new Set(movedEntries.map((entry) => entry.companyId));
  const resolver = createReferenceResolver(ledger, targetHomeId);
  const mapping: CompanyMapping = { targetIdBySourceId: new Map(), changes: [] };
  for (const company of listEntities(ledger.database, sourceHomeId, 'company')) {
    if (!usedIds.has(company.id)) continue;
    const id = resolver.resolveName('company', company.name);
    mapping.targetIdBySourceId.set(company.id, id);
    if (id !== null && resolver.changes.length > mapping.changes.length) {
      mapping.changes.push({ type: 'company', id, data: { ...company, importBatchId: null } });
    }
  }
  return mapping;
}

/** Linked refunds follow their purchase, which would otherwise be deducted in full. */
export function listEntriesToMove(
  database: Database,
  homeId: string,
  entryIds: readonly string[],
): Entry[] {
  const condition = or(isAnyOf(entries.id, entryIds), isAnyOf(entries.refundOfEntryId, entryIds));
  return listEntities(database, homeId, 'entry', condition);
}

/**
 * Copies entries and their attachments to another home under new ids, and deletes them here, in
 * one transaction. Room, project and payers are cleared; links survive only among the moved
 * entries. Files are shared by content, so download missing ones first.
 */
export function moveEntries(
  ledger: Ledger,
  sourceHomeId: string,
  targetHomeId: string,
  entryIds: readonly string[],
): void {
  const { database } = ledger;
  const movedEntries = listEntriesToMove(database, sourceHomeId, entryIds);
  const movedIds = movedEntries.map((entry) => entry.id);
  const newIds = new Map<string | null, string>(movedIds.map((id) => [id, ledger.createId()]));
  const companies = mapCompanies(ledger, sourceHomeId, targetHomeId, movedEntries);
  const entryChanges = movedEntries.map((entry): RecordChange => ({
    type: 'entry',
    id: newIds.get(entry.id) ?? '',
    data: {
      ...entry,
      companyId: companies.targetIdBySourceId.get(entry.companyId) ?? null,
      roomId: null,
      projectId: null,
      payments: [],
      importBatchId: null,
      refundOfEntryId: newIds.get(entry.refundOfEntryId) ?? null,
      distinctEntryIds: entry.distinctEntryIds.flatMap((id) => newIds.get(id) ?? []),
    },
  }));
  const attachmentChanges = listEntryAttachments(database, sourceHomeId, movedIds).map(
    (attachment): RecordChange => ({
      type: 'attachment',
      id: ledger.createId(),
      data: { ...attachment, entryId: newIds.get(attachment.entryId) ?? null },
    }),
  );
  ledger.runTransaction(() => {
    writeRecords(ledger, targetHomeId, [
      ...companies.changes,
      ...entryChanges,
      ...attachmentChanges,
    ]);
    deleteEntries(ledger, sourceHomeId, movedIds);
  });
}
