// These packages ship ES modules or untranspiled syntax.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/removeNodeOnlyIntl.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/mockNativeModules.ts',
      '<rootDir>/tests/support/installFakeClock.ts',
    ],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    clearMocks: true,
  })),
};
