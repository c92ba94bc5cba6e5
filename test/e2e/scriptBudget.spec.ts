import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { expect, test } from './support/fixtures';

const MAX_GZIPPED_BYTES = 600_000;

test('the first screen needs at most 600 KB of gzipped script', async ({ page }) => {
  const startupPaths = [...readFileSync('dist/index.html', 'utf8').matchAll(/<script src="([^"]+)"/g)].map(
    (match) => match[1],
  );
  // Every other script stays pending, so the screen can only appear if it does not depend on them.
  await page.route(
    (url) => url.pathname.endsWith('.js') && !startupPaths.includes(url.pathname),
    () => {},
  );
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  await expect(page.getByText('No trips yet')).toBeVisible();

  const byteCount = startupPaths.reduce((total, path) => total + gzipSync(readFileSync(`dist${path}`)).length, 0);
  expect(byteCount).toBeLessThanOrEqual(MAX_GZIPPED_BYTES);
});
