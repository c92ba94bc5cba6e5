import QuickLRU from 'quick-lru';

import { SEATS } from '@/constants/tripOptions';
import { type Pass, sharesIssuer } from '@/models/passes/catalog';
import { COVER_LEVELS, getPassFilter, getPassLevels, type SeatOptions } from '@/models/passes/coverage';
import { findRoute } from '@/models/routing/findRoute';
import { listBoardings, reverseRoute } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import type { Segment } from '@/models/segments/types';
import { resolveSeat } from '@/models/tariff/seats';
import { sumBy } from '@/utils/collections';

import type { Task } from './problem';

const MAX_ADDED_MINUTES = 45;
const MAX_ADDED_TIME_SHARE = 1 / 3;

/** A leg that spends longer than this on express trains is not moved to trains without its seat class. */
const MAX_MINUTES_TO_GIVE_UP_SEAT = 30;

export interface Reroute {
  route: Route;
  /** The passes that leave less of `route` to pay for than of the traveller's own route. */
  passes: readonly Pass[];
}

const routeCache = new QuickLRU<string, Route | null>({ maxSize: 1000 });

/** A leg and its return share one search. */
function findRouteForPass(segment: Segment, pass: Pass): Route | null {
  const [fromStationId, toStationId] = [segment.fromStationId, segment.toStationId].sort() as [string, string];
  const key = `${pass.id} ${fromStationId} ${toStationId}`;
  let route = routeCache.get(key);
  if (route === undefined) {
    route = findRoute({ fromStationId, toStationId, preferredRides: getPassFilter(pass) });
    routeCache.set(key, route);
  }
  return route && fromStationId !== segment.fromStationId ? reverseRoute(route) : route;
}

/** Returns the distance on which a holder of `pass` in the cheapest seat pays anything. */
function getUncoveredTenthsKm({ rides }: Route, pass: Pass, { date }: SeatOptions): number {
  const levels = getPassLevels(pass, rides, { date, seat: 'unreserved' });
  let tenthsKm = 0;
  rides.forEach((ride, rideIndex) => {
    ride.sections.forEach((section, index) => {
      if (levels[rideIndex]![index] !== COVER_LEVELS.full) tenthsKm += section.tenthsKm;
    });
  });
  return tenthsKm;
}

function isAcceptable(route: Route, { route: ownRoute, seat, options }: Segment): boolean {
  if (route.minutes - ownRoute.minutes > Math.max(MAX_ADDED_MINUTES, ownRoute.minutes * MAX_ADDED_TIME_SHARE))
    return false;
  const expressMinutes = sumBy(ownRoute.rides, (ride) => (ride.service.trainId === null ? 0 : ride.minutes));
  if (seat === null || expressMinutes <= MAX_MINUTES_TO_GIVE_UP_SEAT) return true;
  return route.rides.some((ride) => {
    const rideSeat = resolveSeat(ride, options.seat, options.date);
    return rideSeat !== null && SEATS.indexOf(rideSeat) >= SEATS.indexOf(seat);
  });
}

const isSameNetwork = (largerPass: Pass, pass: Pass) =>
  sharesIssuer(largerPass, pass) || (largerPass.scope === 'national' && pass.scope === 'regional');

const getRouteKey = (route: Route) => JSON.stringify(listBoardings(route));

/** Lists the acceptable routes other than the segment's own that make more use of one of `passes`. */
export function* listReroutes(segment: Segment, passes: readonly Pass[], maxSearchCount: number): Task<Reroute[]> {
  const measure = (route: Route, pass: Pass) => getUncoveredTenthsKm(route, pass, segment.options);
  const candidates = passes
    .map((pass) => ({ pass, ownTenthsKm: measure(segment.route, pass) }))
    .filter(({ ownTenthsKm }) => ownTenthsKm > 0)
    .sort((a, b) => b.pass.getSections().unlimited.size - a.pass.getSections().unlimited.size);

  const found: { route: Route; pass: Pass; tenthsKm: number }[] = [];
  for (const { pass } of candidates) {
    if (found.length >= maxSearchCount) break;
    // The best route for a larger pass is also the best for a smaller one that covers as much of it.
    const isFound = found.some(
      (other) =>
        (other.tenthsKm === 0 || isSameNetwork(other.pass, pass)) && measure(other.route, pass) === other.tenthsKm,
    );
    if (isFound) continue;
    const route = findRouteForPass(segment, pass);
    if (route) found.push({ route, pass, tenthsKm: measure(route, pass) });
    yield;
  }

  const routesByKey = new Map(found.map(({ route }) => [getRouteKey(route), route]));
  routesByKey.delete(getRouteKey(segment.route));
  return [...routesByKey.values()]
    .filter((route) => isAcceptable(route, segment))
    .map((route) => ({
      route,
      passes: candidates.filter(({ pass, ownTenthsKm }) => measure(route, pass) < ownTenthsKm).map(({ pass }) => pass),
    }))
    .filter((reroute) => reroute.passes.length > 0);
}
