import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';

function MenuRow(props: ListRowProps): ReactElement {
  return <ListRow titleVariant="body" {...props} />;
}

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const home = useCurrentHome();
  return (
    <Screen>
      <RowGroup>
        <ListRow
          icon="scale-balance"
          title={t('more.sale')}
          subtitle={t('more.saleSubtitle')}
          onPress={() => navigate('Sale')}
        />
        <ListRow
          icon="account-multiple-outline"
          title={t('more.sharing')}
          subtitle={t('more.sharingSubtitle')}
          onPress={() => navigate('Sharing')}
        />
      </RowGroup>
      <Section title={t('more.home')}>
        <RowGroup>
          <MenuRow icon="floor-plan" title={t('more.rooms')} onPress={() => navigate('Rooms')} />
          <MenuRow
            icon="hammer-wrench"
            title={t('more.projects')}
            onPress={() => navigate('Projects')}
          />
          <MenuRow
            icon="store-outline"
            title={t('more.companies')}
            onPress={() => navigate('Companies')}
          />
          <MenuRow
            icon="wallet-outline"
            title={t('more.payers')}
            onPress={() => navigate('Payers')}
          />
          <MenuRow
            icon="home-edit-outline"
            title={t('more.homeAndOwners')}
            onPress={() => navigate('HomeForm', { homeId: home.id })}
          />
        </RowGroup>
      </Section>
      <Section title={t('more.data')}>
        <RowGroup>
          {!home.isReadOnly && (
            <MenuRow
              icon="table-arrow-down"
              title={t('more.import')}
              onPress={() => navigate('Import')}
            />
          )}
          <MenuRow
            icon="history"
            title={t('more.importHistory')}
            onPress={() => navigate('ImportHistory')}
          />
          <MenuRow
            icon="export-variant"
            title={t('more.export')}
            onPress={() => navigate('Export')}
          />
          <MenuRow
            icon="backup-restore"
            title={t('more.restore')}
            onPress={() => navigate('Restore')}
          />
          <MenuRow
            icon="cloud-sync-outline"
            title={t('more.sync')}
            onPress={() => navigate('SyncDetails')}
          />
          <MenuRow
            icon="trash-can-outline"
            title={t('more.recentlyDeleted')}
            onPress={() => navigate('RecentlyDeleted')}
          />
        </RowGroup>
      </Section>
      <Section title={t('more.app')}>
        <RowGroup>
          <MenuRow
            icon="help-circle-outline"
            title={t('more.help')}
            onPress={() => navigate('Help')}
          />
          <MenuRow
            icon="information-outline"
            title={t('more.about')}
            onPress={() => navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
