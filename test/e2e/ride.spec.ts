import { getRideUrl, KYUSHU_TRIP, STOPOVER_TRIP } from '@/test/support/rideTrips';

import { expect, test } from './support/fixtures';
import { openApp, warmTest } from './support/warmTest';

test('a traveller picks their pass, and both screens answer for it after a restart', async ({
  page,
  readSavedData,
}) => {
  await page.goto('/checker?from=hakata&to=mojiko');
  await page.getByRole('button', { name: /^My pass/ }).tap();
  await page.getByRole('searchbox').fill('northern kyushu');
  await page.getByRole('radio', { name: 'JR Kyushu Rail Pass (Northern Kyushu)' }).tap();
  await expect.poll(async () => (await readSavedData())?.settings.passChoice.passId).toBe('kyushu-north');

  await page.reload();
  await page.getByRole('button', { name: /^Recommended/ }).tap();
  await expect(page.getByText('Don’t board the Sanyo Shinkansen')).toBeVisible();
});

warmTest('on a stopover ticket, a later leg’s card orders only the express ticket', async ({ page, seedSavedData }) => {
  await seedSavedData(STOPOVER_TRIP);
  await openApp(page, getRideUrl(1));
  await page.getByRole('button', { name: 'Buy the tickets' }).tap();

  const staffCard = page.getByRole('dialog', { name: 'Show to staff' });
  await expect(staffCard).toContainText('2月7日（日）大人2名・子ども1名');
  await expect(staffCard).not.toContainText('乗車券');
});

test('a leg follows the recommended plan until that plan is put in use', async ({
  page,
  seedSavedData,
  readSavedData,
}) => {
  await seedSavedData(KYUSHU_TRIP);
  await page.goto(getRideUrl(0));
  await expect(page.getByText('Following the recommended plan')).toBeVisible();

  await page.goto('/trips/trip-1/plan');
  await page.getByRole('button', { name: 'Use this plan' }).tap();
  await expect.poll(async () => (await readSavedData()).trips[0].isPlanInUse).toBe(true);

  await page.goto(getRideUrl(0));
  await expect(page.getByText('Following your plan')).toBeVisible();
  await expect(page.getByText(/^Collect the JR Kyushu Rail Pass/)).toBeVisible();
});
