import type { Page } from '@playwright/test';
import * as fc from 'fast-check';

import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';

import { expect, test } from './support/fixtures';
import {
  installStorageFaults,
  readStoredText,
  renameTrip,
  setStorageFault,
  writeStoredText,
} from './support/storageFaults';
import { tapButton } from './support/tripScreens';

/** `savedNames` is the model: the trip names that the app has shown as saved, in list order. */
interface StepContext {
  page: Page;
  otherPage: Page;
  savedNames: string[];
  newName: string;
}

/** The cards move while their answers arrive, and a tap at that moment would miss. */
async function openTripMenu(page, name) {
  await expect(page.getByRole('button', { name: `Options for ${name}`, exact: true })).toBeVisible();
  await expect(page.getByText(/Adding up fares|Finding your best buy/)).toHaveCount(0);
  await tapButton(page, `Options for ${name}`);
}

async function renameWhileFull({ page, savedNames }: StepContext, newName: string) {
  await setStorageFault(page, 'full');
  await renameTrip(page, savedNames[0], newName);
  await expect(page.getByText('Changes not saved')).toBeVisible();
  await setStorageFault(page, 'none');
}

/** Launches on altered data, checks that the launch left it untouched, then restores the original. */
async function launchWithAlteredData(page: Page, alterText: (text: string) => string, expectedTitle: string) {
  const originalText = await readStoredText(page);
  await writeStoredText(page, alterText(originalText));
  await page.reload();
  await expect(page.getByText(expectedTitle)).toBeVisible();
  expect(await readStoredText(page)).toBe(alterText(originalText));
  await writeStoredText(page, originalText);
  await tapButton(page, 'Retry');
}

// localStorage is synchronous, so slow storage is covered by the store's own property test.
const STEPS: Record<string, (context: StepContext) => Promise<unknown>> = {
  async createTrip({ page, savedNames, newName }) {
    await tapButton(page, 'Create trip');
    await page.getByLabel('Trip name').fill(newName);
    await tapButton(page, 'Save trip');
    await expect(page.getByRole('heading', { name: newName })).toBeVisible();
    await page.goto('/');
    savedNames.unshift(newName);
  },
  async duplicateThenDeleteOriginal({ page, savedNames }) {
    await openTripMenu(page, savedNames[0]);
    await tapButton(page, 'Duplicate');
    await openTripMenu(page, savedNames[0]);
    await tapButton(page, 'Delete');
    await tapButton(page, 'Delete trip');
    await page.reload();
    savedNames[0] += ' (copy)';
  },
  async renameTrip({ page, savedNames, newName }) {
    await renameTrip(page, savedNames[0], newName);
    savedNames[0] = newName;
  },
  async retryFailedWrite(context) {
    await renameWhileFull(context, context.newName);
    await tapButton(context.page, 'Retry');
    context.savedNames[0] = context.newName;
  },
  async resolveConflict(context) {
    const { page, otherPage, savedNames, newName } = context;
    await renameWhileFull(context, 'Unsaved');
    await renameTrip(otherPage, savedNames[0], newName);
    await expect.poll(() => readStoredText(page)).toContain(newName);
    await tapButton(page, 'Retry');
    await tapButton(page, 'Load latest');
    savedNames[0] = newName;
  },
  async launchUnreadable({ page }) {
    await setStorageFault(page, 'unreadable');
    await page.reload();
    await expect(page.getByText('Your trips could not be opened')).toBeVisible();
    await setStorageFault(page, 'none');
    await tapButton(page, 'Retry');
  },
  launchCorrupt: ({ page }) => launchWithAlteredData(page, (text) => text.slice(0, -9), 'Your saved data is damaged'),
  launchNewer: ({ page }) =>
    launchWithAlteredData(
      page,
      (text) => text.replace(/"formatVersion":\d+/, '"formatVersion":999'),
      'Update Tabifare',
    ),
};

const STEP_NAMES = Object.keys(STEPS);

const runArbitrary = fc.record({
  stepNames: fc.shuffledSubarray(STEP_NAMES, { minLength: STEP_NAMES.length }),
  tabIndexes: fc.array(fc.nat(1), { minLength: STEP_NAMES.length }),
});

async function expectListedNames(page: Page, names: string[]) {
  const menuButtons = page.getByRole('button', { name: /^Options for / });
  const listLabels = () => menuButtons.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  await expect.poll(listLabels).toEqual(names.map((name) => `Options for ${name}`));
  await expect(page.getByText('Changes not saved')).toBeHidden();
}

for (const seed of [1, 2, 3]) {
  test(`no saved edit is lost in two tabs under random edits, restarts and faults (seed ${seed})`, async ({
    page,
    context,
    seedSavedData,
  }) => {
    test.slow();
    const [{ stepNames, tabIndexes }] = fc.sample(runArbitrary, { seed, numRuns: 1, unbiased: true });
    const savedNames = ['Spring'];
    await installStorageFaults(context);
    await seedSavedData({ trips: [buildTrip()], legs: [buildOwnFareLeg()] });
    const pages = [page, await context.newPage()];
    for (const tab of pages) await tab.goto('/');

    for (const [stepIndex, stepName] of stepNames.entries()) {
      const tabIndex = tabIndexes[stepIndex];
      await test.step(`${stepName} in tab ${tabIndex}`, async () => {
        await STEPS[stepName]({
          page: pages[tabIndex],
          otherPage: pages[1 - tabIndex],
          savedNames,
          newName: `Trip ${stepIndex}`,
        });
        for (const tab of pages) await expectListedNames(tab, savedNames);
      });
    }

    await page.reload();
    await expectListedNames(page, savedNames);
  });
}
