import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { AmountField } from '@/components/form/AmountField';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import { getPaidAmount } from '../../domain/entryAmounts';
import { hasExcessParts } from '../../domain/entryDraft';
import { useDraft, useEntryForm } from './entryFormContext';
import { ReadingCheck, useReadingMark } from './ReadingCheck';

export function TotalField(): ReactElement {
  const { form } = useEntryForm();
  const { warning, markEdited } = useReadingMark('amount');
  const isMissing = useDraft((draft) => draft.amount === null);
  const isNegative = useDraft((draft) => (draft.amount ?? 0) < 0);
  return (
    <View>
      <AmountField
        control={form.control}
        name="amount"
        label={t('entryForm.label.amount')}
        textVariant="title"
        placeholder={t('entryForm.missing.amount')}
        leading={isNegative && <Text variant="title">−</Text>}
        hint={isNegative ? t('entryForm.refund.switch') : undefined}
        warning={isMissing ? '' : warning}
        onChangeText={markEdited}
      />
      <ReadingCheck field="amount" />
    </View>
  );
}

interface ReductionFieldProps {
  name: 'rotAmount' | 'otherReductionAmount';
  hint?: string;
}

export function ReductionField({ name, hint }: ReductionFieldProps): ReactElement {
  const { form } = useEntryForm();
  const { warning, markEdited } = useReadingMark(name);
  return (
    <View>
      <AmountField
        control={form.control}
        name={name}
        label={t(`entryForm.label.${name}`)}
        placeholder="0"
        hint={hint}
        warning={warning}
        onChangeText={markEdited}
      />
      <ReadingCheck field={name} />
    </View>
  );
}

/** What was paid after reductions, or why the amounts cannot be right. */
export function AmountNotes(): ReactElement | null {
  const isExcessive = useDraft(hasExcessParts);
  const paidAmount = useDraft((draft) =>
    draft.amount === null || getPaidAmount(draft) === draft.amount ? null : getPaidAmount(draft),
  );
  if (isExcessive) {
    return (
      <Banner
        title={t('entryForm.excessParts.title')}
        message={t('entryForm.excessParts.message')}
      />
    );
  }
  if (paidAmount === null) return null;
  return (
    <Text variant="small" color="secondaryText">
      {t(paidAmount < 0 ? 'entryForm.youGotBack' : 'entryForm.youPaid', {
        amount: formatMoney(Math.abs(paidAmount)),
      })}
    </Text>
  );
}
