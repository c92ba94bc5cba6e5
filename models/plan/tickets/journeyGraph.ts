/** A trip's journeys and the ways from each to the later ones. Every new stopover ticket is a path in this graph. */

import { type Bridge, type BridgeFinder, getBridgeFinder } from '@/models/tariff/stopovers/bridges';
import { findBypass } from '@/models/tariff/stopovers/bypasses';
import { getMaxZoneTenthsKm } from '@/models/tariff/stopovers/fareBounds';
import { getJunctionGraph } from '@/models/tariff/stopovers/junctionGraph';
import { MAX_ONE_DAY_TENTHS_KM, MAX_VALID_DAY_COUNT, TENTHS_KM_PER_VALID_DAY } from '@/models/tariff/stopovers/ticket';
import { groupBy } from '@/utils/collections';
import type { Task } from '@/utils/task';

import { findJoint, getMinJointCost, type JointCost, onlyRetraces } from './joints';
import type { JrJourney } from './journeys';
import { listJourneyParts } from './journeyParts';

/** The limit on the work for one trip: the pairs of journeys that are compared. */
const MAX_PAIR_COUNT = 8000;

export interface JourneyNode {
  /** Its index in `JourneyGraph.nodes`. */
  index: number;
  journey: JrJourney;
  /** From the journey's end. */
  findBridgeTo: BridgeFinder;
  edges: JourneyEdge[];
  /** The most that a city zone leaves uncharged on a ticket that ends with the journey. */
  endZoneTenthsKm: number;
  /** The most that further journeys can lengthen a ticket, beyond the length that their days need. */
  spareTenthsKm: number;
}

export interface JourneyEdge {
  source: JourneyNode;
  target: JourneyNode;
  bridge: Bridge | null;
  minCost: JointCost;
  /** Undefined until `getJoint` is called. */
  joint: JointCost | null | undefined;
  isBypassSearched?: boolean;
}

export interface JourneyGraph {
  /** In leg order. */
  nodes: readonly JourneyNode[];
  /** False if the limit on the work left out an edge. */
  isComplete: boolean;
}

export function getJoint(edge: JourneyEdge): JointCost | null {
  if (edge.joint === undefined) edge.joint = findJoint(edge.source.journey, edge.bridge, edge.target.journey);
  return edge.joint;
}

/** Adds an edge over the bypass of the bridge of `edge`. Returns false if it has none, or if that was added before. */
export function addBypassEdge(edge: JourneyEdge): boolean {
  const { source, bridge, target } = edge;
  if (!bridge || edge.isBypassSearched) return false;
  edge.isBypassSearched = true;
  const bypass = findBypass(source.journey.track, bridge, target.journey.track);
  if (bypass) source.edges.push({ ...edge, bridge: bypass, joint: undefined });
  return bypass !== null;
}

function getSpareTenthsKm({ source, bridge, target }: JourneyEdge): number {
  const neededTenthsKm = (target.journey.leg.day - source.journey.leg.day) * TENTHS_KM_PER_VALID_DAY;
  return (bridge?.tenthsKm ?? 0) + target.journey.tenthsKm - neededTenthsKm + target.spareTenthsKm;
}

function canPrecede({ leg: earlierLeg }: JrJourney, { leg }: JrJourney): boolean {
  return leg.day - earlierLeg.day < MAX_VALID_DAY_COUNT;
}

/** Returns with how many of its neighbours in one direction each of `journeyCount` journeys is compared. */
function getMaxNeighborCount(journeyCount: number): number {
  return journeyCount ** 2 / 2 <= MAX_PAIR_COUNT ? journeyCount : Math.ceil(MAX_PAIR_COUNT / journeyCount);
}

function* addJourneyParts(wholeJourneys: readonly JrJourney[]): Task<JrJourney[]> {
  const maxCount = getMaxNeighborCount(wholeJourneys.length);
  const journeys: JrJourney[] = [];
  let legStartIndex = 0;
  for (const [index, journey] of wholeJourneys.entries()) {
    if (journey.leg !== wholeJourneys[legStartIndex]!.leg) legStartIndex = index;
    const earlierJourneys = wholeJourneys
      .slice(Math.max(0, legStartIndex - maxCount), legStartIndex)
      .filter((earlier) => canPrecede(earlier, journey));
    journeys.push(...listJourneyParts(journey, earlierJourneys));
    yield;
  }
  return journeys;
}

function addEdges(source: JourneyNode, target: JourneyNode) {
  const earlier = source.journey;
  const later = target.journey;
  const joint = findJoint(earlier, null, later);
  if (joint) source.edges.push({ source, target, bridge: null, minCost: joint, joint });
  const bridge = source.findBridgeTo(later.track.stationIds[0]!);
  if (!bridge || onlyRetraces(earlier, bridge, later)) return;
  const span = target.findBridgeTo(earlier.track.stationIds[0]!);
  const minCost = getMinJointCost(earlier, bridge, later, span?.tenthsKm ?? 0);
  source.edges.push({ source, target, bridge, minCost, joint: undefined });
}

/** `wholeJourneys` are in leg order. */
export function* buildJourneyGraph(wholeJourneys: readonly JrJourney[]): Task<JourneyGraph> {
  yield* getJunctionGraph.prepare();
  const nodes = (yield* addJourneyParts(wholeJourneys)).map((journey, index): JourneyNode => {
    const endZoneTenthsKm = getMaxZoneTenthsKm(journey.track, 'destination');
    const findBridgeTo = getBridgeFinder(journey.track.stationIds.at(-1)!);
    return { index, journey, findBridgeTo, edges: [], endZoneTenthsKm, spareTenthsKm: 0 };
  });

  const maxCount = getMaxNeighborCount(nodes.length);
  let isComplete = true;
  let legEndIndex = nodes.length;
  for (const source of [...nodes].reverse()) {
    if (source.journey.leg !== nodes[legEndIndex - 1]!.journey.leg) legEndIndex = source.index + 1;
    const targets = nodes
      .slice(legEndIndex, legEndIndex + maxCount + 1)
      .filter(({ journey }) => canPrecede(source.journey, journey));
    isComplete &&= targets.length <= maxCount;
    for (const target of targets.slice(0, maxCount)) addEdges(source, target);
    source.spareTenthsKm = Math.max(0, ...source.edges.map(getSpareTenthsKm));
    yield;
  }
  return { nodes, isComplete };
}

/**
 * True if over 100 km lie between the journeys of one leg and those of the next leg that has any. JR has many routes
 * across such a gap, and the graph holds at most two.
 */
export function hasLongGap({ nodes }: JourneyGraph): boolean {
  const isFar = (source: JourneyNode, target: JourneyNode) =>
    (source.findBridgeTo(target.journey.track.stationIds[0]!)?.tenthsKm ?? 0) > MAX_ONE_DAY_TENTHS_KM;
  const nodesByLeg = [...groupBy(nodes, ({ journey }) => journey.leg).values()];
  return nodesByLeg
    .slice(1)
    .some((targets, index) => nodesByLeg[index]!.every((source) => targets.every((target) => isFar(source, target))));
}
