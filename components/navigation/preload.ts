import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { engineModule } from '@/hooks/useEngine';
import { survivalKitModule } from '@/hooks/useSurvivalKit';
import { prepareEdits } from '@/models/store/prepareEdits';
import type { RootState } from '@/models/store/types';
import { runInBackground } from '@/utils/backgroundTask';
import { i18n } from '@/utils/i18n';
import { resetFailedImports } from '@/utils/lazyModule';
import { waitForPaint, waitMs } from '@/utils/scheduling';
import { getCatalog, loadCatalogs } from '@/utils/translations';

import { type Screens, screensModule } from './createLazyScreen';
import { FONT_SOURCES } from './fontSources';

const TASK_INTERVAL_MS = 8;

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
  // A phone has loaded every font already. If a browser cannot, the text keeps the system's font.
  loadAsync(FONT_SOURCES).catch(() => {});
  try {
    const [engine, screens] = await Promise.all([
      engineModule.load(),
      screensModule.load(),
      loadCatalogs(i18n.locale, ['screens', 'rail']),
    ]);
    // Reading an export evaluates its module, with the modules that it imports: see metro.config.js.
    const screenTasks = Object.keys(screens).map((name) => () => screens[name as keyof Screens]);
    await runTasks([
      ...screenTasks,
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
