import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useEditAction } from '@/features/homes/presentation/useEditAction';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';
import { foldText } from '@/lib/text';

import { listCompanies } from '../data/companies';

export function CompaniesScreen(): ReactElement {
  const navigation = useNavigation();
  const companies = useLedgerQuery(listCompanies, useCurrentHome().id);
  const [query, setQuery] = useState('');
  const matches = companies.filter((company) => foldText(company.name).includes(foldText(query)));
  const addAction = useEditAction({
    icon: 'plus',
    label: t('companies.add'),
    onPress: () => navigation.navigate('CompanyForm', {}),
  });
  useScreenHeader(t('more.companies'), addAction);

  if (companies.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="store-outline"
          title={t('companies.empty.title')}
          message={t('companies.empty.message')}
        >
          {addAction && <Button {...addAction} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CardList
      header={
        <>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('companies.search')} />
          {matches.length === 0 && <Note>{t('common.noMatches')}</Note>}
        </>
      }
      sections={[{ items: matches }]}
      renderRow={(company) => (
        <ListRow
          icon={
            company.amount === company.amountAfterRot ? 'store-outline' : 'account-hard-hat-outline'
          }
          title={company.name}
          subtitle={t('common.entryCount', { count: company.entryCount })}
          value={formatMoney(company.amount)}
          onPress={() => navigation.navigate('Company', { companyId: company.id })}
        />
      )}
    />
  );
}
