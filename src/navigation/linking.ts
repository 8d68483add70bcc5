/** A screen opts in to deep links with its own `linking` path. The tabs stay beneath it. */
export const linking = {
  prefixes: ['stomme://'],
  config: { initialRouteName: 'Tabs' },
};
