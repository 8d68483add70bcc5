import { FlashList } from '@shopify/flash-list';
import { notificationAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/components/describeError';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useSheet } from '@/components/hooks/useSheet';
import { useTask } from '@/components/hooks/useTask';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useWorkMarker } from '@/features/interruptions/presentation/useWorkMarker';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';
import { advanceTask } from '@/lib/task';

import { formatRowPosition } from './describeRows';
import { PreviewFooter } from './PreviewFooter';
import { PreviewHeader } from './PreviewHeader';
import { PreviewListItem } from './PreviewListItem';
import { RowSheet } from './RowSheet';
import { commitImport, type ImportResult } from '../../data/commitImport';
import { listSavedEntries } from '../../data/listSavedEntries';
import { editRow, type ImportDraft } from '../../domain/draft';
import { planImport, type PlannedRow } from '../../domain/planImport';
import { listPreviewItems, type PreviewSection } from '../../domain/previewItems';

interface PreviewStepProps {
  initialDraft: ImportDraft;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({ initialDraft, onImported }: PreviewStepProps): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const rowSheet = useSheet();
  const [draft, setDraft] = useState(initialDraft);
  const [expandedSections, setExpandedSections] = useState<PreviewSection[]>([]);
  const [opened, setOpened] = useState<{ row: PlannedRow; openCount: number } | null>(null);
  const savedEntries = useLedgerQuery(listSavedEntries, home.id);
  const plan = planImport(draft, savedEntries);
  const items = listPreviewItems(plan, expandedSections);
  useDiscardGuard(draft !== initialDraft);
  useWorkMarker('import', true);

  const commit = useTask(
    async (task, confirmedDraft: ImportDraft) => {
      // The write is one synchronous transaction, so the busy state must be drawn first.
      await advanceTask(task, 0);
      onImported(commitImport(ledger, home.id, confirmedDraft));
      void notificationAsync();
    },
    (error) => `${t('import.saveFailed')} ${describeError(error)}`,
  );

  function openRow(row: PlannedRow): void {
    setOpened({ row, openCount: (opened?.openCount ?? 0) + 1 });
    rowSheet.open();
  }

  return (
    <View style={styles.screen}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<PreviewHeader draft={draft} plan={plan} onChange={setDraft} />}
        renderItem={({ item }) => (
          <PreviewListItem
            item={item}
            draft={draft}
            onOpen={openRow}
            onToggle={(row) =>
              setDraft(editRow(draft, row, { isSelected: row.outcome !== 'added' }))
            }
            onExpand={(section) => setExpandedSections([...expandedSections, section])}
          />
        )}
      />
      <PreviewFooter draft={draft} plan={plan} isBusy={commit.isBusy} onConfirm={commit.run} />
      {opened && (
        <RowSheet
          key={opened.openCount}
          controller={rowSheet}
          title={formatRowPosition(draft, opened.row)}
          row={opened.row}
          onSave={(values) => setDraft(editRow(draft, opened.row, { values }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    paddingTop: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.large,
  },
});
