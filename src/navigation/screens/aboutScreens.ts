import { AboutScreen } from '@/features/settings/presentation/AboutScreen';
import { HelpScreen } from '@/features/settings/presentation/HelpScreen';
import { LicencesScreen } from '@/features/settings/presentation/LicencesScreen';

import { createDetailOptions } from '../screenOptions';

export const aboutScreens = {
  About: { screen: AboutScreen, options: createDetailOptions('about.title') },
  Help: { screen: HelpScreen, options: createDetailOptions('about.help.title') },
  Licences: { screen: LicencesScreen, options: createDetailOptions('about.licences') },
};
