import QuickLRU from 'quick-lru';

import { getRunningTenthsKm, type Pattern } from '@/models/routing/patterns';
import { buildRides } from '@/models/routing/rides';
import type { Ride } from '@/models/routing/types';
import type { FareEdge } from '@/models/tariff/fareGraph';
import { getRequired } from '@/utils/collections';
import { getOrInsert, memoizeByValue } from '@/utils/lazy';

import { getJunctionGraph, listEdgesToNodes } from './junctionGraph';
import { buildTrack, type Track } from './track';

/**
 * A JR route from the end of one journey to the start of another. A ticket for both includes it although it is not
 * ridden, as when a private railway leads from Kyoto to Osaka.
 */
interface Bridge {
  fromStationId: string;
  toStationId: string;
  tenthsKm: number;
  /** The edges from its two stations to its first and its last node. Null if it passes no node. */
  endEdges: readonly [FareEdge, FareEdge] | null;
}

const getEdgesToNodes = memoizeByValue(listEdgesToNodes);

/** Returns Infinity unless the two stations lie between the same two adjacent nodes of one line. */
function measureBetweenNodes(fromStationId: string, toStationId: string): number {
  const { patternsByStationId } = getJunctionGraph();
  const origin = getEdgesToNodes(fromStationId)[1];
  const destination = getEdgesToNodes(toStationId)[1];
  const areNeighbors =
    origin &&
    origin.toStationId === destination?.toStationId &&
    patternsByStationId.get(fromStationId)![0] === patternsByStationId.get(toStationId)![0];
  return areNeighbors ? Math.abs(origin.fareTenthsKm - destination.fareTenthsKm) : Infinity;
}

function findBridge(fromStationId: string, toStationId: string): Bridge | null {
  if (fromStationId === toStationId) return null;
  const { graph } = getJunctionGraph();
  let tenthsKm = measureBetweenNodes(fromStationId, toStationId);
  let endEdges: Bridge['endEdges'] = null;
  for (const origin of getEdgesToNodes(fromStationId)) {
    for (const destination of getEdgesToNodes(toStationId)) {
      const viaTenthsKm =
        origin.fareTenthsKm + graph.getDistance(origin.toStationId, destination.toStationId) + destination.fareTenthsKm;
      if (viaTenthsKm >= tenthsKm) continue;
      tenthsKm = viaTenthsKm;
      endEdges = [origin, destination];
    }
  }
  return tenthsKm < Infinity ? { fromStationId, toStationId, tenthsKm, endEdges } : null;
}

const distanceCache = new QuickLRU<string, (toStationId: string) => number>({ maxSize: 100 });

/** Returns a function that gives the shortest JR distance from `fromStationId`, or Infinity without any JR route. */
export function getDistanceFinder(fromStationId: string): (toStationId: string) => number {
  const measureTenthsKm = (toStationId: string) =>
    toStationId === fromStationId ? 0 : (findBridge(fromStationId, toStationId)?.tenthsKm ?? Infinity);
  return getOrInsert(distanceCache, fromStationId, () => memoizeByValue(measureTenthsKm));
}

/** A station of a bridge, with its distance from the bridge's start. */
interface Waypoint {
  stationId: string;
  tenthsKm: number;
}

/** Lists the nodes that `bridge` passes, and its end. */
function listWaypoints({ toStationId, tenthsKm, endEdges }: Bridge): Waypoint[] {
  const end = { stationId: toStationId, tenthsKm };
  if (!endEdges) return [end];
  const { stationIds, edges } = getJunctionGraph().graph.getPath(endEdges[0].toStationId, endEdges[1].toStationId);
  let nodeTenthsKm = 0;
  const nodes = [endEdges[0], ...edges].map((edge, index) => {
    nodeTenthsKm += edge.fareTenthsKm;
    return { stationId: stationIds[index]!, tenthsKm: nodeTenthsKm };
  });
  return nodes.concat(end);
}

/** A loop is laid out twice, so either end of a ride on it may be in the second round. */
function runsBetween(pattern: Pattern, from: Waypoint, to: Waypoint): boolean {
  const { stopIds, stops } = pattern;
  function measure(firstId: string, lastId: string): number | undefined {
    const firstIndex = stopIds.indexOf(firstId);
    const last = stops[stopIds.indexOf(lastId, firstIndex)];
    return last && getRunningTenthsKm(pattern, stops[firstIndex]!.offset, last.offset);
  }
  const tenthsKm = to.tenthsKm - from.tenthsKm;
  return measure(from.stationId, to.stationId) === tenthsKm || measure(to.stationId, from.stationId) === tenthsKm;
}

/** Parallel lines are equally short. Taking the one that goes farthest keeps the route on the ticket simple. */
function listRidesFrom(from: Waypoint, waypoints: readonly Waypoint[]): Ride[] {
  const { patternsByStationId } = getJunctionGraph();
  const patterns = getRequired(patternsByStationId, from.stationId);
  for (let index = waypoints.length - 1; index >= 0; index--) {
    const to = waypoints[index]!;
    const toPatterns = getRequired(patternsByStationId, to.stationId);
    const pattern = patterns.find((candidate) => toPatterns.includes(candidate) && runsBetween(candidate, from, to));
    if (!pattern) continue;
    const boarding = { serviceId: pattern.service.id, fromStationId: from.stationId, toStationId: to.stationId };
    return buildRides(boarding)!.concat(listRidesFrom(to, waypoints.slice(index + 1)));
  }
  return [];
}

/** The fare to Shin-Kobe is measured through Osaka, so a bridge between them leaves out the ride to Shin-Osaka. */
function buildBridgeTrack(bridge: Bridge): Track {
  const track = buildTrack(listRidesFrom({ stationId: bridge.fromStationId, tenthsKm: 0 }, listWaypoints(bridge)));
  const { stationIds, rides } = track;
  if (stationIds[2] === bridge.fromStationId) return buildTrack(rides.slice(1));
  if (stationIds.at(-3) !== bridge.toStationId) return track;
  // The shinkansen still ends at Shin-Osaka. Without that station in the index, the next journey joins it at Osaka.
  const shorterTrack = buildTrack(rides.slice(0, -1));
  return { ...shorterTrack, indexByStationId: new Map([...shorterTrack.indexByStationId].slice(0, -1)) };
}

const trackCache = new QuickLRU<string, Track | null>({ maxSize: 200 });

/** Returns the track of the shortest bridge. Null if the two stations are the same, or if no JR track joins them. */
export function findBridgeTrack(fromStationId: string, toStationId: string): Track | null {
  return getOrInsert(trackCache, `${fromStationId} ${toStationId}`, () => {
    const bridge = findBridge(fromStationId, toStationId);
    return bridge && buildBridgeTrack(bridge);
  });
}
