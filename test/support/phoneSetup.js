import { runTeardown } from './teardown';

// The preset's `fetch` needs a native module, and its `performance.now` is `Date.now`.
Object.assign(globalThis, globalThis.nodeGlobals);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// FlashList's set-up mocks its measurements. In 2.0.2 it also replaces the
// component with a missing export, so the second call restores the module.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// The emulator sometimes never reports a write that races a listener's start.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

afterEach(runTeardown);
