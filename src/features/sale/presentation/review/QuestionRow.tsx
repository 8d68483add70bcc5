import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import type { ReviewQuestion } from '../../domain/reviewQuestions';
import { getEntrySubtitle, getEntryTitle } from '../formatEstimate';

interface QuestionRowProps {
  question: ReviewQuestion;
  onPress: () => void;
}

function describeAnswer({ kind, entry }: ReviewQuestion): string {
  if (kind === 'refund') return t('sale.review.refund.answer');
  if (kind === 'condition') {
    return t('sale.review.condition.answer', {
      atPurchase: String(entry.conditionAtPurchase),
      atSale: String(entry.conditionAtSale),
    });
  }
  return entry.replacementCost
    ? t('sale.review.replacement.answerCost', { amount: formatMoney(entry.replacementCost) })
    : t('sale.review.replacement.answerNothing');
}

export function QuestionRow({ question, onPress }: QuestionRowProps): ReactElement {
  const { kind, entry, isAnswered, laterYear } = question;
  const rowProps = {
    title: getEntryTitle(entry),
    subtitle: getEntrySubtitle(entry),
    value: formatMoney(entry.amount ?? 0),
    onPress,
  };
  if (kind === 'redone') {
    return (
      <ListRow
        {...rowProps}
        role="checkbox"
        aria-checked={isAnswered}
        leading={
          <Icon name={isAnswered ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
        }
        trailingIcon={null}
      >
        <Text variant="caption">{t('sale.review.redone.later', { year: String(laterYear) })}</Text>
      </ListRow>
    );
  }
  return (
    <ListRow {...rowProps}>
      {isAnswered && (
        <Text variant="captionStrong" color="success">
          {describeAnswer(question)}
        </Text>
      )}
    </ListRow>
  );
}
