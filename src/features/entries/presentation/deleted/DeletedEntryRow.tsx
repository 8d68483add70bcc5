import type { ReactElement } from 'react';

import { formatDate, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { getLocalDate } from '@/lib/calendarDate';

import { useMoveTargetName } from './useMoveTargetName';
import type { DeletedEntry } from '../../data/listDeletedEntries';
import { EntryRow } from '../list/EntryRow';

interface DeletedEntryRowProps {
  entry: DeletedEntry;
  onPress?: () => void;
}

export function DeletedEntryRow({ entry, onPress }: DeletedEntryRowProps): ReactElement {
  const origin = joinDetails([
    entry.description !== '' && entry.companyName,
    entry.date === null ? t('common.noDate') : formatDate(entry.date, entry.datePrecision),
  ]);
  const date = formatDate(getLocalDate(entry.deletedAt));
  const name = useMoveTargetName(entry);
  const removal =
    name === null
      ? t('entries.deleted.deletedOn', { date })
      : t('entries.deleted.movedTo', { name });
  return (
    <EntryRow
      entry={{ ...entry, missingFields: [] }}
      subtitle={`${origin}\n${removal}`}
      isSubtitleTruncated={false}
      detail={null}
      onPress={onPress}
    />
  );
}
