import type { Page } from '@playwright/test';

import { SAFE_AREA_INSETS } from './phone';

const CONTROL_SELECTOR = 'button, a, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=link]';

/**
 * Lists the controls of the topmost dialog, or else of the screen, that a finger cannot reach even by scrolling: those
 * under another element, the notch or the home bar.
 */
export async function listUnreachableControls(page: Page): Promise<string[]> {
  const dialogs = await page.getByRole('dialog').all();
  const controls = (dialogs.at(-1) ?? page).locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll((elements, insets) => {
    function findObstacle(control) {
      control.scrollIntoView({ block: 'center', inline: 'nearest' });
      const { left, top, width, height } = control.getBoundingClientRect();
      const centreY = top + height / 2;
      if (centreY < insets.top) return 'the notch';
      if (centreY > window.innerHeight - insets.bottom) return 'the home bar';
      const touchedElement = document.elementFromPoint(left + width / 2, centreY);
      return control.contains(touchedElement) ? null : (touchedElement?.outerHTML.slice(0, 200) ?? 'the window’s edge');
    }

    return elements.flatMap((control) => {
      const obstacle = findObstacle(control);
      return obstacle ? [`"${control.ariaLabel ?? control.textContent}" is under ${obstacle}`] : [];
    });
  }, SAFE_AREA_INSETS);
}
