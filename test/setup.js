require('@shopify/flash-list/jestSetup');
const reanimated = require('react-native-reanimated');

reanimated.setUpTests();
// The drag list passes dependency arrays, for which Reanimated warns once for each row.
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Navigation's stack reads this deprecated export on import, which logs a warning in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Real HTTP and a 3 s request timeout need more than the default of 1 s.
require('@testing-library/react-native').configure({asyncUtilTimeout: 15_000});

// The app polls a real server, so its updates arrive outside act() by design.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('was not wrapped in act(')) {
    logError(message, ...details);
  }
};
