import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativeServices } from '@/infrastructure/native/createNativeServices';

void preventAutoHideAsync();
const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
