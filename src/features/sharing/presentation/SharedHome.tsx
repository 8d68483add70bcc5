import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TaskProgress } from '@/components/TaskProgress';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { HOME_ICONS } from '@/features/homes/presentation/describeHome';
import { disconnectShare } from '@/features/sync/data/shareState';
import type { Share } from '@/features/sync/domain/share';
import { useSyncRefreshControl } from '@/features/sync/presentation/useSyncRefreshControl';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import { InviteButton } from './InviteButton';
import { MemberList } from './MemberList';
import { PendingFilesBanner } from './PendingFilesBanner';
import { useDisconnect } from './useDisconnect';

export function SharedHome({ share }: { share: Share }): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const home = useCurrentHome();
  const refreshControl = useSyncRefreshControl();
  const isInviter = share.role === 'inviter';
  const kind = isInviter ? 'stop' : 'leave';
  const disconnect = useDisconnect(kind, (homeId) => disconnectShare(ledger, homeId));

  const footer = disconnect.isBusy ? (
    <TaskProgress
      title={t('sharing.fetchingLatest')}
      fraction={disconnect.fraction}
      onCancel={disconnect.cancel}
    />
  ) : (
    isInviter && <InviteButton />
  );

  return (
    <Screen footer={footer} refreshControl={refreshControl}>
      <RowGroup>
        <ListRow
          icon={HOME_ICONS[home.type]}
          title={home.name}
          subtitle={t(`sharing.shared.${share.role}`)}
        />
      </RowGroup>
      <PendingFilesBanner />
      <Section title={t('sharing.members.title')}>
        <MemberList share={share} />
        <Note>{t(`sharing.members.note.${share.role}`)}</Note>
      </Section>
      <Button
        variant="destructive"
        icon={isInviter ? 'account-multiple-remove-outline' : 'exit-to-app'}
        label={t(`sharing.${kind}.action`)}
        isDisabled={disconnect.isBusy}
        onPress={disconnect.run}
      />
      <Button
        variant="plain"
        label={t('sharing.join.anotherAction')}
        isDisabled={disconnect.isBusy}
        onPress={() => navigation.navigate('Join')}
      />
    </Screen>
  );
}
