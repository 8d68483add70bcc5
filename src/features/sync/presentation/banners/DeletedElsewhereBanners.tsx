import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { deleteHome } from '@/features/homes/data/deleteHome';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import type { Home } from '@/ledger/records';
import { useLedgerQuery } from '@/ledger/useLedger';

import { keepHomeAsOwn } from '../../data/keepHomeAsOwn';
import { listHomeIdsDeletedElsewhere } from '../../data/listTransportConditions';
import { useSyncEngine } from '../SyncProvider';

function DeletedElsewhereBanner({ home }: { home: Home }): ReactElement {
  const engine = useSyncEngine();
  const { selectHome } = useHomeSelection();
  const { askConfirmation } = useDialogs();
  const keep = useAction(() => {
    selectHome(keepHomeAsOwn(engine, home.id));
    engine.requestSync();
  });
  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.deleted.confirmTitle', { name: home.name }),
      message: t('sync.deleted.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteHome(engine.ledger, engine.services.files, home.id);
    engine.requestSync();
  });
  return (
    <Banner
      icon="home-alert-outline"
      title={t('sync.deleted.title')}
      message={t('sync.deleted.message', { name: home.name })}
    >
      <ChipGroup>
        <Chip label={t('sync.deleted.keep')} onPress={keep.run} />
        <Chip label={t('sync.deleted.delete')} onPress={remove.run} />
      </ChipGroup>
    </Banner>
  );
}

/** Asks about every such home, not only the current one. */
export function DeletedElsewhereBanners(): ReactElement[] {
  const { homes } = useHomeSelection();
  const homeIds = homes.map((home) => home.id);
  const deletedHomeIds = useLedgerQuery(listHomeIdsDeletedElsewhere, homeIds);
  return homes
    .filter((home) => deletedHomeIds.includes(home.id))
    .map((home) => <DeletedElsewhereBanner key={home.id} home={home} />);
}
