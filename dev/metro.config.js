const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

// Serves one bundle. The URL of a lazy chunk cannot address a module outside this directory.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.watchFolders = [productionConfig.projectRoot];

module.exports = config;
