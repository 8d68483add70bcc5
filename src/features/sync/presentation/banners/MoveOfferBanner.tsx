import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { useAction } from '@/components/hooks/useAction';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { acceptMoveOffer, declineMoveOffer, findMoveOffer } from '../../data/starterHome';
import { useSyncEngine } from '../SyncProvider';

export function MoveOfferBanner(): ReactElement | null {
  const engine = useSyncEngine();
  const { selectHome } = useHomeSelection();
  const offer = useLedgerQuery(findMoveOffer);
  const accept = useAction((starterHomeId: string, targetHomeId: string) => {
    acceptMoveOffer(engine, starterHomeId, targetHomeId);
    selectHome(targetHomeId);
  });
  const decline = useAction((homeId: string) => declineMoveOffer(engine.ledger, homeId));
  if (offer === null) return null;
  const starterName = t('common.placeholderHome.name');
  return (
    <Banner
      tone="info"
      icon="home-import-outline"
      title={t('sync.move.title', { count: offer.entryCount, name: starterName })}
      message={t('sync.move.message', { count: offer.entryCount })}
    >
      <ChipGroup>
        {offer.targets.map(({ id, name }) => (
          <Chip
            key={id}
            label={t('sync.move.accept', { name })}
            onPress={() => accept.run(offer.starterHomeId, id)}
          />
        ))}
        <Chip label={t('sync.move.decline')} onPress={() => decline.run(offer.starterHomeId)} />
      </ChipGroup>
    </Banner>
  );
}
