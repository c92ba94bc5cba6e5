import { getBridgeTrack } from '@/models/tariff/stopovers/bridges';
import { type Chain, extendChain, startChain } from '@/models/tariff/stopovers/chain';
import { getMaxUnchargedTenthsKm, getMaxZoneTenthsKm } from '@/models/tariff/stopovers/fareBounds';
import { getRangeTenthsKm } from '@/models/tariff/stopovers/track';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import { getLeadingFaresYen, type JointCost } from './joints';
import { getJoint, type JourneyEdge, type JourneyNode } from './journeyGraph';
import type { JrJourney } from './journeys';

/** A path of the journey graph that may be worth buying as one ticket, with the sum of its costs. */
export interface TicketCandidate extends JointCost {
  chain: Chain;
  /** The journey on each range of `chain`. Null for a bridge, which is never first or last. */
  journeys: readonly (JrJourney | null)[];
  edges: readonly JourneyEdge[];
  lastNode: JourneyNode;
  extensions: Map<JourneyEdge, TicketCandidate | null>;
}

export const startCandidate = memoizeByIdentity((node: JourneyNode): TicketCandidate => {
  const { track, tenthsKm } = node.journey;
  return {
    chain: startChain(track),
    journeys: [node.journey],
    edges: [],
    lastNode: node,
    chargedTenthsKm: tenthsKm - getMaxUnchargedTenthsKm(track) - getMaxZoneTenthsKm(track, 'origin'),
    sideFaresYen: getLeadingFaresYen(node.journey, 0),
    extensions: new Map(),
  };
});

function buildExtension(candidate: TicketCandidate, edge: JourneyEdge): TicketCandidate | null {
  const joint = getJoint(edge);
  if (!joint) return null;
  const { journey } = edge.target;
  const bridgedChain = edge.bridge ? extendChain(candidate.chain, getBridgeTrack(edge.bridge)) : candidate.chain;
  const chain = bridgedChain && extendChain(bridgedChain, journey.track);
  if (!chain) return null;
  const cutTenthsKm = getRangeTenthsKm(chain.ranges[candidate.journeys.length - 1]!);
  if (cutTenthsKm < MIN_USE_TENTHS_KM || getRangeTenthsKm(chain.ranges.at(-1)!) < MIN_USE_TENTHS_KM) return null;
  return {
    chain,
    journeys: candidate.journeys.concat(edge.bridge ? [null, journey] : [journey]),
    edges: candidate.edges.concat(edge),
    lastNode: edge.target,
    chargedTenthsKm: candidate.chargedTenthsKm + joint.chargedTenthsKm,
    sideFaresYen: candidate.sideFaresYen + joint.sideFaresYen,
    extensions: new Map(),
  };
}

/** Returns null if the ticket cannot go on along `edge`. The same arguments give the same instance. */
export function extendCandidate(candidate: TicketCandidate, edge: JourneyEdge): TicketCandidate | null {
  return getOrInsert(candidate.extensions, edge, () => buildExtension(candidate, edge));
}
