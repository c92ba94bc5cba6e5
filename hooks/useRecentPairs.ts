import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { pairChecked } from '@/models/store/recentPairsSlice';
import type { StationPair } from '@/models/store/types';

import { useSavedData } from './useSavedData';

/** `recentPairs` is newest first. A station id in it may be absent from the bundled content. */
export function useRecentPairs() {
  const dispatch = useDispatch();
  const recentPairs: readonly StationPair[] = useSavedData((savedData) => savedData.recentPairs);
  const addRecentPair = useCallback((pair: StationPair) => void dispatch(pairChecked(pair)), [dispatch]);
  return { recentPairs, addRecentPair };
}
