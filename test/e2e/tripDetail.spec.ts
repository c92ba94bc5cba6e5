import { buildClassicTrip } from '@/test/support/classicTrip';

import { expect, test } from './support/fixtures';
import { performTouchGesture, tapButton } from './support/tripScreens';

// Tall enough for the verdict and the first two legs.
test.use({ viewport: { width: 390, height: 1400 } });

const getAirportLeg = (page) => page.getByRole('button', { name: /^Narita Airport.*Tokyo/ });

test.beforeEach(async ({ page, seedSavedData }) => {
  await seedSavedData(buildClassicTrip());
  await page.goto('/trips/trip-1');
  await expect(page.getByRole('button', { name: 'A cheaper plan:' })).toBeVisible();
});

test('dragging a leg below another day’s leg moves it to that day', async ({ page, readSavedData }) => {
  await performTouchGesture(page.getByTestId('drag-handle').first(), { offsetY: 210, holdMs: 300 });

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

  await expect(page.getByText('Leg deleted')).toBeVisible();
  await expect(page).toHaveURL('/trips/trip-1');
});

test('a vertical swipe over a leg scrolls the list', async ({ page }) => {
  await performTouchGesture(getAirportLeg(page), { offsetY: -300 });
  await expect(page.getByRole('heading', { name: 'Buy the pass' })).not.toBeInViewport();
});

test('tapping a leg opens how to ride it', async ({ page }) => {
  await getAirportLeg(page).tap();
  await expect(page.getByRole('heading', { name: 'How to ride this' })).toBeVisible();
});

test('on a small phone, the first leg is in view below the verdict', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(getAirportLeg(page).getByText('Narita Airport Terminal 1')).toBeInViewport({ ratio: 1 });
});
