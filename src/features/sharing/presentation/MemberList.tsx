import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { TaskProgress } from '@/components/TaskProgress';
import { createShareClient } from '@/features/sync/data/server/createServerTransport';
import type { Share } from '@/features/sync/domain/share';
import { hasErrorCode } from '@/infrastructure/api/apiErrors';
import type { Member } from '@/infrastructure/api/createApiClient';
import { formatDate } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { getLocalDate } from '@/lib/calendarDate';

import { describeSharingError } from './describeSharingError';
import { useMembers } from './useMembers';

function describeMember({ role, state, createdAt, joinedAt, expiresAt }: Member): string {
  const date = formatDate(getLocalDate(joinedAt ?? expiresAt ?? createdAt));
  return t(`sharing.members.status.${role === 'inviter' ? role : state}`, { date });
}

export function MemberList({ share }: { share: Share }): ReactElement {
  const services = useServices();
  const { askConfirmation } = useDialogs();
  const { result, reload } = useMembers(share);

  const removal = useAction(async ({ id }: Member) => {
    const client = await createShareClient(services, share);
    await client.revokeShare(id).catch((error: unknown) => {
      // The member has already left, or the invitation has expired.
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
    reload();
  }, describeSharingError);

  const question = useAction(async (member: Member) => {
    const isConfirmed = await askConfirmation({
      title: t(`sharing.revoke.${member.state}.title`, { name: member.label }),
      message: t(`sharing.revoke.${member.state}.message`),
      confirmLabel: t(`sharing.revoke.${member.state}.action`),
      isDestructive: true,
    });
    if (isConfirmed) removal.run(member);
  });

  if (result === null || removal.isBusy) {
    return <TaskProgress title={t('sharing.members.loading')} />;
  }
  if ('error' in result) {
    return (
      <Banner title={t('sharing.members.failed')} message={describeSharingError(result.error)}>
        <ChipGroup>
          <Chip label={t('common.tryAgain')} onPress={reload} />
        </ChipGroup>
      </Banner>
    );
  }
  return (
    <RowGroup>
      {result.members.map((member) => (
        <ActionRow
          key={member.id}
          icon={member.state === 'invited' ? 'email-outline' : 'account-outline'}
          iconTone={member.state === 'invited' ? 'warning' : undefined}
          title={member.isCaller ? t('sharing.members.you', { name: member.label }) : member.label}
          subtitle={describeMember(member)}
          action={
            share.role === 'inviter' && !member.isCaller
              ? {
                  label: t(`sharing.revoke.${member.state}.action`),
                  onPress: () => question.run(member),
                }
              : null
          }
        />
      ))}
    </RowGroup>
  );
}
