import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { optionalAmountSchema } from '@/components/form/fieldSchemas';
import { Input } from '@/components/form/Input';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { formatAmount, formatMoney } from '@/lib/money';

import { useDraft, useEntryForm } from './entryFormContext';
import {
  adjustCustomSplit,
  createCustomSplit,
  type CustomSplit,
  getRemainder,
  isRemainderReduction,
  resolvePayments,
} from '../../domain/payerSplit';
import { scalePayments } from '../../domain/payments';
import { getOwnerName } from '../formatEntryField';

interface PaymentFieldsProps {
  split: CustomSplit;
  /** Goes to an input with invalid text, which the form focuses when it stops a save. */
  invalidInputRef: Ref<TextInput>;
  onChange: (split: CustomSplit) => void;
}

function describeRemainder(remainder: number): string {
  if (remainder === 0) return t('entryForm.payers.balanced');
  return t(remainder > 0 ? 'entryForm.payers.remainder' : 'entryForm.payers.excess', {
    amount: formatMoney(Math.abs(remainder)),
  });
}

/** One amount per owner, the remainder, and one-tap ways to assign it. */
export function PaymentFields({
  split,
  invalidInputRef,
  onChange,
}: PaymentFieldsProps): ReactElement {
  const { home } = useEntryForm();
  const amounts = useDraft(({ amount, rotAmount, otherReductionAmount }) => ({
    amount,
    rotAmount,
    otherReductionAmount,
  }));
  const { amount } = amounts;
  const { textsByOwnerId } = adjustCustomSplit(split, amount);
  const entry = { ...amounts, payments: resolvePayments(split, amount, home) };
  const remainder = getRemainder(entry);
  const ownerIds = [
    ...new Set([...home.owners.map(({ id }) => id), ...Object.keys(textsByOwnerId)]),
  ];
  const [emptyOwnerId, ...otherEmptyIds] = ownerIds.filter((id) => !textsByOwnerId[id]);
  const hasPayment = entry.payments.length > 0;

  function setText(ownerId: string, text: string): void {
    onChange({ textsByOwnerId: { ...textsByOwnerId, [ownerId]: text }, entryAmount: amount });
  }

  return (
    <Card>
      {ownerIds.map((ownerId) => {
        const name = getOwnerName(home.owners, ownerId);
        const text = textsByOwnerId[ownerId] ?? '';
        const error = optionalAmountSchema.safeParse(text).error?.issues[0]?.message;
        return (
          <Field key={ownerId} label={name} error={error}>
            <Input
              ref={error ? invalidInputRef : undefined}
              aria-label={t('entryForm.payers.amountLabel', { name })}
              inputMode="decimal"
              placeholder="0"
              trailing="kr"
              value={text}
              hasError={error !== undefined}
              onChangeText={(newText) => setText(ownerId, newText)}
            />
          </Field>
        );
      })}
      {amount !== null && (
        <Text variant="label" color={remainder === 0 ? 'success' : 'warning'}>
          {describeRemainder(remainder)}
        </Text>
      )}
      {amount !== null && isRemainderReduction(entry) && (
        <ChipGroup>
          <Chip
            variant="suggestion"
            icon="plus"
            label={t(`entryForm.payers.${entry.otherReductionAmount ? 'addReductions' : 'addRot'}`)}
            onPress={() =>
              onChange(createCustomSplit(scalePayments(entry.payments, amount), amount))
            }
          />
        </ChipGroup>
      )}
      {hasPayment && remainder > 0 && emptyOwnerId && otherEmptyIds.length === 0 && (
        <ChipGroup>
          <Chip
            variant="suggestion"
            label={t('entryForm.payers.assignRemainder', {
              name: getOwnerName(home.owners, emptyOwnerId),
            })}
            onPress={() => setText(emptyOwnerId, formatAmount(remainder))}
          />
        </ChipGroup>
      )}
    </Card>
  );
}
