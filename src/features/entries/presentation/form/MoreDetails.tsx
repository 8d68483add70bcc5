import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { SwitchField } from '@/components/form/SwitchRow';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';

import { ReductionField } from './AmountFields';
import { ConditionPicker } from './ConditionPicker';
import { updateValues, useDraft, useEntryForm } from './entryFormContext';
import type { EntryDraft } from '../../domain/entryDraft';

const AMOUNT_NAMES = ['otherReductionAmount', 'excludedAmount', 'replacementCost'] as const;

function hasDetails(draft: EntryDraft): boolean {
  const hasCondition = draft.conditionAtPurchase !== null || draft.conditionAtSale !== null;
  return hasCondition || draft.isSuperseded || AMOUNT_NAMES.some((name) => draft[name]);
}

function hasRepairPart({ deductionClass, replacementCost }: EntryDraft): boolean {
  return deductionClass === 'repair' || (deductionClass === 'improvement' && !!replacementCost);
}

/** The optional tax fields. They open by themselves when one has a value or an error. */
export function MoreDetails(): ReactElement {
  const { form } = useEntryForm();
  const { errors } = useFormState({ control: form.control, name: AMOUNT_NAMES });
  const hasValue = useDraft(hasDetails);
  const [isOpen, setIsOpen] = useState(hasValue);
  const [hadValue, setHadValue] = useState(hasValue);
  if (hasValue !== hadValue) {
    setHadValue(hasValue);
    if (hasValue) setIsOpen(true);
  }
  if (!isOpen && AMOUNT_NAMES.some((name) => errors[name])) setIsOpen(true);
  return (
    <RowGroup>
      <ListRow
        aria-expanded={isOpen}
        leading={<Icon name="tune-variant" />}
        title={t('entryForm.details.title')}
        titleVariant="body"
        subtitle={t('entryForm.details.subtitle')}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <DetailFields />}
    </RowGroup>
  );
}

function DetailFields(): ReactElement {
  const { form } = useEntryForm();
  const isImprovement = useDraft((draft) => draft.deductionClass === 'improvement');
  const showsCondition = useDraft(hasRepairPart);
  return (
    <View style={styles.fields}>
      <ReductionField
        name="otherReductionAmount"
        hint={t('entryForm.details.otherReductionHint')}
      />
      <AmountField
        control={form.control}
        name="excludedAmount"
        label={t('entryForm.label.excludedAmount')}
        placeholder="0"
        hint={t('entryForm.details.excludedHint')}
      />
      {isImprovement && (
        <AmountField
          control={form.control}
          name="replacementCost"
          label={t('entryForm.details.replacementCost')}
          hint={t('entryForm.details.replacementCostHint')}
        />
      )}
      {showsCondition && <ConditionFields />}
      <SwitchField
        control={form.control}
        name="isSuperseded"
        label={t('entryForm.label.isSuperseded')}
        hint={t('entryForm.details.supersededHint')}
      />
    </View>
  );
}

function ConditionFields(): ReactElement {
  const { form } = useEntryForm();
  const atPurchase = useWatch({ control: form.control, name: 'conditionAtPurchase' });
  const atSale = useWatch({ control: form.control, name: 'conditionAtSale' });
  const isIncomplete = (atPurchase === null) !== (atSale === null);
  return (
    <>
      <ConditionPicker
        label={t('entryForm.details.conditionAtPurchase')}
        value={atPurchase}
        onChange={(conditionAtPurchase) => updateValues(form, { conditionAtPurchase })}
      />
      <ConditionPicker
        label={t('entryForm.details.conditionAtSale')}
        value={atSale}
        onChange={(conditionAtSale) => updateValues(form, { conditionAtSale })}
      />
      <Text variant="caption" color={isIncomplete ? 'warning' : 'secondaryText'}>
        {t(`entryForm.details.${isIncomplete ? 'conditionIncomplete' : 'conditionHint'}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.margin, gap: spacing.margin },
});
