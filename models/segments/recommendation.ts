import { sumRideTenthsKm } from '@/models/routing/rides';
import { countChanges, hasEndWalk } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { minBy } from '@/utils/collections';

/** The most time that a recommendation gives up against the router's best route. */
export const MAX_DETOUR_MINUTES = 30;

const MAX_DIRECT_TIME_FACTOR = 1.35;

/** A surcharge is not worth paying for less than this. Kyoto to Shin-Osaka is 39 km. */
const MIN_SURCHARGE_TENTHS_KM = 400;

function hasShortSurchargeRide({ rides }: Route): boolean {
  const tenthsKm = sumRideTenthsKm(rides.filter((ride) => ride.service.trainId !== null));
  return tenthsKm > 0 && tenthsKm < MIN_SURCHARGE_TENTHS_KM;
}

/** Applies the preferences that concern a route as a whole, which the router's additive costs cannot express. */
export function selectRecommendedRoute(bestRoute: Route, otherRoutes: readonly Route[]): Route {
  const contenders = otherRoutes.filter(
    (route) => route.minutes <= bestRoute.minutes + MAX_DETOUR_MINUTES && !hasShortSurchargeRide(route),
  );
  const selectFastest = (routes: readonly Route[]) => minBy(routes, (route) => route.minutes) ?? bestRoute;
  if (hasShortSurchargeRide(bestRoute)) return selectFastest(contenders);
  if (countChanges(bestRoute) === 0) return bestRoute;

  // With luggage, a direct train is worth some time: the Narita Express to Shinjuku, not the Skyliner and a change.
  const maxDirectMinutes = bestRoute.minutes * MAX_DIRECT_TIME_FACTOR;
  return selectFastest(
    contenders.filter((route) => countChanges(route) === 0 && !hasEndWalk(route) && route.minutes <= maxDirectMinutes),
  );
}
