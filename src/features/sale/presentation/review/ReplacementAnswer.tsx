import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { amountOrZeroSchema, formatAmountOrZero } from '@/components/form/fieldSchemas';
import { ListRow } from '@/components/ListRow';
import { t } from '@/infrastructure/localization/translate';

import type { TaxEntry } from '../../domain/costs';
import type { ReviewAnswer } from '../../domain/reviewAnswer';

interface ReplacementAnswerProps {
  /** Null when the answer is for several entries, which cannot share one replacement cost. */
  entry: TaxEntry | null;
  onType: () => void;
  onAnswer: (answer: ReviewAnswer) => void;
}

const costSchema = z.object({
  replacementCost: amountOrZeroSchema.refine((amount) => amount > 0, {
    error: () => t('sale.review.replacement.costInvalid'),
  }),
});

export function ReplacementAnswer({
  entry,
  onType,
  onAnswer,
}: ReplacementAnswerProps): ReactElement {
  const [asksCost, setAsksCost] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { replacementCost: formatAmountOrZero(entry?.replacementCost ?? 0) },
    resolver: zodResolver(costSchema),
  });
  const renderOption = (
    name: 'nothing' | 'likeForLike' | 'upgrade',
    onPress: () => void,
  ): ReactElement => (
    <ListRow
      title={t(`sale.review.replacement.${name}`)}
      subtitle={t(`sale.review.replacement.${name}Hint`)}
      onPress={onPress}
    />
  );

  if (asksCost) {
    return (
      <>
        <AmountField
          control={control}
          name="replacementCost"
          label={t('sale.review.replacement.cost')}
          hint={t('sale.review.replacement.message')}
          autoFocus
          onChangeText={onType}
        />
        <Button label={t('common.save')} onPress={handleSubmit((answer) => onAnswer(answer))} />
      </>
    );
  }
  return (
    <RowGroup>
      {renderOption('nothing', () => onAnswer({ replacementCost: 0 }))}
      {renderOption('likeForLike', () => onAnswer({ isLikeForLike: true }))}
      {entry !== null && renderOption('upgrade', () => setAsksCost(true))}
    </RowGroup>
  );
}
