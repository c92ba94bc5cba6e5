import QuickLRU from 'quick-lru';

import { SEATS } from '@/constants/tripOptions';
import { type Pass, sharesIssuer } from './catalog';
import { COVER_LEVELS, getPassFilter, getPassLevels, type SeatOptions } from './coverage';
import { findRoute } from '@/models/routing/findRoute';
import { listBoardings, listSurchargeRides, reverseRoute } from '@/models/routing/routes';
import type { RideFilter, Route } from '@/models/routing/types';
import type { Segment } from '@/models/segments/types';
import { resolveSeat } from '@/models/tariff/seats';
import { sumBy } from '@/utils/collections';

import type { Task } from './problem';

const MAX_ADDED_MINUTES = 45;
const MAX_ADDED_TIME_SHARE = 1 / 3;

/** A leg that spends longer than this in a Green seat or on a limited express keeps a train with its seat class. */
const MAX_MINUTES_TO_GIVE_UP_SEAT = 30;

/** A limited express may run beside a ride without a surcharge that is this long, and save this share of its time. */
const MIN_REPLACEABLE_RIDE_MINUTES = 45;
const MAX_EXPRESS_SAVING_SHARE = 0.3;

export interface Reroute {
  route: Route;
  /** The passes that leave less of `route` to pay for than of the traveller's own route. */
  passes: readonly Pass[];
}

const routeCache = new QuickLRU<string, Route | null>({ maxSize: 1000 });

const isLimitedExpress: RideFilter = ({ kind }) => kind === 'limited_express';

/** A leg and its return share one search. */
function findRouteForPass(segment: Segment, pass: Pass, { prefersExpresses = false } = {}): Route | null {
  const [fromStationId, toStationId] = [segment.fromStationId, segment.toStationId].sort() as [string, string];
  const key = `${pass.id} ${prefersExpresses} ${fromStationId} ${toStationId}`;
  let route = routeCache.get(key);
  if (route === undefined) {
    const extendedRides = prefersExpresses ? isLimitedExpress : undefined;
    route = findRoute({ fromStationId, toStationId, preferredRides: getPassFilter(pass), extendedRides });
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

function getMaxMinutes({ route }: Segment): number {
  return route.minutes + Math.max(MAX_ADDED_MINUTES, route.minutes * MAX_ADDED_TIME_SHARE);
}

function keepsSeatClass(route: Route, { route: ownRoute, seat, options }: Segment): boolean {
  const seatRides = listSurchargeRides(ownRoute).filter(
    ({ service }) => seat === 'green' || service.kind !== 'shinkansen',
  );
  if (seat === null || sumBy(seatRides, (ride) => ride.minutes) <= MAX_MINUTES_TO_GIVE_UP_SEAT) return true;
  return route.rides.some((ride) => {
    const rideSeat = resolveSeat(ride, options.seat, options.date);
    return rideSeat !== null && SEATS.indexOf(rideSeat) >= SEATS.indexOf(seat);
  });
}

function isAcceptable(route: Route, segment: Segment): boolean {
  return route.minutes <= getMaxMinutes(segment) && keepsSeatClass(route, segment);
}

/** True if `route` could be fast enough with a limited express in place of its long rides without a surcharge. */
function canExpressHelp(route: Route, segment: Segment): boolean {
  const replaceableMinutes = sumBy(route.rides, ({ service, minutes }) =>
    service.trainId === null && minutes >= MIN_REPLACEABLE_RIDE_MINUTES ? minutes : 0,
  );
  return (
    replaceableMinutes > 0 && route.minutes - replaceableMinutes * MAX_EXPRESS_SAVING_SHARE <= getMaxMinutes(segment)
  );
}

/** The router's first choice avoids surcharges that a holder does not pay: it takes a local train, not the Odoriko. */
function findBestRouteForPass(segment: Segment, pass: Pass): Route | null {
  const route = findRouteForPass(segment, pass);
  const includesExpresses = pass.surcharges.onlyTrainIds?.length !== 0;
  const needsExpress = route && includesExpresses && !isAcceptable(route, segment) && canExpressHelp(route, segment);
  return needsExpress ? findRouteForPass(segment, pass, { prefersExpresses: true }) : route;
}

const isSameNetwork = (largerPass: Pass, pass: Pass) =>
  sharesIssuer(largerPass, pass) || (largerPass.scope === 'national' && pass.scope === 'regional');

const getRouteKey = (route: Route) => JSON.stringify(listBoardings(route));

/** Lists the acceptable routes other than the segment's own that make more use of one of `passes`. */
export function* listReroutes(segment: Segment, passes: readonly Pass[], maxSearchCount: number): Task<Reroute[]> {
  const measureUncovered = (route: Route, pass: Pass) => getUncoveredTenthsKm(route, pass, segment.options);
  const candidates = passes
    .map((pass) => ({ pass, ownTenthsKm: measureUncovered(segment.route, pass) }))
    .filter(({ ownTenthsKm }) => ownTenthsKm > 0)
    .sort((a, b) => b.pass.getSections().unlimited.size - a.pass.getSections().unlimited.size);

  const found: { route: Route; pass: Pass; tenthsKm: number }[] = [];
  for (const { pass } of candidates) {
    if (found.length >= maxSearchCount) break;
    // The best route for a larger pass is also the best for a smaller one that covers as much of it.
    const isFound = found.some(
      (other) =>
        (other.tenthsKm === 0 || isSameNetwork(other.pass, pass)) &&
        measureUncovered(other.route, pass) === other.tenthsKm,
    );
    if (isFound) continue;
    const route = findBestRouteForPass(segment, pass);
    if (route) found.push({ route, pass, tenthsKm: measureUncovered(route, pass) });
    yield;
  }

  const routesByKey = new Map(found.map(({ route }) => [getRouteKey(route), route]));
  routesByKey.delete(getRouteKey(segment.route));
  return [...routesByKey.values()]
    .filter((route) => isAcceptable(route, segment))
    .map((route) => ({
      route,
      passes: candidates
        .filter(({ pass, ownTenthsKm }) => measureUncovered(route, pass) < ownTenthsKm)
        .map(({ pass }) => pass),
    }))
    .filter((reroute) => reroute.passes.length > 0);
}
