import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';

import { formatEntryField } from './formatEntryField';
import type { EntryField, NamedEntry } from '../domain/entryFields';

export interface ComparisonColumn {
  /** Read by VoiceOver before the column's value. */
  name: string;
  entry: NamedEntry;
}

interface FieldComparisonProps {
  field: EntryField;
  columns: readonly ComparisonColumn[];
}

const MAX_LINE_COUNT = 6;

/** One field of two entries side by side, in bold where they differ. */
export function FieldComparison({ field, columns }: FieldComparisonProps): ReactElement {
  const { owners } = useCurrentHome();
  const label = t(`entries.field.${field}`);
  const cells = columns.map(({ name, entry }) => ({
    name,
    value: formatEntryField(field, entry, owners),
  }));
  const isDifferent = cells.some(({ value }) => value !== cells[0]?.value);
  const spokenCells = cells.map(
    ({ name, value }) => `${name}: ${value ?? t('entries.value.empty')}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...spokenCells].join('. ')}
      style={styles.row}
    >
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <View style={styles.cells}>
        {cells.map(({ name, value }) => (
          <Text
            key={name}
            variant={isDifferent && value !== null ? 'label' : 'small'}
            color={value === null ? 'secondaryText' : 'text'}
            numberOfLines={MAX_LINE_COUNT}
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {value ?? '–'}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.margin, paddingVertical: spacing.small },
  cells: { flexDirection: 'row', gap: spacing.large },
  cell: { flex: 1 },
});
