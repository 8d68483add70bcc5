import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { AmountField } from '@/components/form/AmountField';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { useColors } from '@/infrastructure/theme/useTheme';
import { formatAmount, formatMoney, parseAmountInput } from '@/lib/money';

import { type EntryForm, useDraft, useEntryForm } from './entryFormContext';
import { ReadingCheck, useReadingMark } from './ReadingCheck';
import { getPaidAmount } from '../../domain/entryAmounts';
import { hasExcessParts } from '../../domain/entryDraft';

type ReductionName = 'rotAmount' | 'otherReductionAmount';

/** Rewrites `125000` as `125 000`, which makes an extra zero easy to see. */
function groupDigits(form: EntryForm, name: 'amount' | ReductionName): void {
  const amount = parseAmountInput(form.getValues(name));
  if (amount !== null) form.setValue(name, formatAmount(amount));
}

export function TotalField(): ReactElement {
  const { form } = useEntryForm();
  const { warning, markEdited } = useReadingMark('amount');
  const colors = useColors();
  const text = useWatch({ control: form.control, name: 'amount' });
  const isNegative = useDraft((draft) => (draft.amount ?? 0) < 0);
  return (
    <View>
      <AmountField
        control={form.control}
        name="amount"
        label={t('entryForm.label.amount')}
        textVariant="title"
        placeholder={t('entryForm.missing.amount')}
        placeholderTextColor={colors.warning}
        leading={isNegative && <Text variant="title">−</Text>}
        hint={isNegative ? t('entryForm.refund.switch') : undefined}
        warning={text.trim() === '' ? '' : warning}
        onChangeText={markEdited}
        onBlur={() => groupDigits(form, 'amount')}
      />
      <ReadingCheck field="amount" />
    </View>
  );
}

interface ReductionFieldProps {
  name: ReductionName;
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
        onBlur={() => groupDigits(form, name)}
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
