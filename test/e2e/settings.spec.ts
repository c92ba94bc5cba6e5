import { readFile } from 'node:fs/promises';

import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';

import { expect, test } from './support/fixtures';
import { pickBackup } from './support/tripScreens';
import { openApp, warmTest } from './support/warmTest';

const BACKUP_PATH = 'test/fixtures/backup-v2.json';

warmTest('a rate in full-width digits converts the totals', async ({ page, seedSavedData }) => {
  await seedSavedData({ trips: [buildTrip()], legs: [buildOwnFareLeg({ fareYen: 53_110 })] });
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'Yen and my currency' }).tap();
  await page.getByRole('button', { name: 'My currency' }).tap();
  await page.getByRole('button', { name: 'Euro' }).tap();
  await page.getByLabel('Yen for 1 EUR').fill('１６１．５');
  await expect(page.getByText('1 EUR = ¥161.5')).toBeVisible();
  await page.getByRole('button', { name: 'Save currency' }).tap();

  await openApp(page, '/trips/trip-1/verdict');
  await expect(page.getByText('≈ €329').first()).toBeVisible();
});

test('an imported backup exports unchanged after a restart', async ({ page }) => {
  await page.goto('/settings');
  await pickBackup(page, BACKUP_PATH);
  await expect(page.getByText('Autumn ideas')).toBeVisible();
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.reload();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a backup' }).tap();
  const exportedText = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(exportedText)).toEqual(JSON.parse(await readFile(BACKUP_PATH, 'utf8')));
});

warmTest('importing an image gets a message', async ({ page }) => {
  await openApp(page, '/settings');
  await pickBackup(page, 'assets/images/icon.png');
  await expect(page.getByText('This file is not a Tabifare backup.')).toBeInViewport();
});

warmTest('the data sources page states the limits of the data', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('button', { name: 'Data sources' }).tap();
  await expect(page.getByText('were not checked directly with the operators')).toBeVisible();
  await expect(page.getByText('The Japanese is model-written').first()).toBeVisible();
});
