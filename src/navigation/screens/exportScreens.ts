import { ExportScreen } from '@/features/export/presentation/ExportScreen';
import { RestoreScreen } from '@/features/export/presentation/RestoreScreen';

import { createDetailOptions } from '../screenOptions';

export const exportScreens = {
  Export: { screen: ExportScreen, options: createDetailOptions('export.title') },
  Restore: { screen: RestoreScreen, options: createDetailOptions('export.restore.title') },
};
