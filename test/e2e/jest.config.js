module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  globalSetup: '<rootDir>/test/e2e/globalSetup.js',
  globalTeardown: '<rootDir>/test/e2e/globalTeardown.js',
  testTimeout: 180_000,
  maxWorkers: 2,
};
