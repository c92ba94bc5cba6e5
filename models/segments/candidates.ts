import QuickLRU from 'quick-lru';

import { MAX_LEGS_PER_TRIP } from '@/constants/limits';
import { getDestination, getOrigin } from '@/models/routing/ends';
import type { Route, Service } from '@/models/routing/types';
import { runTask, type Task } from '@/utils/task';

import { searchMirrored } from './mirroring';
import { searchRoutes } from './routeSearches';
import { formatSegmentId, parseSegmentId } from './segmentId';
import type { RouteRequest } from './types';

// Suggestions ask for a trip's pairs again. Segment ids take a twentieth of the memory of routes and their fares.
const segmentIdCache = new QuickLRU<string, string[]>({ maxSize: MAX_LEGS_PER_TRIP / 2 });

/** Searches in the direction of `request`. */
function* searchCandidates(request: RouteRequest, closedServices: readonly Service[]): Task<Route[]> {
  const { operatorIds, trainIds, excludesExpress, mode } = request;
  const restrictions = [operatorIds, trainIds, excludesExpress, mode, closedServices.map(({ id }) => id)];
  const cacheKey = JSON.stringify([getOrigin(request), getDestination(request), restrictions]);
  const segmentIds = segmentIdCache.get(cacheKey);
  if (segmentIds) return segmentIds.flatMap((segmentId) => parseSegmentId(segmentId) ?? []);
  const routes = yield* searchRoutes(request, closedServices);
  segmentIdCache.set(cacheKey, routes.map(formatSegmentId));
  return routes;
}

/** Lists the routes worth pricing, the recommended one first. */
export function searchCandidateRoutes(request: RouteRequest, closedServices: readonly Service[] = []): Task<Route[]> {
  return searchMirrored(request, (directedRequest) => searchCandidates(directedRequest, closedServices));
}

/** Runs `searchCandidateRoutes` to its end without pausing. */
export function listCandidateRoutes(request: RouteRequest): Route[] {
  return runTask(searchCandidateRoutes(request));
}
