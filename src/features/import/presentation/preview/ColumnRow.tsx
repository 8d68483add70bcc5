import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { useSheet } from '@/components/hooks/useSheet';
import { type Option, OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';

import { type Column, IMPORT_FIELDS, type ImportField } from '../../domain/mapping/columns';

interface ColumnRowProps {
  column: Column;
  field: ImportField | null;
  onSelect: (field: ImportField | null) => void;
}

const HINTED_FIELDS = ['amount', 'amountAfterRot', 'refund', 'deductionClass'] as const;
const LETTER_COUNT = 26;

/** Returns `A` for 0 and `AA` for 26, as spreadsheets do. */
function formatColumnLetter(index: number): string {
  const prefix =
    index < LETTER_COUNT ? '' : formatColumnLetter(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}

function getFieldLabel(field: ImportField | null): string {
  return t(field === null ? 'import.columns.ignore' : `import.field.${field}`);
}

function createFieldOption(field: ImportField | null): Option<ImportField | null> {
  const hintedField = HINTED_FIELDS.find((other) => other === field);
  const subtitle = hintedField && t(`import.fieldHint.${hintedField}`);
  return { value: field, label: getFieldLabel(field), subtitle };
}

/** A column of the file with two of its values, and the field that it fills. */
export function ColumnRow({ column, field, onSelect }: ColumnRowProps): ReactElement {
  const sheet = useSheet();
  const isLargeText = useIsLargeText();
  const name =
    column.header || t('import.columns.unnamed', { letter: formatColumnLetter(column.index) });
  const label = getFieldLabel(field);
  return (
    <View style={styles.row}>
      <View style={[styles.texts, isLargeText && styles.fullWidth]}>
        <Text variant="strong" color={field ? 'text' : 'secondaryText'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {[...new Set(column.samples)].slice(0, 2).join(' · ') || t('import.columns.empty')}
        </Text>
      </View>
      <View style={styles.choice}>
        <Chip
          label={label}
          variant={field ? 'suggestion' : 'plain'}
          trailingIcon="chevron-down"
          accessibilityLabel={t('import.columns.change', { column: name, field: label })}
          onPress={sheet.open}
        />
      </View>
      <OptionSheet
        controller={sheet}
        title={name}
        options={[null, ...IMPORT_FIELDS].map(createFieldOption)}
        selectedValue={field}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.small,
  },
  texts: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  // Stretches the chips to one width.
  choice: { minWidth: 140, maxWidth: '100%' },
});
