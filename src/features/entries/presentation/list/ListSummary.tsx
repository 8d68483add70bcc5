import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { MIN_TOUCH_SIZE, spacing } from '@/infrastructure/theme/metrics';
import { formatMoney } from '@/lib/money';

import { TextButton } from './TextButton';
import type { EntrySelection } from './useEntrySelection';
import type { EntryPage } from '../../data/listEntries';

interface ListSummaryProps {
  page: EntryPage;
  selection: EntrySelection;
}

/** The count and total of the whole list, and the button that starts selecting. */
export function ListSummary({ page, selection }: ListSummaryProps): ReactElement {
  const { isReadOnly } = useCurrentHome();
  return (
    <View style={styles.summary}>
      <Text variant="label" style={styles.text}>
        {joinDetails([t('common.entryCount', { count: page.entryCount }), formatMoney(page.total)])}
      </Text>
      {!isReadOnly && !selection.isActive && (
        <TextButton label={t('entries.selection.start')} onPress={selection.start} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.small,
    paddingLeft: spacing.tiny,
  },
  text: { flex: 1 },
});
