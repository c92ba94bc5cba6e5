import { createLazyModule } from '@/utils/lazyModule';
import { waitForPaint } from '@/utils/scheduling';

import { useLazyModule } from './useLazyModule';

export type Engine = typeof import('./engine');

export const engineModule = createLazyModule(async () => {
  // Indexing the content and pricing the saved trips would otherwise delay the first screen's frame.
  await waitForPaint();
  return import('./engine');
});

/** Returns the rail models, suspending until they have loaded. */
export function useEngine(): Engine {
  return useLazyModule(engineModule);
}
