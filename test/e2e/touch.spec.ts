import { buildTrip } from '@/test/support/savedData';

import { expect } from './support/fixtures';
import { doubleTap, doubleTextSize, SAFE_AREA_INSETS } from './support/phone';
import { listUnreachableControls } from './support/reachability';
import { performTouchGesture, tapButton } from './support/tripScreens';
import { openApp, warmTest as test } from './support/warmTest';

const LONG_NAME = 'Cherry blossom with the whole family, from Tokyo to Kyushu';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test.beforeEach(async ({ page, seedSavedData }) => {
  await seedSavedData({ trips: [buildTrip(), buildTrip({ id: 'long', name: LONG_NAME })] });
  await openApp(page, '/');
});

test.describe('a double tap', () => {
  test('on Delete in a trip’s menu leaves the confirmation open', async ({ page, readSavedData }) => {
    await tapButton(page, 'Options for Spring');
    await doubleTap(getButton(page, 'Delete'), getButton(page, 'Delete trip'));
    expect((await readSavedData()).trips).toHaveLength(2);
    await expect(getButton(page, 'Delete trip')).toBeVisible();
  });

  test('on a menu’s button does not close the menu again', async ({ page }) => {
    await doubleTap(getButton(page, 'Options for Spring'), getButton(page, 'Rename'));
    await tapButton(page, 'Rename');
    await expect(page.getByLabel('Trip name')).toBeVisible();
  });

  test('on Save trip does not press the next screen’s button', async ({ page }) => {
    await openApp(page, '/trips/new');
    await page.getByLabel('Trip name').fill('Autumn');
    await doubleTap(getButton(page, 'Save trip'), getButton(page, 'Add leg'));
    await tapButton(page, 'Edit trip');
    await expect(page).toHaveURL(/\/edit$/);
  });

  test('on a stepper counts twice', async ({ page }) => {
    await openApp(page, '/trips/new');
    await doubleTap(getButton(page, 'More adults'), page.getByText('2 adults'));
    await expect(page.getByText('3 adults')).toBeVisible();
  });
});

test.describe('a sheet', () => {
  test.beforeEach(async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await tapButton(page, 'Options for Spring');
    await expect(page.getByTestId('sheet-scrim')).toHaveCSS('opacity', '1');
  });

  test('is swiped away by its title', async ({ page }) => {
    await performTouchGesture(page.getByRole('dialog').getByRole('heading'), { offsetY: 150 });
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('is swiped away by a row, which is not pressed', async ({ page }) => {
    await performTouchGesture(getButton(page, 'Rename'), { offsetY: 150 });
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a toast is above the footer, and takes no touch from a control', async ({ page }) => {
  await tapButton(page, 'Options for Spring');
  await tapButton(page, 'Duplicate');
  const toastBox = await page.getByRole('status').boundingBox();
  expect(await listUnreachableControls(page)).toEqual([]);
  expect(toastBox.y + toastBox.height).toBeLessThan((await getButton(page, 'Quick verdict').boundingBox()).y);
});

test('the reachability check reports a control under an invisible layer', async ({ page }) => {
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  const style = await page.addStyleTag({ content: 'body::after { content: ""; position: fixed; inset: 90% 0 0 75% }' });
  expect(await listUnreachableControls(page)).toEqual([expect.stringMatching(/^"Settings" is under/)]);
  await style.evaluate((element) => element.remove());
});

test('a two-line title keeps a margin below the notch', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/paste');
  await doubleTextSize(page);
  const titleBox = await page.getByRole('heading', { name: 'Paste your itinerary', level: 1 }).boundingBox();
  expect(titleBox.height).toBeGreaterThan(80);
  expect(titleBox.y).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.top + 8);
});

test('a tap on the selected tab scrolls its screen to the top', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const firstHeading = page.getByRole('heading', { level: 2 }).first();
  await page
    .getByRole('heading', { level: 2 })
    .last()
    .evaluate((heading) => heading.scrollIntoView());
  await expect(firstHeading).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(firstHeading).toBeInViewport();
});
