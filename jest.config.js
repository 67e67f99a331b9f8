const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
];
const NODE_TEST_DIRECTORIES = 'api,config,constants,core,database,dev,faults,locales,services';
const PLATFORM_TEST_DIRECTORIES = 'acceptance,app,components,device';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/setup/removeNonHermesBuiltIns.ts',
    '<rootDir>/__tests__/support/setup/failOnConsoleOutput.ts',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/__tests__/support/setup/resolveModule.js',
    testMatch: [`<rootDir>/__tests__/{${PLATFORM_TEST_DIRECTORIES}}/**/*.test.{ts,tsx}`],
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/__tests__/support/setup/mockNativeViews.ts',
    ],
  };
}

module.exports = {
  // The first screen test transforms React Native, which takes about 30 s with a cold cache.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/__tests__/{${NODE_TEST_DIRECTORIES}}/**/*.test.ts`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
