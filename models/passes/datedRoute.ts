import type { Seat } from '@/constants/tripOptions';
import type { Ride, Route } from '@/models/routing/types';
import { resolveSeat } from '@/models/tariff/seats';
import type { FareOptions } from '@/models/tariff/types';

import { listSpans, type Span } from './spans';

export type SeatOptions = Pick<FareOptions, 'date' | 'seat'>;

export interface RouteOptions extends SeatOptions {
  /** True if the ticket for the previous leg's last ride also pays for the first ride. */
  startsAtStopover?: boolean;
  /** Where the ticket for the last ride ends, if it also pays for the next leg's first ride. */
  onwardStationId?: string;
}

/** A route as it is ridden on one day. Its covers and fares are cached by its identity. */
export interface DatedRoute extends RouteOptions {
  route: Route;
  spans: readonly Span[];
  /** By ride index. Null on a service without a surcharge. */
  seats: readonly (Seat | null)[];
}

export function createDatedRoute(route: Route, options: RouteOptions): DatedRoute {
  const { date, seat, startsAtStopover, onwardStationId } = options;
  const seats = route.rides.map((ride) => resolveSeat(ride, seat, date));
  return { route, date, seat, startsAtStopover, onwardStationId, spans: listSpans(route), seats };
}

/** True if an under-six needs a child's ticket to have a seat of their own on `ride`. */
export function hasReservedSeat(ride: Ride, { date, seat }: SeatOptions): boolean {
  const rideSeat = resolveSeat(ride, seat, date);
  return rideSeat === null ? ride.service.reservation === 'required' : rideSeat !== 'unreserved';
}
