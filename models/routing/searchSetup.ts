import { createLazyGetter } from '@/utils/lazy';

import { createAvailabilityTest } from './availability';
import { type Connections, getConnections } from './connections';
import { type CostTable, getQueryCosts } from './costs';
import { type Access, type End, getDestination, getOrigin, listAccesses, listEndStations } from './ends';
import { matchesRide } from './filters';
import { type Departure, type DirectedRun, getGraph, type Node } from './graph';
import type { Direction, RideFilter, RouteQuery } from './types';
import { INFINITE_COST } from './weights';

/** By node index, in whole minutes of cost, which take half the memory of seconds. */
export type LowerBounds = Uint16Array;

/** What the search from one end of a query may ride. */
export interface SearchSide {
  entries: readonly Access[];
  /** No cost from this end, to alight or to board at a node, is below these. */
  lowerBounds: LowerBounds;
  /** By transfer index. */
  transferCosts: readonly number[];
  isAvailable: (directedRun: DirectedRun) => boolean;
  /** Lists the departures that are followed stop by stop, in addition to the node's connections. */
  listDepartures: (node: Node) => readonly Departure[];
}

/** A query in terms of the graph. The backward side starts at its destination. */
export interface SearchSetup extends Record<Direction, SearchSide> {
  costs: CostTable;
  connections: Connections;
  requiredRides: readonly RideFilter[];
}

export const getZeroBounds = createLazyGetter((): LowerBounds => new Uint16Array(getGraph().nodes.length));

/** Returns `transferCosts` without the changes that board at one of `stationIds`. */
function excludeChanges(transferCosts: readonly number[], stationIds: readonly string[], direction: Direction) {
  const { nodesByStationId } = getGraph();
  const costs = transferCosts.slice();
  for (const node of stationIds.flatMap((stationId) => nodesByStationId.get(stationId) ?? [])) {
    for (const transfer of node.transfers) {
      const oppositeTransfer = transfer.toNode.transfers.find(({ toNode }) => toNode === node)!;
      costs[(direction === 'forward' ? oppositeTransfer : transfer).index] = INFINITE_COST;
    }
  }
  return costs;
}

export function createSearchSetup(
  query: RouteQuery,
  originBounds = getZeroBounds(),
  destinationBounds = getZeroBounds(),
): SearchSetup {
  const { requiredRides = [], excludedChangeStationIds, avoidsEndWalks = false } = query;
  const costs = getQueryCosts(query);
  const isAvailable = createAvailabilityTest(query, listEndStations(query));
  // A connection does not say which required rides it matches.
  const needsOwnRide = ({ directedRun: { run, isConditional } }: Departure) =>
    isConditional || requiredRides.some((filter) => matchesRide(filter, run, 0, run.stops.length - 1));

  function createSide(end: End, direction: Direction, lowerBounds: LowerBounds): SearchSide {
    const canBoard = ({ directedRun }: Departure) => isAvailable(directedRun, direction);
    return {
      entries: listAccesses(end, avoidsEndWalks).filter(canBoard),
      lowerBounds,
      transferCosts: excludedChangeStationIds
        ? excludeChanges(costs.transferCosts, excludedChangeStationIds, direction)
        : costs.transferCosts,
      isAvailable: (directedRun) => isAvailable(directedRun, direction),
      listDepartures: ({ departures, conditionalDepartures }) =>
        (requiredRides.length > 0 ? departures.filter(needsOwnRide) : conditionalDepartures).filter(canBoard),
    };
  }

  return {
    costs,
    connections: getConnections(costs),
    requiredRides,
    forward: createSide(getOrigin(query), 'forward', originBounds),
    backward: createSide(getDestination(query), 'backward', destinationBounds),
  };
}
