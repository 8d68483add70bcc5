import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SheetController } from '@/components/hooks/useSheet';
import { Note } from '@/components/Note';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { t } from '@/infrastructure/localization/translate';

import type { EntryFilter } from '../domain/entryFilter';
import { EntryRow } from './list/EntryRow';
import { GroupedEntryList } from './list/GroupedEntryList';
import { useEntryPage } from './list/useEntryPage';

interface EntryPickerProps {
  controller: SheetController;
  filter?: EntryFilter;
  onSelect: (entryId: string) => void;
}

const LIST_HEIGHT_FRACTION = 0.6;

/** A sheet that picks one entry of the current home, with search. */
export function EntryPickerSheet({
  title,
  ...pickerProps
}: EntryPickerProps & { title: string }): ReactElement {
  return (
    <Sheet controller={pickerProps.controller} title={title} isScrollable={false}>
      <EntryPicker {...pickerProps} />
    </Sheet>
  );
}

function EntryPicker({ controller, filter = {}, onSelect }: EntryPickerProps): ReactElement {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const page = useEntryPage(filter, query);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('entries.search')} />
      <View style={{ height: height * LIST_HEIGHT_FRACTION, flexShrink: 1 }}>
        <GroupedEntryList
          page={page}
          ListEmptyComponent={
            <Note>{t(query === '' ? 'entries.empty.title' : 'common.noMatches')}</Note>
          }
          renderEntry={(entry) => (
            <EntryRow
              entry={entry}
              onPress={() => controller.closeAndRun(() => onSelect(entry.id))}
            />
          )}
        />
      </View>
    </>
  );
}
