import type { BrowserContext, Page } from '@playwright/test';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';

/** Makes localStorage fail as `setStorageFault` directs, in every page of `context`. */
export async function installStorageFaults(context: BrowserContext) {
  await context.addInitScript(() => {
    const { getItem, setItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (sessionStorage.fault === 'unreadable') throw new DOMException('Access denied', 'SecurityError');
      return getItem.call(this, key);
    };
    Storage.prototype.setItem = function (key, value) {
      if (sessionStorage.fault === 'full') throw new DOMException('Quota exceeded', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
}

/** The fault applies to one tab, and lasts across its reloads. */
export async function setStorageFault(page: Page, fault: 'none' | 'unreadable' | 'full') {
  await page.evaluate((value) => (sessionStorage.fault = value), fault);
}

// Property access bypasses the faults.

export function readStoredText(page: Page): Promise<string> {
  return page.evaluate((key) => localStorage[key], SAVED_DATA_KEY);
}

export async function writeStoredText(page: Page, text: string) {
  await page.evaluate(([key, value]) => (localStorage[key] = value), [SAVED_DATA_KEY, text]);
}

/** Makes one edit from the Trips list. */
export async function renameTrip(page: Page, currentName: string, newName: string) {
  await page.getByRole('button', { name: `Options for ${currentName}`, exact: true }).tap();
  await page.getByRole('button', { name: 'Rename', exact: true }).tap();
  await page.getByLabel('Trip name').fill(newName);
  await page.getByRole('button', { name: 'Save name' }).tap();
}
