import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';

import { InviteButton } from './InviteButton';

export function PrivateHome(): ReactElement {
  const navigation = useNavigation();
  const { name } = useCurrentHome();
  return (
    <Screen>
      <EmptyState
        icon="account-multiple-outline"
        title={t('sharing.private.title')}
        message={t('sharing.private.message', { name })}
      >
        <InviteButton />
        <Button
          variant="secondary"
          icon="email-open-outline"
          label={t('sharing.join.action')}
          onPress={() => navigation.navigate('Join')}
        />
      </EmptyState>
      <Note>{t('sharing.private.note')}</Note>
    </Screen>
  );
}
