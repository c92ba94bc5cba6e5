import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Exports every platform, and fails if a bundle's source map names a module from dev/ or test/.

const OUTPUT_DIRECTORY = 'build/export';
const PLATFORMS = ['ios', 'android', 'web'];
const PRODUCTION_MODULE = 'utils/device/deviceServices.ts';

function listBundledModules(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources)
    .map((path) => path.replace(/^\//, ''));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`, { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);
  assert(modulePaths.includes(PRODUCTION_MODULE), `The ${platform} export lacks ${PRODUCTION_MODULE}`);

  const developmentPaths = modulePaths.filter((path) => /^(dev|test)\//.test(path));
  assert(developmentPaths.length === 0, `The ${platform} export holds ${developmentPaths.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
}
