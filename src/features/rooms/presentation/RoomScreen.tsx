import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { EntryList } from '@/features/entries/presentation/list/EntryList';
import { TotalsCard } from '@/features/entries/presentation/TotalsCard';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useEditAction } from '@/features/homes/presentation/useEditAction';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { PaintSection } from './PaintSection';
import { findRoom } from '../data/rooms';

export function RoomScreen({ route }: StaticScreenProps<{ roomId: string }>): ReactElement {
  const { roomId } = route.params;
  const navigation = useNavigation();
  const room = useLedgerQuery(findRoom, useCurrentHome().id, roomId);
  const editAction = useEditAction({
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('RoomForm', { roomId }),
  });
  useScreenHeader(room?.name ?? '', room && editAction);
  if (room === null) return <DeletedRecordScreen />;
  const header = (
    <>
      <TotalsCard label={t('rooms.total')} totals={room} />
      <PaintSection room={room} />
    </>
  );
  return <EntryList filter={{ roomId }} header={header} emptyText={t('rooms.noEntries')} />;
}
