import { listViaServices } from '@/models/routing/alternatives';
import { findRoute } from '@/models/routing/findRoute';
import { sumRideTenthsKm } from '@/models/routing/rides';
import type { Route } from '@/models/routing/types';

import { createRouteQuery } from './candidates';
import type { NamedTrain } from './types';

const MIN_TENTHS_KM = 250;
const MIN_DISTANCE_SHARE = 0.5;
const MAX_DISTANCE_FACTOR = 1.4;
const MAX_TIME_FACTOR = 2.2;
const MAX_EXTRA_MINUTES = 90;

/** True if the train makes most of a journey out of town, and the journey is not far slower for it. */
function isWorthOffering(trainId: string, route: Route, bestRoute: Route): boolean {
  const tenthsKm = sumRideTenthsKm(route.rides.filter((ride) => ride.service.trainId === trainId));
  return (
    tenthsKm >= Math.max(MIN_TENTHS_KM, sumRideTenthsKm(route.rides) * MIN_DISTANCE_SHARE) &&
    sumRideTenthsKm(route.rides) <= sumRideTenthsKm(bestRoute.rides) * MAX_DISTANCE_FACTOR &&
    route.minutes <= Math.min(bestRoute.minutes * MAX_TIME_FACTOR, bestRoute.minutes + MAX_EXTRA_MINUTES)
  );
}

/** Lists the named trains that are worth offering as a filter. Each gives a route as a query's only `trainIds`. */
export function listTrainsBetween(fromStationId: string, toStationId: string): NamedTrain[] {
  const bestRoute = findRoute(createRouteQuery({ fromStationId, toStationId }));
  if (!bestRoute) return [];

  const trains = new Map<string, NamedTrain>();
  for (const { trainId, nameEn } of listViaServices({ fromStationId, toStationId, goal: 'fastest' })) {
    if (trainId !== null) trains.set(trainId, { trainId, nameEn });
  }
  return [...trains.values()].filter(({ trainId }) => {
    // The train is favoured but not required here: if the best route still avoids it, it is not worth offering.
    const route = findRoute({
      ...createRouteQuery({ fromStationId, toStationId, trainIds: [trainId] }),
      requiredRides: [],
    });
    return route !== null && isWorthOffering(trainId, route, bestRoute);
  });
}
