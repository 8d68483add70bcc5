import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useSheet } from '@/components/hooks/useSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { getRoomIcon } from '@/components/roomIcons';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { useEntryForm } from './entryFormContext';
import { FormRow } from './FormRow';
import { listReferenceOptions } from '../../data/listReferenceOptions';

const ICONS = { room: 'floor-plan', project: 'hammer-wrench' } as const;

/** Picks a room or a project by name. A new name is created when the entry is saved. */
export function ReferenceRow({ type }: { type: 'room' | 'project' }): ReactElement {
  const { form, home } = useEntryForm();
  const { field } = useController({ control: form.control, name: `${type}Name` });
  const references = useLedgerQuery(listReferenceOptions, home.id, type);
  const sheet = useSheet();
  const label = t(`entryForm.label.${type}Name`);
  const names = new Set([...references.map(({ name }) => name), field.value].filter(Boolean));
  const options = [...names].map((name) => ({
    value: name,
    label: name,
    icon: type === 'room' ? getRoomIcon(name) : ICONS.project,
  }));
  const noneOption = { value: '', label: t('common.none'), icon: 'link-off' } as const;
  return (
    <>
      <FormRow
        icon={ICONS[type]}
        label={label}
        valueText={field.value || null}
        onPress={sheet.open}
      />
      <OptionSheet
        controller={sheet}
        title={label}
        options={field.value ? [noneOption, ...options] : options}
        selectedValue={field.value}
        onSelect={field.onChange}
        onCreate={field.onChange}
      />
    </>
  );
}
