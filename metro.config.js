const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

/** The components of the launch, and one in an import cycle: a staff card's answers can open another staff card. */
const INLINED_COMPONENT_PATTERN = /^(navigation|storage|ui)\b|TripListScreen|AnswerChoices/;

const featureComponentPaths = readdirSync(join(__dirname, 'components'), { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !INLINED_COMPONENT_PATTERN.test(path))
  .map((path) => join(__dirname, 'components', path));

// Inline requires evaluate each module on first use instead of at launch, which shortens the time to the first screen.
// The other components are exempt, so that preloading a screen evaluates its imports, and its first tap does not.
const inlineRequires = { blockList: Object.fromEntries(featureComponentPaths.map((path) => [path, true])) };

config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires },
});

module.exports = config;
