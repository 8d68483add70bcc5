import { t } from '@/infrastructure/localization/translate';
import type { ImportBatch } from '@/ledger/records';

type Counts = Pick<ImportBatch, 'addedCount' | 'skippedCount' | 'flaggedCount'>;

/** Returns `2 added, 1 skipped`, and the number flagged where there are any. */
export function formatCounts({ addedCount, skippedCount, flaggedCount }: Counts): string {
  return [
    t('import.result.added', { count: addedCount }),
    t('import.result.skipped', { count: skippedCount }),
    ...(flaggedCount > 0 ? [t('import.result.flagged', { count: flaggedCount })] : []),
  ].join(', ');
}
