import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DeviceHome } from '@/features/homes/data/listHomes';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';

/**
 * Returns the home that the screen was opened for, or null once it is deleted. A shared-in file
 * or an invitation can select another home meanwhile, so the screen selects its own again.
 */
export function useOpenedHome(): DeviceHome | null {
  const { homes, currentHome, selectHome } = useHomeSelection();
  const isFocused = useIsFocused();
  const [openedHome] = useState(currentHome);
  // An untouched placeholder yields to the first home that arrives, and so does its form.
  const successor = openedHome.isPlaceholder ? currentHome : null;
  const home = homes.find(({ id }) => id === openedHome.id) ?? successor;

  useEffect(() => {
    if (isFocused && home !== null && home.id !== currentHome.id) selectHome(home.id);
  }, [isFocused, home, currentHome, selectHome]);

  return home;
}
