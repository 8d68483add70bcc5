import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatPercentage } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useColors } from '@/infrastructure/theme/useTheme';
import { useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';

import { formatTaxRange, getGainLabel } from './formatEstimate';
import { MissingPricesBanner } from './MissingPricesBanner';
import { loadSaleEstimate } from '../data/loadSaleEstimate';
import type { SaleOutcome } from '../domain/calculateSaleEstimate';
import { getFormName } from '../domain/gainLines';

export function SaleGainScreen({ route }: StaticScreenProps<{ saleYear: number }>): ReactElement {
  const home = useCurrentHome();
  const estimate = useLedgerQuery(loadSaleEstimate, home, route.params.saleYear);
  const { outcome } = estimate;
  const { taxRatePct, taxableNumerator, taxableDenominator } = estimate.rules.constants;
  return (
    <Screen>
      {outcome === null && <MissingPricesBanner />}
      <Section title={t('sale.gain.wholeHome')}>
        <RowGroup>
          {estimate.gainLines.map(({ point, kind, amount, sign }) => (
            <ListRow
              key={kind}
              title={t(`sale.line.${kind}`)}
              titleVariant="body"
              subtitle={t('sale.gain.point', { point, form: getFormName(home) })}
              value={amount === null ? undefined : formatMoney(sign * amount)}
              detail={amount === null && t('sale.notGiven')}
            />
          ))}
          {outcome && (
            <ResultRow
              title={getGainLabel(outcome.gain, estimate.unassessedCount > 0)}
              value={formatMoney(outcome.gain)}
            />
          )}
        </RowGroup>
      </Section>
      {outcome?.ownerTaxes.map((ownerTax) => (
        <OwnerSection key={ownerTax.owner.id} ownerTax={ownerTax} />
      ))}
      <Note>
        {t('sale.gain.formula', {
          rate: formatPercentage(taxRatePct, 2),
          numerator: taxableNumerator,
          denominator: taxableDenominator,
        })}
      </Note>
      <Note>{`${t('sale.gain.deferralNote')} ${t('sale.disclaimer')}`}</Note>
    </Screen>
  );
}

function OwnerSection({ ownerTax }: { ownerTax: SaleOutcome['ownerTaxes'][number] }): ReactElement {
  const { owner, gain, deductibleLoss } = ownerTax;
  const renderLine = (title: string, amount: number): ReactElement => (
    <ListRow title={title} titleVariant="body" value={formatMoney(amount)} />
  );
  return (
    <Section title={owner.name} value={formatPercentage(owner.sharePct, 2)}>
      <RowGroup>
        {renderLine(t(gain < 0 ? 'sale.gain.lossShare' : 'sale.gain.share'), gain)}
        {owner.deferredGain > 0 && renderLine(t('sale.gain.deferredGain'), owner.deferredGain)}
        {deductibleLoss > 0 && renderLine(t('sale.summary.deductibleLoss'), deductibleLoss)}
        <ResultRow title={t('sale.summary.tax')} value={formatTaxRange(ownerTax)} />
      </RowGroup>
    </Section>
  );
}

function ResultRow(props: { title: string; value: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors.tint }}>
      <ListRow {...props} />
    </View>
  );
}
