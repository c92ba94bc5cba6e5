import { createLazyModule } from '@/utils/lazyModule';

import { useLazyModule } from './useLazyModule';

export type Engine = typeof import('./engine');

export const engineModule = createLazyModule(() => import('./engine'));

/** Returns the rail models, suspending until they have loaded. */
export function useEngine(): Engine {
  return useLazyModule(engineModule);
}
