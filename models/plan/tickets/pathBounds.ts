/**
 * Lower bounds on the loss of a ticket: what it costs one adult, side fares included, less what its journeys are worth.
 * Within a fare tier, the bound is a sum along the ticket's path.
 */

import { type FareTier, getFareTiers, getMinFareYen, getMinTicketYen } from '@/models/tariff/stopovers/fareBounds';
import { MAX_CITY_ZONE_TENTHS_KM } from '@/models/tariff/stopovers/ticket';
import type { Task } from '@/utils/task';

import type { TicketCandidate } from './candidates';
import type { JointCost } from './joints';
import type { JourneyGraph, JourneyNode } from './journeyGraph';

export interface TierBounds {
  tier: FareTier;
  /** By node index: the least that the node's worth and the rest of a path from it add to the loss. */
  remainingYen: readonly number[];
}

export function getTierYen({ chargedTenthsKm, sideFaresYen }: JointCost, tier: FareTier): number {
  return chargedTenthsKm * tier.yenPerTenthKm + sideFaresYen;
}

/** A ticket that meets itself ends before its last journey does, and the rest of that journey is a side fare. */
function getMinEndingYen({ journey: { tenthsKm }, endZoneTenthsKm }: JourneyNode, tier: FareTier): number {
  return Math.min(0, getMinFareYen(tenthsKm) - tenthsKm * tier.yenPerTenthKm) - endZoneTenthsKm * tier.yenPerTenthKm;
}

function getMinOnwardYen(node: JourneyNode, { tier, remainingYen }: TierBounds): number {
  const { edges, journey } = node;
  let minYen = getMinEndingYen(node, tier);
  // This is the hottest loop, so it is indexed: an interpreter allocates an iterator for each `for…of`.
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index]!;
    const targetYen = remainingYen[edge.target.index]!;
    if (targetYen === Infinity || edge.joint === null) continue;
    const yen = getTierYen(edge.joint ?? edge.minCost, tier) + targetYen;
    if (yen < minYen && edge.target.journey.leg.day - journey.leg.day < tier.maxDayCount) minYen = yen;
  }
  return minYen;
}

/** Returns the least that `candidate` costs one adult as it is, side fares included. */
export function getMinCandidateYen({ chain, lastNode, chargedTenthsKm, sideFaresYen }: TicketCandidate): number {
  if (!chain.isClosed) return getMinTicketYen(chargedTenthsKm - lastNode.endZoneTenthsKm) + sideFaresYen;
  const { track, lastIndex } = chain.ranges.at(-1)!;
  const cutTenthsKm = lastNode.journey.tenthsKm - track.tenthsKm[lastIndex]!;
  const cutFareYen = getMinFareYen(Math.max(0, cutTenthsKm - MAX_CITY_ZONE_TENTHS_KM));
  return getMinTicketYen(chargedTenthsKm - cutTenthsKm - MAX_CITY_ZONE_TENTHS_KM) + sideFaresYen + cutFareYen;
}

/** `worthYen` is by node index. */
export function* computePathBounds({ nodes }: JourneyGraph, worthYen: readonly number[]): Task<TierBounds[]> {
  const bounds = getFareTiers().map((tier) => ({ tier, remainingYen: nodes.map(() => Infinity) }));
  for (let index = nodes.length - 1; index >= 0; index--) {
    if (worthYen[index] === -Infinity) continue;
    for (const tierBounds of bounds) {
      tierBounds.remainingYen[index] = getMinOnwardYen(nodes[index]!, tierBounds) - worthYen[index]!;
    }
    yield;
  }
  return bounds;
}
