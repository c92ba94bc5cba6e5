import { findRoute } from '@/models/routing/findRoute';
import { getTravelMode, type TravelMode } from '@/models/routing/modes';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { countChanges } from '@/models/routing/routes';
import type { RideFilter, Route, RouteQuery } from '@/models/routing/types';
import { sumBy } from '@/utils/collections';
import { memoizeByValue } from '@/utils/lazy';

/** The share of its riding time that makes a route one by that mode. */
const MIN_MODE_SHARE = 0.3;

/** How much longer and harder than the recommended route a route by the requested mode may be. */
const MAX_DISTANCE_FACTOR = 1.5;
const MAX_EXTRA_TENTHS_KM = 50;
const MAX_EXTRA_CHANGE_COUNT = 2;

const getModeFilter = memoizeByValue(
  (mode: TravelMode): RideFilter =>
    (service) =>
      getTravelMode(service) === mode,
);

/** Lists the distinct modes of the route's rides, in travel order. */
export function listTravelModes({ rides }: Route): TravelMode[] {
  return [...new Set(rides.map((ride) => getTravelMode(ride.service)))];
}

const isScenicRopeway: RideFilter = ({ mode }, { line }) =>
  mode === 'ropeway' && line.link?.scenicRouteId !== undefined;

/** A ropeway is the point of its journey, however short its share. */
export function isRouteByMode({ rides }: Route, mode: TravelMode): boolean {
  const modeMinutes = sumBy(rides, (ride) => (getTravelMode(ride.service) === mode ? ride.minutes : 0));
  return modeMinutes > (mode === 'ropeway' ? 0 : sumBy(rides, (ride) => ride.minutes) * MIN_MODE_SHARE);
}

function searchByMode(query: RouteQuery, mode: TravelMode): Route | null {
  const filter = getModeFilter(mode);
  // Nearly every route has a short ride by rail, so requiring one would change nothing.
  if (mode === 'rail') return findRoute({ ...query, preferredRides: filter });
  const modeQuery = { ...query, extendedRides: filter, allowsScenicRoutes: mode !== 'bus' };
  const route = findRoute({ ...modeQuery, requiredRides: [filter] });
  return route || mode !== 'ropeway' ? route : findRoute({ ...modeQuery, requiredRides: [isScenicRopeway] });
}

/** Returns null if the mode can be used only by a detour. */
export function findRouteByMode(query: RouteQuery, mode: TravelMode, recommendedRoute: Route): Route | null {
  const route = searchByMode(query, mode);
  if (!route || !isRouteByMode(route, mode)) return null;
  const maxTenthsKm = sumRideTenthsKm(recommendedRoute.rides) * MAX_DISTANCE_FACTOR + MAX_EXTRA_TENTHS_KM;
  const maxChangeCount = mode === 'ropeway' ? Infinity : countChanges(recommendedRoute) + MAX_EXTRA_CHANGE_COUNT;
  return sumRideTenthsKm(route.rides) <= maxTenthsKm && countChanges(route) <= maxChangeCount ? route : null;
}
