const ES_MODULE_PACKAGES = 'immer|react-redux|@reduxjs|@shopify/flash-list|lucide-react-native|quick-lru|flatqueue';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const modelsProject = {
  displayName: 'models',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{models,utils,dev}/**/*.test.ts'],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${ES_MODULE_PACKAGES}))`],
};

function createPlatformProject(platform) {
  const [modulesPattern, ...otherPatterns] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [modulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...otherPatterns],
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [modelsProject, createPlatformProject('ios'), createPlatformProject('android')],
};
