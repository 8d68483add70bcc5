import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { nameSchema } from '@/components/form/fieldSchemas';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { deleteRoom, findRoom, saveRoom } from '../data/rooms';

const roomFormSchema = z.object({ name: nameSchema });

export function RoomFormScreen({ route }: StaticScreenProps<{ roomId?: string }>): ReactElement {
  const { roomId } = route.params;
  const ledger = useLedger();
  const homeId = useCurrentHome().id;
  const room = useLedgerQuery(findRoom, homeId, roomId ?? null);
  const form = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: { name: room?.name ?? '' },
  });
  return (
    <FormScreen
      form={form}
      onSave={({ name }) => saveRoom(ledger, homeId, roomId, name)}
      deletion={
        room && {
          label: t('rooms.delete'),
          message: t('rooms.deleteMessage'),
          closedScreenCount: 2,
          onDelete: () => deleteRoom(ledger, homeId, room.id),
        }
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('rooms.name')}
        placeholder={t('rooms.namePlaceholder')}
        autoFocus={!room}
      />
    </FormScreen>
  );
}
