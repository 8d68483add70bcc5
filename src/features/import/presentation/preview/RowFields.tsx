import type { ReactElement } from 'react';
import { type Control, type FieldValues, type UseFormSetValue, useWatch } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/Chip';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { Field, FieldRow } from '@/components/form/Field';
import { SwitchField } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatDate } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { MAX_DESCRIPTION_LENGTH } from '@/ledger/records';

import { describeDoubt, isSamePayer, listPayerOptions } from './describeRows';
import type { RowFormValues } from './rowForm';
import type { CheckedField, ImportRow } from '../../domain/rows/importRow';
import type { ParsedDate } from '../../domain/values/parseDate';

interface RowFieldsProps {
  row: ImportRow;
  control: Control<RowFormValues, unknown, FieldValues>;
  setValue: UseFormSetValue<RowFormValues>;
}

const CLASS_CHOICES = ['improvement', 'repair', 'none'] as const;
const REFERENCE_FIELDS = ['room', 'project'] as const;
const AS_EDIT = { shouldDirty: true };

/** The row's values, amber where in doubt. Class, payer, room and project show only then. */
export function RowFields({ row, control, setValue }: RowFieldsProps): ReactElement {
  const { owners } = useCurrentHome();
  const [date, datePrecision, deductionClass, payer] = useWatch({
    control,
    name: ['date', 'datePrecision', 'deductionClass', 'payer'],
  });
  const { values, doubts } = row;
  const alternative = doubts.find((doubt) => doubt.alternativeDate)?.alternativeDate;
  const dateChoices: ParsedDate[] =
    alternative && values.date
      ? [{ date: values.date, precision: values.datePrecision }, alternative]
      : [];

  function getWarning(field: CheckedField): string | undefined {
    const doubt = doubts.find((other) => other.field === field);
    return doubt && describeDoubt(doubt, values);
  }

  function selectDate(choice: ParsedDate): void {
    setValue('date', choice.date, AS_EDIT);
    setValue('datePrecision', choice.precision, AS_EDIT);
  }

  const [classWarning, payerWarning] = [getWarning('deductionClass'), getWarning('payer')];
  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t('import.field.date')}
        precision={datePrecision}
        warning={getWarning('date')}
        onPick={() => setValue('datePrecision', 'day')}
      />
      {dateChoices.length > 0 && (
        <ChipGroup>
          {dateChoices.map((choice) => (
            <Chip
              key={choice.date}
              label={formatDate(choice.date, choice.precision)}
              isSelected={choice.date === date}
              onPress={() => selectDate(choice)}
            />
          ))}
        </ChipGroup>
      )}
      <FieldRow
        left={
          <AmountField
            control={control}
            name="amount"
            label={t('import.field.amount')}
            warning={getWarning('amount')}
          />
        }
        right={
          <AmountField
            control={control}
            name="rotAmount"
            label={t('import.field.rotAmount')}
            warning={getWarning('rotAmount')}
          />
        }
      />
      <SwitchField control={control} name="isRefund" label={t('import.field.refund')} />
      {classWarning && (
        <Field label={t('import.field.deductionClass')} warning={classWarning}>
          <ChipGroup>
            {CLASS_CHOICES.map((choice) => (
              <Chip
                key={choice}
                label={t(`common.deductionClassShort.${choice}`)}
                isSelected={choice === deductionClass}
                onPress={() => setValue('deductionClass', choice, AS_EDIT)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {payerWarning && (
        <Field label={t('import.field.payer')} warning={payerWarning}>
          <ChipGroup>
            {listPayerOptions(owners).map((option) => (
              <Chip
                key={option.value}
                label={option.label}
                isSelected={isSamePayer(option.payer, payer)}
                onPress={() => setValue('payer', option.payer, AS_EDIT)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <TextField
        control={control}
        name="company"
        label={t('import.field.company')}
        warning={getWarning('company')}
      />
      <TextField
        control={control}
        name="description"
        label={t('import.field.description')}
        warning={getWarning('description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      {REFERENCE_FIELDS.filter(getWarning).map((field) => (
        <TextField
          key={field}
          control={control}
          name={field}
          label={t(`import.field.${field}`)}
          warning={getWarning(field)}
        />
      ))}
    </>
  );
}
