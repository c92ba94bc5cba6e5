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
import { getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import type { JrJourney } from './journeys';

/** The least that going on with another journey adds to a ticket. */
export interface JointCost {
  chargedTenthsKm: number;
  /** For one adult, and for what both journeys ride off the ticket where they join. */
  sideFaresYen: number;
}

/** Where a ticket leaves one track and enters another, and the least that is charged in between. */
interface Crossing {
  earlierIndex: number;
  laterIndex: number;
  bridgeTenthsKm?: number;
}

function findBridgeCrossing(earlier: Track, bridge: Bridge, later: Track): Crossing | null {
  const track = getBridgeTrack(bridge);
  const exit = findJunction(earlier, track);
  const entry = exit && findJunction(track, later);
  if (!entry || entry.earlierIndex <= exit.laterIndex) return null;
  const tenthsKm = track.tenthsKm[entry.earlierIndex]! - track.tenthsKm[exit.laterIndex]!;
  const bridgeTenthsKm = Math.max(0, tenthsKm - getMaxUnchargedTenthsKm(track));
  return { earlierIndex: exit.earlierIndex, laterIndex: entry.laterIndex, bridgeTenthsKm };
}

/** For shortest bridges, by the earlier track and then the later one. Their own tracks are too large to keep. */
const getCrossingCache = memoizeByIdentity((_earlier: Track) => new WeakMap<Track, Crossing | null>());

function findCrossing(earlier: Track, bridge: Bridge | null, later: Track): Crossing | null {
  if (!bridge) return findJunction(earlier, later) ?? null;
  if (bridge.waypoints) return findBridgeCrossing(earlier, bridge, later);
  return getOrInsert(getCrossingCache(earlier), later, () => findBridgeCrossing(earlier, bridge, later));
}

/** Returns null unless a ticket can go from `earlier` to `later`, over `bridge` if there is one. */
export function findJoint(earlier: JrJourney, bridge: Bridge | null, later: JrJourney): JointCost | null {
  const crossing = findCrossing(earlier.track, bridge, later.track);
  if (!crossing) return null;

  const { earlierIndex, laterIndex, bridgeTenthsKm = 0 } = crossing;
  const earlierTenthsKm = earlier.track.tenthsKm[earlierIndex]!;
  const laterTenthsKm = later.tenthsKm - later.track.tenthsKm[laterIndex]!;
  if (Math.min(earlierTenthsKm, laterTenthsKm) < MIN_USE_TENTHS_KM) return null;
  const addedTenthsKm = earlierTenthsKm - earlier.tenthsKm + bridgeTenthsKm + laterTenthsKm;
  const trailingYen = getSideFaresYen(earlier, earlier.entryIndex + earlierIndex, earlier.fareTrack.edges.length);
  return {
    chargedTenthsKm: addedTenthsKm - getMaxUnchargedTenthsKm(later.track),
    sideFaresYen: trailingYen + getLeadingFaresYen(later, laterIndex),
  };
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
