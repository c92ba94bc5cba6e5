import { type Bridge, getBridgeTrack } from '@/models/tariff/stopovers/bridges';
import { findJunction } from '@/models/tariff/stopovers/chain';
import {
  getMaxUnchargedTenthsKm,
  getMinFareYen,
  MAX_UNCHARGED_BRIDGE_TENTHS_KM,
} from '@/models/tariff/stopovers/fareBounds';
import type { Track } from '@/models/tariff/stopovers/track';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { priceSideFares } from '@/models/trips/stopoverFares';
import { sumBy } from '@/utils/collections';

import type { JrJourney } from './journeys';

/** The least that going on with another journey adds to a ticket. */
export interface JointCost {
  chargedTenthsKm: number;
  /** For one adult, and for what both journeys ride off the ticket where they join. */
  sideFaresYen: number;
}

/** How a ticket goes from one journey to a later one. */
export interface Joint extends JointCost {
  bridgeTrack: Track | null;
}

/** Returns null unless a ticket can go from `earlier` to `later`, over `bridge` if there is one. */
export function findJoint(earlier: JrJourney, bridge: Bridge | null, later: JrJourney): Joint | null {
  const bridgeTrack = bridge && getBridgeTrack(bridge);
  const exit = findJunction(earlier.track, bridgeTrack ?? later.track);
  const entry = bridgeTrack ? findJunction(bridgeTrack, later.track) : exit;
  if (!exit || !entry) return null;

  const earlierTenthsKm = earlier.track.tenthsKm[exit.earlierIndex]!;
  const laterTenthsKm = later.tenthsKm - later.track.tenthsKm[entry.laterIndex]!;
  if (Math.min(earlierTenthsKm, laterTenthsKm) < MIN_USE_TENTHS_KM) return null;
  let chargedTenthsKm = earlierTenthsKm - earlier.tenthsKm + laterTenthsKm - getMaxUnchargedTenthsKm(later.track);
  if (bridgeTrack) {
    if (entry.earlierIndex <= exit.laterIndex) return null;
    const bridgeTenthsKm = bridgeTrack.tenthsKm[entry.earlierIndex]! - bridgeTrack.tenthsKm[exit.laterIndex]!;
    chargedTenthsKm += Math.max(0, bridgeTenthsKm - getMaxUnchargedTenthsKm(bridgeTrack));
  }

  const lastIndex = earlier.track.edges.length;
  const sideFaresYen =
    getSideFaresYen(earlier, exit.earlierIndex, lastIndex) + getSideFaresYen(later, 0, entry.laterIndex);
  return { bridgeTrack, chargedTenthsKm, sideFaresYen };
}

function getSideFaresYen({ fare, track, datedRoute }: JrJourney, firstIndex: number, lastIndex: number): number {
  const fares = priceSideFares(fare, { track, firstIndex, lastIndex }, datedRoute);
  return fares ? sumBy(fares, ({ adult }) => adult.yen) : Infinity;
}

/**
 * Returns a cost that the joint over `bridge` does not undercut in any tier, without laying out its track. The cheapest
 * case is that the bridge runs back along the two journeys: that part is then not on the ticket, and is a side fare.
 */
export function getMinJointCost(earlier: JrJourney, bridge: Bridge, later: JrJourney): JointCost {
  const sideTenthsKm = Math.min(bridge.tenthsKm, earlier.tenthsKm + later.tenthsKm - 2 * MIN_USE_TENTHS_KM);
  const bridgeTenthsKm = Math.max(0, bridge.tenthsKm - sideTenthsKm - MAX_UNCHARGED_BRIDGE_TENTHS_KM);
  return {
    chargedTenthsKm: bridgeTenthsKm + later.tenthsKm - sideTenthsKm - getMaxUnchargedTenthsKm(later.track),
    sideFaresYen: getMinFareYen(sideTenthsKm),
  };
}
