import { test as baseTest, expect } from '@playwright/test';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import type { SavedData } from '@/models/store/types';
import { buildStoredText, type SavedDataParts } from '@/test/support/savedData';
import { TEST_NOW } from '@/test/support/testClock';

import { emulatePhone } from './phone';
import { writeStoredText } from './storageFaults';

interface Fixtures {
  /** Console errors, page errors and requests to other origins. The test fails unless it is empty at the end. */
  browserErrors: string[];
  /** The URLs that the app opened in a new tab. They are answered locally and never requested. */
  openedUrls: string[];
  fixedDate: void;
  /** Stores the data. Call it before the app opens; a reload keeps later edits. */
  seedSavedData(savedData: SavedDataParts | string): Promise<void>;
  /** Returns the stored data, or null if nothing is stored. */
  readSavedData(): Promise<SavedData | null>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  openedUrls: async ({}, provide) => provide([]),

  browserErrors: [
    async ({ context, baseURL, openedUrls }, provide) => {
      const errors: string[] = [];
      const recordMessage = (message) => message.type() === 'error' && errors.push(`Console error: ${message.text()}`);
      const recordPageError = (webError) => errors.push(`Page error: ${webError.error().stack}`);
      context.on('console', recordMessage).on('weberror', recordPageError);
      await context.route(
        (url) => url.origin !== baseURL,
        (route, request) => {
          if (request.isNavigationRequest()) openedUrls.push(request.url());
          else errors.push(`Request to another origin: ${request.url()}`);
          return route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' });
        },
      );
      await provide(errors);
      context.off('console', recordMessage).off('weberror', recordPageError);
      await context.unrouteAll();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  fixedDate: [
    async ({ context }, provide) => {
      // Time keeps running from this instant: React Native's animations never finish under a frozen Date.now().
      await context.clock.setSystemTime(TEST_NOW);
      await provide();
    },
    { auto: true },
  ],

  page: async ({ page }, provide) => {
    await emulatePhone(page);
    await provide(page);
  },

  seedSavedData: ({ page }, provide) =>
    provide(async (savedData) => {
      // localStorage needs a document of the app's origin. This one does not start the app.
      await page.route('/blank', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
      );
      await page.goto('/blank');
      await writeStoredText(page, buildStoredText(savedData));
    }),

  readSavedData: ({ page }, provide) =>
    provide(() =>
      page.evaluate(async (key) => {
        // redux-persist writes from a zero-delay timer, which runs before this one.
        await new Promise((resolve) => setTimeout(resolve, 20));
        return JSON.parse(localStorage.getItem(key) ?? 'null');
      }, SAVED_DATA_KEY),
    ),
});

export { expect };
