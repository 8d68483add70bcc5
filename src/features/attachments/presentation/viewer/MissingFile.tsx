import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { t } from '@/infrastructure/localization/translate';
import type { Attachment } from '@/ledger/records';

export function MissingFile(_: { attachment: Attachment }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="cloud-download-outline"
        title={t('attachments.notArrived.label')}
        message={t('attachments.notArrived.message')}
      />
    </Screen>
  );
}
