import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { nameSchema } from '@/components/form/fieldSchemas';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import type { DeviceHome } from '@/features/homes/data/listHomes';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { findShare } from '@/features/sync/data/shareState';
import { useSyncEngine } from '@/features/sync/presentation/SyncProvider';
import { t } from '@/infrastructure/localization/translate';

import {
  createInvitation,
  hasPlaceholderName,
  type InvitationNames,
  type IssuedInvitation,
} from '../../data/createInvitation';
import { useServerTask } from '../useServerTask';
import { StorageNotice } from './StorageNotice';

interface InviteFormProps {
  onCreated: (invitation: IssuedInvitation) => void;
}

function suggestNames({ owners, deviceOwnerId }: DeviceHome): InvitationNames {
  const namedOwners = owners.filter((owner) => !hasPlaceholderName(owner));
  const others = namedOwners.filter((owner) => owner.id !== deviceOwnerId);
  return {
    inviterName: namedOwners.find((owner) => owner.id === deviceOwnerId)?.name ?? '',
    inviteeName: (others.length === 1 && others[0]?.name) || '',
  };
}

export function InviteForm({ onCreated }: InviteFormProps): ReactElement {
  const engine = useSyncEngine();
  const home = useCurrentHome();
  // The form keeps its layout while the home becomes shared.
  const [isFirst] = useState(() => findShare(engine.ledger.database, home.id) === null);
  const schema = z.object({
    inviterName: isFirst ? nameSchema : z.string(),
    inviteeName: nameSchema,
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: suggestNames(home) });
  useDiscardGuard(useFormState({ control: form.control }).isDirty);

  const creation = useServerTask(async (task, names: InvitationNames) =>
    onCreated(await createInvitation(engine, home.id, names, task)),
  );

  const footer = creation.isBusy ? (
    <TaskProgress
      title={t('sharing.invite.creating')}
      fraction={creation.fraction}
      onCancel={creation.cancel}
    />
  ) : (
    <Button
      icon="export-variant"
      label={t(isFirst ? 'sharing.invite.shareAndSend' : 'sharing.invite.send')}
      onPress={form.handleSubmit((names) => creation.run(names))}
    />
  );

  return (
    <Screen footer={footer}>
      {isFirst && <StorageNotice homeName={home.name} />}
      <TextField
        control={form.control}
        name="inviteeName"
        label={t('sharing.invite.inviteeName')}
        autoCapitalize="words"
      />
      {isFirst && (
        <TextField
          control={form.control}
          name="inviterName"
          label={t('sharing.invite.inviterName')}
          autoCapitalize="words"
          textContentType="givenName"
        />
      )}
      <Note>{t('sharing.invite.note')}</Note>
    </Screen>
  );
}
