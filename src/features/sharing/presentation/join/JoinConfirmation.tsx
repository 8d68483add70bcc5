import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAction } from '@/components/hooks/useAction';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useSyncEngine } from '@/features/sync/presentation/SyncProvider';
import { isAccessDenied } from '@/infrastructure/api/apiErrors';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { findRole, InvitationMismatchError, joinHome } from '../../data/joinHome';
import type { Invitation } from '../../domain/invitation';
import { describeSharingError } from '../describeSharingError';
import { useServerTask } from '../useServerTask';

interface JoinConfirmationProps {
  invitation: Invitation;
  onJoined: (homeId: string) => void;
}

function describeJoinError(error: unknown): string {
  if (error instanceof InvitationMismatchError) return t('sharing.join.damaged.message');
  // The server gives one answer for used, withdrawn and expired invitations.
  return isAccessDenied(error) ? t('sharing.join.noLongerValid') : describeSharingError(error);
}

export function JoinConfirmation({ invitation, onJoined }: JoinConfirmationProps): ReactElement {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const role = useLedgerQuery(findRole, invitation.serverHomeId);
  const close = useAction(navigation.goBack);
  const join = useServerTask(
    async (task) => onJoined(await joinHome(engine, invitation, task)),
    describeJoinError,
  );
  const stage = role === null || join.isBusy ? 'invited' : role;

  const footer = join.isBusy ? (
    <TaskProgress
      title={t('sharing.join.joining')}
      fraction={join.fraction}
      onCancel={join.cancel}
    />
  ) : (
    <Button
      label={t(`sharing.join.stage.${stage}.action`)}
      onPress={stage === 'inviter' ? close.run : join.run}
    />
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon={stage === 'member' ? 'check' : 'email-open-outline'}
        title={t(`sharing.join.stage.${stage}.title`)}
        message={t(`sharing.join.stage.${stage}.message`)}
      />
      {stage === 'invited' && <Note icon="lock-outline">{t('sharing.join.privacyNote')}</Note>}
    </Screen>
  );
}
