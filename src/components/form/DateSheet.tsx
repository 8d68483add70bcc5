import { type ReactElement, useState } from 'react';

import { t } from '@/infrastructure/localization/translate';
import { useServices, useToday } from '@/infrastructure/services/useServices';
import type { CalendarDate } from '@/lib/calendarDate';

import { Button } from '../Button';
import type { SheetController } from '../hooks/useSheet';
import { Sheet } from '../Sheet';

interface DateChoiceProps {
  controller: SheetController;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

/** The system date picker in a sheet. The date changes only when the user confirms. */
export function DateSheet({ title, ...props }: DateChoiceProps & { title: string }): ReactElement {
  return (
    <Sheet controller={props.controller} title={title}>
      <DateChoice {...props} />
    </Sheet>
  );
}

function DateChoice({ controller, value, onChange }: DateChoiceProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const [pendingDate, setPendingDate] = useState(value ?? today);

  function commitDate(date: CalendarDate | null): void {
    onChange(date);
    controller.close();
  }

  return (
    <>
      <DatePicker value={pendingDate} onChange={setPendingDate} />
      <Button label={t('common.done')} onPress={() => commitDate(pendingDate)} />
      {value !== null && (
        <Button variant="plain" label={t('common.removeDate')} onPress={() => commitDate(null)} />
      )}
    </>
  );
}
