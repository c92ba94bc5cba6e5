/**
 * The shortest bridge is not always the cheapest. A local line is charged by a longer distance, and where a bridge runs
 * back along a journey, that part is paid as a side fare. A bypass is a longer bridge with less of these.
 */

import FlatQueue from 'flatqueue';

import { type Bridge, getEdgesToNodes, type Waypoint } from './bridges';
import { getJunctionGraph, type JunctionEdge } from './junctionGraph';
import type { Track } from './track';

interface Label extends Waypoint {
  /** The converted distance, with what is retraced counted twice. */
  cost: number;
  previous: Label | null;
}

function listWaypoints({ stationId, tenthsKm, previous }: Label): Waypoint[] {
  return previous ? [...listWaypoints(previous), { stationId, tenthsKm }] : [];
}

/** Returns how much of an edge of `tenthsKm` runs along `track`. A shinkansen's edge can pass nodes without a stop. */
function measureOverlap(
  { stationIds, indexByStationId }: Track,
  fromId: string,
  toId: string,
  tenthsKm: number,
): number {
  const { graph } = getJunctionGraph();
  if (!indexByStationId.has(fromId)) return 0;
  if (indexByStationId.has(toId)) return tenthsKm;
  if (!graph.hasStation(fromId) || !graph.hasStation(toId)) return 0;
  const passedIds = stationIds.filter(
    (id) => graph.hasStation(id) && graph.getDistance(fromId, id) + graph.getDistance(toId, id) === tenthsKm,
  );
  return Math.max(0, ...passedIds.map((id) => graph.getDistance(fromId, id)));
}

/** An A* search. Returns null if no bypass is better than `bridge`, the shortest one from `earlier` to `later`. */
export function findBypass(earlier: Track, bridge: Bridge, later: Track): Bridge | null {
  if (!bridge.endEdges) return null;
  const { graph } = getJunctionGraph();
  const lastEdges = getEdgesToNodes(bridge.toStationId);
  const queue = new FlatQueue<Label>();
  const settledIds = new Set<string>();

  function getRemainingTenthsKm(stationId: string): number {
    if (stationId === bridge.toStationId) return 0;
    return Math.min(...lastEdges.map((edge) => edge.fareTenthsKm + graph.getDistance(edge.toStationId, stationId)));
  }

  function queueLabel(previous: Label, stationId: string, edge: JunctionEdge) {
    if (settledIds.has(stationId)) return;
    const tenthsKm = edge.fareTenthsKm;
    const retracedTenthsKm = Math.max(
      measureOverlap(earlier, previous.stationId, stationId, tenthsKm),
      measureOverlap(later, stationId, previous.stationId, tenthsKm),
    );
    const cost = previous.cost + edge.convertedTenthsKm + retracedTenthsKm;
    queue.push(
      { stationId, tenthsKm: previous.tenthsKm + tenthsKm, cost, previous },
      cost + getRemainingTenthsKm(stationId),
    );
  }

  const start: Label = { stationId: bridge.fromStationId, tenthsKm: 0, cost: 0, previous: null };
  for (const edge of getEdgesToNodes(bridge.fromStationId)) queueLabel(start, edge.toStationId, edge);
  for (let label = queue.pop(); label; label = queue.pop()) {
    const { stationId, tenthsKm } = label;
    if (stationId === bridge.toStationId) {
      return tenthsKm > bridge.tenthsKm ? { ...bridge, tenthsKm, waypoints: listWaypoints(label) } : null;
    }
    if (settledIds.has(stationId)) continue;
    settledIds.add(stationId);
    for (const neighbor of graph.listNeighbors(stationId)) queueLabel(label, neighbor.stationId, neighbor.edge);
    const lastEdge = lastEdges.find((edge) => edge.toStationId === stationId);
    if (lastEdge) queueLabel(label, bridge.toStationId, lastEdge);
  }
  return null;
}
