import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import { findStation } from '@/models/content/network';
import { getDestination, getOrigin } from '@/models/routing/ends';
import { sumRideTenthsKm } from '@/models/routing/rides';
import { listDistinctRoutes } from '@/models/routing/routes';
import type { Route } from '@/models/routing/types';
import type { FareOptions } from '@/models/tariff/types';
import { mapInSteps, runTask, type Task } from '@/utils/task';

import { buildSegment, priceRoute } from './buildSegment';
import { searchCandidateRoutes } from './candidates';
import { selectChoices } from './choices';
import { findRouteClosure, listClosedServices } from './closures';
import { getQueryFilters } from './queryFilters';
import { parseSegmentId } from './segmentId';
import type { NoRouteReason, PlaceSegmentQuery, Segment, SegmentQuery, SegmentSearch } from './types';

/** A route that replaces a closed or unpriced one is a detour if it is more than this multiple of its length. */
const MAX_REPLACEMENT_DISTANCE_FACTOR = 1.6;

const createNoRoute = (reason: NoRouteReason): SegmentSearch => ({ kind: 'no_route', reason });

function isDetour(route: Route, usualRoute: Route): boolean {
  return sumRideTenthsKm(route.rides) > sumRideTenthsKm(usualRoute.rides) * MAX_REPLACEMENT_DISTANCE_FACTOR;
}

/** A station that serves both places would make a journey of no length. */
function removeSharedStations(query: SegmentQuery): SegmentQuery {
  return {
    ...query,
    otherFromStationIds: query.otherFromStationIds?.filter((id) => !getDestination(query).includes(id)),
    otherToStationIds: query.otherToStationIds?.filter((id) => !getOrigin(query).includes(id)),
  };
}

function* priceRoutes(query: SegmentQuery, usualRoute: Route, otherRoutes: readonly Route[]): Task<SegmentSearch> {
  yield;
  const usual = priceRoute(usualRoute, query);
  yield;
  const results = yield* mapInSteps(otherRoutes, (route) => priceRoute(route, query));
  const others = results.filter((result) => result.kind === 'priced');
  if (usual.kind === 'priced') return { kind: 'found', choices: selectChoices(query, usual, others) };
  if (query.date < FIRST_TRAVEL_DATE) return createNoRoute({ kind: 'before_fares', firstDate: FIRST_TRAVEL_DATE });

  const [replacement, ...remaining] = others.filter(({ route }) => !isDetour(route, usualRoute));
  return replacement
    ? { kind: 'found', choices: selectChoices(query, replacement, remaining) }
    : createNoRoute({ kind: 'missing_fare', fare: usual.reason });
}

function* searchOpenRoutes(query: SegmentQuery): Task<SegmentSearch> {
  const [usualRoute, ...otherRoutes] = yield* searchCandidateRoutes(query);
  if (!usualRoute) return createNoRoute({ kind: getQueryFilters(query).allowedRides ? 'filtered_out' : 'not_linked' });

  const closure = findRouteClosure(usualRoute, query.date);
  const openRoutes = otherRoutes.filter((route) => !findRouteClosure(route, query.date));
  if (!closure && openRoutes.length === otherRoutes.length) return yield* priceRoutes(query, usualRoute, otherRoutes);

  const replacements = yield* searchCandidateRoutes(query, listClosedServices(query.date));
  if (!closure) {
    return yield* priceRoutes(
      query,
      usualRoute,
      listDistinctRoutes([usualRoute, ...openRoutes, ...replacements]).slice(1),
    );
  }
  const [replacement, ...remaining] = replacements;
  return replacement && !isDetour(replacement, usualRoute)
    ? yield* priceRoutes(query, replacement, remaining)
    : createNoRoute({ kind: 'not_running', closure });
}

function* searchSegments(query: SegmentQuery): Task<SegmentSearch> {
  const stationId = [query.fromStationId, query.toStationId].find((id) => !findStation(id));
  if (stationId !== undefined) return { kind: 'unknown_station', stationId };
  if (query.fromStationId === query.toStationId) return { kind: 'same_station' };
  return yield* searchOpenRoutes(removeSharedStations(query));
}

/** Finds up to six different priced ways between two stations, the recommended one first. */
export function findSegments(query: SegmentQuery): SegmentSearch {
  return runTask(searchSegments(query));
}

/** `findPlaceSegments` in short steps. */
export function searchPlaceSegments({
  fromStationIds,
  toStationIds,
  ...query
}: PlaceSegmentQuery): Task<SegmentSearch> {
  const [fromStationId = '', ...otherFromStationIds] = fromStationIds;
  const [toStationId = '', ...otherToStationIds] = toStationIds;
  return searchSegments({ ...query, fromStationId, toStationId, otherFromStationIds, otherToStationIds });
}

/** Like `findSegments`, between two places. Each way uses whichever of their stations suit it. */
export function findPlaceSegments(query: PlaceSegmentQuery): SegmentSearch {
  return runTask(searchPlaceSegments(query));
}

/** Reprices a saved segment. Returns null if `segmentId` is malformed, or its route is gone or unpriced. */
export function getSegment(segmentId: string, options: FareOptions): Segment | null {
  const route = parseSegmentId(segmentId);
  return route && buildSegment(route, options);
}
