import FlatQueue from 'flatqueue';

import { getMinRiddenTenthsKm, MAX_CITY_ZONE_TENTHS_KM } from '@/models/tariff/stopovers/ticket';
import type { Task } from '@/utils/task';

import { extendCandidate, startCandidate, type TicketCandidate } from './candidates';
import type { JointCost } from './joints';
import { getJoint, type JourneyEdge, type JourneyGraph } from './journeyGraph';
import { computePathBounds, getTierYen } from './pathBounds';

export interface Path {
  candidate: TicketCandidate;
  /** The sum of the worths of its journeys. */
  worthYen: number;
}

interface Step {
  path: Path;
  /** By tier index: the least loss of `path` so far. */
  lossYen: readonly number[];
  edge: JourneyEdge;
  /** The edge's `minCost`, until the step is the best of its queue. Then it is queued again with the joint. */
  cost: JointCost;
}

interface PathQuery {
  /** By node index. */
  worthYen: readonly number[];
  maxLossYen: number;
  /** The most paths that are followed through one node. */
  beamWidth: number;
}

/** False if no ticket that goes on along `edge` can be long enough to last until then. */
function mayLastUntil({ chain, journeys }: TicketCandidate, { bridge, target }: JourneyEdge): boolean {
  const maxTenthsKm = chain.tenthsKm + (bridge?.tenthsKm ?? 0) + target.journey.tenthsKm + target.spareTenthsKm;
  return maxTenthsKm > getMinRiddenTenthsKm(target.journey.leg.day - journeys[0]!.leg.day + 1);
}

/**
 * Lists the paths of two or more journeys that may lose less than `maxLossYen`, as they are or when extended. The list
 * is complete unless more than `beamWidth` of them reach one node, where those with the lowest bounds are kept.
 */
export function* listPaths(
  graph: JourneyGraph,
  { worthYen, maxLossYen, beamWidth }: PathQuery,
): Task<{ paths: Path[]; isComplete: boolean }> {
  const bounds = yield* computePathBounds(graph, worthYen);
  const queues: FlatQueue<Step>[] = [];

  function queueStep(path: Path, lossYen: readonly number[], edge: JourneyEdge, cost: JointCost) {
    const targetIndex = edge.target.index;
    let minLossYen = maxLossYen;
    for (let index = 0; index < bounds.length; index++) {
      const { tier, remainingYen } = bounds[index]!;
      const yen = lossYen[index]! + getTierYen(cost, tier) + remainingYen[targetIndex]!;
      if (yen < minLossYen) minLossYen = yen;
    }
    if (minLossYen === maxLossYen || !mayLastUntil(path.candidate, edge)) return;
    (queues[targetIndex] ??= new FlatQueue()).push({ path, lossYen, edge, cost }, minLossYen);
  }

  function queueSteps(path: Path) {
    const { candidate } = path;
    const { edges, journey, index: nodeIndex } = candidate.lastNode;
    // The next joint can cut the last journey short.
    const minTenthsKm = candidate.chargedTenthsKm - journey.tenthsKm - MAX_CITY_ZONE_TENTHS_KM;
    const lossYen = bounds.map(
      ({ tier }) => tier.getBaseYen(minTenthsKm) + getTierYen(candidate, tier) - path.worthYen,
    );
    const mayPay = bounds.some(
      ({ remainingYen }, index) => lossYen[index]! + worthYen[nodeIndex]! + remainingYen[nodeIndex]! < maxLossYen,
    );
    if (!mayPay) return;
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index]!;
      if (edge.joint === null || worthYen[edge.target.index] === -Infinity) continue;
      queueStep(path, lossYen, edge, edge.joint ?? edge.minCost);
    }
  }

  const paths: Path[] = [];
  for (const node of graph.nodes) {
    const nodeWorthYen = worthYen[node.index]!;
    if (nodeWorthYen === -Infinity) continue;
    queueSteps({ candidate: startCandidate(node), worthYen: nodeWorthYen });
    const queue = queues[node.index];
    const maxPathCount = paths.length + beamWidth;
    while (queue?.length && paths.length < maxPathCount) {
      const { path, lossYen, edge, cost } = queue.pop()!;
      if (edge.joint === undefined) yield;
      const joint = getJoint(edge);
      if (joint && joint !== cost) queueStep(path, lossYen, edge, joint);
      const candidate = joint === cost && extendCandidate(path.candidate, edge);
      if (!candidate) continue;
      const extension = { candidate, worthYen: path.worthYen + nodeWorthYen };
      paths.push(extension);
      if (!candidate.chain.isClosed) queueSteps(extension);
    }
    yield;
  }
  return { paths, isComplete: queues.every((queue) => queue.length === 0) };
}
