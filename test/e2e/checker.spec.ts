import { buildTrip } from '@/test/support/savedData';

import { expect, test } from './support/fixtures';
import { openApp, warmTest } from './support/warmTest';

warmTest('a traveller looks up two stations and reads how to ride', async ({ page }) => {
  await openApp(page, '/checker');
  await expect(page.getByText('Which card works?')).toBeVisible();

  await page.getByRole('button', { name: /^From/ }).tap();
  await page.getByRole('button', { name: /^Tokyo 東京/ }).tap();
  await page.getByRole('button', { name: /^To:/ }).tap();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('bamboo forest');
  await page
    .getByRole('button', { name: /Saga-Arashiyama/ })
    .first()
    .tap();

  const recommendedWay = page.getByRole('button', { name: /^Recommended/ });
  await expect(recommendedWay).toContainText('Pass covers');

  await recommendedWay.tap();
  await expect(page.getByText('Transfer gate at Kyoto')).toBeVisible();
});

warmTest('a way on a named train is saved to a trip', async ({ page, seedSavedData, readSavedData }) => {
  await seedSavedData({ trips: [buildTrip()] });
  await openApp(page, '/checker?from=tokyo&to=kyoto');
  await page.getByRole('button', { name: /^Filter: All/ }).tap();
  await page.getByRole('radio', { name: 'Nozomi' }).tap();
  await page.getByRole('button', { name: 'Add to trip' }).first().tap();
  await page.getByRole('button', { name: /^Spring/ }).tap();
  await page.getByRole('button', { name: /^Save/ }).tap();

  await expect
    .poll(async () => (await readSavedData()).legsByTripId['trip-1'])
    .toMatchObject([{ segmentId: 'tokyo~nozomi~kyoto', seat: 'reserved' }]);
});

warmTest('a nearby station becomes the origin in the card checker', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.7148, longitude: 139.7967 });
  await openApp(page, '/checker?from=tokyo&to=ueno');
  await page.getByRole('button', { name: 'Nearby station' }).tap();
  await expect(page.getByText('Which station are you starting from?')).toBeVisible();

  await page
    .getByRole('button', { name: /^Asakusa \d+ m 浅草/ })
    .first()
    .tap();
  await expect(page.getByRole('button', { name: 'From: Asakusa' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'To: Ueno' })).toBeVisible();
});

test('acceptance check 11: denying location shows manual search, and no prompt on return', async ({ page }) => {
  // Simulates a browser that forgets the denial, so that only the app can prevent a second prompt.
  let promptCount = 0;
  await page.exposeFunction('recordPrompt', () => promptCount++);
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.geolocation.getCurrentPosition = (_onPosition, onError) =>
      window.recordPrompt().then(() => onError({ code: 1, PERMISSION_DENIED: 1 }));
  });

  await page.goto('/checker');
  await page.getByRole('button', { name: 'Nearby station' }).tap();
  await expect(page.getByText('Tabifare can’t see your location')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Nearby station' }).tap();
  await expect(page.getByRole('searchbox')).toBeVisible();

  await page.reload();
  await page.getByRole('searchbox').fill('ueno');
  await page
    .getByRole('button', { name: /^Ueno 上野/ })
    .first()
    .tap();
  await expect(page.getByRole('button', { name: 'From: Ueno' })).toBeVisible();
  expect(promptCount).toBe(1);
});
