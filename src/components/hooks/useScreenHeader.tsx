import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useLayoutEffect } from 'react';

import { IconButton } from '../IconButton';

export type HeaderAction = ComponentProps<typeof IconButton>;

/** Sets the header's title and its trailing button from the screen's own data. */
export function useScreenHeader(title: string, action: HeaderAction | null): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const headerRight = action ? () => <IconButton {...action} /> : undefined;
    navigation.setOptions({ title, headerRight });
  }, [navigation, title, action]);
}
