import { HomeFormScreen } from '@/features/homes/presentation/form/HomeFormScreen';

import { createFormOptions } from '../screenOptions';

export const homeScreens = {
  HomeForm: {
    screen: HomeFormScreen,
    options: ({ route }: { route: { params: { homeId?: string } } }) =>
      createFormOptions(route.params.homeId ? 'homes.form.editTitle' : 'homes.form.newTitle')(),
  },
};
