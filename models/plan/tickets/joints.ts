/** Estimates of what it costs one adult for a ticket to go on from one journey with another. */

import { getDistanceFinder } from '@/models/tariff/stopovers/bridges';
import { type Chain, startChain } from '@/models/tariff/stopovers/chain';
import { listExtendedChains } from '@/models/tariff/stopovers/continuations';
import { estimateFareYen, FARE_TIERS } from '@/models/tariff/stopovers/fareEstimate';
import { getRangeTenthsKm, type Track } from '@/models/tariff/stopovers/track';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { memoizeByIdentity } from '@/utils/lazy';

export interface Joint {
  earlier: Track;
  later: Track;
  gapTenthsKm: number;
  /** The gap plus the length of `later`. */
  addedTenthsKm: number;
  /** An optimistic `getTierYen`, from distances alone. */
  minTierYen: readonly number[];
}

/** Lists the extensions of `chain` that can pay for both its last journey and `later`. */
export function listUsableChains(chain: Chain, later: Track): Chain[] {
  return listExtendedChains(chain, later).filter(
    ({ ranges }) =>
      getRangeTenthsKm(ranges[chain.ranges.length - 1]!) >= MIN_USE_TENTHS_KM &&
      getRangeTenthsKm(ranges.at(-1)!) >= MIN_USE_TENTHS_KM,
  );
}

/** Returns the fares for what `extended` leaves out of the last journey of `chain` and of `later`. */
export function estimateSideFaresYen(chain: Chain, later: Track, extended: Chain): number {
  const { track, lastIndex } = extended.ranges[chain.ranges.length - 1]!;
  return (
    estimateFareYen(track.totalTenthsKm - track.tenthsKm[lastIndex]!) +
    estimateFareYen(later.totalTenthsKm - getRangeTenthsKm(extended.ranges.at(-1)!))
  );
}

/** A bridge may run back along the two journeys. That part is then not on the ticket, and is a side fare. */
export const getJointFinder = memoizeByIdentity((earlier: Track) => {
  const measureFromStart = getDistanceFinder(earlier.stationIds[0]!);
  const measureFromEnd = getDistanceFinder(earlier.stationIds.at(-1)!);
  return memoizeByIdentity((later: Track): Joint => {
    const gapTenthsKm = measureFromEnd(later.stationIds[0]!);
    const addedTenthsKm = gapTenthsKm + later.totalTenthsKm;
    const detourTenthsKm = earlier.totalTenthsKm + addedTenthsKm - measureFromStart(later.stationIds.at(-1)!);
    const maxSideTenthsKm = detourTenthsKm > 0 ? Math.min(gapTenthsKm, detourTenthsKm / 2) : 0;
    const sideFaresYen = estimateFareYen(maxSideTenthsKm);
    const minTierYen = FARE_TIERS.map(
      ({ yenPerTenthKm }) =>
        addedTenthsKm * yenPerTenthKm + Math.min(0, sideFaresYen - 2 * maxSideTenthsKm * yenPerTenthKm),
    );
    return { earlier, later, gapTenthsKm, addedTenthsKm, minTierYen };
  });
});

/** Lays out the track of a joint. Returns, by fare tier, the added length at the tier's rate plus the side fares. */
export const getTierYen = memoizeByIdentity(({ earlier, later }: Joint): readonly number[] => {
  const start = startChain(earlier);
  const chains = listUsableChains(start, later);
  const getYen = (chain: Chain, yenPerTenthKm: number) =>
    (chain.tenthsKm - start.tenthsKm) * yenPerTenthKm + estimateSideFaresYen(start, later, chain);
  return FARE_TIERS.map(({ yenPerTenthKm }) => Math.min(...chains.map((chain) => getYen(chain, yenPerTenthKm))));
});
