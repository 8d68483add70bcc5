import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { SaleFormScreen } from './SaleFormScreen';
import { createTaxConstantsInput, taxConstantsSchema } from './taxConstantsForm';
import { getSaleScenario, updateSaleScenario } from '../../data/saleScenario';
import {
  createTaxOverrides,
  getDefaultTaxConstants,
  resolveTaxConstants,
  type TaxConstants,
} from '../../domain/taxConstants';

export function TaxConstantsScreen(): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const { taxOverrides } = useLedgerQuery(getSaleScenario, home.id);
  const defaultInput = createTaxConstantsInput(getDefaultTaxConstants(home));
  const form = useForm({
    defaultValues: createTaxConstantsInput(resolveTaxConstants(home, taxOverrides)),
    resolver: zodResolver(taxConstantsSchema),
  });
  const save = (constants: TaxConstants): void =>
    updateSaleScenario(ledger, home.id, { taxOverrides: createTaxOverrides(home, constants) });

  const renderField = (
    name: keyof TaxConstants,
    inputMode: 'numeric' | 'decimal',
    unit = '',
  ): ReactElement => (
    <TextField
      control={form.control}
      name={name}
      label={t(`sale.constants.${name}`)}
      hint={t('sale.constants.default', { value: `${defaultInput[name]} ${unit}`.trim() })}
      inputMode={inputMode}
      trailing={unit || undefined}
      editable={!home.isReadOnly}
    />
  );
  return (
    <SaleFormScreen form={form} onSave={save}>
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
          {renderField('taxableNumerator', 'numeric')}
          {renderField('taxableDenominator', 'numeric')}
          {renderField('taxRatePct', 'decimal', '%')}
          {renderField('deductibleLossPct', 'decimal', '%')}
        </Card>
      </Section>
      {!home.isReadOnly && (
        <Button
          variant="secondary"
          icon="restore"
          label={t('sale.constants.reset')}
          onPress={() => form.reset(defaultInput, { keepDefaultValues: true })}
        />
      )}
    </SaleFormScreen>
  );
}
