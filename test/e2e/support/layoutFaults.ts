import type { Page } from '@playwright/test';

/**
 * Lists the visible text that is truncated, cut off by a container or by the window, or broken inside a word or an
 * amount, and the controls that extend past a side of the window. Text that scrolling reveals is not listed.
 */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    /** Allows for subpixel rounding. */
    const TOLERANCE = 1;
    /** A figure, with the unit that is joined to it. */
    const AMOUNT = /\d(?:[\d,]*\d)?(?:\u2060?\p{Lo}(?:\u2060\p{Lo})*)?/gu;
    const LATIN_WORD = /\p{Script=Latin}{2,}/gu;
    /** A web address or a repository's name has no spaces at which to wrap. */
    const ADDRESS = /[a-z\d][./_][a-z]/;
    const canvas = document.createElement('canvas').getContext('2d');

    function isCutOff(element) {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      let scrollsVertically = false;
      for (let container = element.parentElement; container; container = container.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(container);
        if (overflowX === 'auto') return false;
        scrollsVertically ||= overflowY === 'auto';
        if (overflowX === 'visible') continue;
        const bounds = container.getBoundingClientRect();
        if (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE) return true;
        if (!scrollsVertically && (top < bounds.top - TOLERANCE || bottom > bounds.bottom + TOLERANCE)) return true;
      }
      return false;
    }

    function isTruncated(element) {
      const { textOverflow, webkitLineClamp, font, paddingLeft, paddingRight } = getComputedStyle(element);
      if (element.matches('input')) {
        canvas.font = font;
        const contentWidth = element.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
        return element.value === '' && canvas.measureText(element.placeholder).width > contentWidth + TOLERANCE;
      }
      const isTextTooWide = element.matches('[dir]') && element.scrollWidth > element.clientWidth + TOLERANCE;
      return isTextTooWide || textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    }

    function listBrokenWords(element) {
      const textNodes = [...element.childNodes].filter((node) => node instanceof Text && !ADDRESS.test(node.data));
      // The system font's Latin letters differ in width between machines, so words are checked only in the bundled font.
      const patterns = document.documentElement.lang === 'en' ? [AMOUNT, LATIN_WORD] : [AMOUNT];
      return textNodes.flatMap((node) =>
        patterns
          .flatMap((pattern) => [...node.data.matchAll(pattern)])
          .flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineTops = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top);
            return new Set(lineTops).size > 1 ? word : [];
          }),
      );
    }

    return [...document.body.querySelectorAll('[dir], [dir] span, button, input')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .flatMap((element) => {
        const text = element.textContent || element.placeholder || element.ariaLabel;
        return [
          ...(isCutOff(element) ? [`Cut off: ${text}`] : []),
          ...(isTruncated(element) ? [`Truncated: ${text}`] : []),
          ...listBrokenWords(element).map((word) => `Line break inside "${word}": ${text}`),
        ];
      });
  });
}
