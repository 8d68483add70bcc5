import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/Chip';
import type {
  ReadingField,
  ReceiptReading,
} from '@/features/capture/domain/reading/receiptReading';
import { formatDate } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import { useEntryForm } from './entryFormContext';
import { applyPrefill } from './useReceiptPrefill';
import type { EntryDraft } from '../../domain/entryDraft';

interface ReadingMark {
  /** Set while the field holds an uncertain value from the receipt. */
  warning: string | undefined;
  /** Ends the warning, and keeps later readings from changing the field. */
  markEdited: () => void;
}

interface Candidate {
  label: string;
  patch: Partial<EntryDraft>;
}

export function useReadingMark(field: ReadingField): ReadingMark {
  const { form } = useEntryForm();
  const name = `sources.${field}` as const;
  const source = useWatch({ control: form.control, name });
  return {
    warning: source === 'uncertain' ? t('entryForm.reading.uncertain') : undefined,
    markEdited: () => {
      if (source !== 'user') form.setValue(name, 'user');
    },
  };
}

/** The value that was read comes first. */
function listCandidates(reading: ReceiptReading, field: ReadingField): Candidate[] {
  const { candidates } = reading;
  if (field === 'company') {
    const names = [reading.company ?? [], candidates.company].flat();
    return names.map((companyName) => ({ label: companyName, patch: { companyName } }));
  }
  if (field === 'date') {
    const dates = [reading.date ?? [], candidates.date].flat();
    return dates.map((date) => ({ label: formatDate(date), patch: { date } }));
  }
  const otherAmounts = field === 'otherReductionAmount' ? [] : candidates[field];
  const amounts = [reading[field] ?? [], otherAmounts].flat();
  return amounts.map((amount) => ({ label: formatMoney(amount), patch: { [field]: amount } }));
}

/** One tap confirms an uncertain value, or picks another that the receipt may mean. */
export function ReadingCheck({ field }: { field: ReadingField }): ReactElement | null {
  const { form, reading } = useEntryForm();
  const { warning } = useReadingMark(field);
  if (reading === null || warning === undefined) return null;
  return (
    <ChipGroup>
      {listCandidates(reading, field).map(({ label, patch }, index) => (
        <Chip
          key={label}
          label={label}
          variant={index === 0 ? 'warning' : 'plain'}
          icon={index === 0 ? 'check' : undefined}
          accessibilityLabel={t(`entryForm.reading.${index === 0 ? 'confirm' : 'change'}`, {
            value: label,
          })}
          onPress={() => applyPrefill(form, { patch, sources: { [field]: 'user' } })}
        />
      ))}
    </ChipGroup>
  );
}
