import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useSheet } from '@/components/hooks/useSheet';
import type { IconName } from '@/components/Icon';
import { type Option, OptionSheet } from '@/components/OptionSheet';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { DEDUCTION_CLASSES } from '@/ledger/records';
import { useLedger } from '@/ledger/useLedger';

import { ToolbarButton } from './ToolbarButton';
import { useReferenceOptions } from './useReferenceOptions';
import { setEntriesClass, setEntriesPayer, setEntriesReference } from '../../data/updateEntries';

interface EditButtonProps<Value> {
  field: 'room' | 'project' | 'deductionClass' | 'payments';
  icon: IconName;
  count: number;
  options: Option<Value>[];
  onSelect: (value: Value) => void;
  onCreate?: (name: string) => void;
}

/** The toolbar buttons that set one field on every selected entry. */
export function BulkEditButtons({ entryIds }: { entryIds: string[] }): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const count = entryIds.length;
  const referenceOptions = {
    room: useReferenceOptions('room'),
    project: useReferenceOptions('project'),
  };
  const classOptions = DEDUCTION_CLASSES.filter((value) => value !== 'unset').map((value) => ({
    value,
    label: t(`common.deductionClass.${value}`),
    subtitle: t(`entryForm.deduction.summary.${value}`),
  }));
  const ownerOptions = home.owners.map(({ id, name }) => ({ value: `owner:${id}`, label: name }));
  const splitOptions = (['equal', 'byShare'] as const).map((value) => ({
    value,
    label: t(`entries.selection.${value}`),
  }));

  function setPayer(value: string): void {
    const isSplit = value === 'equal' || value === 'byShare';
    setEntriesPayer(
      ledger,
      home,
      entryIds,
      isSplit ? value : { ownerId: value.replace('owner:', '') },
    );
  }

  return (
    <>
      {(['room', 'project'] as const).map((type) => (
        <EditButton
          key={type}
          field={type}
          icon={type === 'room' ? 'floor-plan' : 'hammer-wrench'}
          count={count}
          options={referenceOptions[type]}
          onSelect={(id) => setEntriesReference(ledger, home.id, entryIds, type, { id })}
          onCreate={(name) => setEntriesReference(ledger, home.id, entryIds, type, { name })}
        />
      ))}
      <EditButton
        field="deductionClass"
        icon="scale-balance"
        count={count}
        options={classOptions}
        onSelect={(value) => setEntriesClass(ledger, home.id, entryIds, value)}
      />
      <EditButton
        field="payments"
        icon="account-cash-outline"
        count={count}
        options={home.owners.length > 1 ? [...ownerOptions, ...splitOptions] : ownerOptions}
        onSelect={setPayer}
      />
    </>
  );
}

/** Asks before it writes, since a mistaken tap would overwrite the field on every entry. */
function EditButton<Value>({
  field,
  icon,
  count,
  options,
  onSelect,
  onCreate,
}: EditButtonProps<Value>): ReactElement {
  const sheet = useSheet();
  const { askConfirmation } = useDialogs();
  const label = t(`entries.field.${field}`);
  const edit = useAction(async (valueLabel: string | undefined, write: () => void) => {
    const isConfirmed = await askConfirmation({
      title: t('entries.selection.editTitle', { count }),
      message: `${label}: ${valueLabel}`,
      confirmLabel: t('entries.selection.editConfirm'),
    });
    if (!isConfirmed) return;
    write();
    void notificationAsync(NotificationFeedbackType.Success);
  });
  const findLabel = (value: Value): string | undefined =>
    options.find((option) => option.value === value)?.label;
  return (
    <>
      <ToolbarButton icon={icon} label={label} isDisabled={count === 0} onPress={sheet.open} />
      <OptionSheet
        controller={sheet}
        title={label}
        options={options}
        onSelect={(value) => edit.run(findLabel(value), () => onSelect(value))}
        onCreate={onCreate && ((name) => edit.run(name, () => onCreate(name)))}
      />
    </>
  );
}
