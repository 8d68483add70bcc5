import { createNativeStackScreen } from '@react-navigation/native-stack';

import { HomeFormScreen } from '@/features/homes/presentation/form/HomeFormScreen';

import { createFormOptions } from '../screenOptions';

export const homeScreens = {
  HomeForm: createNativeStackScreen({
    screen: HomeFormScreen,
    options: ({ route }) =>
      createFormOptions(route.params.homeId ? 'homes.form.editTitle' : 'homes.form.newTitle')(),
  }),
};
