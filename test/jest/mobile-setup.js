const { configure } = require('@testing-library/react-native');

// The app talks to a real server.
globalThis.fetch = globalThis.nodeFetch;

// React Native sets this. Without it, expo-router runs its layout effects late, as on a server.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

// The default of 1 second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Each library's own Jest setup for its native module.
require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
