import FlatQueue from 'flatqueue';

import { getMinRiddenTenthsKm, MAX_CITY_ZONE_TENTHS_KM } from '@/models/tariff/stopovers/ticket';
import type { Task } from '@/utils/task';

import { extendCandidate, startCandidate, type TicketCandidate } from './candidates';
import { getJoint, type JourneyEdge, type JourneyGraph, type JourneyNode } from './journeyGraph';
import { computePathBounds, getTierYen, type TierBounds } from './pathBounds';

interface Path {
  candidate: TicketCandidate;
  /** The sum of the worths of its journeys. */
  worthYen: number;
}

/** A linked list of the paths that end at one node. */
interface PathList {
  path: Path;
  /** By tier index: the least loss so far of `path`, and of any path of the list. */
  lossYen: readonly number[];
  minLossYen: readonly number[];
  next: PathList | null;
}

/** Goes along `edge` with each of `paths` or, once the edge's joint is known, with the first one only. */
interface Step {
  paths: PathList;
  edge: JourneyEdge;
  isFirstOnly: boolean;
}

interface PathQuery {
  /** By node index. */
  worthYen: readonly number[];
  maxLossYen: number;
  /** The most paths that are followed through one node, and the most bridges to it that are laid out. */
  beamWidth: number;
  /** The most paths and bridges in all. */
  maxWorkCount: number;
}

/** False if no ticket that goes on along `edge` can be long enough to last until then. */
function mayLastUntil({ chain, journeys }: TicketCandidate, { bridge, target }: JourneyEdge): boolean {
  const maxTenthsKm = chain.tenthsKm + (bridge?.tenthsKm ?? 0) + target.journey.tenthsKm + target.spareTenthsKm;
  return maxTenthsKm > getMinRiddenTenthsKm(target.journey.leg.day - journeys[0]!.leg.day + 1);
}

function prependPath(path: Path, next: PathList | null, bounds: readonly TierBounds[]): PathList {
  const { candidate, worthYen } = path;
  // The next joint can cut the last journey short.
  const minTenthsKm = candidate.chargedTenthsKm - candidate.lastNode.journey.tenthsKm - MAX_CITY_ZONE_TENTHS_KM;
  const lossYen = bounds.map(({ tier }) => tier.getBaseYen(minTenthsKm) + getTierYen(candidate, tier) - worthYen);
  const minLossYen = next ? next.minLossYen.map((yen, index) => Math.min(yen, lossYen[index]!)) : lossYen;
  return { path, lossYen, minLossYen, next };
}

/**
 * Lists the paths of two or more journeys that may lose less than `maxLossYen`, as they are or when extended. Those
 * with the lowest bounds are followed first. The list is complete if no step had to be skipped.
 */
export function* listPaths(
  graph: JourneyGraph,
  { worthYen, maxLossYen, beamWidth, maxWorkCount }: PathQuery,
): Task<{ paths: Path[]; workCount: number; skippedCount: number }> {
  const bounds = yield* computePathBounds(graph, worthYen);
  const queues: FlatQueue<Step>[] = [];
  let skippedCount = 0;
  let workCount = 0;

  function queueStep(paths: PathList, edge: JourneyEdge, isFirstOnly: boolean) {
    const lossYen = isFirstOnly ? paths.lossYen : paths.minLossYen;
    const { chargedTenthsKm, sideFaresYen } = edge.joint ?? edge.minCost;
    const targetIndex = edge.target.index;
    let minLossYen = maxLossYen;
    for (let index = 0; index < bounds.length; index++) {
      const { tier, remainingYen } = bounds[index]!;
      const yen = lossYen[index]! + chargedTenthsKm * tier.yenPerTenthKm + sideFaresYen + remainingYen[targetIndex]!;
      if (yen < minLossYen) minLossYen = yen;
    }
    if (minLossYen < maxLossYen)
      (queues[targetIndex] ??= new FlatQueue()).push({ paths, edge, isFirstOnly }, minLossYen);
  }

  function* listPathsTo(node: JourneyNode, queue: FlatQueue<Step>): Task<Path[]> {
    const nodePaths: Path[] = [];
    let bridgeCount = 0;
    while (queue.length > 0 && nodePaths.length < beamWidth) {
      const { paths, edge, isFirstOnly } = queue.pop()!;
      const { path, next } = paths;
      if (isFirstOnly) {
        const candidate = extendCandidate(path.candidate, edge);
        if (candidate) nodePaths.push({ candidate, worthYen: path.worthYen + worthYen[node.index]! });
        continue;
      }
      if (edge.joint === undefined) {
        if (bridgeCount >= beamWidth) {
          skippedCount++;
          continue;
        }
        bridgeCount++;
        yield;
      }
      if (!getJoint(edge)) continue;
      if (mayLastUntil(path.candidate, edge)) queueStep(paths, edge, true);
      if (next) queueStep(next, edge, false);
    }
    skippedCount += queue.length;
    workCount += nodePaths.length + bridgeCount;
    return nodePaths;
  }

  function queueEdges(node: JourneyNode, nodePaths: readonly Path[]) {
    const nodeWorthYen = worthYen[node.index]!;
    let paths = prependPath({ candidate: startCandidate(node), worthYen: nodeWorthYen }, null, bounds);
    for (const path of nodePaths.filter(({ candidate }) => !candidate.chain.isClosed).reverse()) {
      paths = prependPath(path, paths, bounds);
    }
    const { minLossYen } = paths;
    const mayPay = bounds.some(
      ({ remainingYen }, index) => minLossYen[index]! + nodeWorthYen + remainingYen[node.index]! < maxLossYen,
    );
    for (let index = 0; mayPay && index < node.edges.length; index++) {
      const edge = node.edges[index]!;
      if (edge.joint !== null && worthYen[edge.target.index] !== -Infinity) queueStep(paths, edge, false);
    }
  }

  const paths: Path[] = [];
  for (const node of graph.nodes.filter(({ index }) => worthYen[index] !== -Infinity)) {
    if (workCount > maxWorkCount) return { paths, workCount, skippedCount: Infinity };
    const queue = queues[node.index];
    const nodePaths = queue ? yield* listPathsTo(node, queue) : [];
    paths.push(...nodePaths);
    queueEdges(node, nodePaths);
    yield;
  }
  return { paths, workCount, skippedCount };
}
