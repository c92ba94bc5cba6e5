module.exports = {
  presets: ['babel-preset-expo'],
  // English stays in the code, so it loads with the screen that shows it instead of as one catalogue at start-up.
  plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  // Jest runs CommonJS modules, where import() is unavailable.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
