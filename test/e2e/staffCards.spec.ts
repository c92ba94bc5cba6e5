import { listCategories } from '@/models/content/survival/kit';
import { buildRideParams } from '@/utils/rideContext';

import { expect } from './support/fixtures';
import { SAFE_AREA_INSETS } from './support/phone';
import { openApp, warmTest as test } from './support/warmTest';

const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Fills every slot of the kit's phrases but `station`, with long names. */
const RIDE_QUERY = new URLSearchParams(
  buildRideParams({
    train: { nameEn: 'Narita Express', nameJa: '成田エクスプレス' },
    from: { nameEn: 'Musashi-Kosugi', nameJa: '武蔵小杉' },
    to: { nameEn: 'Narita Airport Terminal 2·3', nameJa: '空港第2ビル' },
    time: '14:30',
    car: '12',
    seat: '15D',
  }),
);

const getStaffCard = (page) => page.getByRole('dialog', { name: 'Show to staff' });

/** Lists the replies and lines of Japanese that are not wholly inside the safe area and each of their ancestors. */
function listClippedTexts(page): Promise<string[]> {
  return getStaffCard(page).evaluate((card, insets) => {
    const safeArea = { left: 0, right: innerWidth, top: insets.top, bottom: innerHeight - insets.bottom };
    const listFrames = (element) =>
      element === card ? [safeArea] : [element.getBoundingClientRect(), ...listFrames(element.parentElement)];
    const isClipped = (element) => {
      const [{ left, right, top, bottom }, ...frames] = listFrames(element);
      const getOverflow = (frame) =>
        Math.max(frame.left - left, right - frame.right, frame.top - top, bottom - frame.bottom);
      return getComputedStyle(element).opacity === '0' || frames.some((frame) => getOverflow(frame) > 0.5);
    };
    return [...card.querySelectorAll('[role=radio], [lang=ja]')]
      .filter(isClipped)
      .map(({ textContent }) => textContent);
  }, SAFE_AREA_INSETS);
}

async function expectCardToFit(page, name: string) {
  for (const size of PHONE_SIZES) {
    await page.setViewportSize(size);
    const message = `${name} at ${size.width}×${size.height}`;
    await expect.poll(() => listClippedTexts(page), { message, intervals: [20] }).toEqual([]);
  }
}

for (const { id, phrases } of listCategories()) {
  test(`the Japanese and every reply are in view on each card of ${id}`, async ({ page }) => {
    await openApp(page, `/help/categories/${id}?${RIDE_QUERY}`);
    const showButtons = page.locator('[aria-label^="Show to staff:"]');
    await expect(showButtons).toHaveCount(phrases.length);

    for (const [index, phrase] of phrases.entries()) {
      // A key press skips the slow scrolling and stability checks of a tap.
      await showButtons.nth(index).press('Enter');
      if (phrase.ja.includes('{station}')) {
        await page.getByRole('searchbox').fill('Hosui-Susukino');
        await page.getByRole('button', { name: /^Use/ }).tap();
      }
      await expectCardToFit(page, phrase.id);
      await getStaffCard(page).getByLabel('Close').press('Enter');
    }
  });
}

test('the Japanese and every reply are in view on "Buy the tickets" for two trains', async ({ page }) => {
  await openApp(page, '/checker?from=tokyo&to=takayama');
  await page.getByRole('button', { name: 'How to ride this' }).first().tap();
  await page.getByRole('button', { name: 'Buy the tickets' }).first().tap();
  await expect(getStaffCard(page)).toContainText('ひだ');
  await expectCardToFit(page, 'Buy the tickets');
});
