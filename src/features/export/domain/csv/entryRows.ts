import { truncateDate } from '@/lib/calendarDate';
import { groupBy } from '@/lib/groupBy';

import type { NamedAttachment } from '../attachmentNames';
import { createNameLookup, type ExportedEntry, type HomeContent } from '../homeContent';

/** A live entry with its references resolved. */
export interface EntryRow {
  /** Counts from 1. Other rows and files refer to the entry by it. */
  number: number;
  entry: ExportedEntry;
  date: string | null;
  companyName: string;
  roomName: string;
  projectName: string;
  payments: { ownerName: string; amount: number }[];
  /** The number of the purchase that this entry refunds. */
  purchaseNumber: number | null;
  attachmentPaths: string[];
}

export function listEntryRows(
  { home, entries, companies, rooms, projects }: HomeContent,
  attachments: readonly NamedAttachment[],
): EntryRow[] {
  const numberById = new Map<string | null, number>(
    entries.map(({ id }, index) => [id, index + 1]),
  );
  const attachmentsByEntryId = groupBy(attachments, (attachment) => attachment.entryId);
  const getCompanyName = createNameLookup(companies);
  const getRoomName = createNameLookup(rooms);
  const getProjectName = createNameLookup(projects);
  const getOwnerName = createNameLookup(home.owners);
  return entries.map((entry, index) => ({
    number: index + 1,
    entry,
    date: entry.date && truncateDate(entry.date, entry.datePrecision),
    companyName: getCompanyName(entry.companyId),
    roomName: getRoomName(entry.roomId),
    projectName: getProjectName(entry.projectId),
    payments: entry.payments.map(({ ownerId, amount }) => ({
      ownerName: getOwnerName(ownerId) || 'Tidigare ägare',
      amount,
    })),
    purchaseNumber: numberById.get(entry.refundOfEntryId) ?? null,
    attachmentPaths: (attachmentsByEntryId.get(entry.id) ?? []).map(({ path }) => path),
  }));
}
