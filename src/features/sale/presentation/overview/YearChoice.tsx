import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller } from '@/components/Chip';
import { useSheet } from '@/components/hooks/useSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { SectionLabel } from '@/components/Section';
import { t } from '@/infrastructure/localization/translate';
import { useToday } from '@/infrastructure/services/useServices';
import { getYear } from '@/lib/calendarDate';

interface YearChoiceProps {
  selectedYear: number | null;
  onSelect: (year: number) => void;
}

const CHIP_COUNT = 4;
/** Skatteverket can reassess a return until the sixth year after the sale. */
const PAST_YEAR_COUNT = 6;
const FUTURE_YEAR_COUNT = 20;

function listYears(firstYear: number, count: number): number[] {
  return Array.from({ length: count }, (_, offset) => firstYear + offset);
}

export function YearChoice({ selectedYear, onSelect }: YearChoiceProps): ReactElement {
  const sheet = useSheet();
  const currentYear = getYear(useToday());
  const nearYears = listYears(currentYear - 1, CHIP_COUNT);
  const chipYears =
    selectedYear === null || nearYears.includes(selectedYear)
      ? nearYears
      : listYears(selectedYear - 1, CHIP_COUNT);
  const allYears = listYears(
    currentYear - PAST_YEAR_COUNT,
    PAST_YEAR_COUNT + 1 + FUTURE_YEAR_COUNT,
  );
  return (
    <View>
      <SectionLabel title={t('sale.yearChoice.label')} />
      <ChipScroller>
        {chipYears.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        ))}
        <Chip
          label={t('sale.yearChoice.other')}
          accessibilityLabel={t('sale.yearChoice.otherLabel')}
          onPress={sheet.open}
        />
      </ChipScroller>
      <OptionSheet
        controller={sheet}
        title={t('sale.yearChoice.label')}
        options={allYears.map((year) => ({ value: year, label: String(year) }))}
        selectedValue={selectedYear ?? undefined}
        onSelect={onSelect}
      />
    </View>
  );
}
