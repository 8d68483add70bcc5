import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Note } from '@/components/Note';
import { t } from '@/infrastructure/localization/translate';

import { EntryList } from './EntryList';
import type { EntryFilter } from '../../domain/entryFilter';

type FilteredEntriesProps = StaticScreenProps<{ title: string; filter: EntryFilter }>;

/** The entries behind a figure on another screen. */
export function FilteredEntriesScreen({ route }: FilteredEntriesProps): ReactElement {
  const { filter } = route.params;
  const emptyTextKey = filter.isPossibleDuplicate ? 'duplicates.none' : 'entries.emptyList';
  return (
    <EntryList
      filter={filter}
      header={filter.isPossibleDuplicate && <Note>{t('duplicates.listHint')}</Note>}
      emptyState={
        <EmptyState
          icon={filter.isPossibleDuplicate || filter.isIncomplete ? 'check' : undefined}
          title={t(`${emptyTextKey}.title`)}
          message={t(`${emptyTextKey}.message`)}
        />
      }
    />
  );
}
