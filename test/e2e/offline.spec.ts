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

// Installing the service worker takes seconds, so each test checks several things after one installation.

test('after one visit the app works offline', async ({ page, buildServer }) => {
  await installAppAndGoOffline(page);
  buildServer.stopServer();

  await test.step('a never-visited deep link opens with its fonts', async () => {
    await page.goto('/help/signs');
    await expect(page.getByRole('heading', { name: 'Signs', level: 1 })).toBeVisible();
    const listFontStatuses = () => page.evaluate(() => [...document.fonts].map((font) => font.status));
    await expect.poll(listFontStatuses).toEqual(['loaded', 'loaded', 'loaded']);
  });

  await test.step('the fare data loads', async () => {
    await page.goto('/sources');
    await expect(page.getByText('Noto Sans JP')).toBeVisible();
  });
});

test('a new version is installed under an open tab', async ({ page, buildServer, seedSavedData }, testInfo) => {
  const nextBuildDirectory = testInfo.outputPath('next-build');
  await createNextBuild(nextBuildDirectory, 'Create trip', 'Next version');
  await seedSavedData({ trips: [buildTrip()] });
  await installApp(page);
  await page.waitForLoadState('networkidle');
  buildServer.deployBuild(nextBuildDirectory);
  await page.evaluate(async () => {
    const activation = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
    await (await navigator.serviceWorker.ready).update();
    await activation;
  });
  buildServer.stopServer();

  await test.step('the tab can still load every script of the old version', async () => {
    for (const path of await listScriptPaths()) {
      expect(await page.evaluate(async (url) => (await fetch(url)).status, `/${path}`)).toBe(200);
    }
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect(page.getByRole('heading', { name: 'Currency' })).toBeVisible();
  });

  await test.step('the next launch runs the new version with the same trips', async () => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Next version' })).toBeVisible();
    await page.getByText('Spring').tap();
    await expect(page.getByRole('heading', { name: 'Spring', level: 1 })).toBeVisible();
  });
});
