import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FooterCaption } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import type { SaleScenario } from '@/ledger/records';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { DeductionTable } from './DeductionTable';
import { PriceRows } from './PriceRows';
import { SaleBanners } from './SaleBanners';
import { SaleLinks } from './SaleLinks';
import { SaleSummary } from './SaleSummary';
import { YearChoice } from './YearChoice';
import { loadSaleEstimate } from '../../data/loadSaleEstimate';
import { loadReviewQuestions } from '../../data/review';
import { getSaleScenario, updateSaleScenario } from '../../data/saleScenario';

export function SaleScreen(): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const scenario = useLedgerQuery(getSaleScenario, home.id);
  // A read-only home cannot save the year, but its owner still needs the estimate and the PDF.
  const [unsavedYear, setUnsavedYear] = useState<number | null>(null);
  const saleYear = unsavedYear ?? scenario.year;
  const selectYear = useAction((year: number) =>
    home.isReadOnly ? setUnsavedYear(year) : updateSaleScenario(ledger, home.id, { year }),
  );
  const yearChoice = <YearChoice selectedYear={saleYear} onSelect={selectYear.run} />;

  if (saleYear !== null) {
    return <Estimate scenario={scenario} saleYear={saleYear} yearChoice={yearChoice} />;
  }
  return (
    <Screen>
      {yearChoice}
      <EmptyState
        icon="calendar-blank-outline"
        title={t('sale.yearChoice.title')}
        message={t('sale.yearChoice.message')}
      />
    </Screen>
  );
}

interface EstimateProps {
  scenario: SaleScenario;
  saleYear: number;
  yearChoice: ReactElement;
}

function Estimate({ scenario, saleYear, yearChoice }: EstimateProps): ReactElement {
  const navigation = useNavigation();
  const { database } = useLedger();
  const home = useCurrentHome();
  const estimate = useLedgerQuery(loadSaleEstimate, home, saleYear);
  const startPdf = useAction(() => {
    const questions = home.isReadOnly ? [] : loadReviewQuestions(database, home, saleYear);
    const needsReview = questions.some((question) => !question.isAnswered);
    navigation.navigate(needsReview ? 'SaleReview' : 'SalePdf', { saleYear });
  });
  return (
    <Screen
      footer={
        <>
          <FooterCaption>{t('sale.disclaimer')}</FooterCaption>
          <Button icon="file-document-outline" label={t('sale.createPdf')} onPress={startPdf.run} />
        </>
      }
    >
      {yearChoice}
      <SaleSummary estimate={estimate} />
      {home.isReadOnly ? (
        <Banner tone="info" icon="lock-outline" title={t('common.readOnly')} />
      ) : (
        <SaleBanners estimate={estimate} />
      )}
      <PriceRows scenario={scenario} />
      <DeductionTable estimate={estimate} />
      <SaleLinks saleYear={saleYear} taxOverrides={scenario.taxOverrides} />
      <Note>{t('sale.gain.deferralNote')}</Note>
    </Screen>
  );
}
