import { buildClassicTrip } from '@/test/support/classicTrip';
import { buildTrip } from '@/test/support/savedData';

import { expect, test } from './support/fixtures';
import { getVisibleText, performTouchGesture, tapButton } from './support/tripScreens';
import { openApp, warmTest } from './support/warmTest';

test('acceptance check 2: a new trip appears on home with 0 legs and no verdict', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Create trip');
  await page.getByLabel('Trip name').fill('Spring');
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Ordinary' })).toBeChecked();
  await tapButton(page, 'Save trip');
  await expect(getVisibleText(page, 'Add legs to see a verdict')).toBeVisible();
  await tapButton(page, 'Back');

  const card = page.getByRole('button', { name: /^Spring/ });
  await expect(card).toContainText('7 days · 0 legs');
  await expect(card).toContainText('No verdict yet');
});

test('acceptance check 9: deleting a trip removes it and its 4 legs from storage', async ({
  page,
  seedSavedData,
  readSavedData,
}) => {
  await seedSavedData(buildClassicTrip([1, 3, 5, 6]));
  await page.goto('/');
  await performTouchGesture(page.getByRole('button', { name: /^Spring.*4 legs/ }), {
    holdUntilVisible: page.getByRole('dialog'),
  });
  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete trip');

  await expect(page.getByText('No trips yet')).toBeVisible();
  const { trips, legsByTripId } = await readSavedData();
  expect({ trips, legsByTripId }).toEqual({ trips: [], legsByTripId: {} });
});

warmTest('an impossible start date is reported and the typed name is kept', async ({ page }) => {
  await openApp(page, '/trips/new');
  await page.getByLabel('Trip name').fill('Spring');
  // A browser reports 30 February, like any incomplete date, as an empty value.
  await page.getByLabel('Start date').fill('');
  await tapButton(page, 'Save trip');

  await expect(page.getByRole('alert')).toHaveText('Enter a real date, with its day, month and year.');
  await expect(page.getByLabel('Trip name')).toHaveValue('Spring');
});

test.describe('after the browser’s Back button on a form with typed input', () => {
  test.beforeEach(async ({ page, context }) => {
    await page.goto('/');
    await tapButton(page, 'Create trip');
    await page.getByLabel('Trip name').fill('Spring');
    // `page.goBack` would wait for the navigation that the app cancels.
    const session = await context.newCDPSession(page);
    const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
    await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  });

  test('Keep editing keeps the input', async ({ page }) => {
    await tapButton(page, 'Keep editing');
    await expect(page.getByLabel('Trip name')).toHaveValue('Spring');
  });

  test('Discard goes back', async ({ page }) => {
    await tapButton(page, 'Discard');
    await expect(page.getByText('No trips yet')).toBeVisible();
  });
});

warmTest('a tap outside a trip’s menu closes it', async ({ page, seedSavedData }) => {
  await seedSavedData(buildClassicTrip());
  await openApp(page, '/');
  await tapButton(page, 'Options for Spring');
  await page.getByRole('dialog').tap({ position: { x: 200, y: 20 } });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the cards do not move while their answers arrive', async ({ page, seedSavedData }) => {
  const { trips, legs } = buildClassicTrip();
  await seedSavedData({ trips: [...trips, buildTrip({ id: 'trip-2', name: 'Autumn' })], legs });
  const engineRoute = new Promise((resolve) => void page.route('**/engine-*.js', resolve));
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  const lowerCardMenu = page.getByRole('button', { name: 'Options for Autumn' });
  const initialBox = await lowerCardMenu.boundingBox();

  await (await engineRoute).continue();
  await expect(page.getByText('Whole trip')).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeVisible();
  expect(await lowerCardMenu.boundingBox()).toEqual(initialBox);
});
