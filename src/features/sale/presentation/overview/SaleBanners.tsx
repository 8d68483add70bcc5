import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { useAction } from '@/components/hooks/useAction';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import { saveSaleDetails } from '../../data/saleScenario';
import type { SaleEstimate } from '../../domain/calculateSaleEstimate';
import { countOpenQuestions } from '../../domain/reviewQuestions';
import { MissingPricesBanner } from '../MissingPricesBanner';

/** What the user can do to make the estimate right. */
export function SaleBanners({ estimate }: { estimate: SaleEstimate }): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const { outcome, unassessedCount, rules } = estimate;
  const questionCount = countOpenQuestions(estimate);
  const faultyIds = estimate.rows.flatMap(({ cost }) => (cost.needsFix ? [cost.entry.id] : []));
  // A flat has neither lagfart nor pantbrev.
  const asksPurchaseCosts = outcome !== null && home.type !== 'flat' && home.purchaseCosts === null;
  return (
    <>
      {outcome === null && <MissingPricesBanner />}
      {faultyIds.length > 0 && (
        <Banner
          tone="error"
          title={t('sale.banner.needsFix', { count: faultyIds.length })}
          message={t('sale.year.needsFix')}
          onPress={() =>
            navigation.navigate('FilteredEntries', {
              title: t('sale.banner.needsFixTitle'),
              filter: { ids: faultyIds },
            })
          }
        />
      )}
      {questionCount > 0 && (
        <Banner
          icon="help-circle-outline"
          title={t('sale.banner.questions', { count: questionCount })}
          message={
            unassessedCount > 0 ? t('sale.banner.unassessed', { count: unassessedCount }) : ''
          }
          onPress={() => navigation.navigate('SaleReview', { saleYear: rules.saleYear })}
        />
      )}
      {asksPurchaseCosts && <PurchaseCostsQuestion homeId={home.id} />}
    </>
  );
}

function PurchaseCostsQuestion({ homeId }: { homeId: string }): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const answerNo = useAction(() => saveSaleDetails(ledger, homeId, { home: { purchaseCosts: 0 } }));
  return (
    <Banner
      tone="info"
      title={t('sale.banner.purchaseCosts')}
      message={t('sale.banner.purchaseCostsMessage')}
    >
      <ChipGroup>
        <Chip
          label={t('sale.banner.addCosts')}
          onPress={() => navigation.navigate('SaleDetails', { focus: 'purchaseCosts' })}
        />
        <Chip label={t('sale.banner.noCosts')} onPress={answerNo.run} />
      </ChipGroup>
    </Banner>
  );
}
