import { buildRoute, listBoardings } from '@/models/routing/routes';
import type { Boarding, Route } from '@/models/routing/types';

/*
 * A segment id alternates station ids with the service id, or "walk", that leads to the next station:
 * "kyoto~hikari-okayama~shin-osaka~sakura~hiroshima". Ids are stored in users' trips, so the format never changes.
 */
const SEPARATOR = '~';
const WALK_TOKEN = 'walk';

/** Rides and walks. It is more than any search gives, and keeps a crafted id from taking seconds to price. */
const MAX_STEP_COUNT = 40;

export function formatSegmentId(route: Route): string {
  const tokens = [route.fromStationId];
  const addWalkTo = (stationId: string) => {
    if (tokens.at(-1) !== stationId) tokens.push(WALK_TOKEN, stationId);
  };
  for (const { serviceId, fromStationId, toStationId } of listBoardings(route)) {
    addWalkTo(fromStationId);
    tokens.push(serviceId, toStationId);
  }
  addWalkTo(route.toStationId);
  return tokens.join(SEPARATOR);
}

/** Returns null if `segmentId` is malformed, or names a station, train or walk that the content lacks. */
export function parseSegmentId(segmentId: string): Route | null {
  // An id with too many steps is cut to an even number of tokens.
  const tokens = segmentId.split(SEPARATOR, (MAX_STEP_COUNT + 1) * 2);
  if (tokens.length % 2 === 0 || tokens[0] === tokens.at(-1)) return null;
  const boardings: Boarding[] = [];
  for (let index = 1; index < tokens.length; index += 2) {
    if (tokens[index] === WALK_TOKEN) continue;
    boardings.push({ serviceId: tokens[index]!, fromStationId: tokens[index - 1]!, toStationId: tokens[index + 1]! });
  }
  const route = buildRoute(tokens[0]!, tokens.at(-1)!, boardings);
  return route && formatSegmentId(route) === segmentId ? route : null;
}

export function reverseTokens(segmentId: string): string {
  return segmentId.split(SEPARATOR).reverse().join(SEPARATOR);
}
