const ES_MODULE_PACKAGES = 'immer|react-redux|@reduxjs|@shopify/flash-list|lucide-react-native|quick-lru|flatqueue';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// Looking up a global is slow in Jest's sandbox, so these are passed to each module as parameters.
const sandboxInjectedGlobals = ['Array', 'Error', 'Infinity', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

const modelsProject = {
  displayName: 'models',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{models,utils,dev}/**/*.test.ts'],
  moduleNameMapper,
  sandboxInjectedGlobals,
  transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${ES_MODULE_PACKAGES}))`],
};

function createPlatformProject(platform, directories) {
  const [modulesPattern, ...otherPatterns] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/{${directories}}/**/*.test.{ts,tsx}`],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^@expo/ui/jetpack-compose$': '<rootDir>/test/support/native/jetpackCompose.ts',
    },
    sandboxInjectedGlobals,
    setupFiles: ['<rootDir>/test/support/hermesIntl.ts', '<rootDir>/test/support/shortStackTraces.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [modulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...otherPatterns],
  };
}

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, the first screen test also compiles the app and its libraries.
  testTimeout: 300000,
  projects: [
    modelsProject,
    // Nothing under test/screens depends on the platform, so it runs once.
    createPlatformProject('ios', ['platforms', 'device', 'screens']),
    createPlatformProject('android', ['platforms', 'device']),
  ],
};
