import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '@/components/form/AmountField';
import { SwitchField } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/Section';
import { t } from '@/infrastructure/localization/translate';

import type { HomeForm } from './homeFormSchema';
import { getOwnerLabel } from './useOwnerList';

/** The optional fields that only the sale calculation uses. */
export function SaleFields({ form: { control } }: { form: HomeForm }): ReactElement {
  const [type, owners] = useWatch({ control, name: ['type', 'owners'] });
  const isFlat = type === 'flat';
  return (
    <Section title={t('homes.form.forSale')}>
      <TextField
        control={control}
        name="propertyDesignation"
        label={t(isFlat ? 'homes.form.flatDesignation' : 'homes.form.propertyDesignation')}
      />
      <AmountField
        control={control}
        name="purchaseCosts"
        label={t('homes.form.purchaseCosts')}
        hint={isFlat ? undefined : t('homes.form.purchaseCostsHint')}
      />
      {owners.map((owner, index) => (
        <AmountField
          key={owner.id}
          control={control}
          name={`owners.${index}.deferredGain`}
          label={t('homes.form.deferredGain', { name: getOwnerLabel(owner, index) })}
          hint={index === owners.length - 1 ? t('homes.form.deferredGainHint') : undefined}
        />
      ))}
      <SwitchField
        control={control}
        name="wasNewAtPurchase"
        label={t('homes.form.wasNewAtPurchase')}
        hint={t('homes.form.wasNewAtPurchaseHint')}
      />
      {isFlat && (
        <SwitchField
          control={control}
          name="isUnqualifiedAssociation"
          label={t('homes.form.isUnqualifiedAssociation')}
          hint={t('homes.form.isUnqualifiedAssociationHint')}
        />
      )}
    </Section>
  );
}
