import { useStoreState } from './useStoreState';

/** True while the saved data is unavailable. The store is then empty at first, and what it holds is never saved. */
export function useIsStoreTemporary(): boolean {
  return useStoreState().session.kind !== 'ready';
}
