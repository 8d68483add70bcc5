import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { getSaleScenario, updateSaleScenario } from '../../data/saleScenario';
import {
  createTaxOverrides,
  getDefaultTaxConstants,
  resolveTaxConstants,
  type TaxConstants,
} from '../../domain/taxConstants';
import { FormScreen } from './FormScreen';
import { createTaxConstantsInput, taxConstantsSchema } from './taxConstantsForm';

export function TaxConstantsScreen(): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const home = useCurrentHome();
  const { taxOverrides } = useLedgerQuery(getSaleScenario, home.id);
  const defaultInput = createTaxConstantsInput(getDefaultTaxConstants(home));
  const { control, handleSubmit, reset } = useForm({
    defaultValues: createTaxConstantsInput(resolveTaxConstants(home, taxOverrides)),
    resolver: zodResolver(taxConstantsSchema),
  });
  const { isDirty, isSubmitted, isValid } = useFormState({ control });
  const liftGuard = useDiscardGuard(isDirty);
  const submit = handleSubmit((constants) => {
    updateSaleScenario(ledger, home.id, { taxOverrides: createTaxOverrides(home, constants) });
    liftGuard();
    navigation.goBack();
  });

  const renderField = (
    name: keyof TaxConstants,
    inputMode: 'numeric' | 'decimal',
    unit = '',
  ): ReactElement => (
    <TextField
      control={control}
      name={name}
      label={t(`sale.constants.${name}`)}
      hint={t('sale.constants.default', { value: `${defaultInput[name]} ${unit}`.trim() })}
      inputMode={inputMode}
      trailing={unit || undefined}
      editable={!home.isReadOnly}
    />
  );
  return (
    <FormScreen hasErrors={isSubmitted && !isValid} onSubmit={submit}>
      <Text variant="small" color="secondaryText">
        {t('sale.constants.introduction')}
      </Text>
      <Section title={t('sale.constants.deductions')}>
        <Card>
          {renderField('yearThreshold', 'decimal', 'kr')}
          {renderField('repairWindowYears', 'numeric', t('sale.constants.years'))}
        </Card>
      </Section>
      <Section title={t('sale.constants.tax')}>
        <Card>
          <FieldRow
            left={renderField('taxableNumerator', 'numeric')}
            right={renderField('taxableDenominator', 'numeric')}
          />
          {renderField('taxRatePct', 'decimal', '%')}
          {renderField('deductibleLossPct', 'decimal', '%')}
        </Card>
      </Section>
      {!home.isReadOnly && (
        <Button
          variant="secondary"
          icon="restore"
          label={t('sale.constants.reset')}
          onPress={() => reset(defaultInput, { keepDefaultValues: true })}
        />
      )}
    </FormScreen>
  );
}
