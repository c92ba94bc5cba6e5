module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS modules, where import() is unavailable.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
