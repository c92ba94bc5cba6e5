import { use } from 'react';

import type { LazyModule } from '@/utils/lazyModule';

/** Returns the module's exports, suspending until they have loaded. */
export function useLazyModule<Exports>(lazyModule: LazyModule<Exports>): Exports {
  const promise = lazyModule.load();
  const value = lazyModule.read();
  // React requires a replayed render to call use() again. It reads a promise marked as fulfilled without suspending.
  return use(value === undefined ? promise : Object.assign(promise, { status: 'fulfilled' as const, value }));
}
