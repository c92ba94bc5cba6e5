import { expect } from './fixtures';
import { SAMPLE_DATA } from './sampleData';
import type { ScreenState } from './screenState';
import { installStorageFaults } from './storageFaults';
import { getVisibleText, tapButton } from './tripScreens';

export async function reachScreenState(state: ScreenState, { page, seedSavedData }) {
  const { url, savedData = SAMPLE_DATA, steps = [], text } = state;
  await installStorageFaults(page.context());
  await seedSavedData(savedData);
  await page.goto(url);
  for (const step of steps) await (typeof step === 'string' ? tapButton(page, step) : step(page));
  await expect(getVisibleText(page, text).first()).toBeVisible();
}
