// The testing library registers its hooks on import, which Jest forbids inside a test.
const isLazyImport = (specifier) => !specifier.includes('testing-library');

// The store saves from a timer that can fire after a test file has ended, when Jest refuses to load a module.
const isStoreModule = (filename = '') => /models[/\\]store/.test(filename);

/** As Metro does, tests compile for Hermes and evaluate each module on first use. */
const testPreset = ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', lazyImports: isLazyImport }];

/** Evaluates each component on first use, as React Native does. Metro's inline requires skip default imports. */
const lazyWebComponents = {
  test: (filename = '') => /node_modules[/\\]react-native-web[/\\]/.test(filename),
  presets: [['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }]],
};

module.exports = {
  presets: ['babel-preset-expo'],
  // English stays in the code, so it loads with the screen that shows it instead of as one catalogue at start-up.
  plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  // Jest runs CommonJS modules, where import() is unavailable.
  env: { test: { plugins: ['dynamic-import-node'] } },
  overrides: [lazyWebComponents, { exclude: isStoreModule, env: { test: { presets: [testPreset] } } }],
};
