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
import { useLedger } from '@/ledger/useLedger';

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
  // Read once: the save compares again, and its own write must not make the rows look saved.
  const [savedEntries] = useState(() => listSavedEntries(ledger.database, home.id));
  const plan = planImport(draft, savedEntries);
  const items = listPreviewItems(plan, expandedSections);
  useDiscardGuard(draft !== initialDraft);
  useWorkMarker('import', true);

  const commit = useTask(
    async (task, confirmedDraft: ImportDraft) => {
      onImported(await commitImport(ledger, home.id, confirmedDraft, task));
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
      <View style={[styles.screen, commit.isBusy && styles.locked]} aria-hidden={commit.isBusy}>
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
      </View>
      <PreviewFooter draft={draft} plan={plan} commit={commit} />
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
  locked: { pointerEvents: 'none' },
  content: {
    paddingTop: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.large,
  },
});
