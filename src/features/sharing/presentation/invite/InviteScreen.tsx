import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAction } from '@/components/hooks/useAction';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatTimestamp } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';

import { InviteForm } from './InviteForm';
import type { IssuedInvitation } from '../../data/createInvitation';
import { PendingFilesBanner } from '../PendingFilesBanner';

export function InviteScreen(): ReactElement {
  const navigation = useNavigation();
  const { shareText } = useServices();
  const home = useCurrentHome();
  const [invitation, setInvitation] = useState<IssuedInvitation | null>(null);
  const close = useAction(navigation.goBack);
  const send = useAction((issued: IssuedInvitation) => {
    setInvitation(issued);
    const time = formatTimestamp(issued.expiresAt);
    return shareText(t('sharing.invite.text', { name: home.name, link: issued.link, time }));
  });

  // The key keeps the notice true to the home if sync deletes the current one.
  if (invitation === null) return <InviteForm key={home.id} onCreated={send.run} />;
  return (
    <Screen>
      <PendingFilesBanner />
      <EmptyState
        icon="email-outline"
        title={t('sharing.invite.ready.title')}
        message={t('sharing.invite.ready.message', {
          name: invitation.inviteeName,
          time: formatTimestamp(invitation.expiresAt),
        })}
      >
        <Button label={t('common.done')} onPress={close.run} />
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('sharing.invite.sendAgain')}
          onPress={() => send.run(invitation)}
        />
      </EmptyState>
    </Screen>
  );
}
