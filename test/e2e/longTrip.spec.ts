import { buildSavedItinerary, GRAND_TOUR } from '@/test/support/itineraries';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { addIsoDays } from '@/utils/dates';

import { expect, test as coldTest } from './support/fixtures';
import { addLeg, performTouchGesture } from './support/tripScreens';
import { openApp, warmTest as test } from './support/warmTest';

// These drags are unreliable on the shared page.
coldTest(
  'far down a long trip, a drag past one leg moves by one position',
  async ({ page, seedSavedData, readSavedData }) => {
    const legs = Array.from({ length: 30 }, (_, index) =>
      buildOwnFareLeg({ from: { stationId: null, name: 'Hotel' }, to: { stationId: null, name: `Stop ${index}` } }),
    );
    await seedSavedData({ trips: [buildTrip()], legs });
    await page.goto('/trips/trip-1');
    await expect(page.getByRole('button', { name: 'Use this plan' })).toBeEnabled();
    await page.getByRole('button', { name: /^Day 1/ }).tap();

    // The list renders and measures its rows in batches, so it is scrolled a screen at a time.
    const getDragHandle = (index) =>
      page.getByLabel(`Options for Hotel to Stop ${index}`, { exact: true }).locator('..').getByTestId('drag-handle');
    for (let index = 4; index <= 20; index += 4) {
      await getDragHandle(index).evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(getDragHandle(index + 4)).toBeAttached();
      await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
    }

    await performTouchGesture(getDragHandle(20), { offsetY: 170, holdMs: 300 });

    const getLegIndex = async () =>
      (await readSavedData()).legsByTripId['trip-1'].findIndex(({ id }) => id === legs[20].id);
    await expect.poll(getLegIndex).toBe(21);
  },
);

test('a 15-day trip of 38 legs fits in three screens, with its banner', async ({ page, seedSavedData }) => {
  const savedData = buildSavedItinerary(GRAND_TOUR);
  expect(savedData.legs).toHaveLength(38);
  await page.setViewportSize({ width: 390, height: 844 });
  await seedSavedData(savedData);
  await openApp(page, '/trips/trip-1');
  await expect(page.getByRole('button', { name: 'Use this plan' })).toBeEnabled();

  // The list mounts rows only near the viewport.
  const lastMountedDay = page.getByRole('button', { name: /^Day \d/ }).last();
  await expect(async () => {
    await lastMountedDay.evaluate((row) => row.scrollIntoView());
    await expect(lastMountedDay).toHaveText(/^Day\s15/, { timeout: 200 });
  }).toPass();

  // A screen is only the part between the header and the footer.
  const screenCount = await page.getByRole('button', { name: /^Day 15/ }).evaluate((row) => {
    let list = row;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list.scrollHeight / list.clientHeight;
  });
  expect(screenCount).toBeLessThanOrEqual(3);
});

test('a trip that is under way opens at today, unfolded', async ({ page, seedSavedData }) => {
  await seedSavedData(buildSavedItinerary(GRAND_TOUR, { startDate: '2027-01-05' }));
  await openApp(page, '/trips/trip-1');
  await expect(page.getByRole('button', { name: 'Use this plan' })).toBeEnabled();
  await expect(page.getByRole('button', { name: /^Today/ })).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Options for Kyoto to Hiroshima' })).toBeInViewport();
});

coldTest('a leg dragged below a folded day joins that day', async ({ page, seedSavedData, readSavedData }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await seedSavedData(buildSavedItinerary(GRAND_TOUR));
  await page.goto('/trips/trip-1');
  await expect(page.getByRole('button', { name: 'Use this plan' })).toBeEnabled();
  await page.getByRole('button', { name: /^Day 1 / }).tap();
  await performTouchGesture(page.getByTestId('drag-handle'), { offsetY: 80, holdMs: 300 });

  await expect(page.getByText('Moved to Sat 6 Mar')).toBeVisible();
  expect((await readSavedData()).legsByTripId['trip-1'][4]).toMatchObject({ fromPlaceId: 'narita-airport' });
});

test.describe('after a leg is added to the last of 100 days', () => {
  const getAddedLeg = (page) => page.getByRole('button', { name: 'Options for Kyoto to Nara' });

  test.beforeEach(async ({ page, seedSavedData }) => {
    const trip = buildTrip();
    const legs = Array.from({ length: 100 }, (_, index) =>
      buildOwnFareLeg({ date: addIsoDays(trip.startDate, index) }),
    );
    await seedSavedData({ trips: [trip], legs });
    await openApp(page, '/trips/trip-1');
    await addLeg(page, { from: 'Kyoto', to: 'Nara' });
  });

  test('it is scrolled into view', async ({ page }) => {
    await expect(getAddedLeg(page)).toBeInViewport();
  });

  test('the earlier days are one tap away', async ({ page }) => {
    await page.getByRole('button', { name: 'Show earlier days' }).press('Enter');
    await expect(page.getByRole('button', { name: /^Day 1 / })).toBeVisible();
  });
});
