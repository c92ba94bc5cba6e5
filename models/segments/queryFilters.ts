import QuickLRU from 'quick-lru';

import { getNetwork } from '@/models/content/network';
import { getFareSystemId } from '@/models/routing/platforms';
import type { RideFilter, RouteQuery } from '@/models/routing/types';
import { createLazyGetter } from '@/utils/lazy';

import { isUsualService } from '@/models/routing/nozomi';
import type { RouteRequest } from './types';

type Restrictions = Pick<RouteRequest, 'operatorIds' | 'trainIds' | 'excludesExpress'>;

/** A request's restrictions, as the router's filters. */
export interface QueryFilters {
  /** Undefined if the request has no restriction. */
  allowedRides: RideFilter | undefined;
  /** `allowedRides` without Nozomi and Mizuho, unless `trainIds` names them. */
  recommendedRides: RideFilter;
  /** Matches the trains of `trainIds`. Undefined if there are none. */
  namedRides: RideFilter | undefined;
  /** One filter for each of `trainIds`. */
  trainFilters: readonly RideFilter[];
  /** One filter for each fare system of `operatorIds`. Empty if they are a group to choose from. */
  fareSystemFilters: readonly RideFilter[];
}

/** More fare systems than this is a group to choose from, such as all the subways, and not an itinerary. */
const MAX_NAMED_FARE_SYSTEM_COUNT = 3;

// The router caches a filter's results by its identity, so equal restrictions must share their functions.
const filterCache = new QuickLRU<string, QueryFilters>({ maxSize: 4 });

export function listOperatorIds(group: 'jr' | 'subway'): string[] {
  return [...getNetwork().operators.values()].filter((operator) => operator.group === group).map(({ id }) => id);
}

function createFilters({ operatorIds, trainIds, excludesExpress }: Restrictions): QueryFilters {
  const operators = [...getNetwork().operators.values()].filter(({ id }) => operatorIds?.includes(id));
  const fareSystemIds = [...new Set(operators.map(getFareSystemId))];
  const namedFareSystemIds = fareSystemIds.length <= MAX_NAMED_FARE_SYSTEM_COUNT ? fareSystemIds : [];
  const allowsEveryExpress = !trainIds && !excludesExpress;
  const isNamed: RideFilter = ({ trainId }) => trainId !== null && (trainIds?.includes(trainId) ?? false);
  const allowedRides: RideFilter = (service, section) =>
    (!operatorIds || operators.includes(section.operator)) &&
    (allowsEveryExpress || !service.hasSurcharge || isNamed(service, section));
  const recommendedRides: RideFilter = (service, section) =>
    isUsualService(service, section) && allowedRides(service, section);
  return {
    allowedRides: operatorIds || !allowsEveryExpress ? allowedRides : undefined,
    recommendedRides: trainIds ? allowedRides : recommendedRides,
    namedRides: trainIds?.length ? isNamed : undefined,
    trainFilters: [...new Set(trainIds)].map((trainId) => (service) => service.trainId === trainId),
    fareSystemFilters: namedFareSystemIds.map((id) => (_service, section) => getFareSystemId(section.operator) === id),
  };
}

// Outside `filterCache`, so that the costs which `warmUp` has built for them are never evicted.
const getUnrestrictedFilters = createLazyGetter(() => ({ ...createFilters({}), recommendedRides: isUsualService }));

export function getQueryFilters({ operatorIds, trainIds, excludesExpress = false }: Restrictions): QueryFilters {
  if (!operatorIds && !trainIds && !excludesExpress) return getUnrestrictedFilters();
  const cacheKey = JSON.stringify([operatorIds, trainIds, excludesExpress]);
  const filters =
    filterCache.get(cacheKey) ?? createFilters({ operatorIds, trainIds: trainIds && [...trainIds], excludesExpress });
  filterCache.set(cacheKey, filters);
  return filters;
}

/** Returns the router's query for the recommended route. */
export function createRouteQuery(request: RouteRequest): RouteQuery {
  const { fromStationId, toStationId, otherFromStationIds, otherToStationIds } = request;
  const filters = getQueryFilters(request);
  return {
    fromStationId,
    toStationId,
    otherFromStationIds,
    otherToStationIds,
    // Naming no train asks for the ordinary fare, so time matters little.
    goal: request.trainIds?.length === 0 ? 'cheapest' : 'recommended',
    allowedRides: filters.recommendedRides,
    requiredRides: filters.trainFilters,
    extendedRides: filters.namedRides,
    avoidsEndWalks: filters.fareSystemFilters.length > 0,
  };
}
