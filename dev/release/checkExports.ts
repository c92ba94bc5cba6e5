import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Reads the source maps of an `expo export` and fails if a bundle holds a module from dev/ or test/.

const SCRIPT_DIRECTORY = 'build/export/_expo/static/js';
const PLATFORMS = ['ios', 'android', 'web'];
const PRODUCTION_MODULE = 'utils/device/deviceServices.ts';

function listBundledModules(platform: string): string[] {
  const directory = join(SCRIPT_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources)
    .map((path) => path.replace(/^\//, ''));
}

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);
  assert(modulePaths.includes(PRODUCTION_MODULE), `The ${platform} export lacks ${PRODUCTION_MODULE}`);

  const developmentPaths = modulePaths.filter((path) => /^(dev|test)\//.test(path));
  assert(developmentPaths.length === 0, `The ${platform} export holds ${developmentPaths.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
}
