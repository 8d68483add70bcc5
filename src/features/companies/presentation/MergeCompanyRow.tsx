import type { ReactElement } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useSheet } from '@/components/hooks/useSheet';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { listReferenceOptions } from '@/features/entries/data/listReferenceOptions';
import { t } from '@/infrastructure/localization/translate';
import type { Company } from '@/ledger/records';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { mergeCompanies } from '../data/companies';

/** Lets the user pick another spelling of `company` and merge it into this one. */
export function MergeCompanyRow({
  homeId,
  company,
}: {
  homeId: string;
  company: Company;
}): ReactElement {
  const ledger = useLedger();
  const { askConfirmation } = useDialogs();
  const picker = useSheet();
  const others = useLedgerQuery(listReferenceOptions, homeId, 'company').filter(
    ({ id }) => id !== company.id,
  );

  const merge = useAction(async (otherId: string) => {
    const otherName = others.find(({ id }) => id === otherId)?.name ?? '';
    const isConfirmed = await askConfirmation({
      title: t('companies.merge.question'),
      message: t('companies.merge.message', { otherName, name: company.name }),
      confirmLabel: t('companies.merge.confirm'),
    });
    if (isConfirmed) mergeCompanies(ledger, homeId, company.id, otherId);
  });

  return (
    <>
      <ListRow
        icon="call-merge"
        title={t('companies.merge.action')}
        titleVariant="body"
        onPress={picker.open}
      />
      <OptionSheet
        controller={picker}
        title={t('companies.merge.title')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={merge.run}
      />
    </>
  );
}
