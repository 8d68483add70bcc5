import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useTask } from '@/components/hooks/useTask';
import { Screen } from '@/components/Screen';
import { useAttachmentDownloader } from '@/features/sync/presentation/useAttachmentDownloader';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Attachment } from '@/ledger/records';

/** Stands in for an attachment whose record is on this device but whose file is not. */
export function MissingFile({ attachment }: { attachment: Attachment }): ReactElement {
  const { files } = useServices();
  const { showMessage } = useDialogs();
  const downloadAttachments = useAttachmentDownloader();
  const download = useTask(async (task) => {
    await downloadAttachments([attachment], task);
    if (files.findAttachmentUri(getLocalPath(attachment)) !== null) return;
    void showMessage(
      t('attachments.notArrived.stillMissing'),
      t('attachments.notArrived.stillMissingMessage'),
    );
  });

  return (
    <Screen>
      <EmptyState
        icon="cloud-download-outline"
        title={t('attachments.notArrived.label')}
        message={t('attachments.notArrived.message')}
      >
        <Button
          label={t('attachments.notArrived.download')}
          isBusy={download.isBusy}
          onPress={download.run}
        />
      </EmptyState>
    </Screen>
  );
}
