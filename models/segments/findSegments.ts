import { findStation } from '@/models/content/network';

import { buildSegment, priceRoute } from './buildSegment';
import { listCandidateRoutes } from './candidates';
import { selectChoices } from './choices';
import { parseSegmentId } from './segmentId';
import type { Segment, SegmentOptions, SegmentQuery, SegmentSearch } from './types';

function findStationError({ fromStationId, toStationId }: SegmentQuery): SegmentSearch | null {
  for (const stationId of [fromStationId, toStationId]) {
    if (!findStation(stationId)) return { kind: 'unknown_station', stationId };
  }
  if (fromStationId === toStationId) return { kind: 'same_station' };
  for (const stationId of [fromStationId, toStationId]) {
    const nearestCoveredStationId = findStation(stationId)?.nearestCoveredStationId;
    if (nearestCoveredStationId) return { kind: 'not_covered', stationId, nearestCoveredStationId };
  }
  return null;
}

/** Finds up to six different priced ways between two stations, the recommended one first. */
export function findSegments(query: SegmentQuery): SegmentSearch {
  const stationError = findStationError(query);
  if (stationError) return stationError;

  const results = listCandidateRoutes(query).map((route) => priceRoute(route, query));
  const [recommended, ...others] = results.filter((result) => result.kind === 'priced');
  if (recommended) return { kind: 'found', choices: selectChoices(recommended, others) };
  const unpriced = results.find((result) => result.kind === 'unpriced');
  if (unpriced) return { kind: 'no_route', reason: { kind: 'missing_fare', fare: unpriced.reason } };
  return { kind: 'no_route', reason: { kind: query.operatorIds || query.trainIds ? 'filtered_out' : 'not_linked' } };
}

/** Prices a saved segment afresh. Returns null if `segmentId` is malformed, or its route is gone or unpriced. */
export function getSegment(segmentId: string, options: SegmentOptions): Segment | null {
  const route = parseSegmentId(segmentId);
  return route && buildSegment(route, options);
}
