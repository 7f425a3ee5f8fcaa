const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// zrender, which draws the charts, recognises React Native by these globals.
globalThis.self = globalThis;
globalThis.navigator = { product: 'ReactNative', userAgent: '' };

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real server and real timers update the app at any moment, outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
