import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldPathByValue, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { Note } from '@/components/Note';
import { Section } from '@/components/Section';
import { AttachmentStrip } from '@/features/attachments/presentation/AttachmentStrip';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import {
  createSaleDetailsInput,
  listSaleDetailChanges,
  type SaleDetailsInput,
  saleDetailsSchema,
  type SaleDetailsOutput,
} from './saleDetailsForm';
import { SaleFormScreen } from './SaleFormScreen';
import { getSaleScenario, saveSaleDetails } from '../../data/saleScenario';

type FocusField = 'price' | 'sellingCosts' | 'purchasePrice' | 'purchaseCosts';

const FLAT_FIELDS = ['capitalContribution', 'repairFundAtSale', 'repairFundAtPurchase'] as const;

export function SaleDetailsScreen({
  route,
}: StaticScreenProps<{ focus?: FocusField } | undefined>): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const [defaultValues] = useState(() =>
    createSaleDetailsInput(home, getSaleScenario(ledger.database, home.id)),
  );
  const form = useForm({
    defaultValues,
    resolver: zodResolver(saleDetailsSchema),
  });
  const { control } = form;
  const save = (output: SaleDetailsOutput): void =>
    saveSaleDetails(ledger, home.id, listSaleDetailChanges(defaultValues, output));

  const isFlat = home.type === 'flat';
  const editable = !home.isReadOnly;
  const renderAmount = (
    name: FieldPathByValue<SaleDetailsInput, string>,
    label: string,
    hint?: string,
  ): ReactElement => (
    <AmountField
      key={name}
      {...{ control, name, label, hint, editable }}
      autoFocus={editable && name.endsWith(`.${route.params?.focus}`)}
    />
  );
  return (
    <SaleFormScreen form={form} onSave={save}>
      <Section title={t('sale.details.sale')}>
        <Card>
          {renderAmount('scenario.price', t('sale.line.price'))}
          {renderAmount(
            'scenario.sellingCosts',
            t('sale.line.sellingCosts'),
            t('sale.details.sellingCostsHint'),
          )}
          <AttachmentStrip target={{ purpose: 'sellingCosts' }} />
          <TextField
            control={control}
            name="home.propertyDesignation"
            label={t(isFlat ? 'homes.form.flatDesignation' : 'homes.form.propertyDesignation')}
            editable={editable}
          />
        </Card>
      </Section>
      <Section title={t('homes.form.purchase')}>
        <Card>
          <Lockable isLocked={home.isReadOnly}>
            <DateField
              control={control}
              name="home.purchaseDate"
              label={t('homes.form.purchaseDate')}
            />
          </Lockable>
          {renderAmount(
            'home.purchasePrice',
            t('homes.form.purchasePrice'),
            t('homes.form.inheritedNote'),
          )}
          {renderAmount(
            'home.purchaseCosts',
            t('homes.form.purchaseCosts'),
            t(isFlat ? 'sale.details.flatPurchaseCostsHint' : 'homes.form.purchaseCostsHint'),
          )}
          <AttachmentStrip target={{ purpose: 'purchaseCosts' }} />
          <Lockable isLocked={home.isReadOnly}>
            <SwitchField
              control={control}
              name="home.wasNewAtPurchase"
              label={t('homes.form.wasNewAtPurchase')}
              hint={t('homes.form.wasNewAtPurchaseHint')}
            />
          </Lockable>
        </Card>
      </Section>
      {isFlat && (
        <Section title={t('sale.details.flat')}>
          <Card>
            {FLAT_FIELDS.map((field) => renderAmount(`scenario.${field}`, t(`sale.line.${field}`)))}
            <Lockable isLocked={home.isReadOnly}>
              <SwitchField
                control={control}
                name="home.isUnqualifiedAssociation"
                label={t('homes.form.isUnqualifiedAssociation')}
                hint={t('homes.form.isUnqualifiedAssociationHint')}
              />
            </Lockable>
          </Card>
          <Note>{t('sale.details.flatHint')}</Note>
        </Section>
      )}
      <Section title={t('sale.details.deferral')}>
        <Card>
          {defaultValues.deferrals.map(({ ownerName }, index) =>
            renderAmount(
              `deferrals.${index}.amount`,
              t('homes.form.deferredGain', { name: ownerName }),
            ),
          )}
        </Card>
        <Note>{`${t('homes.form.deferredGainHint')} ${t('sale.gain.deferralNote')}`}</Note>
      </Section>
    </SaleFormScreen>
  );
}

function Lockable({
  isLocked,
  children,
}: {
  isLocked: boolean;
  children: ReactNode;
}): ReactElement {
  return <View style={{ pointerEvents: isLocked ? 'none' : 'auto' }}>{children}</View>;
}
