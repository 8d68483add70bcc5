import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useAction } from '@/components/hooks/useAction';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';

/** Asks the store only when pressed, so that an invitee never contacts it. */
export function InviteButton(): ReactElement {
  const navigation = useNavigation();
  const { purchase } = useServices();
  const invite = useAction(async () => {
    navigation.navigate((await purchase.getState()) === 'owned' ? 'Invite' : 'Paywall');
  });
  return (
    <Button
      icon="account-plus-outline"
      label={t('sharing.invite.action')}
      isBusy={invite.isBusy}
      onPress={invite.run}
    />
  );
}
