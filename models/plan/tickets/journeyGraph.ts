/**
 * Journeys and the joints from each to the later ones. A stopover ticket is a path in this graph. Its loss is what it
 * costs one adult, side fares included, less what its journeys are worth. Within a fare tier, that is a sum along the path.
 */

import { ESTIMATE_MARGIN_YEN, FARE_TIERS } from '@/models/tariff/stopovers/fareEstimate';
import { getJunctionGraph } from '@/models/tariff/stopovers/junctionGraph';
import { TENTHS_KM_PER_VALID_DAY } from '@/models/tariff/stopovers/ticket';
import type { Task } from '@/utils/task';

import { getJointFinder, getTierYen, type Joint } from './joints';
import type { JrJourney } from './journeys';

/** The limit on the work for one graph: the pairs of journeys that are compared. */
const MAX_PAIR_COUNT = 8000;

export interface ValuedJourney {
  journey: JrJourney;
  /** For one adult. */
  worthYen: number;
}

export interface JourneyNode extends ValuedJourney {
  index: number;
  edges: JourneyEdge[];
  /** By fare tier: the least that the rest of a path adds to its loss. At most 0. */
  onwardLossYen: number[];
  /** The most that further journeys can lengthen a ticket, beyond the length that their days need. */
  spareTenthsKm: number;
}

export interface JourneyEdge {
  joint: Joint;
  /** The joint's `minTierYen` until it is laid out. */
  tierYen: readonly number[];
  target: JourneyNode;
}

/** Adds no edge if a ticket would be better off ending at `source`. */
function addEdge(source: JourneyNode, joint: Joint, target: JourneyNode) {
  const { onwardLossYen } = source;
  const dayCount = target.journey.leg.day - source.journey.leg.day;
  // Without a gap there is no bridge to build, and a way back along the same track is ruled out at once.
  const tierYen = joint.gapTenthsKm === 0 ? getTierYen(joint) : joint.minTierYen;
  let mayPay = false;
  for (let index = 0; index < FARE_TIERS.length; index++) {
    if (dayCount >= FARE_TIERS[index]!.maxDayCount) continue;
    const lossYen = tierYen[index]! - target.worthYen + target.onwardLossYen[index]!;
    if (lossYen < onwardLossYen[index]!) onwardLossYen[index] = lossYen;
    if (lossYen < ESTIMATE_MARGIN_YEN) mayPay = true;
  }
  if (!mayPay) return;
  source.edges.push({ joint, tierYen, target });
  const { addedTenthsKm } = joint;
  const spareTenthsKm = addedTenthsKm - dayCount * TENTHS_KM_PER_VALID_DAY + target.spareTenthsKm;
  // Even a target that the ticket expires for can give it one more day.
  source.spareTenthsKm = Math.max(
    source.spareTenthsKm,
    spareTenthsKm,
    Math.min(addedTenthsKm, TENTHS_KM_PER_VALID_DAY),
  );
}

/** `journeys` and the returned nodes are in leg order. */
export function* buildJourneyGraph(journeys: readonly ValuedJourney[]): Task<JourneyNode[]> {
  yield* getJunctionGraph.prepare();
  const nodes = journeys.map(({ journey, worthYen }, index): JourneyNode => {
    return { journey, worthYen, index, edges: [], onwardLossYen: FARE_TIERS.map(() => 0), spareTenthsKm: 0 };
  });
  const maxTargetCount = Math.ceil(MAX_PAIR_COUNT / nodes.length);
  let legEndIndex = nodes.length;
  for (const source of [...nodes].reverse()) {
    if (source.journey.leg !== nodes[legEndIndex - 1]!.journey.leg) legEndIndex = source.index + 1;
    const findJoint = getJointFinder(source.journey.track);
    nodes
      .slice(legEndIndex, legEndIndex + maxTargetCount)
      .forEach((target) => addEdge(source, findJoint(target.journey.track), target));
    yield;
  }
  return nodes;
}
