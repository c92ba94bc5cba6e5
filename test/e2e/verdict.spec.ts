import { buildClassicTrip } from '@/test/support/classicTrip';

import { expect, test } from './support/fixtures';
import { installAppAndGoOffline } from './support/offline';
import { openApp, warmTest } from './support/warmTest';

const VERDICT_URL = '/trips/trip-1/verdict';

const getBuyLink = (page) => page.getByRole('button', { name: 'Buy on the official site' });

test('acceptance check 5: fares below the pass price give "Don\'t buy" and no buy link', async ({
  page,
  seedSavedData,
}) => {
  await seedSavedData(buildClassicTrip([1, 3]));
  await page.goto(VERDICT_URL);
  await expect(page.getByRole('heading', { name: "Don't buy: pay per ride" })).toBeVisible();
  await expect(getBuyLink(page)).toHaveCount(0);
});

test('acceptance check 6: a saving above 5% gives "Buy the pass", and the link opens the browser', async ({
  page,
  seedSavedData,
  openedUrls,
}) => {
  await seedSavedData(buildClassicTrip());
  await page.goto(VERDICT_URL);
  await expect(page.getByRole('heading', { name: 'Buy the pass' })).toBeVisible();
  await getBuyLink(page).tap();
  await expect.poll(() => openedUrls).toEqual(['https://www.japanrailpass-reservation.net/']);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 6: offline, the link explains that a connection is needed', async ({
    page,
    seedSavedData,
    openedUrls,
  }) => {
    await seedSavedData(buildClassicTrip());
    await installAppAndGoOffline(page);
    await page.goto(VERDICT_URL);
    // The emulated navigator.onLine is true again after a navigation.
    await page.context().setOffline(false);
    await page.context().setOffline(true);
    await getBuyLink(page).tap();
    await expect(page.getByRole('alert')).toContainText('A connection is needed');
    expect(openedUrls).toEqual([]);
  });
});

test('acceptance check 7: a leg on the day after the window is uncovered and flagged', async ({
  page,
  seedSavedData,
}) => {
  await seedSavedData(buildClassicTrip([1, 3, 5, 6, 8]));
  await page.goto(VERDICT_URL);
  await expect(page.getByRole('main')).toContainText(/Not covered by the pass\D*¥14,400/);
  await expect(page.getByRole('main')).toContainText(/Fri 12\sMar\s*Outside the pass window\s*Shin-Osaka to Tokyo/);
});

warmTest('one tap applies the better window', async ({ page, seedSavedData }) => {
  await seedSavedData(buildClassicTrip([1, 3, 5, 6, 8]));
  await openApp(page, VERDICT_URL);
  await page.getByRole('button', { name: 'Apply to trip' }).tap();
  await expect(page.getByRole('heading', { name: 'Close call' })).toBeVisible();
});
