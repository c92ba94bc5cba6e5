import { countTripDays } from '@/utils/tripDates';

import { expect } from './support/fixtures';
import { tapButton } from './support/tripScreens';
import { openApp, warmTest as test } from './support/warmTest';

const CLASSIC_STOPS = ['Narita Airport', 'Tokyo', 'Kyoto', 'Hiroshima', 'Osaka', 'Tokyo'];
const SIGHTS = [
  'Senso-ji',
  'Tokyo Skytree',
  'Meiji Shrine',
  'Shibuya Crossing',
  'Owakudani',
  'Kenroku-en',
  'Kinkaku-ji',
  'Arashiyama',
  'Nijo Castle',
  'Todai-ji',
  'Hiroshima Peace Memorial Park',
  'Osaka Castle',
];

async function tapStops(page, labels) {
  for (const label of labels) await tapButton(page, `Add ${label}`);
}

async function pickPlace(page, name) {
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByText('Best matches')).toBeVisible();
  await page.getByRole('dialog').getByText(name, { exact: true }).first().tap();
}

async function searchStops(page, names) {
  await tapButton(page, 'Search for another stop');
  for (const name of names) {
    // The field has the focus, so typing needs no tap.
    await expect(page.getByRole('searchbox')).toBeFocused();
    await pickPlace(page, name);
  }
  await tapButton(page, 'Done');
}

/** Returns a function that reads the number of taps and key presses since this call. */
async function countInputs(page) {
  const countsHandle = await page.evaluateHandle(() => {
    const counts = { touchstart: 0, keydown: 0 };
    for (const type of Object.keys(counts)) addEventListener(type, () => counts[type]++, true);
    return counts;
  });
  return () => countsHandle.jsonValue();
}

test('the classic route takes 7 taps and no typing from home, and an eighth saves it', async ({
  page,
  readSavedData,
}) => {
  const readInputCounts = await countInputs(page);
  await openApp(page, '/');

  await page.getByRole('button', { name: 'Quick verdict' }).tap();
  await tapStops(page, CLASSIC_STOPS);
  await expect(page.getByRole('status').filter({ hasText: 'Close call' })).toBeInViewport();
  expect(await readInputCounts()).toEqual({ touchstart: 7, keydown: 0 });

  await page.getByRole('button', { name: 'Save as a trip' }).tap();
  await expect(page.getByRole('heading', { name: 'Tokyo, Kyoto, Hiroshima and Osaka' })).toBeVisible();
  expect(Object.values((await readSavedData()).legsByTripId)[0]).toHaveLength(5);
  expect(await readInputCounts()).toEqual({ touchstart: 8, keydown: 0 });
});

test('a 15-day trip with 8 bases and 12 sights is entered and saved in 45 taps or fewer', async ({
  page,
  readSavedData,
}) => {
  const readInputCounts = await countInputs(page);
  await openApp(page, '/');
  await tapButton(page, 'Quick verdict');
  await tapStops(page, ['Narita Airport', 'Tokyo', 'Hakone', 'Kanazawa']);
  await searchStops(page, ['Takayama']);
  await tapStops(page, ['Kyoto', 'Hiroshima', 'Miyajima', 'Osaka', 'Kansai Airport']);
  for (const base of ['Hakone', 'Takayama', 'Hiroshima', 'Miyajima']) await tapButton(page, `Fewer nights at ${base}`);
  await searchStops(page, SIGHTS);
  await tapButton(page, 'Save as a trip');

  await expect(page.getByRole('heading', { name: 'Tokyo to Osaka via Miyajima' })).toBeVisible();
  const { trips, legsByTripId } = await readSavedData();
  const legs = legsByTripId[trips[0].id];
  expect(countTripDays(trips[0], legs)).toBe(15);
  // The bases, the sights and the last airport.
  expect(new Set(legs.map(({ toPlaceId }) => toPlaceId)).size).toBe(8 + 12 + 1);
  expect((await readInputCounts()).touchstart).toBeLessThanOrEqual(45);
});

test('a stop is replaced in three taps', async ({ page }) => {
  await openApp(page, '/quick');
  await tapStops(page, ['Tokyo', 'Hiroshima']);
  await tapButton(page, 'Options for Hiroshima');
  await tapButton(page, 'Replace');
  await pickPlace(page, 'Sendai');
  await expect(page.getByRole('heading', { name: 'Sendai' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Hiroshima' })).toBeHidden();
});

test('an impossible date gets a message and keeps the stops', async ({ page }) => {
  await openApp(page, '/quick');
  await tapStops(page, ['Tokyo', 'Kyoto']);
  await page.getByLabel('Start date').fill('');
  await expect(page.getByRole('alert')).toContainText('Enter a real date');
  await expect(page.getByRole('button', { name: 'Options for Kyoto' })).toBeVisible();
});

test.describe('a pasted itinerary', () => {
  const BOOKING_REFERENCE = 'QX7K2P';

  async function pasteFromHome(page) {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await openApp(page, '/');
    const text = `Land at Narita, booking ${BOOKING_REFERENCE}\nTokyo 3 nights\nKyoto 2 nights\nHiroshima 1 night`;
    await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
    for (const name of ['Paste itinerary', 'Paste', 'Read my itinerary']) await tapButton(page, name);
  }

  test('has its answer three taps from home', async ({ page }) => {
    const readInputCounts = await countInputs(page);
    await pasteFromHome(page);
    await expect(page.getByRole('status').filter({ hasText: /¥[\d,]+Whole tripJapan Rail Pass/ })).toBeInViewport();
    expect(await readInputCounts()).toEqual({ touchstart: 3, keydown: 0 });
  });

  test('leaves its text in no storage, URL or history entry', async ({ page }) => {
    const readTraces = () =>
      page.evaluate(() => JSON.stringify([localStorage, sessionStorage, location, history.state]));
    await pasteFromHome(page);
    await expect(page.getByRole('heading', { name: 'Hiroshima' })).toBeAttached();
    expect(await readTraces()).not.toContain(BOOKING_REFERENCE);
    await tapButton(page, 'Save as a trip');
    await expect.poll(readTraces).toContain('hiroshima');
    expect(await readTraces()).not.toContain(BOOKING_REFERENCE);
  });
});
