import type { EntryFormParams } from '@/features/entries/presentation/form/entryFormParams';
import { EntryFormScreen } from '@/features/entries/presentation/form/EntryFormScreen';

import { createFormOptions } from '../screenOptions';

export const entryFormScreens = {
  EntryForm: {
    screen: EntryFormScreen,
    options: createFormOptions('entryForm.title.new'),
    // Another entry gets a screen of its own, so that it never replaces typed input.
    getId: ({ params }: { params?: EntryFormParams }): string | undefined => params?.entryId,
  },
};
