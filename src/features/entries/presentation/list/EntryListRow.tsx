import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { ICON_TILE_SIZE } from '@/infrastructure/theme/metrics';
import { formatMoney } from '@/lib/money';
import { truncateText } from '@/lib/text';

import { EntryRow, getEntryTitle } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';
import type { EntrySelection } from './useEntrySelection';
import type { EntryFilter } from '../../domain/entryFilter';
import type { EntrySummary } from '../../domain/entryGroups';

interface EntryListRowProps {
  entry: EntrySummary;
  isPossibleDuplicate: boolean;
  filter: EntryFilter;
  selection: EntrySelection;
  onOpen: () => void;
  onDelete: (entryIds: string[], summary: string) => void;
}

const MAX_DIALOG_TITLE_LENGTH = 80;

/** A row that opens, deletes or, while selecting, checks its entry. */
export function EntryListRow({
  selection,
  onOpen,
  onDelete,
  ...rowProps
}: EntryListRowProps): ReactElement {
  const { isReadOnly } = useCurrentHome();
  const { entry } = rowProps;

  function requestDeletion(): void {
    const title = truncateText(getEntryTitle(entry), MAX_DIALOG_TITLE_LENGTH);
    onDelete([entry.id], joinDetails([title, entry.amount !== null && formatMoney(entry.amount)]));
  }

  if (isReadOnly) return <EntryRow {...rowProps} onPress={onOpen} />;
  if (selection.isActive) {
    const isSelected = selection.selectedIds.has(entry.id);
    return (
      <EntryRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        leading={<CheckMark isChecked={isSelected} />}
        onPress={() => selection.toggle(entry.id)}
      />
    );
  }
  return (
    <SwipeToDelete onDelete={requestDeletion}>
      <EntryRow
        {...rowProps}
        onPress={onOpen}
        onLongPress={() => selection.toggle(entry.id)}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDeletion}
      />
    </SwipeToDelete>
  );
}

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View style={styles.checkMark}>
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'primary' : 'secondaryText'}
        size={26}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkMark: {
    alignSelf: 'flex-start',
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
