import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { SectionLabel } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatTimestamp } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';

import type { EntryVersion } from '../../data/entryHistory';
import type { NamedEntry } from '../../domain/entryFields';
import { FieldComparison } from '../FieldComparison';

interface VersionCardProps {
  version: EntryVersion;
  current: NamedEntry;
  onRestore?: () => void;
}

/** The fields in which an earlier version differs from the current one. */
export function VersionCard({ version, current, onRestore }: VersionCardProps): ReactElement {
  const columns = [
    { name: t('entries.history.then'), entry: version.entry },
    { name: t('entries.history.now'), entry: current },
  ];
  return (
    <View style={styles.version}>
      <SectionLabel title={formatTimestamp(version.updatedAt)} />
      <RowGroup>
        <View aria-hidden style={styles.columnNames}>
          {columns.map(({ name }) => (
            <Text key={name} variant="strong" maxFontSizeMultiplier={1.4} style={styles.columnName}>
              {name}
            </Text>
          ))}
        </View>
        {version.differingFields.map((field) => (
          <FieldComparison key={field} field={field} columns={columns} />
        ))}
        {onRestore && (
          <Button
            variant="plain"
            icon="restore"
            label={t('entries.history.restore')}
            onPress={onRestore}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  version: { paddingTop: spacing.gap },
  columnNames: {
    flexDirection: 'row',
    gap: spacing.large,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
  },
  columnName: { flex: 1 },
});
