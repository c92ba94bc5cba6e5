import { use } from 'react';

import type { LazyModule } from '@/utils/lazyModule';

/** Returns the module's exports, suspending until they have loaded. */
export function useLazyModule<Exports>(lazyModule: LazyModule<Exports>): Exports {
  return lazyModule.read() ?? use(lazyModule.load());
}
