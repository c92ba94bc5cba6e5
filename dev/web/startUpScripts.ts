import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

/** Lists the scripts that the built index.html loads before the first screen. */
export function listStartUpScripts() {
  const scriptTags = readFileSync('dist/index.html', 'utf8').matchAll(/<script src="([^"]+)"/g);
  return Array.from(scriptTags, ([, path]) => ({
    path,
    gzippedByteCount: gzipSync(readFileSync(`dist${path}`)).length,
  }));
}
