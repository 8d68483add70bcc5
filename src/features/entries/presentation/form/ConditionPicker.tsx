import type { ReactElement } from 'react';

import { Field } from '@/components/form/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/infrastructure/localization/translate';

interface ConditionPickerProps {
  label: string;
  value: number | null;
  /** Tapping the selected step clears it, which gives null. */
  onChange: (value: number | null) => void;
}

const OPTIONS = [0, 1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

/** The scale from 0 (very poor) to 5 (new). */
export function ConditionPicker({ label, value, onChange }: ConditionPickerProps): ReactElement {
  return (
    <Field label={label} hint={t('entryForm.condition.scale')}>
      <SegmentedControl
        accessibilityLabel={label}
        options={OPTIONS}
        value={value}
        onChange={(step) => onChange(step === value ? null : step)}
      />
    </Field>
  );
}
