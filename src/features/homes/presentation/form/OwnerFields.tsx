import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useAction } from '@/components/hooks/useAction';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { MAX_OWNER_COUNT } from '@/ledger/records';

import type { HomeForm } from './homeFormSchema';
import { getOwnerLabel, useOwnerList } from './useOwnerList';

export function OwnerFields({ form, homeId }: { form: HomeForm; homeId: string }): ReactElement {
  const { control } = form;
  const { keys, addOwner, removeOwner } = useOwnerList(form, homeId);
  const removal = useAction(removeOwner);
  const { errors, isSubmitted } = useFormState({ control, name: 'owners' });
  const totalError = errors.owners?.root?.message ?? errors.owners?.message;
  return (
    <Section title={t('homes.form.owners')}>
      <Card>
        {keys.map((key, index) => (
          <View key={key} style={styles.owner}>
            <View style={styles.name}>
              <TextField
                control={control}
                name={`owners.${index}.name`}
                label={t('homes.form.ownerName', { number: index + 1 })}
                autoCapitalize="words"
              />
            </View>
            <View style={styles.share}>
              <TextField
                control={control}
                name={`owners.${index}.sharePct`}
                label={t('homes.form.ownerShare')}
                aria-label={t('homes.form.ownerShareLabel', { number: index + 1 })}
                inputMode="decimal"
                trailing="%"
                onChangeText={() => isSubmitted && form.trigger('owners')}
              />
            </View>
            {keys.length > 1 && (
              <IconButton
                icon="minus-circle-outline"
                color="error"
                label={t('homes.form.removeOwner', { number: index + 1 })}
                onPress={() => removal.run(index)}
              />
            )}
          </View>
        ))}
        {totalError && <Banner tone="error" title={totalError} />}
        {keys.length < MAX_OWNER_COUNT && (
          <Button variant="plain" icon="plus" label={t('homes.form.addOwner')} onPress={addOwner} />
        )}
      </Card>
      {keys.length > 1 && <DeviceOwnerField form={form} />}
    </Section>
  );
}

function DeviceOwnerField({ form: { control } }: { form: HomeForm }): ReactElement {
  const owners = useWatch({ control, name: 'owners' });
  const { field } = useController({ control, name: 'deviceOwnerId' });
  return (
    <Field label={t('homes.deviceOwner.question')} hint={t('homes.deviceOwner.hint')}>
      <ChipGroup>
        {owners.map((owner, index) => (
          <Chip
            key={owner.id}
            label={getOwnerLabel(owner, index)}
            isSelected={owner.id === field.value}
            onPress={() => field.onChange(owner.id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.small },
  name: { flexGrow: 3, flexBasis: 130, alignSelf: 'flex-start' },
  share: { flexGrow: 1, flexBasis: 100, alignSelf: 'flex-start' },
});
