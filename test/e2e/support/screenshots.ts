import type { Page } from '@playwright/test';

const MAX_SCREENSHOT_HEIGHT = 4000;

/** Makes the window as tall as its scrolling content for the picture, so that it shows all of it. */
export async function saveFullScreenshot(page: Page, path: string) {
  const viewport = page.viewportSize();
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && getComputedStyle(element).overflowY === 'auto',
    );
    const frontView = scrollViews.at(-1);
    return frontView ? frontView.scrollHeight - frontView.clientHeight : 0;
  });
  await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT) });
  // A virtualised list takes its new size in the frame after the resize.
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  await page.screenshot({ path, caret: 'initial' });
  await page.setViewportSize(viewport);
}
