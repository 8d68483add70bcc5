import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// A lazily imported module is transformed on first use, which takes seconds with an empty cache.
configure({ asyncUtilTimeout: 30_000 });

// Where Buffer exists, @exodus/bytes expects Node's TextDecoder, not Expo's UTF-8-only one.
Object.assign(globalThis, { TextDecoder });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./fakes/FakeModal'));

// Jest has no layout pass, so FlashList is told the sizes that it would measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 375, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 375, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 375, height: 60 }),
}));

// Metro bundles this source. The CommonJS build hides its gesture callbacks from the worklet plugin.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
