import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Note } from '@/components/Note';
import { ConditionPicker } from '@/features/entries/presentation/form/ConditionPicker';
import { formatPercentage } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';

import type { TaxEntry } from '../../domain/costs';
import { hasOneCondition, type ReviewAnswer } from '../../domain/reviewAnswer';
import { getConditionPercentage } from '../../domain/taxConstants';

interface ConditionAnswerProps {
  entries: readonly TaxEntry[];
  onAnswer: (answer: ReviewAnswer) => void;
}

export function ConditionAnswer({ entries, onAnswer }: ConditionAnswerProps): ReactElement {
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  const [conditionAtPurchase, setAtPurchase] = useState(onlyEntry?.conditionAtPurchase ?? null);
  const [conditionAtSale, setAtSale] = useState(onlyEntry?.conditionAtSale ?? null);
  const isComplete = conditionAtPurchase !== null && conditionAtSale !== null;
  return (
    <>
      <ConditionPicker
        label={t('sale.review.condition.atPurchase')}
        value={conditionAtPurchase}
        onChange={setAtPurchase}
      />
      <ConditionPicker
        label={t('sale.review.condition.atSale')}
        value={conditionAtSale}
        onChange={setAtSale}
      />
      <Banner
        tone="info"
        title={
          isComplete
            ? t('sale.review.condition.result', {
                percentage: formatPercentage(
                  getConditionPercentage(conditionAtSale - conditionAtPurchase),
                ),
              })
            : t('sale.review.condition.chooseBoth')
        }
      />
      {!onlyEntry && entries.some(hasOneCondition) && (
        <Note>{t('sale.review.condition.keepsOwn')}</Note>
      )}
      <Button
        label={t('common.save')}
        isDisabled={!isComplete}
        onPress={() => isComplete && onAnswer({ conditionAtPurchase, conditionAtSale })}
      />
    </>
  );
}
