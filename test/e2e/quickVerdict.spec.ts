import { expect, test } from './support/fixtures';

const CLASSIC_STOPS = ['Narita Airport', 'Tokyo', 'Kyoto', 'Hiroshima', 'Osaka', 'Tokyo'];

async function tapStops(page, labels) {
  for (const label of labels) await page.getByRole('button', { name: `Add ${label}`, exact: true }).tap();
}

test('the classic route takes 7 taps and no typing from home, and an eighth saves it', async ({
  page,
  readSavedData,
}) => {
  await page.addInitScript(() => {
    window.inputCounts = { touchstart: 0, keydown: 0 };
    for (const type of Object.keys(window.inputCounts)) addEventListener(type, () => window.inputCounts[type]++, true);
  });
  const readInputCounts = () => page.evaluate(() => window.inputCounts);
  await page.goto('/');

  await page.getByRole('button', { name: 'Quick verdict' }).tap();
  await tapStops(page, CLASSIC_STOPS);
  await expect(page.getByRole('status').filter({ hasText: 'Close call' })).toBeInViewport();
  expect(await readInputCounts()).toEqual({ touchstart: 7, keydown: 0 });

  await page.getByRole('button', { name: 'Save as a trip' }).tap();
  await expect(page.getByRole('heading', { name: 'Tokyo, Kyoto, Hiroshima and Osaka' })).toBeVisible();
  expect(Object.values((await readSavedData()).legsByTripId)[0]).toHaveLength(5);
  expect(await readInputCounts()).toEqual({ touchstart: 8, keydown: 0 });
});

test('fewer nights bring the whole classic route inside the pass', async ({ page }) => {
  await page.goto('/quick');
  await tapStops(page, CLASSIC_STOPS);
  await page.getByLabel('Start date').fill('2027-03-05');
  await page.getByRole('button', { name: 'Fewer nights at Hiroshima' }).tap();
  await page.getByRole('button', { name: 'Fewer nights at Osaka' }).tap();
  await expect(page.getByRole('status')).toContainText(/¥4\d,\d{3}.*Japan Rail Pass.*Buy the pass/);
});

test('a day trip adds the way back', async ({ page }) => {
  await page.goto('/quick');
  await tapStops(page, ['Kyoto', 'Nara']);
  await page.getByRole('checkbox', { name: 'Day trip to Nara' }).tap();
  await expect(page.getByText('Nara to Kyoto')).toBeVisible();
});

test('an impossible date gets a message and keeps the stops', async ({ page }) => {
  await page.goto('/quick');
  await tapStops(page, ['Tokyo', 'Kyoto']);
  await page.getByLabel('Start date').fill('');
  await expect(page.getByRole('alert')).toContainText('Enter a real date');
  await expect(page.getByRole('button', { name: 'Remove Kyoto' })).toBeVisible();
});
