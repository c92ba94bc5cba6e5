import { findRoute } from '@/models/routing/findRoute';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { listSurchargeRides, revisitsStation } from '@/models/routing/routes';
import { listSingleTrainRoutes } from '@/models/routing/trainRoutes';
import type { Route } from '@/models/routing/types';

import { createRouteQuery } from './queryFilters';
import type { NamedTrain } from './types';

const MIN_TENTHS_KM = 250;
const MIN_DISTANCE_SHARE = 0.5;
const MAX_DISTANCE_FACTOR = 1.4;
const MAX_TIME_FACTOR = 2.2;
const MAX_EXTRA_MINUTES = 90;

/** True if the route's surcharge train makes most of a journey out of town. */
function isWorthOffering(route: Route, maxTenthsKm: number): boolean {
  const tenthsKm = sumRideTenthsKm(route.rides);
  return (
    tenthsKm <= maxTenthsKm &&
    sumRideTenthsKm(listSurchargeRides(route)) >= Math.max(MIN_TENTHS_KM, tenthsKm * MIN_DISTANCE_SHARE) &&
    !revisitsStation(route)
  );
}

function getNamedTrain(route: Route): NamedTrain {
  const { trainId, nameEn, nameJa } = listSurchargeRides(route)[0]!.service;
  return { trainId: trainId!, nameEn, nameJa };
}

/**
 * Lists the named trains that are worth offering as a filter, the fastest first. Each gives a route as a query's only
 * `trainIds`.
 */
export function listTrainsBetween(fromStationId: string, toStationId: string): NamedTrain[] {
  const bestRoute = findRoute(createRouteQuery({ fromStationId, toStationId }));
  if (!bestRoute) return [];
  const maxTenthsKm = sumRideTenthsKm(bestRoute.rides) * MAX_DISTANCE_FACTOR;
  if (maxTenthsKm < MIN_TENTHS_KM) return [];

  const maxMinutes = Math.min(bestRoute.minutes * MAX_TIME_FACTOR, bestRoute.minutes + MAX_EXTRA_MINUTES);
  return listSingleTrainRoutes({ fromStationId, toStationId }, maxMinutes)
    .filter((route) => isWorthOffering(route, maxTenthsKm))
    .sort((first, second) => first.minutes - second.minutes)
    .map(getNamedTrain);
}
