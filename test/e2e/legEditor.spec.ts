import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';

import { expect, test } from './support/fixtures';
import { addLeg, getVisibleText, pickStation, tapButton } from './support/tripScreens';
import { openApp, warmTest } from './support/warmTest';

warmTest('the classic trip, entered leg by leg, costs ¥53,110 against the ¥50,000 pass', async ({ page }) => {
  await openApp(page, '/');
  await tapButton(page, 'Create trip');
  await page.getByLabel('Trip name').fill('Classic');
  await page.getByLabel('Start date').fill('2027-03-05');
  await tapButton(page, 'Save trip');
  await addLeg(page, { from: 'Narita Airport Terminal 1', to: 'Tokyo' });
  await addLeg(page, { to: 'Kyoto', day: 'Sun 7 Mar' });
  await addLeg(page, { to: 'Hiroshima', day: 'Tue 9 Mar' });
  await addLeg(page, { to: 'Shin-Osaka', day: 'Wed 10 Mar' });
  await addLeg(page, { to: 'Tokyo', day: 'Thu 11 Mar' });

  await expect(getVisibleText(page, /^Buy the pass$/)).toBeVisible();
  await expect(getVisibleText(page, /^¥53,110$/)).toBeVisible();
  await expect(getVisibleText(page, /^¥50,000$/)).toBeVisible();
});

test.describe('on a trip without legs', () => {
  test.beforeEach(async ({ page, seedSavedData }) => {
    await seedSavedData(buildClassicTrip([]));
    await page.goto('/trips/trip-1');
  });

  test('acceptance check 3: a reserved Tokyo to Kyoto leg costs the fare plus the supplement, and the pass covers it', async ({
    page,
  }) => {
    await tapButton(page, 'Add leg');
    await pickStation(page, 'From', 'Tokyo');
    await pickStation(page, 'To', 'Kyoto');
    await page.getByRole('radio', { name: 'Unreserved', exact: true }).tap();
    await expect(page.getByRole('radio', { name: /^Recommended/ })).toContainText('¥13,320');
    await page.getByRole('radio', { name: 'Reserved', exact: true }).tap();
    await tapButton(page, 'Save leg');

    // 13,320 plus the regular season's supplement of 530.
    const leg = page.getByRole('button', { name: /^Tokyo.*Kyoto/ });
    await expect(leg).toContainText('¥13,850');
    await expect(leg).toContainText('Pass covers');
  });

  test('acceptance check 4: an Osaka subway leg takes an IC card, is not on the pass, and adds its fare to the uncovered sum', async ({
    page,
  }) => {
    await addLeg(page, { from: 'Umeda', to: 'Shinsaibashi' });

    const leg = page.getByRole('button', { name: /^Umeda.*Shinsaibashi.*¥240/ });
    await expect(leg).toContainText('IC card OK');
    await expect(leg).toContainText('Not on pass');
    await expect(getVisibleText(page, /^¥50,240$/)).toBeVisible();
  });

  test('acceptance check 8: a pair without fares is not covered yet and cannot be saved', async ({ page }) => {
    await tapButton(page, 'Add leg');
    await pickStation(page, 'From', 'Tokyo');
    await pickStation(page, 'To', 'Naha Airport');

    await expect(page.getByText("This route isn't covered yet")).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save leg' })).toBeDisabled();
  });

  test('acceptance check 12: Hiroshima to Miyajima is a ferry leg that the pass covers', async ({ page }) => {
    await addLeg(page, { from: 'Hiroshima', to: 'Miyajima Pier' });

    const leg = page.getByRole('button', { name: /^Hiroshima.*Miyajima/ });
    await expect(leg.getByText(/^Ferry\s· /)).toBeVisible();
    await expect(leg).toContainText('Pass covers');
  });
});

test.describe('the leg editor, opened by a link', () => {
  test.beforeEach(({ seedSavedData }) => seedSavedData(buildClassicTrip([])));

  warmTest('"Enter the fare myself" opens with the adult fare in view', async ({ page }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await openApp(page, '/trips/trip-1/legs/new?from=tokyo&to=kyoto');
    await tapButton(page, 'Enter the fare myself');
    await expect(page.getByLabel('Adult fare in yen')).toBeInViewport({ ratio: 1 });
  });

  warmTest('a way from the card checker opens in view', async ({ page }) => {
    await openApp(page, '/trips/trip-1/legs/new?from=tokyo&to=kyoto&segmentId=tokyo~nozomi~kyoto');
    await expect(page.getByRole('radio', { checked: true }).getByText('Nozomi', { exact: true })).toBeInViewport();
  });

  warmTest('a small phone names the selected way above Save', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, '/trips/trip-1/legs/new?from=tokyo&to=kyoto&segmentId=tokyo~nozomi~kyoto');
    await expect(page.getByText('¥14,170 · Nozomi')).toBeInViewport({ ratio: 1 });
  });

  warmTest('an impossible leg date is reported and the stations are kept', async ({ page }) => {
    await openApp(page, '/trips/trip-1/legs/new?from=tokyo&to=kyoto');
    await tapButton(page, 'Another date');
    await page.getByLabel('Another date').fill('');

    await expect(page.getByRole('alert')).toHaveText('Enter a real date, with its day, month and year.');
    await expect(page.getByRole('button', { name: 'Save leg' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'To: Kyoto' })).toBeVisible();
  });
});

for (const legCount of [3, 25]) {
  warmTest(`a leg added after ${legCount} others is scrolled into view`, async ({ page, seedSavedData }) => {
    const legs = Array.from({ length: legCount }, () => buildRouteLeg('tokyo~hikari-okayama~kyoto', 1));
    await seedSavedData({ ...buildClassicTrip([]), legs });
    await openApp(page, '/trips/trip-1');
    await addLeg(page, { to: 'Hiroshima' });
    await expect(page.getByRole('button', { name: /^Kyoto.*Hiroshima/ })).toBeInViewport({ ratio: 1 });
  });
}
