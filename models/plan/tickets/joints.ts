import { type Bridge, getBridgeTrack } from '@/models/tariff/stopovers/bridges';
import { findJunction, listSharedStations } from '@/models/tariff/stopovers/chain';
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

  const trailingYen = getSideFaresYen(earlier, earlier.entryIndex + exit.earlierIndex, earlier.fareTrack.edges.length);
  return { bridgeTrack, chargedTenthsKm, sideFaresYen: trailingYen + getLeadingFaresYen(later, entry.laterIndex) };
}

function getSideFaresYen({ fare, fareTrack, datedRoute }: JrJourney, firstIndex: number, lastIndex: number): number {
  const fares = priceSideFares(fare, { track: fareTrack, firstIndex, lastIndex }, datedRoute);
  return fares ? sumBy(fares, ({ adult }) => adult.yen) : Infinity;
}

/** Returns what an adult pays to reach the station at `index` of the journey's `track`. */
export function getLeadingFaresYen(journey: JrJourney, index: number): number {
  return getSideFaresYen(journey, 0, journey.entryIndex + index);
}

/** True if `bridge` is as long as the way back to where the two journeys meet, so that it adds nothing to a ticket. */
export function onlyRetraces(earlier: JrJourney, bridge: Bridge, later: JrJourney): boolean {
  return listSharedStations(earlier.track, later.track).some(
    ({ earlierIndex, laterIndex }) =>
      earlier.tenthsKm - earlier.track.tenthsKm[earlierIndex]! + later.track.tenthsKm[laterIndex]! === bridge.tenthsKm,
  );
}

/**
 * Returns a cost that the joint over `bridge` does not undercut in any tier, without laying out its track. The cheapest
 * case is that the bridge runs back along the two journeys: that part is then not on the ticket, and is a side fare.
 * What is left is at least `spanTenthsKm`, the shortest route from the start of `earlier` to the end of `later`.
 */
export function getMinJointCost(earlier: JrJourney, bridge: Bridge, later: JrJourney, spanTenthsKm: number): JointCost {
  const riddenTenthsKm = earlier.tenthsKm + later.tenthsKm;
  const minLeftTenthsKm = earlier.track.hasThroughLine || later.track.hasThroughLine ? 0 : spanTenthsKm;
  const sideTenthsKm = Math.min(
    bridge.tenthsKm,
    riddenTenthsKm - 2 * MIN_USE_TENTHS_KM,
    Math.max(0, riddenTenthsKm + bridge.tenthsKm - minLeftTenthsKm) / 2,
  );
  const bridgeTenthsKm = Math.max(0, bridge.tenthsKm - sideTenthsKm - MAX_UNCHARGED_BRIDGE_TENTHS_KM);
  return {
    chargedTenthsKm: bridgeTenthsKm + later.tenthsKm - sideTenthsKm - getMaxUnchargedTenthsKm(later.track),
    sideFaresYen: getMinFareYen(sideTenthsKm),
  };
}
