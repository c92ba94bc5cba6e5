import { readFile } from 'node:fs/promises';

import { buildStoredText, buildTrip } from '@/test/support/savedData';

import { expect, test } from './support/fixtures';
import { installStorageFaults, readStoredText, renameTrip, setStorageFault } from './support/storageFaults';
import { getVisibleText, pickBackup, tapButton } from './support/tripScreens';

const DAMAGED_TEXT = buildStoredText({ trips: [buildTrip()] }).slice(0, -30);

test.beforeEach(async ({ context, seedSavedData }) => {
  await installStorageFaults(context);
  await seedSavedData({ trips: [buildTrip()] });
});

test('the reset screen downloads the damaged data', async ({ page, seedSavedData }) => {
  await seedSavedData(DAMAGED_TEXT);
  await page.goto('/');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export the damaged data' }).tap();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(DAMAGED_TEXT);
});

test('a deep link opens after Retry of a failed read', async ({ page }) => {
  await setStorageFault(page, 'unreadable');
  await page.goto('/trips/trip-1');
  await expect(getVisibleText(page, 'Your trips could not be opened')).toBeVisible();

  await setStorageFault(page, 'none');
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByRole('heading', { name: 'Spring', level: 1 })).toBeVisible();
});

test('the "not saved" banner stays on other screens', async ({ page }) => {
  await setStorageFault(page, 'full');
  await page.goto('/');
  await renameTrip(page, 'Spring', 'Summer');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('heading', { name: 'Currency' })).toBeVisible();
  await expect(page.getByText('Changes not saved')).toBeVisible();
});

test('leaving a page with an unsaved edit asks first', async ({ page }) => {
  await setStorageFault(page, 'full');
  await page.goto('/');
  await renameTrip(page, 'Spring', 'Summer');
  await expect(page.getByText('Changes not saved')).toBeVisible();
  const dialogEvent = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const dialog = await dialogEvent;
  await dialog.dismiss();
  expect(dialog.type()).toBe('beforeunload');
});

test('an edit is stored when the page closes before any timer runs', async ({ page, readSavedData }) => {
  await page.goto('/');
  await expect(page.getByText('Spring')).toBeVisible();
  await page.evaluate(() => void (window.setInterval = () => 0));
  await renameTrip(page, 'Spring', 'Summer');
  expect((await readSavedData()).trips[0].name).toBe('Spring');

  await page.reload();
  await expect(page.getByText('Summer')).toBeVisible();
});

test('an edit in another tab does not clear a half-filled form', async ({ page, context, readSavedData }) => {
  await page.goto('/trips/new');
  await page.getByLabel('Trip name').fill('Autumn');
  const otherPage = await context.newPage();
  await otherPage.goto('/');
  await renameTrip(otherPage, 'Spring', 'Summer');
  await expect.poll(async () => (await readSavedData()).trips[0].name).toBe('Summer');

  await page.getByRole('button', { name: 'Save trip' }).tap();
  await expect.poll(async () => (await readSavedData()).trips.map(({ name }) => name)).toEqual(['Autumn', 'Summer']);
});

test('a name saved in Edit trip keeps the date and party that another tab saved', async ({
  page,
  context,
  readSavedData,
}) => {
  await page.goto('/trips/trip-1/edit');
  await page.getByLabel('Trip name').fill('Summer');
  const otherPage = await context.newPage();
  await otherPage.goto('/trips/trip-1/edit');
  await otherPage.getByLabel('Start date').fill('2027-07-01');
  await tapButton(otherPage, 'More adults');
  await tapButton(otherPage, 'Save trip');
  await expect.poll(async () => (await readSavedData()).trips[0].adults).toBe(2);

  await tapButton(page, 'Save trip');
  await expect.poll(readSavedData).toMatchObject({ trips: [{ name: 'Summer', startDate: '2027-07-01', adults: 2 }] });
});

test('exported damaged data brings its trips back after a reset', async ({ page, seedSavedData }) => {
  await seedSavedData(DAMAGED_TEXT);
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export the damaged data');
  await tapButton(page, 'Reset my data');
  await tapButton(page, 'Reset');
  await pickBackup(page, await (await download).path());
  await tapButton(page, 'Add');
  await page.getByRole('tab', { name: 'Trips' }).tap();
  await expect(page.getByRole('button', { name: 'Options for Spring' })).toBeVisible();
});

test('with damaged data the emergency numbers are one tap away, and the data stays untouched', async ({
  page,
  seedSavedData,
}) => {
  await seedSavedData(DAMAGED_TEXT);
  await page.goto('/trips/trip-1');
  await tapButton(page, 'Survival kit');
  await expect(getVisibleText(page, /119/).first()).toBeInViewport();
  expect(await readStoredText(page)).toBe(DAMAGED_TEXT);
});

test('the first edit asks the browser for persistent storage', async ({ page }) => {
  await page.addInitScript(() => void (navigator.storage.persist = async () => (window.isPersistent = true)));
  await page.goto('/');
  await renameTrip(page, 'Spring', 'Summer');
  await expect.poll(() => page.evaluate(() => window.isPersistent)).toBe(true);
});
