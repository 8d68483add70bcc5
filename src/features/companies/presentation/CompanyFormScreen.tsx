import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { nameSchema } from '@/components/form/fieldSchemas';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { deleteCompany, findCompany, saveCompany } from '../data/companies';

const optionalTextSchema = z.string().transform((text) => text.trim() || null);

const companyFormSchema = z.object({
  name: nameSchema,
  phone: optionalTextSchema,
  orgNumber: optionalTextSchema,
});

export function CompanyFormScreen({
  route,
}: StaticScreenProps<{ companyId?: string }>): ReactElement {
  const { companyId } = route.params;
  const ledger = useLedger();
  const homeId = useCurrentHome().id;
  const company = useLedgerQuery(findCompany, homeId, companyId ?? null);
  const form = useForm({
    resolver: zodResolver(companyFormSchema),
    defaultValues: {
      name: company?.name ?? '',
      phone: company?.phone ?? '',
      orgNumber: company?.orgNumber ?? '',
    },
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      onSave={(fields) => saveCompany(ledger, homeId, companyId, fields)}
      deletion={
        company && {
          label: t('companies.delete'),
          message: t('companies.deleteMessage'),
          closedScreenCount: 2,
          onDelete: () => deleteCompany(ledger, homeId, company.id),
        }
      }
    >
      <TextField control={control} name="name" label={t('companies.name')} autoCapitalize="words" />
      <TextField control={control} name="phone" label={t('companies.phone')} inputMode="tel" />
      <TextField
        control={control}
        name="orgNumber"
        label={t('companies.orgNumber')}
        keyboardType="numbers-and-punctuation"
      />
    </FormScreen>
  );
}
