import type { Preference } from '@/constants/tripOptions';
import type { Route } from '@/models/routing/types';
import { isAirportExpress } from '@/models/segments/segmentMode';
import type { LegDraft } from '@/models/trips/records';

/** How a plan's route differs from the leg's own. An airport express has seats and room for luggage. */
export type RouteChange = 'none' | 'reroute' | 'without_airport_express';

const ALLOWED_CHANGES: Record<Preference, readonly RouteChange[]> = {
  keep_routes: ['none'],
  balanced: ['none', 'reroute'],
  lowest_price: ['none', 'reroute', 'without_airport_express'],
};

export function allowsChange(preference: Preference, change: RouteChange): boolean {
  return ALLOWED_CHANGES[preference].includes(change);
}

const ridesAirportExpress = ({ rides }: Route) => rides.some(isAirportExpress);

export function classifyReroute(ownRoute: Route, route: Route): RouteChange {
  return ridesAirportExpress(ownRoute) && !ridesAirportExpress(route) ? 'without_airport_express' : 'reroute';
}

/** A leg that is ridden, or whose train the traveller has booked, stays on the route that it has now. */
export function isRouteFixed({ isRidden, departureTime, carNumber, seatNumber }: LegDraft): boolean {
  return Boolean(isRidden || departureTime || carNumber || seatNumber);
}
