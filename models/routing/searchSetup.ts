import { memoizeByIdentity } from '@/utils/lazy';

import { convertMinutesToCost, type CostTable, getAccessCost, INFINITE_COST } from './costs';
import { getQueryCosts } from './filters';
import { getGraph, listWalkableNodes, reverseEdge } from './graph';
import type { Direction } from './labels';
import { getStateGraph, type StateGraph } from './stateGraph';
import type { RouteQuery } from './types';
import { getWalkMinutes } from './walks';

/** A state at which a route can start or end, with the cost between it and that end of the route. */
interface Access {
  state: number;
  cost: number;
}

/**
 * Ride costs as prefix sums along each run. A traveller on board has a constant base cost, so the search can skip
 * stops: the cost at the end of an arc is the base cost plus `runCosts[arc]`.
 */
interface RunCosts {
  /** The cost of riding from the start of the run to the end of the arc. */
  runCosts: Int32Array;
  /** Added to the departure cost at the start of the arc, this gives the base cost. */
  boardOffsets: Int32Array;
}

/** A query as arrays by the arcs and transfers of `stateGraph`. */
export interface SearchSetup extends RunCosts, Pick<CostTable, 'alightCosts' | 'transferCosts'> {
  direction: Direction;
  stateGraph: StateGraph;
  /** By arc: the first arc of the same train, from this one on, after which a path may alight. */
  stopArcs: Int32Array;
  entries: Access[];
  exits: Access[];
}

const AVOIDED_END_WALK_COST = convertMinutesToCost(40);

const getRunCosts = memoizeByIdentity(({ rideCosts, boardCosts }: CostTable): RunCosts => {
  const { endsRun } = getGraph();
  const runCosts = new Int32Array(rideCosts.length);
  const boardOffsets = new Int32Array(rideCosts.length);
  let runCost = 0;
  for (let edge = 0; edge < rideCosts.length; edge++) {
    boardOffsets[edge] = boardCosts[edge]! - runCost;
    runCost += rideCosts[edge]!;
    runCosts[edge] = runCost;
    if (endsRun[edge]) runCost = 0;
  }
  return { runCosts, boardOffsets };
});

/** Forbids the traveller to board at `stationIds`. For a backward search, that is to alight there. */
function excludeBoarding(costs: CostTable, stationIds: readonly string[] | undefined, direction: Direction): CostTable {
  if (!stationIds) return costs;
  const { nodesByStationId, arrivingEdgeLists } = getGraph();
  const boardCosts = costs.boardCosts.slice();
  const alightCosts = costs.alightCosts.slice();
  const nodes = stationIds.flatMap((stationId) => nodesByStationId.get(stationId) ?? []);
  for (const edge of nodes.flatMap((node) => arrivingEdgeLists[node]!)) {
    if (direction === 'forward') boardCosts[reverseEdge(edge)] = INFINITE_COST;
    else alightCosts[edge] = INFINITE_COST;
  }
  return { ...costs, boardCosts, alightCosts };
}

function repeatByLayer(values: Int32Array, { layerCount }: StateGraph): Int32Array {
  if (layerCount === 1) return values;
  const repeatedValues = new Int32Array(values.length * layerCount);
  for (let layer = 0; layer < layerCount; layer++) repeatedValues.set(values, layer * values.length);
  return repeatedValues;
}

function listAccesses(query: RouteQuery, costs: CostTable, stationId: string, layer: number): Access[] {
  const graph = getGraph();
  return listWalkableNodes(graph, stationId).map((node) => {
    const platforms = graph.nodePlatforms[node]!;
    const walkMinutes = getWalkMinutes(stationId, platforms.stationId);
    const penalty = query.avoidsEndWalks && walkMinutes > 0 ? AVOIDED_END_WALK_COST : 0;
    return { state: layer * graph.nodeCount + node, cost: getAccessCost(costs, platforms, walkMinutes) + penalty };
  });
}

const getStopArcBuffer = memoizeByIdentity(({ interchangeArcs }: StateGraph) => interchangeArcs.slice());

/** A path alights only at interchanges and at `targetId`. The result reuses the previous search's memory. */
function resetStopArcs(stateGraph: StateGraph, targetId: string): Int32Array {
  const { nodesByStationId, arrivingEdgeLists, endsRun } = getGraph();
  const { interchangeArcs, nextArcs } = stateGraph;
  const stopArcs = getStopArcBuffer(stateGraph);
  stopArcs.set(interchangeArcs);
  for (const node of nodesByStationId.get(targetId) ?? []) {
    for (const lastEdge of arrivingEdgeLists[node]!) {
      for (let edge = lastEdge; edge >= 0 && interchangeArcs[edge] !== edge; edge--) {
        for (let arc = edge; arc < stopArcs.length; arc += endsRun.length) {
          stopArcs[arc] = edge === lastEdge ? arc : stopArcs[nextArcs[arc]!]!;
        }
      }
    }
  }
  return stopArcs;
}

export function createSearchSetup(query: RouteQuery, direction: Direction): SearchSetup {
  const sourceId = direction === 'forward' ? query.fromStationId : query.toStationId;
  const targetId = direction === 'forward' ? query.toStationId : query.fromStationId;
  const stateGraph = getStateGraph(query.requiredRides);
  const costs = excludeBoarding(getQueryCosts(query), query.excludedChangeStationIds, direction);
  const { runCosts, boardOffsets } = getRunCosts(costs);
  return {
    direction,
    stateGraph,
    runCosts: repeatByLayer(runCosts, stateGraph),
    boardOffsets: repeatByLayer(boardOffsets, stateGraph),
    alightCosts: repeatByLayer(costs.alightCosts, stateGraph),
    transferCosts: repeatByLayer(costs.transferCosts, stateGraph),
    stopArcs: resetStopArcs(stateGraph, targetId),
    entries: listAccesses(query, costs, sourceId, 0),
    exits: listAccesses(query, costs, targetId, stateGraph.layerCount - 1),
  };
}
