/** A trip's journeys and the ways from each to the later ones. Every new stopover ticket is a path in this graph. */

import { type Bridge, findBridge } from '@/models/tariff/stopovers/bridges';
import { getMaxZoneTenthsKm } from '@/models/tariff/stopovers/fareBounds';
import { getJunctionGraph } from '@/models/tariff/stopovers/junctionGraph';
import { MAX_VALID_DAY_COUNT, TENTHS_KM_PER_VALID_DAY } from '@/models/tariff/stopovers/ticket';
import { memoizeByValue } from '@/utils/lazy';
import type { Task } from '@/utils/task';

import { findJoint, getMinJointCost, type Joint, type JointCost } from './joints';
import type { JrJourney } from './journeys';

/** The limit on the work for one trip: the pairs of journeys that are compared. */
const MAX_PAIR_COUNT = 12_000;

export interface JourneyNode {
  /** Its index in `JourneyGraph.nodes`. */
  index: number;
  journey: JrJourney;
  /** Those without a bridge first. */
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
  joint: Joint | null | undefined;
}

export interface JourneyGraph {
  /** In leg order. */
  nodes: readonly JourneyNode[];
  /** False if the limit on the work left out an edge. */
  isComplete: boolean;
}

export function getJoint(edge: JourneyEdge): Joint | null {
  if (edge.joint === undefined) edge.joint = findJoint(edge.source.journey, edge.bridge, edge.target.journey);
  return edge.joint;
}

function getSpareTenthsKm({ source, bridge, target }: JourneyEdge): number {
  const neededTenthsKm = (target.journey.leg.day - source.journey.leg.day) * TENTHS_KM_PER_VALID_DAY;
  return (bridge?.tenthsKm ?? 0) + target.journey.tenthsKm - neededTenthsKm + target.spareTenthsKm;
}

export function* buildJourneyGraph(journeys: readonly JrJourney[]): Task<JourneyGraph> {
  yield* getJunctionGraph.prepare();
  const getBridgeFinder = memoizeByValue((fromId: string) =>
    memoizeByValue((toId: string) => findBridge(fromId, toId)),
  );
  const nodes = journeys.map((journey, index): JourneyNode => {
    const endZoneTenthsKm = getMaxZoneTenthsKm(journey.track, 'destination');
    return { index, journey, edges: [], endZoneTenthsKm, spareTenthsKm: 0 };
  });

  const maxTargetCount = Math.ceil(MAX_PAIR_COUNT / nodes.length);
  let isComplete = true;
  for (const source of [...nodes].reverse()) {
    const { leg, track } = source.journey;
    const targets = nodes.filter(
      ({ journey }) => journey.leg.index > leg.index && journey.leg.day - leg.day < MAX_VALID_DAY_COUNT,
    );
    isComplete &&= targets.length <= maxTargetCount;
    const findBridgeTo = getBridgeFinder(track.stationIds.at(-1)!);
    for (const target of targets.slice(0, maxTargetCount)) {
      const joint = findJoint(source.journey, null, target.journey);
      if (joint) source.edges.unshift({ source, target, bridge: null, minCost: joint, joint });
      const bridge = findBridgeTo(target.journey.track.stationIds[0]!);
      if (!bridge) continue;
      const minCost = getMinJointCost(source.journey, bridge, target.journey);
      source.edges.push({ source, target, bridge, minCost, joint: undefined });
    }
    source.spareTenthsKm = Math.max(0, ...source.edges.map(getSpareTenthsKm));
    yield;
  }
  return { nodes, isComplete };
}
