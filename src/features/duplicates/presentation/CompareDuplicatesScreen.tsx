import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { PairComparison } from './PairComparison';
import { loadDuplicatePair } from '../data/loadDuplicatePair';

type CompareDuplicatesProps = StaticScreenProps<{ entryId: string }>;

export function CompareDuplicatesScreen({ route }: CompareDuplicatesProps): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const pair = useLedgerQuery(loadDuplicatePair, home.id, route.params.entryId);
  if (pair !== null) return <PairComparison pair={pair} onResolved={navigation.goBack} />;
  return (
    <Screen>
      <EmptyState
        icon="check"
        title={t('duplicates.resolved.title')}
        message={t('duplicates.resolved.message')}
      >
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
