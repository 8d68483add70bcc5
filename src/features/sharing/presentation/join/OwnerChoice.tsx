import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useAction } from '@/components/hooks/useAction';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatPercentage } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { updateHomeState } from '@/ledger/homeState';
import { useLedger } from '@/ledger/useLedger';

/** The last step of joining: which of the current home's owners uses this phone. */
export function OwnerChoice(): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const home = useCurrentHome();
  const choose = useAction((deviceOwnerId: string) => {
    updateHomeState(ledger, home.id, { deviceOwnerId });
    navigation.navigate('Tabs', { screen: 'Overview' }, { pop: true });
  });

  return (
    <Screen>
      <Banner
        tone="success"
        title={t('sharing.join.joined.title', { name: home.name })}
        message={t('sharing.join.joined.message')}
      />
      <Section title={t('sharing.join.joined.question')}>
        <RowGroup>
          {home.owners.map((owner) => (
            <ListRow
              key={owner.id}
              icon="account-outline"
              title={owner.name}
              subtitle={t('sharing.join.joined.owns', { share: formatPercentage(owner.sharePct) })}
              onPress={() => choose.run(owner.id)}
            />
          ))}
        </RowGroup>
        <Note>{t('homes.deviceOwner.hint')}</Note>
        <Button
          variant={home.owners.length === 1 ? 'primary' : 'secondary'}
          icon="account-plus-outline"
          label={t('sharing.join.joined.addMe')}
          onPress={() => navigation.navigate('HomeForm', { homeId: home.id })}
        />
      </Section>
    </Screen>
  );
}
