import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { Field, FieldRow } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Note } from '@/components/Note';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/infrastructure/localization/translate';
import { HOME_TYPES } from '@/ledger/records';

import type { HomeForm } from './homeFormSchema';

export function BasicFields({ form: { control } }: { form: HomeForm }): ReactElement {
  const { field: typeField } = useController({ control, name: 'type' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('homes.form.name')}
        placeholder={t('homes.form.namePlaceholder')}
      />
      <Field label={t('homes.form.type')}>
        <SegmentedControl
          accessibilityLabel={t('homes.form.type')}
          options={HOME_TYPES.map((type) => ({ value: type, label: t(`common.homeType.${type}`) }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      <Section title={t('homes.form.purchase')}>
        <FieldRow
          left={
            <DateField control={control} name="purchaseDate" label={t('homes.form.purchaseDate')} />
          }
          right={
            <AmountField
              control={control}
              name="purchasePrice"
              label={t('homes.form.purchasePrice')}
            />
          }
        />
        <Note>{t('homes.form.inheritedNote')}</Note>
      </Section>
    </>
  );
}
