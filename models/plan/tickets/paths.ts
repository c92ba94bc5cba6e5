import FlatQueue from 'flatqueue';

import { startChain } from '@/models/tariff/stopovers/chain';
import { estimateFareYen, FARE_TIERS } from '@/models/tariff/stopovers/fareEstimate';
import { getMinRiddenTenthsKm, mayBeValid } from '@/models/tariff/stopovers/ticket';
import type { Task } from '@/utils/task';

import type { LegJourneys } from './assignments';
import { estimateSideFaresYen, getTierYen, listUsableChains } from './joints';
import type { JourneyEdge, JourneyNode } from './journeyGraph';
import type { TicketRoute } from './offers';

/** Paths from an early leg have the best bounds, but often meet themselves later. They must not fill a beam. */
const MAX_SHARE_OF_FIRST_LEG = 1 / 6;

/** A path of the journey graph that ends at `node`. */
interface Path extends TicketRoute {
  previous: Path | null;
  node: JourneyNode;
  /** The worths of its journeys less their side fares. */
  gainYen: number;
}

/** A linked list of the paths that end at one node. */
interface PathList {
  path: Path;
  /** By fare tier: the loss so far of `path`, and the least of any path of the list. */
  lossYen: readonly number[];
  minLossYen: readonly number[];
  next: PathList | null;
}

/** Goes along `edge` with each of `paths` or, once the edge's joint is laid out, with the first one only. */
interface Step {
  paths: PathList;
  edge: JourneyEdge;
  isFirstOnly: boolean;
}

export function listPathLegs({ previous, node }: Path): LegJourneys[] {
  return (previous ? listPathLegs(previous) : []).concat({ journeys: [node.journey], requirement: 'paid' });
}

const countDaysUntil = ({ firstLeg }: Path, { journey }: JourneyNode) => journey.leg.day - firstLeg.day + 1;

/** Returns the loss of `path` as a ticket. Journeys that it has expired for count for nothing. */
export function estimateLossYen(path: Path): number {
  let validPath = path;
  while (validPath.previous && !mayBeValid(path.chain, countDaysUntil(path, validPath.node))) {
    validPath = validPath.previous;
  }
  return validPath.previous ? estimateFareYen(path.chain.tenthsKm) - validPath.gainYen : Infinity;
}

/** True if going on along `edge` can make a ticket last until its target, or until a journey that `path` is too short for. */
function mayLastLonger(path: Path, { joint, target }: JourneyEdge): boolean {
  const { tenthsKm } = path.chain;
  const maxTenthsKm = tenthsKm + joint.addedTenthsKm;
  if (maxTenthsKm + target.spareTenthsKm > getMinRiddenTenthsKm(countDaysUntil(path, target))) return true;
  const neededTenthsKm = getMinRiddenTenthsKm(countDaysUntil(path, path.node));
  return tenthsKm <= neededTenthsKm && neededTenthsKm < maxTenthsKm;
}

function startPath(node: JourneyNode): Path {
  const { leg, track } = node.journey;
  return { chain: startChain(track), firstLeg: leg, previous: null, node, gainYen: node.worthYen };
}

function listExtendedPaths(previous: Path, node: JourneyNode): Path[] {
  const { track } = node.journey;
  return listUsableChains(previous.chain, track).map((chain) => {
    const gainYen = previous.gainYen + node.worthYen - estimateSideFaresYen(previous.chain, track, chain);
    return { chain, firstLeg: previous.firstLeg, previous, node, gainYen };
  });
}

function prependPath(path: Path, next: PathList | null): PathList {
  const { chain, node, gainYen } = path;
  // The next joint can cut the last journey short.
  const minTenthsKm = chain.tenthsKm - node.journey.track.totalTenthsKm;
  const lossYen = FARE_TIERS.map(
    (tier) => tier.getBaseYen(minTenthsKm) + chain.tenthsKm * tier.yenPerTenthKm - gainYen,
  );
  const minLossYen = next ? next.minLossYen.map((yen, index) => Math.min(yen, lossYen[index]!)) : lossYen;
  return { path, lossYen, minLossYen, next };
}

/**
 * Lists paths of two or more journeys that may lose less than `maxLossYen`, as they are or when extended. At each node, only
 * the best `beamWidth` paths are followed, and only as many joints are laid out.
 */
export function* listPaths(nodes: readonly JourneyNode[], maxLossYen: number, beamWidth: number) {
  const queues = nodes.map(() => new FlatQueue<Step>());
  let isTruncated = false;
  let workCount = 0;

  function queueStep(paths: PathList, edge: JourneyEdge, isFirstOnly: boolean) {
    const lossYen = isFirstOnly ? paths.lossYen : paths.minLossYen;
    const { tierYen, target } = edge;
    let minLossYen = maxLossYen;
    for (let index = 0; index < lossYen.length; index++) {
      const yen = lossYen[index]! + tierYen[index]! - target.worthYen + target.onwardLossYen[index]!;
      if (yen < minLossYen) minLossYen = yen;
    }
    if (minLossYen < maxLossYen) queues[target.index]!.push({ paths, edge, isFirstOnly }, minLossYen);
  }

  const mayPay = (path: Path) => !path.chain.isClosed || estimateLossYen(path) < maxLossYen;

  function* listPathsTo(node: JourneyNode): Task<Path[]> {
    const queue = queues[node.index]!;
    const nodePaths: Path[] = [];
    let jointCount = 0;
    while (queue.length > 0 && nodePaths.length < beamWidth) {
      const { paths, edge, isFirstOnly } = queue.pop()!;
      if (isFirstOnly) {
        const rivalCount = nodePaths.filter(({ firstLeg }) => firstLeg === paths.path.firstLeg).length;
        if (rivalCount >= beamWidth * MAX_SHARE_OF_FIRST_LEG) isTruncated = true;
        else nodePaths.push(...listExtendedPaths(paths.path, node).filter(mayPay));
      } else if (edge.tierYen !== edge.joint.minTierYen) {
        if (mayLastLonger(paths.path, edge)) queueStep(paths, edge, true);
        if (paths.next) queueStep(paths.next, edge, false);
      } else if (jointCount < beamWidth) {
        jointCount++;
        edge.tierYen = getTierYen(edge.joint);
        queueStep(paths, edge, false);
        yield;
      } else isTruncated = true;
    }
    isTruncated ||= queue.length > 0;
    workCount += nodePaths.length + jointCount;
    return nodePaths;
  }

  const paths: Path[] = [];
  for (const node of nodes) {
    const nodePaths = yield* listPathsTo(node);
    paths.push(...nodePaths);
    const openPaths = nodePaths
      .filter(({ chain }) => !chain.isClosed)
      .reduceRight((next, path) => prependPath(path, next), prependPath(startPath(node), null));
    node.edges.forEach((edge) => queueStep(openPaths, edge, false));
    yield;
  }
  return { paths, isTruncated, workCount };
}
