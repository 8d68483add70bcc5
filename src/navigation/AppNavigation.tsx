import { createStaticNavigation, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { fontFamilies } from '@/infrastructure/theme/typography';
import { useColors, useIsDarkTheme } from '@/infrastructure/theme/useTheme';

import { useLinkingOptions } from './linking';
import { RootStack } from './rootStack';

const Navigation = createStaticNavigation(RootStack);

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function AppNavigation(): ReactElement {
  const { primary, background, text, border, error } = useColors();
  const theme: Theme = {
    dark: useIsDarkTheme(),
    colors: { primary, background, card: background, text, border, notification: error },
    fonts: FONTS,
  };
  return <Navigation theme={theme} linking={useLinkingOptions()} />;
}
