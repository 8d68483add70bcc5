import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';

import { useDraft, useEntryForm } from './entryFormContext';
import { convertToDraft } from './entryFormValues';
import { PaymentFields } from './PaymentFields';
import { createCustomSplit, isCustomSplit, type PayerSplit } from '../../domain/payerSplit';
import type { PayerChoice } from '../../domain/payments';
import { formatPayments } from '../formatEntryField';

export function PayersSection(): ReactElement {
  const { form, home } = useEntryForm();
  const {
    field: { ref, value, onChange },
  } = useController({ control: form.control, name: 'split' });
  const { owners, deviceOwnerId } = home;
  const defaultSplit: PayerSplit = deviceOwnerId ? { ownerId: deviceOwnerId } : 'unassigned';
  const split = value === 'deviceOwner' ? defaultSplit : value;
  const hasCoOwners = owners.length > 1;
  const sharedChoices = hasCoOwners ? (['equal', 'byShare'] as const) : [];
  const choices: { label: string; choice: PayerChoice }[] = [
    ...owners.map(({ id, name }) => ({ label: name, choice: { ownerId: id } })),
    ...sharedChoices.map((choice) => ({ label: t(`entryForm.payers.${choice}`), choice })),
  ];

  function startCustomSplit(): void {
    if (isCustomSplit(split)) return;
    onChange(createCustomSplit([], convertToDraft(form.getValues(), home).amount));
  }

  return (
    <Field
      label={t('entryForm.payers.title')}
      hint={hasCoOwners ? undefined : t('entryForm.payers.soleOwner')}
      warning={split === 'unassigned' ? t('entryForm.payers.unassigned') : undefined}
    >
      <ChipGroup>
        {choices.map(({ label, choice }) => (
          <Chip
            key={JSON.stringify(choice)}
            label={label}
            isSelected={JSON.stringify(choice) === JSON.stringify(split)}
            onPress={() => onChange(choice)}
          />
        ))}
        {hasCoOwners && (
          <Chip
            label={t('entryForm.payers.custom')}
            isSelected={isCustomSplit(split)}
            onPress={startCustomSplit}
          />
        )}
      </ChipGroup>
      {(split === 'equal' || split === 'byShare') && <PaymentSummary />}
      {isCustomSplit(split) && (
        <PaymentFields split={split} invalidInputRef={ref} onChange={onChange} />
      )}
    </Field>
  );
}

function PaymentSummary(): ReactElement | null {
  const { home } = useEntryForm();
  const entry = useDraft(({ amount, payments }) => ({ amount, payments }));
  if (entry.amount === null) return null;
  return (
    <Text variant="small" color="secondaryText">
      {formatPayments(entry, home.owners)}
    </Text>
  );
}
