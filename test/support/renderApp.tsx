import { act, renderRouter } from 'expo-router/testing-library';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { ServicesContext } from '@/hooks/useServices';
import type { SavedData } from '@/models/store/types';

import { FakeAlertHost } from './native/alerts';
import { buildStoredText, type SavedDataParts } from './savedData';
import { createTestServices } from './testServices';

interface RenderAppOptions {
  url?: string;
  savedData?: SavedDataParts | string;
  /** Overrides for `createTestServices`. To simulate a restart, unmount and pass the services of the last render. */
  services?: Record<string, unknown>;
}

/** Runs pending promises and the fake timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 10): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at `url` with stand-in services. It enables Jest's fake timers. */
export async function renderApp({ url = '/', savedData, services: overrides }: RenderAppOptions = {}) {
  const services = createTestServices(overrides);
  if (savedData !== undefined) await services.storage.setItem(SAVED_DATA_KEY, buildStoredText(savedData));

  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        {children}
        <FakeAlertHost />
      </ServicesContext>
    ),
  });
  // The fonts, the store and the screen's module load in sequence, each after the previous render.
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await advanceTime();

  /** Returns the stored data after pending writes, or null if nothing is stored. */
  async function readSavedData(): Promise<SavedData | null> {
    await advanceTime();
    return JSON.parse((await services.storage.getItem(SAVED_DATA_KEY)) ?? 'null');
  }

  return { ...view, services, readSavedData };
}
