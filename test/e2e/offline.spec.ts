import type { Page } from '@playwright/test';

import { buildTrip } from '@/test/support/savedData';

import { createNextBuild, startBuildServer } from './support/buildServer';
import { test as baseTest, expect } from './support/fixtures';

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

async function installApp(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test.describe('offline after one visit', () => {
  test.beforeEach(async ({ page, context, buildServer }) => {
    await installApp(page);
    await page.goto('about:blank');
    buildServer.stopServer();
    await context.setOffline(true);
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

test.describe('after a new version is downloaded', () => {
  test.beforeEach(async ({ page, buildServer, seedSavedData }, testInfo) => {
    const nextBuildDirectory = testInfo.outputPath('next-build');
    await createNextBuild(nextBuildDirectory, 'Create trip', 'Next version');
    await seedSavedData({ trips: [buildTrip()] });
    await installApp(page);
    await page.waitForLoadState('networkidle');
    buildServer.deployBuild(nextBuildDirectory);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
  });

  test('the next launch runs it with the same trips', async ({ page, browserErrors }) => {
    await page.reload();
    await expect(page.getByRole('button', { name: 'Next version' })).toBeVisible();
    // The old page can request a deleted chunk in the moment before it reloads.
    browserErrors.length = 0;

    await page.getByText('Spring').tap();
    await expect(page.getByRole('heading', { name: 'Spring', level: 1 })).toBeVisible();
  });

  test('a launch in a second tab leaves the old scripts available to the first', async ({ page, context }) => {
    const otherPage = await context.newPage();
    await otherPage.goto('/sources');
    await expect(otherPage.getByText('Noto Sans JP')).toBeVisible();

    // The server no longer has the old scripts, so only the old version's cache can answer.
    expect(await page.evaluate(async () => (await fetch(document.scripts[0].src)).status)).toBe(200);
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect(page.getByRole('heading', { name: 'Currency' })).toBeVisible();
  });
});
