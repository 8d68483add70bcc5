import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { HouseScreen } from '@/features/building-parts/presentation/HouseScreen';
import { EntriesScreen } from '@/features/entries/presentation/list/EntriesScreen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { HomeHeader } from '@/features/homes/presentation/HomeHeader';
import { OverviewScreen } from '@/features/overview/presentation/OverviewScreen';
import { PlansScreen } from '@/features/projects/presentation/PlansScreen';
import { MoreScreen } from '@/features/settings/presentation/MoreScreen';

import { TabBar } from './TabBar';

/** Remounts a tab when the home changes, so no filter or selection carries over to another home. */
function TabLayout({ children }: { children: ReactNode }): ReactElement {
  const home = useCurrentHome();
  return <ErrorBoundary key={home.id}>{children}</ErrorBoundary>;
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenLayout: ({ children }) => <TabLayout>{children}</TabLayout>,
  screenOptions: { header: () => <HomeHeader /> },
  screens: {
    Overview: OverviewScreen,
    Entries: EntriesScreen,
    House: HouseScreen,
    Plans: PlansScreen,
    More: MoreScreen,
  },
});
