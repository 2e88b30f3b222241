import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure';

import { resetStores } from './resetStores';
import { trackTimeouts } from './trackTimeouts';

// Each library's own mock of its native module.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The test renderer has no layout. The viewport fits 50 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { registerStore } = jest.requireActual('./resetStores');
  return { ...zustand, create: (initializer: unknown) => registerStore(zustand.create(initializer)) };
});

// A slow machine must not fail a test that would pass.
configure({ asyncUtilTimeout: 20_000 });

// Renders a query's result at once during waitFor, which turns the act environment off. Anywhere else, a
// synchronous act() could end the scope of an asynchronous one that is still flushing.
notifyManager.setNotifyFunction((notify) =>
  Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT') ? notify() : act(notify),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  resetStores();
});

const cancelTimeouts = trackTimeouts();

// The library's own hook yields to the event loop before it unmounts, so pending timers would render outside
// act(). This hook precedes it, since the `pure` entry registers none.
afterEach(async () => {
  await cleanupAsync();
  // A draft's retry and the query cache's garbage collection outlive the tree, and would keep Jest running.
  cancelTimeouts();
});
