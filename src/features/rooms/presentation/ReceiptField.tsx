import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { PickerButton } from '@/components/form/PickerButton';
import { useSheet } from '@/components/hooks/useSheet';
import { EntryPickerSheet } from '@/features/entries/presentation/EntryPickerSheet';
import { getEntryTitle } from '@/features/entries/presentation/list/EntryRow';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatDate, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { findLinkedReceipt } from '../data/paintRecords';

interface ReceiptFieldProps {
  entryId: string | null;
  onChange: (entryId: string | null) => void;
}

export function ReceiptField({ entryId, onChange }: ReceiptFieldProps): ReactElement {
  const entry = useLedgerQuery(findLinkedReceipt, useCurrentHome().id, entryId);
  const picker = useSheet();
  const valueText =
    entry &&
    joinDetails([getEntryTitle(entry), entry.date && formatDate(entry.date, entry.datePrecision)]);
  return (
    <>
      <PickerButton
        label={t('rooms.paint.receipt')}
        valueText={valueText}
        placeholder={t('rooms.paint.chooseReceipt')}
        onPress={picker.open}
      />
      {entry && (
        <Button
          variant="plain"
          label={t('rooms.paint.unlinkReceipt')}
          onPress={() => onChange(null)}
        />
      )}
      <EntryPickerSheet
        controller={picker}
        title={t('rooms.paint.chooseReceipt')}
        onSelect={onChange}
      />
    </>
  );
}
