import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { useAction } from '@/components/hooks/useAction';
import { t } from '@/infrastructure/localization/translate';
import { updateHomeState } from '@/ledger/homeState';
import { useLedger } from '@/ledger/useLedger';

import { useCurrentHome } from './CurrentHomeProvider';

/** Asks which owner uses this phone, for a home that arrived by sync, sharing or restore. */
export function DeviceOwnerQuestion(): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const chooseOwner = useAction((deviceOwnerId: string) =>
    updateHomeState(ledger, home.id, { deviceOwnerId }),
  );
  return (
    <Banner
      tone="info"
      icon="account-question-outline"
      title={t('homes.deviceOwner.question')}
      message={t('homes.deviceOwner.hint')}
    >
      <ChipGroup>
        {home.owners.map((owner) => (
          <Chip key={owner.id} label={owner.name} onPress={() => chooseOwner.run(owner.id)} />
        ))}
      </ChipGroup>
    </Banner>
  );
}
