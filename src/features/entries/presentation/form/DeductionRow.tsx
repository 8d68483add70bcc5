import type { ReactElement } from 'react';

import { useSheet } from '@/components/hooks/useSheet';
import { Sheet } from '@/components/Sheet';
import { t } from '@/infrastructure/localization/translate';
import { listMissingFields } from '@/ledger/entryStatus';

import { DeductionHelper } from './DeductionHelper';
import { useDraft } from './entryFormContext';
import { FormRow } from './FormRow';

export function DeductionRow(): ReactElement {
  const deductionClass = useDraft((draft) => draft.deductionClass);
  const isMissing = useDraft((draft) => listMissingFields(draft, true).includes('deductionClass'));
  const sheet = useSheet();
  const label = t('entryForm.label.deductionClass');
  const valueText =
    deductionClass === 'unset'
      ? t('entryForm.deduction.followsPurchase')
      : t(`common.deductionClassShort.${deductionClass}`);
  return (
    <>
      <FormRow
        icon="scale-balance"
        label={label}
        valueText={isMissing ? null : valueText}
        emptyText={t('entryForm.deduction.help')}
        isRequired
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title={label}>
        <DeductionHelper onDone={sheet.close} />
      </Sheet>
    </>
  );
}
