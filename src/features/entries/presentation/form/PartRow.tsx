import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SwitchField } from '@/components/form/SwitchRow';
import { useSheet } from '@/components/hooks/useSheet';
import { type Option, OptionSheet } from '@/components/OptionSheet';
import { PART_ICONS } from '@/components/partIcons';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { PART_KINDS, type PartKind } from '@/ledger/records';

import { updateValues, useEntryForm } from './entryFormContext';
import { FormRow } from './FormRow';

export function PartRow(): ReactElement {
  const { form } = useEntryForm();
  const partId = useWatch({ control: form.control, name: 'partId' });
  const sheet = useSheet();
  const label = t('entryForm.label.partId');
  const options: Option<PartKind | null>[] = [
    ...PART_KINDS.map((kind) => ({
      value: kind,
      label: t(`common.partKind.${kind}`),
      icon: PART_ICONS[kind],
    })),
    { value: null, label: t('entryForm.part.none'), icon: 'link-off' },
  ];
  return (
    <>
      <FormRow
        icon={partId ? PART_ICONS[partId] : 'home-variant-outline'}
        label={label}
        valueText={partId && t(`common.partKind.${partId}`)}
        emptyText={t('entryForm.part.none')}
        onPress={sheet.open}
      />
      {partId !== null && (
        <View style={styles.maintenance}>
          <SwitchField
            control={form.control}
            name="isMaintenanceOnly"
            label={t('entryForm.part.maintenanceOnly')}
            hint={t('entryForm.part.maintenanceOnlyHint')}
          />
        </View>
      )}
      <OptionSheet
        controller={sheet}
        title={label}
        options={options}
        selectedValue={partId}
        onSelect={(kind) =>
          updateValues(form, { partId: kind, ...(kind === null && { isMaintenanceOnly: false }) })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  maintenance: { paddingHorizontal: spacing.margin, paddingBottom: spacing.gap },
});
