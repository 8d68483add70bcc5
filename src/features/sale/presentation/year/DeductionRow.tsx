import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import { type CostDeduction, isIncomplete, sumDeductions } from '../../domain/costDeduction';
import type { DeductionRules } from '../../domain/exclusions';
import type { LabelledEntry } from '../../domain/labelledEntry';
import { getEntrySubtitle, getEntryTitle } from '../formatEstimate';
import { explainRow, suggestFix } from './explainRow';

interface DeductionRowProps {
  row: CostDeduction<LabelledEntry>;
  rules: DeductionRules;
}

/** A deducted entry shows its deduction; one that is left out shows its amount, muted. */
export function DeductionRow({ row, rules }: DeductionRowProps): ReactElement {
  const navigation = useNavigation();
  const { isReadOnly } = useCurrentHome();
  const { entry } = row.cost;
  const isDeducted = row.exclusion === null;
  const amount = isDeducted ? sumDeductions(row) : entry.amount;
  const lines = explainRow(row, rules);
  const fix = isReadOnly ? null : suggestFix(row);
  return (
    <ListRow
      title={getEntryTitle(entry)}
      subtitle={getEntrySubtitle(entry)}
      value={amount === null ? undefined : formatMoney(amount)}
      valueColor={isDeducted ? 'text' : 'secondaryText'}
      detail={isDeducted && t(`common.deductionClassShort.${entry.deductionClass}`)}
      onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
    >
      {lines.length > 0 && (
        <View>
          {lines.map((line) => (
            <Text key={line} variant="caption" color={isIncomplete(row) ? 'warning' : 'text'}>
              {line}
            </Text>
          ))}
          {fix !== null && (
            <Text variant="captionStrong" color="link">
              {fix}
            </Text>
          )}
        </View>
      )}
    </ListRow>
  );
}
