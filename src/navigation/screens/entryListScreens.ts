import { createNativeStackScreen } from '@react-navigation/native-stack';

import { CompareDuplicatesScreen } from '@/features/duplicates/presentation/CompareDuplicatesScreen';
import { RecentlyDeletedScreen } from '@/features/entries/presentation/deleted/RecentlyDeletedScreen';
import { EntryHistoryScreen } from '@/features/entries/presentation/history/EntryHistoryScreen';
import { FilteredEntriesScreen } from '@/features/entries/presentation/list/FilteredEntriesScreen';

import { createDetailOptions } from '../screenOptions';

export const entryListScreens = {
  FilteredEntries: createNativeStackScreen({
    screen: FilteredEntriesScreen,
    options: ({ route }) => ({ title: route.params.title }),
  }),
  RecentlyDeleted: {
    screen: RecentlyDeletedScreen,
    options: createDetailOptions('entries.deleted.title'),
  },
  EntryHistory: {
    screen: EntryHistoryScreen,
    options: createDetailOptions('entries.history.title'),
  },
  CompareDuplicates: {
    screen: CompareDuplicatesScreen,
    options: createDetailOptions('duplicates.title'),
  },
};
