import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

/** `path` is the URL path of a file of the web build. */
export function countGzippedBytes(path: string): number {
  return gzipSync(readFileSync(`dist${path}`)).length;
}

/** Lists the scripts that the built index.html loads before the first screen. */
export function listStartUpScripts() {
  const scriptTags = readFileSync('dist/index.html', 'utf8').matchAll(/<script src="([^"]+)"/g);
  return Array.from(scriptTags, ([, path]) => ({
    path,
    gzippedByteCount: countGzippedBytes(path!),
  }));
}
