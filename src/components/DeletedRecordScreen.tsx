import type { ReactElement } from 'react';

import { t } from '@/infrastructure/localization/translate';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Takes the place of a page whose record was deleted on another device. */
export function DeletedRecordScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="trash-can-outline"
        title={t('common.deletedRecord.title')}
        message={t('common.deletedRecord.message')}
      />
    </Screen>
  );
}
