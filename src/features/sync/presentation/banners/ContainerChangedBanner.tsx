import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { t } from '@/infrastructure/localization/translate';

import { adoptContainer } from '../../data/cloud/cloudContainer';
import { useSyncEngine } from '../SyncProvider';

export function ContainerChangedBanner(): ReactElement {
  const engine = useSyncEngine();
  const { askConfirmation } = useDialogs();
  const adopt = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.container.confirmTitle'),
      message: t('sync.container.confirmMessage'),
      confirmLabel: t('sync.container.confirm'),
    });
    if (!isConfirmed) return;
    await adoptContainer(engine);
    await engine.syncNow();
  });
  return (
    <Banner
      icon="cloud-question-outline"
      title={t('sync.deviceOnly')}
      message={t('sync.container.message')}
    >
      <ChipGroup>
        <Chip label={t('sync.container.action')} onPress={adopt.run} />
      </ChipGroup>
    </Banner>
  );
}
