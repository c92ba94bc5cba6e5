import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';

import { expect, test } from './support/fixtures';
import { performTouchGesture } from './support/tripScreens';

test('far down a long trip, a drag past one leg moves by one position', async ({
  page,
  seedSavedData,
  readSavedData,
}) => {
  const legs = Array.from({ length: 30 }, (_, index) =>
    buildOwnFareLeg({ from: { stationId: null, name: 'Hotel' }, to: { stationId: null, name: `Stop ${index}` } }),
  );
  await seedSavedData({ trips: [buildTrip()], legs });
  await page.goto('/trips/trip-1');
  await page.getByRole('heading', { name: /^Day 1/ }).hover();
  const menuButton = page.getByRole('button', { name: 'Options for Hotel to Stop 20' });
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(menuButton).toBeAttached({ timeout: 500 });
  }).toPass();
  await menuButton.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(page.getByText('Stop 25')).toBeAttached();
  const dragHandle = menuButton.locator('..').getByTestId('drag-handle');
  await dragHandle.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await performTouchGesture(dragHandle, { offsetY: 170, holdMs: 300 });

  const getLegIndex = async () =>
    (await readSavedData()).legsByTripId['trip-1'].findIndex(({ id }) => id === legs[20].id);
  await expect.poll(getLegIndex).toBe(21);
});
