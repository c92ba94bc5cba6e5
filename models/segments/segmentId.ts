import { buildRoute, listBoardings } from '@/models/routing/routes';
import type { Boarding, Route } from '@/models/routing/types';

/*
 * A segment id alternates station ids with the service id, or "walk", that leads to the next station:
 * "kyoto~hikari-okayama~shin-osaka~sakura~hiroshima". Ids are stored in users' trips, so the format never changes.
 */
const SEPARATOR = '~';
const WALK_TOKEN = 'walk';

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
  const tokens = segmentId.split(SEPARATOR);
  if (tokens.length % 2 === 0 || tokens[0] === tokens.at(-1)) return null;
  const boardings: Boarding[] = [];
  for (let index = 1; index < tokens.length; index += 2) {
    if (tokens[index] === WALK_TOKEN) continue;
    boardings.push({ serviceId: tokens[index]!, fromStationId: tokens[index - 1]!, toStationId: tokens[index + 1]! });
  }
  const route = buildRoute(tokens[0]!, tokens.at(-1)!, boardings);
  return route && formatSegmentId(route) === segmentId ? route : null;
}

/** Returns the id of the same trains and walks in the opposite direction. */
export function reverseSegmentId(segmentId: string): string {
  return segmentId.split(SEPARATOR).reverse().join(SEPARATOR);
}
