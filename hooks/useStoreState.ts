import { createContext, use } from 'react';

import type { SessionState } from './useStoreSession';

interface StoreState {
  session: SessionState;
  /** Reads the saved data again. */
  reopenStore: () => void;
}

export const StoreStateContext = createContext<StoreState | null>(null);

export function useStoreState(): StoreState {
  const state = use(StoreStateContext);
  if (!state) throw new Error('useStoreState was called outside StoreGate');
  return state;
}
