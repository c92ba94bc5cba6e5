import { listStartUpScripts } from '@/dev/web/startUpScripts';
import { sumBy } from '@/utils/collections';

import { expect, test } from './support/fixtures';

test('the start-up scripts are at most 600 KB gzipped', () => {
  expect(sumBy(listStartUpScripts(), (script) => script.gzippedByteCount)).toBeLessThanOrEqual(600_000);
});

test('the first screen appears while every other script is still pending', async ({ page }) => {
  const startUpPaths = listStartUpScripts().map((script) => script.path);
  await page.route(
    (url) => url.pathname.endsWith('.js') && !startUpPaths.includes(url.pathname),
    () => {},
  );
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  await expect(page.getByText('No trips yet')).toBeVisible();
});
