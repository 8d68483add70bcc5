import { ImportHistoryScreen } from '@/features/import/presentation/ImportHistoryScreen';
import { ImportScreen } from '@/features/import/presentation/ImportScreen';

import { createDetailOptions, createFormOptions } from '../screenOptions';

export const importScreens = {
  Import: { screen: ImportScreen, options: createFormOptions('import.title') },
  ImportHistory: {
    screen: ImportHistoryScreen,
    options: createDetailOptions('import.history.title'),
  },
};
