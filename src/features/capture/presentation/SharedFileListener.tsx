import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useServices } from '@/infrastructure/services/useServices';

/**
 * Opens the `SharedFiles` screen while files wait in the share inbox. That screen can switch home,
 * so it opens only directly above the tabs: new files close other screens first, and wait if the
 * user keeps an unsaved form open.
 */
export function SharedFileListener(): null {
  const navigation = useContext(NavigationContainerRefContext);
  const { shareInbox } = useServices();

  useEffect(() => {
    const knownUris = new Set(shareInbox.listFiles().map((file) => file.uri));

    function getTopRouteName(): string | undefined {
      return navigation?.getRootState()?.routes.at(-1)?.name;
    }

    function openWaitingFiles(): void {
      if (getTopRouteName() !== 'Tabs' || shareInbox.listFiles().length === 0) return;
      navigation?.dispatch(CommonActions.navigate('SharedFiles'));
    }

    function handleInboxChange(): void {
      const newFiles = shareInbox.listFiles().filter((file) => !knownUris.has(file.uri));
      for (const file of newFiles) knownUris.add(file.uri);
      if (newFiles.length === 0 || getTopRouteName() === 'SharedFiles') return;
      if (getTopRouteName() === 'Tabs') openWaitingFiles();
      else navigation?.dispatch(StackActions.popToTop());
    }

    // The container also emits `state` when it mounts, which covers a cold start.
    const unsubscribeFromNavigation = navigation?.addListener('state', openWaitingFiles);
    const unsubscribeFromInbox = shareInbox.subscribe(handleInboxChange);
    return () => {
      unsubscribeFromNavigation?.();
      unsubscribeFromInbox();
    };
  }, [navigation, shareInbox]);

  return null;
}
