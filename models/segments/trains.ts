import { sumTenthsKm } from '@/models/content/lineSections';
import { listViaServices } from '@/models/routing/alternatives';
import { findRoute } from '@/models/routing/findRoute';
import type { Ride, Route } from '@/models/routing/types';
import { sumBy } from '@/utils/collections';

import { createRouteQuery } from './candidates';
import type { NamedTrain } from './types';

const MIN_DISTANCE_SHARE = 0.5;
const MAX_TIME_FACTOR = 1.5;
const MAX_EXTRA_MINUTES = 10;

const sumRideTenthsKm = (rides: readonly Ride[]) => sumBy(rides, (ride) => sumTenthsKm(ride.sections));

/** True if the train makes most of the journey, and the journey is not far slower for it. */
function isWorthOffering(trainId: string, route: Route, recommendedRoute: Route): boolean {
  const trainRides = route.rides.filter((ride) => ride.service.trainId === trainId);
  return (
    sumRideTenthsKm(trainRides) >= sumRideTenthsKm(route.rides) * MIN_DISTANCE_SHARE &&
    route.minutes <= recommendedRoute.minutes * MAX_TIME_FACTOR + MAX_EXTRA_MINUTES
  );
}

/** Lists the named trains that are worth offering as a filter. Each gives a route as a query's only `trainIds`. */
export function listTrainsBetween(fromStationId: string, toStationId: string): NamedTrain[] {
  const recommendedRoute = findRoute(createRouteQuery({ fromStationId, toStationId }));
  if (!recommendedRoute) return [];

  const trains = new Map<string, NamedTrain>();
  for (const { trainId, nameEn } of listViaServices({ fromStationId, toStationId, goal: 'fastest' })) {
    if (trainId !== null) trains.set(trainId, { trainId, nameEn });
  }
  return [...trains.values()].filter(({ trainId }) => {
    const route = findRoute(createRouteQuery({ fromStationId, toStationId, trainIds: [trainId] }));
    return route !== null && isWorthOffering(trainId, route, recommendedRoute);
  });
}
