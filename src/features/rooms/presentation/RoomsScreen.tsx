import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { ListRow } from '@/components/ListRow';
import { getRoomIcon } from '@/components/roomIcons';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useEditAction } from '@/features/homes/presentation/useEditAction';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';

import { listRooms } from '../data/rooms';

export function RoomsScreen(): ReactElement {
  const navigation = useNavigation();
  const rooms = useLedgerQuery(listRooms, useCurrentHome().id);
  const addAction = useEditAction({
    icon: 'plus',
    label: t('rooms.add'),
    onPress: () => navigation.navigate('RoomForm', {}),
  });
  useScreenHeader(t('more.rooms'), addAction);

  if (rooms.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="floor-plan"
          title={t('rooms.empty.title')}
          message={t('rooms.empty.message')}
        >
          {addAction && <Button {...addAction} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CardList
      sections={[{ items: rooms }]}
      renderRow={(room) => (
        <ListRow
          icon={getRoomIcon(room.name)}
          title={room.name}
          subtitle={t('common.entryCount', { count: room.entryCount })}
          value={formatMoney(room.amount)}
          onPress={() => navigation.navigate('Room', { roomId: room.id })}
        />
      )}
    />
  );
}
