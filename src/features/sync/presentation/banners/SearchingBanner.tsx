import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { findStarterHomeId } from '../../data/starterHome';
import { useSyncEngine } from '../SyncProvider';

/** Shown on a phone that has only its starter home, while other homes may be on their way. */
export function SearchingBanner(): ReactElement | null {
  const { homes } = useHomeSelection();
  const starterHomeId = useLedgerQuery(findStarterHomeId);
  const isSearching = useStore(useSyncEngine().store, ({ jobs, isConnected }) =>
    Object.values(jobs).some(
      (job) =>
        isConnected && job.transport === 'icloud' && job.homeId !== starterHomeId && job.isWaiting,
    ),
  );
  if (!isSearching || homes.some((home) => home.id !== starterHomeId)) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-search-outline"
      title={t('sync.searching.title')}
      message={t('sync.searching.message')}
    />
  );
}
