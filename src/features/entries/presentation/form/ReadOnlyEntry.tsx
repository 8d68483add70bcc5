import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SummaryCard } from '@/components/SummaryCard';
import { Text } from '@/components/Text';
import { AttachmentStrip } from '@/features/attachments/presentation/AttachmentStrip';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import type { Home } from '@/ledger/records';
import { useLedgerQuery } from '@/ledger/useLedger';

import { HistoryButton } from './EntryActions';
import { ImportedTextBanner } from './ImportedTextBanner';
import { findPurchaseName } from '../../data/addReferenceNames';
import { findStoredEntry } from '../../data/findStoredEntry';
import { BLANK_DRAFT } from '../../domain/entryDraft';
import { ENTRY_FIELDS } from '../../domain/entryFields';
import { formatEntryField } from '../formatEntryField';

export function ReadOnlyEntry({ home, entryId }: { home: Home; entryId: string }): ReactElement {
  const stored = useLedgerQuery(findStoredEntry, home.id, entryId);
  const draft = stored?.draft ?? BLANK_DRAFT;
  const purchaseName = useLedgerQuery(findPurchaseName, home.id, draft.refundOfEntryId);
  const values = { ...draft, purchaseName };
  const rows = ENTRY_FIELDS.filter((field) => field !== 'amount')
    .map((field) => ({ field, text: formatEntryField(field, values, home.owners) }))
    .filter(({ text }) => text !== null);
  return (
    <Screen>
      <Banner tone="info" icon="lock-outline" title={t('common.readOnly')} />
      <AttachmentStrip target={{ purpose: 'entry', entryId }} />
      <SummaryCard
        label={t('entryForm.label.amount')}
        figure={formatEntryField('amount', values, home.owners) ?? '–'}
      />
      <ImportedTextBanner text={stored?.data.importedText} />
      <RowGroup>
        {rows.map(({ field, text }) => (
          <View key={field} accessible style={styles.row}>
            <Text variant="caption" color="secondaryText">
              {t(`entries.field.${field}`)}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </RowGroup>
      <HistoryButton entryId={entryId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.margin, paddingVertical: spacing.small },
});
