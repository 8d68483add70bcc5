import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/hooks/useDialogs';
import type { SheetController } from '@/components/hooks/useSheet';
import { Note } from '@/components/Note';
import { Sheet } from '@/components/Sheet';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';

import { RowFields } from './RowFields';
import { createRowFormValues, rowFormSchema } from './rowForm';
import { createCorrections } from '../../domain/rows/createCorrections';
import type { ImportRow, RowValues } from '../../domain/rows/importRow';
import { listFilledCells } from '../../domain/tables/sheet';

interface RowSheetProps {
  controller: SheetController;
  title: string;
  row: ImportRow;
  onSave: (corrections: Partial<RowValues>) => void;
}

/** Corrects one row before it is saved, with its cells from the file in view. */
export function RowSheet({ controller, title, row, onSave }: RowSheetProps): ReactElement {
  const { confirmDiscard } = useDialogs();
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(rowFormSchema),
    defaultValues: createRowFormValues(row.values),
  });
  const { isDirty } = useFormState({ control });

  const save = handleSubmit((values) => {
    onSave(createCorrections(row, values));
    controller.close();
  });

  async function closeAfterQuestion(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) controller.close();
  }

  return (
    <Sheet
      controller={{ ...controller, close: () => void closeAfterQuestion() }}
      title={title}
      footer={<Button label={t('import.edit.confirm')} onPress={() => void save()} />}
    >
      <Note icon="table-row">
        {t('import.edit.inFile', { text: joinDetails(listFilledCells(row.source)) })}
      </Note>
      <RowFields row={row} control={control} setValue={setValue} />
    </Sheet>
  );
}
