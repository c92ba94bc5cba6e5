import { expect } from './fixtures';
import { SAMPLE_DATA } from './sampleData';
import type { ScreenState } from './screenState';
import { getVisibleText, tapButton } from './tripScreens';
import { openApp } from './warmTest';

export async function reachScreenState(state: ScreenState, { page, seedSavedData }) {
  const { url, savedData = SAMPLE_DATA, steps = [], text } = state;
  await seedSavedData(savedData);
  await openApp(page, url);
  for (const step of steps) await (typeof step === 'string' ? tapButton(page, step) : step(page));
  await expect(getVisibleText(page, text).first()).toBeVisible();
}
