import { buildTrip } from '@/test/support/savedData';

import { createNextBuild, listScriptPaths, startBuildServer } from './support/buildServer';
import { test as baseTest, expect } from './support/fixtures';
import { installApp, installAppAndGoOffline } from './support/offline';

const test = baseTest.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  buildServer: async ({}, provide) => {
    const buildServer = await startBuildServer();
    await provide(buildServer);
    buildServer.stopServer();
  },
  baseURL: ({ buildServer }, provide) => provide(buildServer.url),
});

test.describe('offline after one visit', () => {
  test.beforeEach(async ({ page, buildServer }) => {
    await installAppAndGoOffline(page);
    buildServer.stopServer();
  });

  test('a never-visited deep link opens with its fonts', async ({ page }) => {
    await page.goto('/help/signs');
    await expect(page.getByRole('heading', { name: 'Signs', level: 1 })).toBeVisible();
    const listFontStatuses = () => page.evaluate(() => [...document.fonts].map((font) => font.status));
    await expect.poll(listFontStatuses).toEqual(['loaded', 'loaded', 'loaded']);
  });

  test('the fare data loads', async ({ page }) => {
    await page.goto('/sources');
    await expect(page.getByText('Noto Sans JP')).toBeVisible();
  });
});

test.describe('after a new version is installed', () => {
  test.beforeEach(async ({ page, buildServer, seedSavedData }, testInfo) => {
    const nextBuildDirectory = testInfo.outputPath('next-build');
    await createNextBuild(nextBuildDirectory, 'Create trip', 'Next version');
    await seedSavedData({ trips: [buildTrip()] });
    await installApp(page);
    await page.waitForLoadState('networkidle');
    buildServer.deployBuild(nextBuildDirectory);
    await page.evaluate(async () => {
      const activation = new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      );
      await (await navigator.serviceWorker.ready).update();
      await activation;
    });
    buildServer.stopServer();
  });

  test('the next launch runs it with the same trips', async ({ page }) => {
    await page.reload();
    await expect(page.getByRole('button', { name: 'Next version' })).toBeVisible();
    await page.getByText('Spring').tap();
    await expect(page.getByRole('heading', { name: 'Spring', level: 1 })).toBeVisible();
  });

  test('an open tab can still load every script of the old version', async ({ page }) => {
    for (const path of await listScriptPaths()) {
      expect(await page.evaluate(async (url) => (await fetch(url)).status, `/${path}`)).toBe(200);
    }
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect(page.getByRole('heading', { name: 'Currency' })).toBeVisible();
  });
});
