import type { Corridor } from './corridor';
import { getGraph, type Interchange, type Node } from './graph';
import type { ViaRide } from './viaRides';

/** Keeps a ride of a minute or two from ranking last, however little it adds. */
const RANK_OFFSET_SECONDS = 300;

/**
 * Selects about `maxCount` interchanges on the routes of the best via rides, and those of `extraStationIds`. A ride ranks
 * by the cost that it adds for its length, so another way across the country precedes a small variation in a city.
 */
export function selectInterchanges(
  { forward, backward, bestCost, viaRides }: Corridor,
  maxCount: number,
  extraStationIds: readonly string[],
): Set<Interchange> {
  const getRank = ({ routeCost, seconds }: ViaRide) => (routeCost - bestCost) / (seconds + RANK_OFFSET_SECONDS);
  const bestRides = viaRides
    .map((ride) => ({ ride, rank: getRank(ride) }))
    .sort((first, second) => first.rank - second.rank);
  const interchanges = new Set<Interchange>();
  const addNode = (node: Node) => interchanges.add(node.interchange);
  for (const { ride } of bestRides) {
    if (interchanges.size >= maxCount) break;
    if (ride.boarding.node) forward.listChangeNodes(ride.boarding.node.index).forEach(addNode);
    if (ride.alighting.node) backward.listChangeNodes(ride.alighting.node.index).forEach(addNode);
  }
  for (const stationId of extraStationIds) getGraph().nodesByStationId.get(stationId)?.forEach(addNode);
  return interchanges;
}
