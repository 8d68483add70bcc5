import type { ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { useSheet } from '@/components/hooks/useSheet';
import { type Option, OptionSheet } from '@/components/OptionSheet';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { useReferenceOptions } from './useReferenceOptions';
import { listEntryYears } from '../../data/listEntryYears';
import type { EntryFilter } from '../../domain/entryFilter';

interface FilterChipsProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

type FilterKey = (typeof FILTER_KEYS)[number];

const FILTER_KEYS = [
  'year',
  'roomId',
  'projectId',
  'isIncomplete',
  'hasNoReceipt',
  'isPossibleDuplicate',
] as const;

/** Active filters come first, so that none is hidden beyond the screen's edge. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const home = useCurrentHome();
  const years = useLedgerQuery(listEntryYears, home.id);
  const optionsByKey: Partial<Record<FilterKey, Option<unknown>[]>> = {
    year: years.map((year) => ({ value: year, label: String(year ?? t('common.noDate')) })),
    roomId: useReferenceOptions('room'),
    projectId: useReferenceOptions('project'),
  };
  const activeKeys = FILTER_KEYS.filter((key) => filter[key] !== undefined);
  const inactiveKeys = FILTER_KEYS.filter((key) => filter[key] === undefined);
  return (
    // The key scrolls the chips back to the start when their order changes.
    <ChipScroller key={activeKeys.join()}>
      {[...activeKeys, ...inactiveKeys].map((key) => (
        <FilterChip
          key={key}
          name={t(`entries.filter.${key}`)}
          value={filter[key]}
          options={optionsByKey[key]}
          onChange={(value) => onChange({ ...filter, [key]: value })}
        />
      ))}
    </ChipScroller>
  );
}

interface FilterChipProps {
  name: string;
  /** Undefined while the filter is off. */
  value: unknown;
  /** Without options, the chip switches between true and undefined. */
  options?: Option<unknown>[];
  onChange: (value: unknown) => void;
}

function FilterChip({ name, value, options, onChange }: FilterChipProps): ReactElement {
  const sheet = useSheet();
  if (value !== undefined) {
    const option = options?.find((candidate) => candidate.value === value);
    const label = option?.label ?? (typeof value === 'number' ? String(value) : name);
    return (
      <Chip
        isSelected
        label={label}
        trailingIcon="close"
        accessibilityLabel={t('entries.filter.remove', { label })}
        onPress={() => onChange(undefined)}
      />
    );
  }
  if (options === undefined) return <Chip label={name} onPress={() => onChange(true)} />;
  return (
    <>
      <Chip label={name} trailingIcon="chevron-down" onPress={sheet.open} />
      <OptionSheet controller={sheet} title={name} options={options} onSelect={onChange} />
    </>
  );
}
