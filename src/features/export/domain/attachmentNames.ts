import type { Attachment, AttachmentKind } from '@/ledger/records';
import { truncateDate } from '@/lib/calendarDate';
import { groupBy } from '@/lib/groupBy';
import { ORE_PER_KRONA, roundToKronor } from '@/lib/money';
import { foldText } from '@/lib/text';

import { createNamePart, joinNameParts } from './fileNames';
import { createNameLookup, type ExportedEntry, type HomeContent } from './homeContent';

/** An attachment with its path in the zip. */
export interface NamedAttachment extends Attachment {
  path: string;
}

const DIRECTORY = 'Bilagor';
const EXTENSIONS: Record<AttachmentKind, string> = { photo: 'jpg', pdf: 'pdf' };
const COST_STEMS = { purchaseCosts: 'Utgifter vid köpet', sellingCosts: 'Försäljningsutgifter' };

/** Returns `2024-03-05 Bauhaus 1299 kr`. */
function createEntryStem(entry: ExportedEntry, companyName: string): string {
  return joinNameParts([
    entry.date === null ? 'Utan datum' : truncateDate(entry.date, entry.datePrecision),
    createNamePart(companyName) || createNamePart(entry.description),
    entry.amount !== null && `${roundToKronor(entry.amount) / ORE_PER_KRONA} kr`,
  ]);
}

/** Returns a function that numbers repeated stems, also those that differ only in case. */
function createStemNumbering(): (stem: string) => string {
  const countByStem = new Map<string, number>();
  return (stem) => {
    const key = foldText(stem);
    const count = (countByStem.get(key) ?? 0) + 1;
    countByStem.set(key, count);
    return count === 1 ? stem : `${stem} (${count})`;
  };
}

/** Gives each live attachment a unique, readable path, and lists them in the entries' order. */
export function nameAttachments(content: HomeContent): NamedAttachment[] {
  const getCompanyName = createNameLookup(content.companies);
  const attachments = [...content.attachments].sort(
    (first, second) => first.sortIndex - second.sortIndex || first.createdAt - second.createdAt,
  );
  const attachmentsByKey = groupBy(attachments, ({ entryId, purpose }) => entryId ?? purpose);
  const stemByKey = new Map(Object.entries(COST_STEMS));
  for (const entry of content.entries) {
    if (!attachmentsByKey.has(entry.id)) continue;
    stemByKey.set(entry.id, createEntryStem(entry, getCompanyName(entry.companyId)));
  }
  // A deleted entry keeps its attachments, so that it stays restorable.
  for (const key of attachmentsByKey.keys()) {
    if (!stemByKey.has(key)) stemByKey.set(key, 'Raderad utgift');
  }
  const numberStem = createStemNumbering();
  return [...stemByKey].flatMap(([key, stem]) =>
    (attachmentsByKey.get(key) ?? []).map((attachment) => ({
      ...attachment,
      path: `${DIRECTORY}/${numberStem(stem)}.${EXTENSIONS[attachment.kind]}`,
    })),
  );
}
