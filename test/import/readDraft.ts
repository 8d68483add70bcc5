import { readSpreadsheet } from '@/features/import/data/readSpreadsheet';
import { type ImportDraft, listEntryRows } from '@/features/import/domain/draft';
import type { CheckedField, RowValues } from '@/features/import/domain/rows/importRow';
import type { Owner } from '@/ledger/records';
import { BACKGROUND_TASK } from '@/lib/task';

import { buildHome } from '../factories';

export type ReadRow = RowValues & { uncertainFields: CheckedField[] };

/** Reads a file on 2027-01-10, for a home that Anna owns alone unless `owners` is given. */
export function readDraft(
  content: string | Uint8Array,
  owners: readonly Owner[] = buildHome().owners,
): Promise<ImportDraft> {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(`\ufeff${content}`) : content;
  return readSpreadsheet('Renovering.csv', bytes, { today: '2027-01-10', owners }, BACKGROUND_TASK);
}

/** The rows of the selected tables that become entries. */
export function listRows(draft: ImportDraft): ReadRow[] {
  return draft.tables
    .filter((table) => table.isSelected)
    .flatMap(listEntryRows)
    .map(({ values, doubts }) => ({
      ...values,
      uncertainFields: doubts.map(({ field }) => field),
    }));
}

export async function readRows(...lines: string[]): Promise<ReadRow[]> {
  return listRows(await readDraft(lines.join('\n')));
}
