const ES_MODULE_PACKAGES = 'immer|react-redux|@reduxjs|@shopify/flash-list|lucide-react-native|quick-lru|flatqueue';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// Looking up a global is slow in Jest's sandbox, so these are passed to each module as parameters.
const sandboxInjectedGlobals = ['Array', 'Error', 'Infinity', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'];

/** These mock modules or timers, need empty caches, or change the active language. */
const ISOLATED_TESTS = [
  '**/test/{utils,models/store,models/content/survival}/*.test.ts',
  '**/test/models/segments/warmUp.test.ts',
];

// A worker's files share their modules, so the content is loaded and indexed once.
const modelsProject = {
  displayName: 'models',
  runner: 'jest-light-runner/child-process',
  setupFiles: ['tsx'],
  testMatch: ['<rootDir>/test/{models,dev}/**/*.test.ts', ...ISOLATED_TESTS.map((pattern) => `!${pattern}`)],
};

const isolatedProject = {
  displayName: 'isolated',
  testEnvironment: 'node',
  testMatch: ISOLATED_TESTS,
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
    setupFiles: ['collectGarbage', 'hermesIntl', 'shortStackTraces'].map((name) => `<rootDir>/test/support/${name}.ts`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [modulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...otherPatterns],
  };
}

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, the first screen test also compiles the app and its libraries.
  testTimeout: 300000,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  projects: [
    modelsProject,
    isolatedProject,
    // Nothing under test/screens depends on the platform, so it runs once.
    createPlatformProject('ios', ['platforms', 'device', 'screens']),
    createPlatformProject('android', ['platforms', 'device']),
  ],
};
