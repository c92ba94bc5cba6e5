import type { Trip } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import { getPassWindow, isInWindow } from '@/utils/tripDates';

import { useEngine } from './useEngine';

/** Returns the passes that the leg form answers for: those of the plan in use, or else the national pass to compare. */
export function useTripPasses(trip: Trip) {
  const { getNationalPass, listHeldPurchases, listPasses } = useEngine();

  function listPassIds(date: IsoDate): string[] {
    const passes = trip.isPlanInUse ? listPasses(listHeldPurchases([trip], date)) : [getNationalPass(trip.passClass)];
    return passes.map(({ id }) => id);
  }

  function isPassDay(date: IsoDate): boolean {
    return trip.isPlanInUse ? listPassIds(date).length > 0 : isInWindow(getPassWindow(trip), date);
  }

  return { listPassIds, isPassDay };
}
