import { setPlaceNameTranslator } from '@/utils/i18n';
import { createLazyModule } from '@/utils/lazyModule';
import { waitForPaint } from '@/utils/scheduling';

import { useLazyModule } from './useLazyModule';
import { useCatalog } from './useLocale';

export type Engine = typeof import('./engine');

export const engineModule = createLazyModule(async () => {
  // Indexing the content and pricing the saved trips would otherwise delay the first screen's frame.
  await waitForPaint();
  const engine = await import('./engine');
  setPlaceNameTranslator(engine.translatePlaceName);
  return engine;
});

/** Returns the rail models, suspending until they and their translations have loaded. */
export function useEngine(): Engine {
  useCatalog('rail');
  return useLazyModule(engineModule);
}
