import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SharedFileListener } from '@/features/capture/presentation/SharedFileListener';
import { textVariants } from '@/infrastructure/theme/typography';

import { aboutScreens } from './screens/aboutScreens';
import { captureScreens } from './screens/captureScreens';
import { entryFormScreens } from './screens/entryFormScreens';
import { entryListScreens } from './screens/entryListScreens';
import { exportScreens } from './screens/exportScreens';
import { homeScreens } from './screens/homeScreens';
import { houseScreens } from './screens/houseScreens';
import { importScreens } from './screens/importScreens';
import { saleScreens } from './screens/saleScreens';
import { sharingScreens } from './screens/sharingScreens';
import { syncScreens } from './screens/syncScreens';
import { Tabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <SharedFileListener />
    </>
  ),
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screenOptions: ({ theme }) => ({
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: theme.colors.primary,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      fontFamily: textVariants.heading.fontFamily,
      fontSize: 17,
      color: theme.colors.text,
    },
  }),
  screens: {
    // iOS shows the title in the back button's menu, and VoiceOver reads it.
    Tabs: { screen: Tabs, options: { headerShown: false, title: 'Stomme' } },
    ...homeScreens,
    ...entryListScreens,
    ...entryFormScreens,
    ...captureScreens,
    ...houseScreens,
    ...saleScreens,
    ...importScreens,
    ...exportScreens,
    ...syncScreens,
    ...sharingScreens,
    ...aboutScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
  interface RootNavigator extends RootStackType {}
}
