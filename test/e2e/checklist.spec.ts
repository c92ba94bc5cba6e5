import { readFile } from 'node:fs/promises';

import { buildTwoWeekTrip } from '@/test/support/checklistTrips';

import { expect, test } from './support/fixtures';
import { installAppAndGoOffline } from './support/offline';
import { openApp, warmTest } from './support/warmTest';

// The trip runs from 5 to 18 March, and its pass from 8 to 14 March.
test.beforeEach(({ seedSavedData }) => seedSavedData(buildTwoWeekTrip()));

const CHECKLIST_URL = '/trips/trip-1/checklist';

const getTodayHeading = (page) => page.getByRole('heading', { name: 'Today', exact: true });

async function setJapanTime(page, japanTime) {
  await page.clock.setSystemTime(new Date(`${japanTime}+09:00`));
  // The app reads the clock when it returns to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

warmTest('a two-week trip’s checklist fits on two screens', async ({ page }) => {
  await openApp(page, CHECKLIST_URL);
  await expect(page.getByRole('checkbox')).toHaveCount(13);

  // A screen is only the part below the header.
  const screenCount = await page.getByRole('heading', { name: 'In Japan' }).evaluate((heading) => {
    let list = heading;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list.scrollHeight / list.clientHeight;
  });
  expect(screenCount).toBeLessThanOrEqual(2);
});

for (const [timezoneId, openingText] of [
  ['America/Los_Angeles', 'Usually opens 8 Feb, 10:00 (your 7 Feb, 17:00)'],
  ['Europe/London', 'Usually opens 8 Feb, 10:00 (your 01:00)'],
  ['Asia/Tokyo', 'Usually opens 8 Feb, 10:00'],
]) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an opening is given in Japan’s time and the device’s', async ({ page }) => {
      await page.goto(CHECKLIST_URL);
      await expect(page.getByText(openingText, { exact: true })).toBeVisible();
    });

    test('the calendar file has the same instants and dates', async ({ page }) => {
      await page.goto(CHECKLIST_URL);
      const download = page.waitForEvent('download');
      await page.getByRole('button', { name: 'Add to calendar' }).tap();
      const events = (await readFile(await (await download).path(), 'utf8')).split('BEGIN:VEVENT');
      const findEvent = (title) => events.find((event) => event.includes(`SUMMARY:${title}`));
      expect(findEvent('Reserve Tokyo to Kanazawa')).toContain('DTSTART:20270208T010000Z');
      expect(findEvent('Tokyo to Kanazawa')).toContain('DTSTART;VALUE=DATE:20270308');
    });

    test('the card follows midnight in Japan: before, during and after the trip', async ({ page }) => {
      await setJapanTime(page, '2027-03-04T23:55');
      await page.goto('/');
      await expect(page.getByText('Spring starts tomorrow')).toBeVisible();

      await setJapanTime(page, '2027-03-05T00:00');
      await expect(getTodayHeading(page)).toBeVisible();

      await setJapanTime(page, '2027-03-10T23:55');
      await expect(page.getByRole('button', { name: /^Next ride Kanazawa to Kyoto/ })).toBeVisible();

      await setJapanTime(page, '2027-03-11T00:00');
      await expect(page.getByRole('button', { name: /^Next ride Kyoto to Nara/ })).toBeVisible();

      await setJapanTime(page, '2027-03-18T23:55');
      await expect(page.getByText(/^Day 14/)).toBeVisible();

      await setJapanTime(page, '2027-03-19T00:00');
      await expect(getTodayHeading(page)).toBeHidden();
    });
  });
}

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('on day 6 the next ride is on the first screen, and its staff card is two taps away', async ({ page }) => {
    await installAppAndGoOffline(page);
    await setJapanTime(page, '2027-03-10T08:00');
    await page.goto('/');
    await expect(page.getByText('Put the Japan Rail Pass (Ordinary) in the slot, and take it back.')).toBeInViewport();
    await expect(page.getByText('Japan Rail Pass (Ordinary): 5 days left, counting today')).toBeInViewport();

    await page.getByRole('button', { name: /^Next ride/ }).tap();
    await page.getByRole('button', { name: /Show to staff/ }).tap();
    await expect(page.getByRole('dialog').getByText('金沢→敦賀')).toBeVisible();
  });
});
