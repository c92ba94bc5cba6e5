import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

export async function tapButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Screens beneath the current one stay in the document, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Searches for `stationName` in the From or To field and picks the best match of that name. */
export async function pickStation(page: Page, field: 'From' | 'To', stationName: string) {
  await page.getByRole('button', { name: new RegExp(`^${field}: `) }).tap();
  await page.getByRole('searchbox').fill(stationName);
  await expect(page.getByText('Best matches')).toBeVisible();
  await page.getByRole('dialog').getByText(stationName, { exact: true }).first().tap();
}

/** Adds the recommended route from Trip detail. Without `from` or `day`, the editor's defaults apply. */
export async function addLeg(page: Page, { from, to, day }: { from?: string; to: string; day?: string }) {
  await tapButton(page, 'Add leg');
  if (from) await pickStation(page, 'From', from);
  await pickStation(page, 'To', to);
  if (day) await page.getByRole('radio', { name: day }).tap();
  await tapButton(page, 'Save leg');
  await expect(page.getByRole('button', { name: 'View verdict' })).toBeVisible();
}

const TOUCH_MOVE_COUNT = 20;
const FRAME_DURATION_MS = 16;

/** A list measures a new row over its first frames, which pass before a person's finger can reach it. */
const APPROACH_DURATION_MS = 200;

/** Counts frames instead of time, so that a busy main thread cannot shorten the wait. */
async function waitForFrames(page: Page, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Touches the centre of `target`, moves by the offset and releases. It rests for `holdMs` before and after the move. */
export async function performTouchGesture(target: Locator, { offsetX = 0, offsetY = 0, holdMs = 0, holdUntilVisible }) {
  const page = target.page();
  await target.scrollIntoViewIfNeeded();
  await waitForFrames(page, APPROACH_DURATION_MS);
  const box = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + offsetX * progress, y: box.y + box.height / 2 + offsetY * progress },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await waitForFrames(page, holdMs);
  await holdUntilVisible?.waitFor();
  for (let moveIndex = 1; moveIndex <= TOUCH_MOVE_COUNT; moveIndex++) {
    const touchPoints = getTouchPoints(moveIndex / TOUCH_MOVE_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await waitForFrames(page, holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function pickBackup(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a backup' }).tap();
  await (await fileChooser).setFiles(path);
}
