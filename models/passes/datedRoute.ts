import type { Seat } from '@/constants/tripOptions';
import type { Ride, Route } from '@/models/routing/types';
import { formatFareConditions } from '@/models/tariff/fareConditions';
import { resolveSeat } from '@/models/tariff/seats';
import type { SeatOptions } from '@/models/tariff/types';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import { listSpans, type Span } from './spans';

export interface RouteOptions extends SeatOptions {
  /** True if the ticket for the previous leg's last ride also pays for the first ride. */
  startsAtStopover?: boolean;
  /** Where the ticket for the last ride ends, if it also pays for the next leg's first ride. */
  onwardStationId?: string;
}

/** A route as it is ridden on one day. */
export interface DatedRoute extends RouteOptions {
  route: Route;
  spans: readonly Span[];
  /** By ride index. Null on a service without a surcharge. */
  seats: readonly (Seat | null)[];
  /** The cache of `memoizeByFares`. All days on which `route` has the same seats and fares share it. */
  memo: Map<object, unknown>;
}

const getUndatedParts = memoizeByIdentity((route: Route) => ({
  spans: listSpans(route),
  memosByConditions: new Map<string, DatedRoute['memo']>(),
}));

export function createDatedRoute(route: Route, options: RouteOptions): DatedRoute {
  const { date, seat, startsAtStopover = false, onwardStationId } = options;
  const { spans, memosByConditions } = getUndatedParts(route);
  const seats = route.rides.map((ride) => resolveSeat(ride, seat, date));
  const conditions = `${startsAtStopover} ${formatFareConditions(route.rides, options)}`;
  const memo = getOrInsert(memosByConditions, conditions, () => new Map());
  return { route, date, seat, startsAtStopover, onwardStationId, spans, seats, memo };
}

/**
 * Caches `compute` for each route and its fares, so that a leg which moves to another day is seldom priced again.
 * `compute` may read `date` and `seat` only to pass them to the tariff, and must not read `onwardStationId`.
 */
export function memoizeByFares<Value extends object | null>(compute: (datedRoute: DatedRoute) => Value) {
  return (datedRoute: DatedRoute) =>
    (datedRoute.memo.get(compute) ?? getOrInsert(datedRoute.memo, compute, () => compute(datedRoute))) as Value;
}

/** True if an under-six needs a child's ticket to have a seat of their own on `ride`. */
export function hasReservedSeat(ride: Ride, { date, seat }: SeatOptions): boolean {
  const rideSeat = resolveSeat(ride, seat, date);
  return rideSeat === null ? ride.service.reservation === 'required' : rideSeat !== 'unreserved';
}
