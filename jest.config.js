const {availableParallelism} = require('node:os');

// Name prefixes of the packages that ship ES modules, JSX or Flow.
const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@sentry',
  '@shopify',
  'immer',
  'kysely',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: './test/setup/environment.js',
  globalSetup: './test/setup/compileStyles.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    './test/setup/mockNativeModules.js',
  ],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
};

// Loading the renderer and the styles takes longer than most unit tests do.
const renderingConfig = {
  ...sharedConfig,
  setupFilesAfterEnv: ['./test/setup/configureRendering.js'],
};

module.exports = {
  testTimeout: 60000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {...sharedConfig, displayName: 'unit', testMatch: ['**/*.test.ts']},
    {...renderingConfig, displayName: 'ios', testMatch: ['**/*.test.tsx']},
    {
      ...renderingConfig,
      displayName: 'android',
      testMatch: ['**/test/native/entryPoint.test.tsx'],
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
    },
  ],
};
