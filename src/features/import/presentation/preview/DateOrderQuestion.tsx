import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { formatDate } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';

import type { AmbiguousDate } from '../../domain/rows/readDates';
import type { DateOrder } from '../../domain/values/parseDate';

interface DateOrderQuestionProps {
  example: AmbiguousDate;
  order: DateOrder | null;
  onSelect: (order: DateOrder) => void;
}

/** Settles the order of day and month for a whole column, by one of its dates. */
export function DateOrderQuestion({
  example,
  order,
  onSelect,
}: DateOrderQuestionProps): ReactElement {
  return (
    <Banner
      tone={order === null ? 'warning' : 'info'}
      icon="calendar-question-outline"
      title={t('import.dateOrder.question', { text: example.text })}
      message={t('import.dateOrder.message')}
    >
      <ChipGroup>
        {example.choices.map((choice) => (
          <Chip
            key={choice.order}
            label={formatDate(choice.date, choice.precision)}
            isSelected={choice.order === order}
            onPress={() => onSelect(choice.order)}
          />
        ))}
      </ChipGroup>
    </Banner>
  );
}
