import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { listDeletedEntries } from '../../data/listDeletedEntries';

export function NoEntriesState(): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const hasDeletedEntries = useLedgerQuery(listDeletedEntries, home.id, 1).length > 0;
  const title = t('entries.empty.title');
  if (home.isReadOnly) return <EmptyState title={title} message={t('common.readOnly')} />;
  return (
    <EmptyState title={title} message={t('entries.empty.message')}>
      <Button
        icon="camera"
        label={t('entries.empty.capture')}
        onPress={() => navigation.navigate('Capture')}
      />
      <Button
        variant="secondary"
        label={t('entries.add')}
        onPress={() => navigation.navigate('EntryForm')}
      />
      {hasDeletedEntries && (
        <Button
          variant="plain"
          label={t('entries.deleted.title')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      )}
    </EmptyState>
  );
}
