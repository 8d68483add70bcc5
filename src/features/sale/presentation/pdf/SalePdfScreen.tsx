import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { FooterCaption } from '@/components/Footer';
import { useTask } from '@/components/hooks/useTask';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useAttachmentDownloader } from '@/features/sync/presentation/useAttachmentDownloader';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { PdfCheckList } from './PdfCheckList';
import { loadPdfCheck } from '../../data/loadPdfCheck';
import { createSalePdf } from '../../data/pdf/createSalePdf';
import { getFormName } from '../../domain/gainLines';

export function SalePdfScreen({ route }: StaticScreenProps<{ saleYear: number }>): ReactElement {
  const { saleYear } = route.params;
  const navigation = useNavigation();
  const ledger = useLedger();
  const { files, printPdf } = useServices();
  const downloadAttachments = useAttachmentDownloader();
  const home = useCurrentHome();
  const check = useLedgerQuery(loadPdfCheck, home, saleYear);
  const creation = useTask(async (task) => {
    const services = { files, printPdf, downloadAttachments };
    const pdf = await createSalePdf(ledger, services, home, saleYear, task);
    navigation.navigate('SalePdfPreview', { pdf });
  });

  const footer = (
    <>
      <FooterCaption>{t('sale.pdf.deductedCount', { count: check.deductedCount })}</FooterCaption>
      <Button icon="file-document-outline" label={t('sale.createPdf')} onPress={creation.run} />
    </>
  );
  return (
    <Screen footer={!creation.isBusy && footer}>
      <RowGroup>
        <ListRow
          icon="file-pdf-box"
          title={t('sale.pdf.contents', { form: getFormName(home), year: saleYear })}
          subtitle={t('sale.pdf.contentsHint')}
        />
      </RowGroup>
      {creation.isBusy ? (
        <TaskProgress
          title={t('sale.pdf.creating')}
          fraction={creation.fraction}
          onCancel={creation.cancel}
        />
      ) : (
        <PdfCheckList check={check} saleYear={saleYear} />
      )}
    </Screen>
  );
}
