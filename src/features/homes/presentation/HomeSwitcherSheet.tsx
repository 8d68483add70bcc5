import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import type { SheetController } from '@/components/hooks/useSheet';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { t } from '@/infrastructure/localization/translate';

import { useHomeSelection } from './CurrentHomeProvider';
import { describeHome, HOME_ICONS } from './describeHome';

export function HomeSwitcherSheet({ controller }: { controller: SheetController }): ReactElement {
  const navigation = useNavigation();
  const { homes, currentHome, selectHome } = useHomeSelection();

  function switchHome(homeId: string): void {
    void selectionAsync();
    selectHome(homeId);
    controller.close();
  }

  function openForm(homeId?: string): void {
    controller.closeAndRun(() => navigation.navigate('HomeForm', { homeId }));
  }

  return (
    <Sheet controller={controller} title={t('homes.switcherTitle')}>
      <RowGroup>
        {homes.map((home) => (
          <ListRow
            key={home.id}
            role="radio"
            aria-checked={home.id === currentHome.id}
            icon={HOME_ICONS[home.type]}
            title={home.name}
            subtitle={describeHome(home)}
            trailingIcon={home.id === currentHome.id ? 'check' : null}
            onPress={() => switchHome(home.id)}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="plus"
        label={t('homes.addHome')}
        onPress={() => openForm()}
      />
      <Button
        variant="plain"
        label={t('homes.editHome', { name: currentHome.name })}
        onPress={() => openForm(currentHome.id)}
      />
    </Sheet>
  );
}
