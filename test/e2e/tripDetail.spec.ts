import { buildClassicTrip } from '@/test/support/classicTrip';

import { expect } from './support/fixtures';
import { performTouchGesture, tapButton } from './support/tripScreens';
import { openApp, warmTest as test } from './support/warmTest';

// Tall enough for the verdict and the first two legs.
test.use({ viewport: { width: 390, height: 1400 } });

const getAirportLeg = (page) => page.getByRole('button', { name: /^Narita Airport.*Tokyo/ });

test.beforeEach(async ({ page, seedSavedData }) => {
  await seedSavedData(buildClassicTrip());
  await openApp(page, '/trips/trip-1');
  await expect(page.getByRole('button', { name: 'Use this plan' })).toBeEnabled();
});

test('dragging a leg below another day’s leg moves it to that day', async ({ page, readSavedData }) => {
  // The drag must end clear of the bottom edge, where the list scrolls for as long as the finger rests.
  await page.setViewportSize({ width: 390, height: 1800 });
  await performTouchGesture(page.getByTestId('drag-handle').first(), { offsetY: 330, holdMs: 300 });

  await expect(page.getByText('Moved to Sun 7 Mar')).toBeVisible();
  expect((await readSavedData()).legsByTripId['trip-1'].slice(0, 2)).toMatchObject([
    { toStationId: 'kyoto', date: '2027-03-07' },
    { toStationId: 'tokyo', date: '2027-03-07' },
  ]);
});

test('swiping a leg deletes it, and Undo restores it', async ({ page, readSavedData }) => {
  const { legsByTripId } = await readSavedData();
  await performTouchGesture(getAirportLeg(page), { offsetX: -150 });
  await expect(getAirportLeg(page)).toBeHidden();
  expect((await readSavedData()).legsByTripId['trip-1']).toHaveLength(4);

  await tapButton(page, 'Undo');
  await expect(getAirportLeg(page)).toBeInViewport({ ratio: 1 });
  expect((await readSavedData()).legsByTripId).toEqual(legsByTripId);
});

test('swiping a leg with a mouse does not also open it', async ({ page }) => {
  await getAirportLeg(page).hover();
  const { x, y, height } = await getAirportLeg(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 5, y + height / 2, { steps: 10 });
  await page.mouse.up();
  // The pointer leaves the window, so that it hovers over nothing in later tests.
  await page.mouse.move(-1, -1);

  await expect(page.getByText('Leg deleted')).toBeVisible();
  await expect(page).toHaveURL('/trips/trip-1');
});

test('a vertical swipe over a leg scrolls the list', async ({ page }) => {
  await performTouchGesture(getAirportLeg(page), { offsetY: -300 });
  await expect(page.getByText('Best buy for 1 adult')).not.toBeInViewport();
});

test('tapping a leg opens how to ride it', async ({ page }) => {
  await getAirportLeg(page).tap();
  await expect(page.getByRole('heading', { name: 'How to ride this' })).toBeVisible();
});

test('a night added in Edit days moves the later legs, and returns to the trip', async ({ page, readSavedData }) => {
  for (const name of ['Edit days', 'More nights at Kyoto', 'Save changes']) await tapButton(page, name);
  await expect(page).toHaveURL('/trips/trip-1');
  const legs = (await readSavedData()).legsByTripId['trip-1'];
  expect(legs.map(({ date }) => date.slice(5))).toEqual(['03-05', '03-07', '03-10', '03-11', '03-12']);
});
