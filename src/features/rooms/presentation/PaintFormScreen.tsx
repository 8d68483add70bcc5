import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow } from '@/components/form/Field';
import { createOptionalIntegerSchema } from '@/components/form/fieldSchemas';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { ReceiptField } from './ReceiptField';
import { deletePaintRecord, savePaintRecord } from '../data/paintRecords';
import { findRoom } from '../data/rooms';

type PaintFormScreenProps = StaticScreenProps<{ roomId: string; paintId?: string }>;

const paintFormSchema = z.object({
  colourCode: z
    .string()
    .trim()
    .min(1, { error: () => t('rooms.paint.colourCodeMissing') }),
  brand: z.string().trim(),
  gloss: createOptionalIntegerSchema(0, 100),
  surface: z.string().trim(),
  entryId: z.string().nullable(),
});

export function PaintFormScreen({ route }: PaintFormScreenProps): ReactElement {
  const { roomId, paintId } = route.params;
  const ledger = useLedger();
  const homeId = useCurrentHome().id;
  const paint = useLedgerQuery(findRoom, homeId, roomId)?.paints.find(({ id }) => id === paintId);
  const form = useForm({
    resolver: zodResolver(paintFormSchema),
    defaultValues: {
      colourCode: paint?.colourCode ?? '',
      brand: paint?.brand ?? '',
      gloss: String(paint?.gloss ?? ''),
      surface: paint?.surface ?? '',
      entryId: paint?.entryId ?? null,
    },
  });
  const { control } = form;
  const { field: receiptField } = useController({ control, name: 'entryId' });
  return (
    <FormScreen
      form={form}
      onSave={(values) => savePaintRecord(ledger, homeId, paintId, { ...values, roomId })}
      deletion={
        paint && {
          label: t('rooms.paint.delete'),
          message: t('rooms.paint.deleteMessage'),
          closedScreenCount: 1,
          onDelete: () => deletePaintRecord(ledger, homeId, paint.id),
        }
      }
    >
      <TextField
        control={control}
        name="colourCode"
        label={t('rooms.paint.colourCode')}
        hint={t('rooms.paint.colourCodeHint')}
        autoCorrect={false}
      />
      <FieldRow
        left={<TextField control={control} name="brand" label={t('rooms.paint.brand')} />}
        right={
          <TextField
            control={control}
            name="gloss"
            label={t('rooms.paint.gloss')}
            inputMode="numeric"
            maxLength={3}
          />
        }
      />
      <TextField
        control={control}
        name="surface"
        label={t('rooms.paint.surface')}
        hint={t('rooms.paint.surfaceHint')}
      />
      <ReceiptField entryId={receiptField.value} onChange={receiptField.onChange} />
    </FormScreen>
  );
}
