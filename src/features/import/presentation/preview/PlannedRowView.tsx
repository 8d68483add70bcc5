import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { MIN_TOUCH_SIZE, spacing } from '@/infrastructure/theme/metrics';
import { formatMoney } from '@/lib/money';

import { describeSavedEntry, formatRowDate } from './describeRows';
import type { PlannedRow } from '../../domain/planImport';
import { listFilledCells } from '../../domain/tables/sheet';

interface PlannedRowViewProps {
  row: PlannedRow;
  position: string;
  onOpen: () => void;
  onToggle: () => void;
}

/** A row as the entry that it becomes, with a check box. A left-out row shows its cells instead. */
export function PlannedRowView({
  row,
  position,
  onOpen,
  onToggle,
}: PlannedRowViewProps): ReactElement {
  const { values, outcome, omission, possibleDuplicate, doubts } = row;
  const isAdded = outcome === 'added';
  const color = isAdded ? 'text' : 'secondaryText';
  const title = values.description || values.company || position;
  const texts =
    omission !== null && !isAdded
      ? {
          title: joinDetails(listFilledCells(row.source)),
          subtitle: joinDetails([position, t(`import.omission.${omission}`)]),
        }
      : {
          title,
          subtitle: joinDetails([
            title !== values.company && values.company,
            formatRowDate(values),
          ]),
          value: values.amount === null ? undefined : formatMoney(values.amount),
          detail:
            values.rotAmount > 0
              ? t('entries.rot', { amount: formatMoney(values.rotAmount) })
              : undefined,
        };
  if (outcome === 'skipped') return <ListRow {...texts} titleColor={color} valueColor={color} />;

  // `ROT` keeps its capitals.
  const doubtedFields = doubts.map(({ field }) =>
    t(`import.field.${field}`).replace(/^\p{Lu}\p{Ll}/u, (start) => start.toLowerCase()),
  );
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          {...texts}
          titleColor={color}
          valueColor={color}
          trailingIcon={null}
          onPress={onOpen}
        >
          {isAdded && doubts.length > 0 && (
            <View style={styles.badge}>
              <Badge label={t('import.check', { fields: doubtedFields.join(', ') })} />
            </View>
          )}
          {possibleDuplicate && (
            <Text variant="caption" color="link">
              {t('import.similarTo', { entry: describeSavedEntry(possibleDuplicate) })}
            </Text>
          )}
        </ListRow>
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isAdded}
        aria-label={t('import.include', { number: row.source.number })}
        onPress={() => onToggle()}
        style={styles.checkBox}
      >
        <Icon name={isAdded ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse' },
  content: { flex: 1, marginLeft: -spacing.gap },
  checkBox: {
    width: MIN_TOUCH_SIZE + spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { flexDirection: 'row' },
});
