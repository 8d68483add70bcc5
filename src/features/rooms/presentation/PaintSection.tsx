import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { PaintRecord } from '@/ledger/records';

import { PaintSwatch } from './PaintSwatch';
import type { RoomDetail } from '../data/rooms';

function describePaint({ surface, brand, gloss }: Omit<PaintRecord, 'entryId'>): string {
  return joinDetails([surface, brand, gloss !== null && t('rooms.paint.glossValue', { gloss })]);
}

export function PaintSection({ room }: { room: RoomDetail }): ReactElement | null {
  const navigation = useNavigation();
  const { isReadOnly } = useCurrentHome();
  const openForm = (paintId?: string): void =>
    navigation.navigate('PaintForm', { roomId: room.id, paintId });
  if (isReadOnly && room.paints.length === 0) return null;
  return (
    <Section title={t('rooms.paint.title')}>
      <RowGroup>
        {room.paints.map(({ entryId, ...paint }) => (
          <ActionRow
            key={paint.id}
            leading={<PaintSwatch colourCode={paint.colourCode} />}
            title={paint.colourCode}
            subtitle={describePaint(paint)}
            onPress={isReadOnly ? undefined : () => openForm(paint.id)}
            action={
              entryId === null
                ? null
                : {
                    label: t('rooms.paint.receipt'),
                    onPress: () => navigation.navigate('EntryForm', { entryId }),
                  }
            }
          />
        ))}
        {!isReadOnly && (
          <Button variant="plain" icon="plus" label={t('rooms.paint.add')} onPress={openForm} />
        )}
      </RowGroup>
    </Section>
  );
}
