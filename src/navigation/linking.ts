import { CommonActions, type LinkingOptions, type ParamListBase } from '@react-navigation/native';

import { useServices } from '@/infrastructure/services/useServices';

/** A screen opts in to deep links with its own `linking` path. The tabs stay beneath it. */
export function useLinkingOptions(): Omit<LinkingOptions<ParamListBase>, 'config'> & {
  config: { initialRouteName: string };
} {
  const { deepLinks } = useServices();
  return {
    enabled: deepLinks !== null,
    prefixes: ['stomme://'],
    config: { initialRouteName: 'Tabs' },
    getInitialURL: deepLinks?.getInitialUrl,
    subscribe: deepLinks?.subscribe,
    // A linked screen can switch home, so other screens close first. A form asks before it does.
    getActionFromState: (state) => CommonActions.reset(state),
  };
}
