import { createLazyModule } from '@/utils/lazyModule';

import { useLazyModule } from './useLazyModule';
import { useCatalog } from './useLocale';

export const survivalKitModule = createLazyModule(() => import('@/models/content/survival'));

/** Returns the survival kit's content, suspending until it has loaded. It does not wait for the rail models. */
export function useSurvivalKit() {
  useCatalog('kit');
  return useLazyModule(survivalKitModule);
}
