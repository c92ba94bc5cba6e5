import { reverseRoute } from '@/models/routing/routes';

import { listCandidateRoutes } from './candidates';
import { formatSegmentId, parseSegmentId, reverseTokens } from './segmentId';

/** Returns the id of the way back: on the same services where they run that way, and otherwise the recommended one. */
export function reverseSegmentId(segmentId: string): string {
  const route = parseSegmentId(segmentId);
  const returnRoute =
    route &&
    (reverseRoute(route) ??
      listCandidateRoutes({ fromStationId: route.toStationId, toStationId: route.fromStationId })[0]);
  return returnRoute ? formatSegmentId(returnRoute) : reverseTokens(segmentId);
}
