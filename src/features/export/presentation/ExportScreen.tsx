import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/Card';
import { useAction } from '@/components/hooks/useAction';
import { useTask } from '@/components/hooks/useTask';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useAttachmentDownloader } from '@/features/sync/presentation/useAttachmentDownloader';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { ContentCard } from './ContentCard';
import { ExportResult } from './ExportResult';
import { useTemporaryFiles } from './useTemporaryFiles';
import { createCsvExport } from '../data/createCsvExport';
import { createZipExport, type ZipExport } from '../data/createZipExport';
import { loadExportSummary } from '../data/loadExportSummary';

export function ExportScreen(): ReactElement {
  const ledger = useLedger();
  const { files, computeSha256, shareFile } = useServices();
  const downloadAttachments = useAttachmentDownloader();
  const deleteOnClose = useTemporaryFiles();
  const home = useCurrentHome();
  const summary = useLedgerQuery(loadExportSummary, home.id);
  const [zipExport, setZipExport] = useState<ZipExport | null>(null);

  const csvSharing = useAction(async () => {
    const uri = await createCsvExport(ledger, files, home.id);
    deleteOnClose([{ uri }]);
    await shareFile(uri);
  });
  const zipCreation = useTask(async (task) => {
    const services = { files, computeSha256, downloadAttachments };
    const result = await createZipExport(ledger, services, home.id, task);
    deleteOnClose(result.volumes);
    setZipExport(result);
  });

  const contentCard = <ContentCard homeName={home.name} summary={summary} />;
  if (zipExport) return <ExportResult zipExport={zipExport}>{contentCard}</ExportResult>;
  return (
    <Screen>
      {contentCard}
      {zipCreation.isBusy ? (
        <TaskProgress
          title={t('export.zip.creating')}
          fraction={zipCreation.fraction}
          onCancel={zipCreation.cancel}
        />
      ) : (
        <RowGroup>
          <ListRow
            icon="folder-zip-outline"
            title={t('export.zip.title')}
            subtitle={t('export.zip.hint')}
            onPress={zipCreation.run}
          />
          <ListRow
            icon="file-table-outline"
            title={t('export.csv.title')}
            subtitle={t('export.csv.hint')}
            trailingIcon="export-variant"
            onPress={csvSharing.run}
          />
        </RowGroup>
      )}
      <Note>{t('export.note')}</Note>
    </Screen>
  );
}
