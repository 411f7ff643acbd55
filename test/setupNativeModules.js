import { AppState, DeviceEventEmitter, Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

const PHONE_SIZE = { width: 390, height: 844, scale: 2, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// The preset's AppState mock never emits; `enterForeground` emits through this one.
AppState.addEventListener.mockImplementation((eventName, listener) =>
  DeviceEventEmitter.addListener('appStateDidChange', listener),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList 2.0.2's own jestSetup.js replaces FlashList with an undefined export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 3000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});

// Importing @react-navigation/stack logs React Native's InteractionManager deprecation notice.
jest.mock('react-native/Libraries/Utilities/warnOnce');

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    throw new Error(`Unexpected console.error: ${values.join(' ')}`);
  });
});
