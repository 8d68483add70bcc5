import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaskProgress } from '@/components/TaskProgress';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { BulkEditButtons } from './BulkEditButtons';
import { MoveButton } from './MoveButton';
import { TextButton } from './TextButton';
import { ToolbarButton } from './ToolbarButton';
import { useEntryDeletion } from './useEntryDeletion';
import { useEntryMove } from './useEntryMove';
import type { EntrySelection } from './useEntrySelection';

/** The capture button rises above the tab bar, right below Delete. */
const CAPTURE_BUTTON_CLEARANCE = 26;

/** The count of selected entries and what can be done with them. */
export function SelectionBar({ selection }: { selection: EntrySelection }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const deletion = useEntryDeletion(selection.stop);
  const entryIds = [...selection.selectedIds];
  const count = entryIds.length;
  const move = useEntryMove(entryIds, selection.stop);
  const paddingBottom = isAboveTabBar
    ? CAPTURE_BUTTON_CLEARANCE
    : Math.max(insets.bottom, spacing.margin);
  if (move.isBusy) {
    return (
      <View style={[styles.bar, styles.progress, { paddingBottom }]}>
        <TaskProgress
          title={t('entries.move.downloading')}
          fraction={move.fraction}
          onCancel={move.cancel}
        />
      </View>
    );
  }
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.status}>
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {count === 0 ? t('entries.selection.none') : t('entries.selection.count', { count })}
        </Text>
        <View style={styles.buttons}>
          <TextButton
            label={t(selection.isAllSelected ? 'entries.selection.clear' : 'entries.selection.all')}
            onPress={selection.toggleAll}
          />
          <TextButton label={t('common.done')} onPress={selection.stop} />
        </View>
      </View>
      <View role="toolbar" style={styles.toolbar}>
        <BulkEditButtons entryIds={entryIds} />
        <MoveButton count={count} onMove={move.run} />
        <ToolbarButton
          icon="trash-can-outline"
          label={t('common.delete')}
          isDestructive
          isDisabled={count === 0}
          onPress={() => deletion.run(entryIds)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingLeft: spacing.margin + spacing.tiny,
    paddingRight: spacing.margin,
  },
  progress: { padding: spacing.margin },
  buttons: { flexDirection: 'row', gap: spacing.small, marginLeft: 'auto' },
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.tiny },
}));
