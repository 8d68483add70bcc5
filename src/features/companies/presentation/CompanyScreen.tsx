import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { DeletedRecordScreen } from '@/components/DeletedRecordScreen';
import { useAction } from '@/components/hooks/useAction';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { ListRow } from '@/components/ListRow';
import { EntryList } from '@/features/entries/presentation/list/EntryList';
import { TotalsCard } from '@/features/entries/presentation/TotalsCard';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useEditAction } from '@/features/homes/presentation/useEditAction';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { MergeCompanyRow } from './MergeCompanyRow';
import { findCompany } from '../data/companies';
import { createPhoneUrl } from '../domain/createPhoneUrl';

export function CompanyScreen({ route }: StaticScreenProps<{ companyId: string }>): ReactElement {
  const { companyId } = route.params;
  const navigation = useNavigation();
  const home = useCurrentHome();
  const company = useLedgerQuery(findCompany, home.id, companyId);
  const call = useAction(openURL, () => t('companies.callFailed'));
  const editAction = useEditAction({
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('CompanyForm', { companyId }),
  });
  useScreenHeader(company?.name ?? '', company && editAction);
  if (company === null) return <DeletedRecordScreen />;

  const phoneUrl = createPhoneUrl(company.phone);
  const header = (
    <>
      <TotalsCard label={t('companies.total')} totals={company} />
      {phoneUrl && (
        <Button
          icon="phone"
          label={t('companies.call', { phone: company.phone ?? '' })}
          onPress={() => call.run(phoneUrl)}
        />
      )}
      <RowGroup>
        {!phoneUrl && editAction && (
          <ListRow
            icon="phone-plus-outline"
            title={t('companies.addPhone')}
            titleVariant="body"
            onPress={editAction.onPress}
          />
        )}
        {company.orgNumber && (
          <ListRow
            icon="card-account-details-outline"
            title={t('companies.orgNumber')}
            titleVariant="body"
            detail={company.orgNumber}
          />
        )}
        {editAction && <MergeCompanyRow homeId={home.id} company={company} />}
      </RowGroup>
    </>
  );
  return <EntryList filter={{ companyId }} header={header} emptyText={t('companies.noEntries')} />;
}
