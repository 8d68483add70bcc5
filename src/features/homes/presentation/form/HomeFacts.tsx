import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatDate, formatPercentage } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { Home } from '@/ledger/records';
import { formatMoney } from '@/lib/money';

/** What the form shows in place of its fields when the home is read-only. */
export function HomeFacts({ home }: { home: Home }): ReactElement {
  const facts = [
    [t('homes.form.name'), home.name],
    [t('homes.form.type'), t(`common.homeType.${home.type}`)],
    [t('homes.form.purchaseDate'), home.purchaseDate && formatDate(home.purchaseDate)],
    [t('homes.form.purchasePrice'), home.purchasePrice && formatMoney(home.purchasePrice)],
    [t('homes.form.purchaseCosts'), home.purchaseCosts && formatMoney(home.purchaseCosts)],
    [t('homes.form.propertyDesignation'), home.propertyDesignation],
  ] as const;
  return (
    <>
      <Banner tone="info" icon="lock-outline" title={t('common.readOnly')} />
      <RowGroup>
        {facts.map(([title, text]) =>
          text ? <ListRow key={title} title={title} titleVariant="body" detail={text} /> : null,
        )}
      </RowGroup>
      <Section title={t('homes.form.owners')}>
        <RowGroup>
          {home.owners.map(({ id, name, sharePct }) => (
            <ListRow key={id} title={name} titleVariant="body" value={formatPercentage(sharePct)} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
