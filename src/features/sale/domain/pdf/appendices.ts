import type { Attachment } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';
import { formatMoney } from '@/lib/money';
import { splitBySize } from '@/lib/splitBySize';

import type { SaleEstimate } from '../calculateSaleEstimate';
import type { CostDeduction } from '../costDeduction';
import type { LabelledEntry } from '../labelledEntry';
import { describeWork, formatEntryDate, joinParts } from './wording';

/** The receipts of one deducted entry and its refunds, or of the purchase or selling costs. */
export interface Appendix {
  number: number;
  /** The entry's id, or the attachments' purpose. */
  key: string;
  title: string;
  details: string;
  attachments: Attachment[];
}

export interface AppendixFile {
  appendix: Appendix;
  attachment: Attachment;
}

/** Why an attachment is not in the PDF. */
export type FileProblem = 'missing' | 'locked' | 'damaged';

/** Bounds the memory that building a volume takes, and lets it pass a mail limit of 25 MB. */
export const MAX_VOLUME_BYTES = 10 * 1024 * 1024;

/** Lists the rows of the form's two tables, oldest year first. */
function listDeductedRows(estimate: SaleEstimate<LabelledEntry>): CostDeduction<LabelledEntry>[] {
  const rows = [...estimate.years].reverse().flatMap((year) => year.rows);
  return rows.filter((row) => row.exclusion === null);
}

export function listAppendices(
  estimate: SaleEstimate<LabelledEntry>,
  attachments: readonly Attachment[],
): Appendix[] {
  const attachmentsByKey = groupBy(
    [...attachments].sort((a, b) => a.sortIndex - b.sortIndex || a.createdAt - b.createdAt),
    (attachment) => attachment.entryId ?? attachment.purpose,
  );
  const findAttachments = (key: string): Attachment[] => attachmentsByKey.get(key) ?? [];
  const entryAppendices = listDeductedRows(estimate).map(({ cost: { entry, refunds } }) => ({
    key: entry.id,
    title: describeWork(entry),
    details: joinParts([formatEntryDate(entry), formatMoney(entry.amount ?? 0), entry.companyName]),
    attachments: [entry, ...refunds].flatMap(({ id }) => findAttachments(id)),
  }));
  const costAppendices = [
    { key: 'sellingCosts', title: 'Försäljningsutgifter', details: 'Hör till punkt 2' },
    { key: 'purchaseCosts', title: 'Utgifter vid köpet', details: 'Hör till punkt 3' },
  ].map((appendix) => ({ ...appendix, attachments: findAttachments(appendix.key) }));
  return [...entryAppendices, ...costAppendices]
    .filter((appendix) => appendix.attachments.length > 0)
    .map((appendix, index) => ({ ...appendix, number: index + 1 }));
}

/** Returns the files of each volume, in order. A file above the limit gets one to itself. */
export function planVolumes(
  appendices: readonly Appendix[],
  isAvailable: (attachment: Attachment) => boolean,
): AppendixFile[][] {
  const files = appendices.flatMap((appendix) =>
    appendix.attachments.map((attachment) => ({ appendix, attachment })),
  );
  const getByteCount = ({ attachment }: AppendixFile): number =>
    isAvailable(attachment) ? attachment.byteCount : 0;
  return splitBySize(files, getByteCount, MAX_VOLUME_BYTES);
}
