import QuickLRU from 'quick-lru';

import { getNetwork } from '@/models/content/network';
import { getNationalPassFilter } from '@/models/passes/nationalPass';
import { getFareSystemId } from '@/models/routing/platforms';
import type { RideFilter } from '@/models/routing/types';

import type { SegmentQuery } from './types';

type Restrictions = Pick<SegmentQuery, 'operatorIds' | 'trainIds'>;

/** A query's `operatorIds` and `trainIds`, as the router's filters. */
export interface QueryFilters {
  /** Undefined if the query has no restriction. */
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

// The router compiles a filter once per function identity, so equal restrictions must share their functions.
const filterCache = new QuickLRU<string, QueryFilters>({ maxSize: 16 });

export function listOperatorIds(group: 'jr' | 'subway'): string[] {
  return [...getNetwork().operators.values()].filter((operator) => operator.group === group).map(({ id }) => id);
}

function createFilters({ operatorIds, trainIds }: Restrictions): QueryFilters {
  const operators = [...getNetwork().operators.values()].filter(({ id }) => operatorIds?.includes(id));
  const fareSystemIds = [...new Set(operators.map(getFareSystemId))];
  const namedFareSystemIds = fareSystemIds.length <= MAX_NAMED_FARE_SYSTEM_COUNT ? fareSystemIds : [];
  const isOnNationalPass = getNationalPassFilter();
  const isNamed: RideFilter = ({ trainId }) => trainId !== null && (trainIds?.includes(trainId) ?? false);
  const allowedRides: RideFilter = (service, section) =>
    (!operatorIds || operators.includes(section.operator)) &&
    (!trainIds || service.trainId === null || isNamed(service, section));
  const recommendedRides: RideFilter = (service, section) =>
    allowedRides(service, section) && (service.kind !== 'shinkansen' || isOnNationalPass(service, section));
  return {
    allowedRides: operatorIds || trainIds ? allowedRides : undefined,
    recommendedRides: trainIds ? allowedRides : recommendedRides,
    namedRides: trainIds?.length ? isNamed : undefined,
    trainFilters: [...new Set(trainIds)].map((trainId) => (service) => service.trainId === trainId),
    fareSystemFilters: namedFareSystemIds.map((id) => (_service, section) => getFareSystemId(section.operator) === id),
  };
}

export function getQueryFilters({ operatorIds, trainIds }: Restrictions): QueryFilters {
  const cacheKey = JSON.stringify([operatorIds, trainIds]);
  const filters = filterCache.get(cacheKey) ?? createFilters({ operatorIds, trainIds: trainIds && [...trainIds] });
  filterCache.set(cacheKey, filters);
  return filters;
}
