import { useEffect } from 'react';
import { useStore } from 'react-redux';

import * as checkerScreens from '@/components/checker/lazyScreens';
import * as itineraryScreens from '@/components/itinerary/lazyScreens';
import * as legScreens from '@/components/legs/lazyScreens';
import * as planScreens from '@/components/plan/lazyScreens';
import * as privacyScreens from '@/components/privacy/lazyScreens';
import * as settingsScreens from '@/components/settings/lazyScreens';
import * as stationScreens from '@/components/stations/lazyScreens';
import * as survivalScreens from '@/components/survival/lazyScreens';
import * as tripScreens from '@/components/trips/lazyScreens';
import { flashListModule } from '@/components/ui/LongList';
import * as verdictScreens from '@/components/verdict/lazyScreens';
import { engineModule } from '@/hooks/useEngine';
import { survivalKitModule } from '@/hooks/useSurvivalKit';
import { prepareEdits } from '@/models/store/prepareEdits';
import type { RootState } from '@/models/store/types';
import { runInBackground } from '@/utils/backgroundTask';
import { resetFailedImports } from '@/utils/lazyModule';
import { waitForPaint, waitMs } from '@/utils/scheduling';
import { getCatalog } from '@/utils/translations';

const TASK_INTERVAL_MS = 8;

/** In the order in which a new user is likely to open them. */
const SCREEN_GROUPS = [
  itineraryScreens,
  tripScreens,
  checkerScreens,
  survivalScreens,
  settingsScreens,
  legScreens,
  verdictScreens,
  planScreens,
  stationScreens,
  privacyScreens,
];

/** Pauses between tasks, so that input is handled and frames are drawn. */
async function runTasks(tasks: readonly (() => unknown)[]): Promise<void> {
  for (const runTask of tasks) {
    await runTask();
    await waitMs(TASK_INTERVAL_MS);
  }
}

/** Loads the on-demand modules and builds the content indexes after the first screen, so that no tap waits for them. */
async function preloadApp(): Promise<void> {
  await waitForPaint();
  try {
    const [engine] = await Promise.all([engineModule.load(), getCatalog('rail').load()]);
    const screenTasks = SCREEN_GROUPS.flatMap((screens) => Object.values(screens).map((screen) => screen.preload));
    await runTasks([
      ...screenTasks,
      flashListModule.load,
      survivalKitModule.load,
      getCatalog('kit').load,
      () => runInBackground(engine.warmUp()),
      engine.prepareStationSearch,
    ]);
  } catch {
    // A screen imports what it needs when it opens, and reports its own failure.
    resetFailedImports();
  }
}

/** Called by the tabs, which mount with the first screen whichever link opened the app. */
export function usePreloadApp(): void {
  useEffect(() => {
    void preloadApp();
  }, []);

  const store = useStore<RootState>();
  useEffect(() => {
    void runInBackground(prepareEdits(store.getState().savedData));
  }, [store]);
}
