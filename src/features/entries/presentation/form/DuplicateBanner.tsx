import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { findDuplicateId } from '@/features/duplicates/data/findDuplicateId';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { useEntryForm } from './entryFormContext';

/** Leads from a flagged entry to the comparison. The form closes, since a merge may delete it. */
export function DuplicateBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { home, entryId } = useEntryForm();
  const duplicateId = useLedgerQuery(findDuplicateId, home.id, entryId);
  if (duplicateId === null) return null;
  return (
    <Banner
      tone="info"
      icon="content-copy"
      title={t('duplicates.compare')}
      onPress={() => navigation.dispatch(StackActions.popTo('CompareDuplicates', { entryId }))}
    />
  );
}
