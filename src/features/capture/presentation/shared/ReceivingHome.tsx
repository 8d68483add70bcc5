import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { useSheet } from '@/components/hooks/useSheet';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { Section } from '@/components/Section';
import { t } from '@/infrastructure/localization/translate';
import type { Home } from '@/ledger/records';

interface ReceivingHomeProps {
  home: Home;
  writableHomes: readonly Home[];
  onChange: (homeId: string) => void;
}

/** Shows which home receives the shared files, and lets the user choose another. */
export function ReceivingHome({ home, writableHomes, onChange }: ReceivingHomeProps): ReactElement {
  const sheet = useSheet();
  const canChange = writableHomes.length > 1;
  return (
    <Section title={t('capture.shared.home')}>
      <RowGroup>
        <ListRow
          icon="home-outline"
          title={home.name}
          subtitle={t(`common.homeType.${home.type}`)}
          detail={canChange ? t('capture.shared.changeHome') : undefined}
          onPress={canChange ? sheet.open : undefined}
        />
      </RowGroup>
      <OptionSheet
        controller={sheet}
        title={t('capture.shared.chooseHome')}
        options={writableHomes.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={home.id}
        onSelect={onChange}
      />
    </Section>
  );
}
