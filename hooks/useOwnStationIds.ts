import { useMemo } from 'react';

import { listLegStationIds } from '@/models/store/legEdits';
import { groupBy } from '@/utils/collections';

import { useRecentPairs } from './useRecentPairs';
import { useSavedData } from './useSavedData';
import { useToday } from './useToday';

const MAX_STATION_COUNT = 6;

/**
 * Lists the stations that the traveller most likely means: those of today's legs, of the last card check, of later
 * legs and then of earlier ones.
 */
export function useOwnStationIds(): string[] {
  const legsByTripId = useSavedData((savedData) => savedData.legsByTripId);
  const [lastPair] = useRecentPairs();
  const today = useToday();

  return useMemo(() => {
    const legsByDate = groupBy(Object.values(legsByTripId).flat(), (leg) => leg.date);
    const listStationIdsOn = (date: string) =>
      legsByDate.get(date)?.flatMap((leg) => listLegStationIds(leg).reverse()) ?? [];
    const dates = [...legsByDate.keys()].sort();
    const stationIds = new Set([
      ...listStationIdsOn(today),
      ...(lastPair ? [lastPair.toStationId, lastPair.fromStationId] : []),
      ...dates.filter((date) => date > today).flatMap(listStationIdsOn),
      ...dates
        .filter((date) => date < today)
        .reverse()
        .flatMap(listStationIdsOn),
    ]);
    return [...stationIds].slice(0, MAX_STATION_COUNT);
  }, [legsByTripId, lastPair, today]);
}
