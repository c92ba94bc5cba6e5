import QuickLRU from 'quick-lru';

import { listCombinations } from '@/models/passes/covers';
import { createDatedRoute, type DatedRoute, type RouteOptions } from '@/models/passes/datedRoute';
import type { Fare } from '@/models/passes/fares';
import { listOwedFares } from '@/models/passes/owedFares';
import { countChanges } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { buildSegment } from '@/models/segments/buildSegment';
import { formatSegmentId, parseSegmentId } from '@/models/segments/segmentId';
import type { Segment } from '@/models/segments/types';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import type { LegDraft } from './records';

/** Enough for all the routes that a plan of 40 legs usually compares. */
const CACHE_SIZE = 300;

const routeCache = new QuickLRU<string, Route | null>({ maxSize: CACHE_SIZE });
const datedRouteCache = new QuickLRU<string, DatedRoute | null>({ maxSize: CACHE_SIZE });

/** Returns null if the route is gone. `knownRoute` spares parsing `segmentId`. */
export function findRouteById(segmentId: string, knownRoute?: Route): Route | null {
  return getOrInsert(routeCache, segmentId, () => knownRoute ?? parseSegmentId(segmentId));
}

export const getRouteId = memoizeByIdentity(formatSegmentId);

export const listSingleFares = memoizeByIdentity((datedRoute: DatedRoute): readonly Fare[] | null =>
  listOwedFares(datedRoute, listCombinations(datedRoute, [], () => true)[0]!),
);

function formatCacheKey(segmentId: string, options: RouteOptions): string {
  const { date, seat, startsAtStopover = false, onwardStationId } = options;
  return `${date} ${seat} ${startsAtStopover} ${onwardStationId} ${segmentId}`;
}

/**
 * Returns null if the route is gone or has no fare on that date. Equal arguments get the same instance, so the covers
 * and fares of a leg are kept while other legs are edited.
 */
export function findDatedRoute(segmentId: string, options: RouteOptions, knownRoute?: Route): DatedRoute | null {
  return getOrInsert(datedRouteCache, formatCacheKey(segmentId, options), () => {
    const route = findRouteById(segmentId, knownRoute);
    const datedRoute = route && createDatedRoute(route, options);
    return datedRoute && listSingleFares(datedRoute) ? datedRoute : null;
  });
}

const getRetainedRoutes = memoizeByIdentity<LegDraft, Map<string, DatedRoute | null>>(() => new Map());

/** Like `findDatedRoute`, but retains the result for the lifetime of `leg`, so that a plan search cannot evict it. */
export function findLegRoute(leg: LegDraft, segmentId: string, options: RouteOptions): DatedRoute | null {
  const key = formatCacheKey(segmentId, options);
  const datedRoute = getOrInsert(getRetainedRoutes(leg), key, () => findDatedRoute(segmentId, options));
  datedRouteCache.set(key, datedRoute);
  return datedRoute;
}

/** After a stopover, its fare leaves out the first ride, which the previous leg has paid for. */
export const getAdultSegment = memoizeByIdentity(({ route, date, seat, startsAtStopover }: DatedRoute): Segment => {
  const segment = buildSegment(route, { date, seat, traveller: 'adult' })!;
  if (!startsAtStopover) return segment;
  const { totalYen, icTotalYen, fareParts } = segment;
  const { yen, icYen } = fareParts[0]!;
  return {
    ...segment,
    fareParts: fareParts.slice(1),
    totalYen: totalYen - yen,
    icTotalYen: icTotalYen === null ? null : icTotalYen - icYen,
  };
});

export function compareRoutes(ownRoute: Route, route: Route) {
  return {
    addedMinutes: route.minutes - ownRoute.minutes,
    addedChangeCount: countChanges(route) - countChanges(ownRoute),
  };
}
