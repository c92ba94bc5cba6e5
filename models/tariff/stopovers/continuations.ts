/** The ways in which a ticket's route can lead from one journey into a later one. */

import { memoizeByIdentity } from '@/utils/lazy';

import { findBridgeTrack, getDistanceFinder } from './bridges';
import { type Chain, extendChain, listLaterMeetingIndexes, listSharedStations } from './chain';
import { getTrack, sliceTrack, type Track } from './track';

/**
 * A journey can part from an earlier one and meet it again, as Shinjuku to Sendai does at Omiya after Kanazawa to
 * Shinjuku by way of Tokyo. Returns the rest of `later` from the last stop at which it does so.
 */
export function findTrackAfterLoop(earlier: Track, later: Track): Track | null {
  const lastIndex = later.edges.length;
  const isStop = (index: number) => later.rides.some(({ stopIds }) => stopIds.includes(later.stationIds[index]!));
  const firstIndex = listLaterMeetingIndexes(earlier, later).filter(isStop).at(-1) ?? lastIndex;
  return firstIndex < lastIndex ? getTrack(sliceTrack({ track: later, firstIndex, lastIndex }).rides) : null;
}

/** True if the shortest bridge is as long as the way back to where the two journeys meet, so that it adds nothing. */
function onlyRetraces(earlier: Track, later: Track): boolean {
  const bridgeTenthsKm = getDistanceFinder(earlier.stationIds.at(-1)!)(later.stationIds[0]!);
  return listSharedStations(earlier, later).some(
    ({ earlierIndex, laterIndex }) =>
      earlier.totalTenthsKm - earlier.tenthsKm[earlierIndex]! + later.tenthsKm[laterIndex]! === bridgeTenthsKm,
  );
}

/** Lists the sequences of tracks that may follow `earlier`: `later`, its part after a loop, or the shortest bridge to it. */
function listContinuations(earlier: Track, later: Track): Track[][] {
  const continuations = [[later]];
  const trackAfterLoop = findTrackAfterLoop(earlier, later);
  if (trackAfterLoop) continuations.push([trackAfterLoop]);
  const bridge = !onlyRetraces(earlier, later) && findBridgeTrack(earlier.stationIds.at(-1)!, later.stationIds[0]!);
  if (bridge) continuations.push([bridge, later]);
  return continuations;
}

const getContinuationLister = memoizeByIdentity((earlier: Track) =>
  memoizeByIdentity((later: Track) => listContinuations(earlier, later)),
);

/** Lists each extension of `chain` to the end of `later`, with one over `otherBridge` if that is given. */
export function listExtendedChains(chain: Chain, later: Track, otherBridge: Track | null = null): Chain[] {
  const continuations = getContinuationLister(chain.ranges.at(-1)!.track)(later);
  return (otherBridge ? [...continuations, [otherBridge, later]] : continuations).flatMap(
    (tracks) => tracks.reduce<Chain | null>((extended, track) => extended && extendChain(extended, track), chain) ?? [],
  );
}
