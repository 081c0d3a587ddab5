require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Real HTTP and a 3 s request timeout need more than the default of 1 s.
require('@testing-library/react-native').configure({asyncUtilTimeout: 15_000});
