import QuickLRU from 'quick-lru';

import { createDatedRoute, type DatedRoute, type RouteOptions } from '@/models/passes/datedRoute';
import { listSingleFares } from '@/models/passes/owedFares';
import { countChanges } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import { buildSegment } from '@/models/segments/buildSegment';
import { formatSegmentId, parseSegmentId } from '@/models/segments/segmentId';
import type { Segment } from '@/models/segments/types';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

/** Enough for all the routes that a plan of 40 legs usually compares. */
const CACHE_SIZE = 300;

const routeCache = new QuickLRU<string, Route | null>({ maxSize: CACHE_SIZE });

/** Returns null if the route is gone. `knownRoute` spares parsing `segmentId`. */
export function findRouteById(segmentId: string, knownRoute?: Route | null): Route | null {
  return getOrInsert(routeCache, segmentId, () => knownRoute ?? parseSegmentId(segmentId));
}

export const getRouteId = memoizeByIdentity(formatSegmentId);

/** Returns null if the route is gone or has no fare on that date. */
export function findDatedRoute(segmentId: string, options: RouteOptions, knownRoute?: Route | null): DatedRoute | null {
  const route = findRouteById(segmentId, knownRoute);
  const datedRoute = route && createDatedRoute(route, options);
  return datedRoute && listSingleFares(datedRoute) ? datedRoute : null;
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
