import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

import { writeServiceWorker } from '@/dev/web/writeServiceWorker';

const SCRIPT_DIRECTORY = '_expo/static/js/web';
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.json': 'application/json' };

/** Starts a server for the web build that a test can stop, or switch to another build. It disables HTTP caching. */
export async function startBuildServer() {
  let buildDirectory = 'dist';
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const path = join(buildDirectory, extname(pathname) ? pathname : 'index.html');
    if (!existsSync(path)) return response.writeHead(404).end();
    const contentType = CONTENT_TYPES[extname(path)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'no-store' }).end(await readFile(path));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    deployBuild: (directory: string) => void (buildDirectory = directory),
    stopServer: () => server.close().closeAllConnections(),
  };
}

export async function listScriptPaths(): Promise<string[]> {
  return (await readdir(join('dist', SCRIPT_DIRECTORY))).map((name) => `${SCRIPT_DIRECTORY}/${name}`);
}

/** Copies the build as a later release: every script gets a new content hash, and `oldText` becomes `newText`. */
export async function createNextBuild(outputDirectory: string, oldText: string, newText: string) {
  const changeHashes = (text: string) => text.replace(/-[0-9a-f]{8}([0-9a-f]{24}\.js)/g, '-00000000$1');
  await cp('dist', outputDirectory, { recursive: true });
  for (const path of ['index.html', ...(await listScriptPaths())]) {
    const text = await readFile(join(outputDirectory, path), 'utf8');
    await rm(join(outputDirectory, path));
    await writeFile(join(outputDirectory, changeHashes(path)), changeHashes(text).replaceAll(oldText, newText));
  }
  await writeServiceWorker(outputDirectory);
}
