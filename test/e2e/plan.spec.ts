import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';

import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/tripScreens';
import { openApp, warmTest } from './support/warmTest';

const PLAN_URL = '/trips/trip-1/plan';

const HIROSHIMA_TRIP = {
  ...buildClassicTrip([]),
  legs: [buildRouteLeg('shin-osaka~nozomi~hiroshima', 1), buildRouteLeg('hiroshima~nozomi~shin-osaka', 3)],
};

warmTest('a traveller reads the plan, uses it, and rides a leg on its pass', async ({ page, seedSavedData }) => {
  await seedSavedData(HIROSHIMA_TRIP);
  await openApp(page, '/trips/trip-1');
  await expect(page.getByRole('heading', { name: 'Kansai-Hiroshima Area Pass, 5 days' })).toBeVisible();

  await tapButton(page, 'What to buy');
  await tapButton(page, 'Use this plan');
  await tapButton(page, 'Go to the trip');
  await page.getByRole('button', { name: /^Shin-Osaka.*Nothing more to pay/ }).tap();

  await expect(page.getByRole('heading', { name: 'How to ride this' })).toBeVisible();
  await expect(getVisibleText(page, /Kansai-Hiroshima Area Pass/).first()).toBeVisible();
  await expect(getVisibleText(page, /Japan Rail Pass/)).toHaveCount(0);
});

warmTest('the verdict names the cheaper plan above the buy link', async ({ page, seedSavedData }) => {
  await seedSavedData(buildClassicTrip());
  await openApp(page, '/trips/trip-1/verdict');

  const planButton = page.getByRole('button', { name: /Your best buy.*¥4\d,\d{3}/ });
  const buyLink = page.getByRole('button', { name: 'Buy on the official site' });
  expect((await planButton.boundingBox()).y).toBeLessThan((await buyLink.boundingBox()).y);
});

test('a pass links to its official page', async ({ page, seedSavedData, openedUrls }) => {
  await seedSavedData(HIROSHIMA_TRIP);
  await page.goto(PLAN_URL);
  await page.getByRole('button', { name: 'Official page: Kansai-Hiroshima' }).tap();
  await expect.poll(() => openedUrls).toEqual([expect.stringMatching(/westjr\.co\.jp.*kansai_hiroshima/)]);
});

warmTest('without a share sheet, sharing copies the trip and its plan', async ({ page, context, seedSavedData }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seedSavedData(HIROSHIMA_TRIP);
  await openApp(page, PLAN_URL);
  await tapButton(page, 'Share trip');

  await expect(page.getByText('Trip copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Area Pass, 5 days: ¥17,000');
});
