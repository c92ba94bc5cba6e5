import { expect } from './support/fixtures';
import { openApp, warmTest as test } from './support/warmTest';

const CHECKER_URL = '/checker?from=tokyo&to=kyoto';

for (const key of ['Space', 'Enter']) {
  test(`${key} presses a button once`, async ({ page }) => {
    await openApp(page, '/trips/new');
    await page.getByRole('button', { name: 'More adults' }).press(key);
    await expect(page.getByText('2 adults')).toBeVisible();
  });

  test(`${key} selects a radio button`, async ({ page }) => {
    await openApp(page, '/trips/new');
    await page.getByRole('radio', { name: '14 days' }).press(key);
    await expect(page.getByRole('radio', { name: '14 days' })).toBeChecked();
  });

  test(`${key} checks a checkbox`, async ({ page }) => {
    await openApp(page, '/help/guides/gate-closed');
    await page.getByRole('checkbox', { name: /^Step 1/ }).press(key);
    await expect(page.getByRole('checkbox', { name: /^Step 1/ })).toBeChecked();
  });

  test(`${key} opens a tab`, async ({ page }) => {
    await openApp(page, '/');
    await page.getByRole('tab', { name: 'Settings' }).press(key);
    await expect(page).toHaveURL('/settings');
  });
}

test('Space toggles a switch', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('switch').press('Space');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('a sheet opens with the focus on Close', async ({ page }) => {
  await openApp(page, CHECKER_URL);
  await page.getByRole('button', { name: /^Filter/ }).press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
});

test('Escape closes a sheet and returns the focus to its button', async ({ page }) => {
  await openApp(page, CHECKER_URL);
  await page.getByRole('button', { name: /^Filter/ }).press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).press('Escape');
  await expect(page.getByRole('button', { name: /^Filter/ })).toBeFocused();
});

test('picking a station returns the focus to its field', async ({ page }) => {
  await openApp(page, CHECKER_URL);
  await page.getByRole('button', { name: 'To: Kyoto' }).press('Enter');
  await page.getByRole('button', { name: /^Shinjuku/ }).press('Enter');
  await expect(page.getByRole('button', { name: 'To: Shinjuku' })).toBeFocused();
});

test('Tab moves through the station picker from top to bottom', async ({ page }) => {
  await openApp(page, CHECKER_URL);
  await page.getByRole('button', { name: 'To: Kyoto' }).press('Enter');
  await expect(page.getByRole('button', { name: /^Shin-Osaka/ })).toBeVisible();
  for (const stationName of ['Tokyo', 'Shinjuku', 'Kyoto', 'Osaka', 'Shin-Osaka']) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: new RegExp(`^${stationName} `) })).toBeFocused();
  }
});

test('Tab skips the controls of an inactive tab', async ({ page }) => {
  await openApp(page, '/settings');
  await expect(page.getByText('Fare data')).toBeVisible();
  await page.getByRole('tab', { name: 'Trips' }).press('Enter');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('button', { name: 'Create trip' })).toBeFocused();
});
