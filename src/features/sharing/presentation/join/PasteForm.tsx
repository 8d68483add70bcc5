import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';

import { type Invitation, parseInvitation } from '../../domain/invitation';

interface PasteFormProps {
  /** The screen was opened by a link that is not a complete invitation. */
  isLinkDamaged: boolean;
  onSubmit: (invitation: Invitation) => void;
}

const pasteSchema = z.object({
  invitation: z
    .string()
    .transform(parseInvitation)
    .refine((invitation) => invitation !== null, { error: () => t('sharing.join.paste.invalid') }),
});

export function PasteForm({ isLinkDamaged, onSubmit }: PasteFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(pasteSchema), defaultValues: { invitation: '' } });
  const submit = form.handleSubmit(({ invitation }) => onSubmit(invitation));
  return (
    <Screen footer={<Button label={t('sharing.join.paste.continue')} onPress={submit} />}>
      {isLinkDamaged && (
        <Banner
          title={t('sharing.join.damaged.title')}
          message={t('sharing.join.damaged.message')}
        />
      )}
      <Text color="secondaryText">{t('sharing.join.paste.instruction')}</Text>
      <TextField
        control={form.control}
        name="invitation"
        label={t('sharing.join.paste.label')}
        placeholder={t('sharing.join.paste.placeholder')}
        multiline
        numberOfLines={5}
        maxLength={undefined}
        autoCapitalize="none"
        autoCorrect={false}
        smartInsertDelete={false}
      />
      <Note>{t('sharing.join.freeNote')}</Note>
    </Screen>
  );
}
