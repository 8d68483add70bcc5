import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { PART_ICONS } from '@/components/partIcons';
import { formatDayAndMonth, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import type { DeductionClass } from '@/ledger/records';
import { formatMoney } from '@/lib/money';

import { ReceiptTile } from './ReceiptTile';
import type { EntryFilter } from '../../domain/entryFilter';
import type { EntrySummary } from '../../domain/entryGroups';

interface EntryRowProps extends Partial<ListRowProps> {
  entry: EntrySummary;
  isPossibleDuplicate?: boolean;
  /** A company or a room that the list's filter fixes is not repeated in the row. */
  filter?: EntryFilter;
}

const CLASS_ICONS: Record<DeductionClass, IconName> = {
  improvement: 'home-plus-outline',
  repair: 'wrench-outline',
  none: 'shopping-outline',
  unset: 'receipt-text-outline',
};

function isRefund(entry: EntrySummary): boolean {
  return entry.amount !== null && entry.amount < 0;
}

export function getEntryTitle(entry: Pick<EntrySummary, 'description' | 'companyName'>): string {
  return entry.description.trim() || entry.companyName || t('entries.untitled');
}

function getIcon(entry: EntrySummary): IconName {
  if (isRefund(entry)) return 'cash-refund';
  return entry.partId === null ? CLASS_ICONS[entry.deductionClass] : PART_ICONS[entry.partId];
}

/** The group's heading names the month and year. The day comes first, so it is never cut off. */
function formatSubtitle(entry: EntrySummary, filter: EntryFilter): string {
  const { companyName, roomName, date, datePrecision } = entry;
  const day = datePrecision === 'day' && date && formatDayAndMonth(date);
  const showsCompany = !filter.companyId && companyName !== getEntryTitle(entry);
  return joinDetails([day, showsCompany && companyName, !filter.roomId && roomName]);
}

function formatDetail(entry: EntrySummary): string | undefined {
  if (isRefund(entry)) return t('entries.refund');
  if (entry.rotAmount > 0) return t('entries.rot', { amount: formatMoney(entry.rotAmount) });
  if (entry.deductionClass === 'unset') return undefined;
  return t(`common.deductionClassShort.${entry.deductionClass}`);
}

export function EntryRow({
  entry,
  isPossibleDuplicate,
  filter = {},
  ...rowProps
}: EntryRowProps): ReactElement {
  const fields = entry.missingFields.map((field) => t(`common.missingField.${field}`)).join(', ');
  const isUntitled = entry.description === '' && entry.companyName === null;
  return (
    <ListRow
      title={getEntryTitle(entry)}
      subtitle={formatSubtitle(entry, filter)}
      isSubtitleTruncated
      icon={getIcon(entry)}
      leading={isUntitled ? <ReceiptTile entryId={entry.id} icon={getIcon(entry)} /> : undefined}
      value={entry.amount === null ? undefined : formatMoney(entry.amount)}
      valueColor={isRefund(entry) ? 'success' : undefined}
      detail={formatDetail(entry)}
      trailingIcon={null}
      {...rowProps}
    >
      {(fields !== '' || isPossibleDuplicate) && (
        <View style={styles.badges}>
          {fields !== '' && <Badge label={t('entries.missing', { fields })} />}
          {isPossibleDuplicate && <Badge tone="info" label={t('duplicates.badge')} />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
