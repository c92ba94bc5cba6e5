import { useDeferredValue } from 'react';

/** Returns false on the first render and true on a background render after it, so costly content cannot delay a screen. */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false);
}
