import type { Page } from '@playwright/test';

/** Lists the text and controls that extend past a side of the window, except in a strip that scrolls sideways. */
export function listOverflowingElements(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isInScrollingStrip = (element) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || isInScrollingStrip(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], [lang=ja], button, input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > document.body.clientWidth) && !isInScrollingStrip(element);
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}
