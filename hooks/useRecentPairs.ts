import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { pairChecked } from '@/models/store/recentPairsSlice';
import type { StationPair } from '@/models/store/types';

import { useSavedData } from './useSavedData';
import { useServices } from './useServices';

/** Newest first. A station id in it may be absent from the bundled content. */
export function useRecentPairs(): readonly StationPair[] {
  return useSavedData((savedData) => savedData.recentPairs);
}

function sharesStation(first: StationPair, second: StationPair): boolean {
  return [first.fromStationId, first.toStationId].some(
    (id) => id === second.fromStationId || id === second.toStationId,
  );
}

/**
 * Adds the displayed pair to the recent ones. A pair that shares a station with the last one added may be half
 * changed, so it is added only if it is still displayed when the traveller clears it or leaves the screen.
 */
export function useRecordRecentPair({ fromStationId, toStationId }: StationPair, hasSegments: boolean): void {
  const dispatch = useDispatch();
  const { subscribeToBackground } = useServices();
  const recordedPair = useRef<StationPair | null>(null);
  const pendingPair = useRef<StationPair | null>(null);

  const recordPendingPair = useCallback(() => {
    if (!pendingPair.current) return;
    dispatch(pairChecked(pendingPair.current));
    recordedPair.current = pendingPair.current;
    pendingPair.current = null;
  }, [dispatch]);

  useEffect(() => {
    const pair = { fromStationId, toStationId };
    pendingPair.current = hasSegments ? pair : null;
    if (!recordedPair.current || !sharesStation(pair, recordedPair.current)) recordPendingPair();
  }, [fromStationId, toStationId, hasSegments, recordPendingPair]);

  useEffect(() => subscribeToBackground(recordPendingPair), [subscribeToBackground, recordPendingPair]);
  // The cleanup runs when the screen loses focus and when the caller unmounts.
  useFocusEffect(useCallback(() => recordPendingPair, [recordPendingPair]));
}
