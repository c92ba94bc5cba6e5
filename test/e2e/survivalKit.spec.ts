import { expect, test } from './support/fixtures';
import { installAppAndGoOffline } from './support/offline';
import { doubleTap } from './support/phone';
import { openApp, warmTest } from './support/warmTest';

const LOST_TICKET_JAPANESE = 'きっぷをなくしてしまいました。';

const getStaffCard = (page) => page.getByRole('dialog', { name: 'Show to staff' });

async function openLostTicketPhrase(page) {
  await page.getByRole('tab', { name: 'Survival kit' }).tap();
  await page.getByRole('button', { name: 'Lost ticket' }).tap();
  await page.getByRole('button', { name: /^I have lost my ticket\./ }).tap();
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 1: offline, a fresh install has no trips and the survival kit opens fully', async ({
    page,
  }) => {
    await installAppAndGoOffline(page);
    await page.goto('/');
    await expect(page.getByText('No trips yet')).toBeVisible();

    await openLostTicketPhrase(page);
    await expect(page.getByText('Kippu o nakushite shimaimashita.')).toBeVisible();
    await page.getByRole('button', { name: 'Show to staff', exact: true }).tap();
    await expect(getStaffCard(page).getByText(LOST_TICKET_JAPANESE)).toBeVisible();

    await page.goto('/help/guides/gate-closed');
    await expect(page.getByRole('checkbox', { name: /^Step 1/ })).toBeVisible();
  });
});

test('acceptance check 10: a phrase shows full-screen, and its star survives a restart', async ({ page }) => {
  await page.goto('/kit');
  await openLostTicketPhrase(page);
  await page.getByRole('button', { name: 'Show to staff', exact: true }).tap();
  await expect(getStaffCard(page).getByText(LOST_TICKET_JAPANESE)).toBeVisible();
  expect(await getStaffCard(page).boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Star this phrase' }).tap();
  await expect(page.getByRole('button', { name: 'Remove star' })).toBeVisible();

  await page.goto('/kit');
  await page.getByRole('button', { name: /^I have lost my ticket\./ }).tap();
  await expect(page.getByRole('button', { name: 'Remove star' })).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  warmTest(`a long phrase fits its card in large type at ${viewport.width}×${viewport.height}`, async ({ page }) => {
    await openApp(page, '/help/phrases/entered-by-mistake');
    await page.getByRole('button', { name: 'Show to staff', exact: true }).tap();
    await page.setViewportSize(viewport);

    const japanese = getStaffCard(page).getByText(/間違えて入りました。.+いただけますか。/);
    await expect(japanese).toBeInViewport({ ratio: 1 });
    expect(
      await japanese
        .locator('[lang=ja]')
        .first()
        .evaluate((element) => parseFloat(getComputedStyle(element).fontSize)),
    ).toBeGreaterThanOrEqual(26);
  });
}

warmTest('a searched station fills the phrase that is shown to staff', async ({ page }) => {
  await openApp(page, '/help/phrases/train-stops-at');
  await page.getByRole('button', { name: 'Choose a station' }).tap();
  await page.getByRole('searchbox', { name: 'Search stations' }).fill('kyoto');
  await page
    .getByRole('button', { name: /^Kyoto/ })
    .first()
    .tap();
  await page.getByRole('button', { name: 'Show to staff', exact: true }).tap();
  await expect(getStaffCard(page).getByText('この電車は京都に止まりますか。')).toBeVisible();
});

warmTest('"At which station did you get on?" is answered with a station that the app lacks', async ({ page }) => {
  await openApp(page, '/help/categories/lost-ticket');
  await page.getByRole('button', { name: 'Show to staff: I have lost my ticket.' }).tap();
  await page.getByRole('radio', { name: 'At which station did you get on?' }).tap();
  await getStaffCard(page).getByRole('button', { name: 'I got on at ____.' }).tap();
  await page.getByRole('searchbox').fill('Inuboh');
  await page.getByRole('button', { name: 'Use “Inuboh”' }).tap();
  await expect(page.getByText('Inubohから乗りました。')).toBeInViewport();
});

warmTest('a starred phrase is in view on a small phone, one tap from its card', async ({ page, seedSavedData }) => {
  await seedSavedData({ starredPhraseIds: ['lost-ticket'] });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/kit');
  const showButton = page.getByRole('button', { name: 'Show to staff: I have lost my ticket.' });
  await expect(showButton).toBeInViewport({ ratio: 1 });
  await showButton.tap();
  await expect(getStaffCard(page).getByText(LOST_TICKET_JAPANESE)).toBeVisible();
});

warmTest('a double tap on a row’s Show button picks no reply', async ({ page }) => {
  await openApp(page, '/help/categories/lost-ticket');
  await doubleTap(page.getByRole('button', { name: /^Show to staff:/ }).last(), page.getByRole('radiogroup'));
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(3);
});

warmTest('a seat request from "How to ride this" shows the traveller’s own journey', async ({ page }) => {
  await openApp(page, '/checker?from=tokyo&to=kyoto');
  await page.getByRole('button', { name: 'How to ride this' }).first().tap();
  await page.getByRole('button', { name: 'Buy the tickets' }).tap();
  await expect(getStaffCard(page)).toContainText('1月15日（金）大人1名');
  await expect(getStaffCard(page)).toContainText('【ひかり・指定席】東京→京都');
});
