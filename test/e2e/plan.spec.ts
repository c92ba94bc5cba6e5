import { buildClassicTrip } from '@/test/support/classicTrip';

import { expect, test } from './support/fixtures';

const PLAN_URL = '/trips/trip-1/plan';

/** Without reroutes, the classic route is cheapest on two stopover tickets. */
const buildTripWithStopovers = () => buildClassicTrip(undefined, { preference: 'keep_routes' });

/** Without its airport leg, the classic route is cheapest on the Kansai-Hiroshima pass with reroutes. */
function buildTripWithoutAirport() {
  const savedData = buildClassicTrip();
  return { ...savedData, legs: savedData.legs.slice(1) };
}

test('the verdict points to the cheaper plan, above the buy link', async ({ page, seedSavedData }) => {
  await seedSavedData(buildTripWithStopovers());
  await page.goto('/trips/trip-1/verdict');
  const planButton = page.getByRole('button', { name: 'A cheaper plan:' });
  const buyLink = page.getByRole('button', { name: 'Buy on the official site' });
  expect((await planButton.boundingBox()).y).toBeLessThan((await buyLink.boundingBox()).y);
  await planButton.tap();
  await expect(page.getByRole('heading', { name: 'Stopover ticket, Hiroshima to Tokyo' })).toBeVisible();
});

test('a pass links to its official page', async ({ page, seedSavedData, openedUrls }) => {
  await seedSavedData(buildTripWithoutAirport());
  await page.goto(PLAN_URL);
  const link = page.getByRole('button', { name: 'Official page: 5-day Kansai-Hiroshima' });
  await expect(link).toBeVisible();
  await link.tap();
  await expect.poll(() => openedUrls).toEqual([expect.stringMatching(/westjr\.co\.jp.*kansai_hiroshima/)]);
});

test('switching rerouting off gives the plan on the traveller’s own routes', async ({ page, seedSavedData }) => {
  await seedSavedData(buildTripWithoutAirport());
  await page.goto(PLAN_URL);
  await expect(page.getByText(/^Another route/).first()).toBeVisible();
  await page.getByRole('switch', { name: 'Change routes to suit a pass' }).tap();
  await expect(page.getByText('¥44,140').first()).toBeVisible();
  await expect(page.getByText(/^Another route/)).toHaveCount(0);
});

test('a stopover ticket has a Japanese counter card', async ({ page, seedSavedData }) => {
  await seedSavedData(buildTripWithStopovers());
  await page.goto(PLAN_URL);
  await page.getByRole('button', { name: 'Ask for it in Japanese: Stopover ticket, Hiroshima to Tokyo' }).tap();
  await expect(page.getByText(/広島→東京/)).toBeVisible();
});

test('the plan lists what it compared', async ({ page, seedSavedData }) => {
  await seedSavedData(buildTripWithStopovers());
  await page.goto(PLAN_URL);
  await page.getByRole('button', { name: 'What was compared' }).tap();
  await expect(page.getByText(/Hakone Freepass/)).toBeVisible();
});

test('without a share sheet, sharing copies the trip', async ({ page, context, seedSavedData }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seedSavedData(buildTripWithStopovers());
  await page.goto(PLAN_URL);
  await page.getByRole('button', { name: 'Share trip' }).tap();
  await expect(page.getByText('Trip copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Paying per ride: ¥53,110');
});
