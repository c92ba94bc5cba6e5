/** The parts of a journey that can fit on a ticket where the whole does not. The rest is then a side fare. */

import { getBridgeFinder } from '@/models/tariff/stopovers/bridges';
import { listLaterMeetingIndexes } from '@/models/tariff/stopovers/chain';
import { getRangeTenthsKm, getTrack, sliceTrack, type Track, type TrackRange } from '@/models/tariff/stopovers/track';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { memoizeByIdentity } from '@/utils/lazy';

import type { JrJourney } from './journeys';

/**
 * A journey can part from an earlier one and meet it again, as Shinjuku to Sendai does at Omiya after Kanazawa to
 * Shinjuku by way of Tokyo. Lists the last stop at which `track` does so, for each of `earlierJourneys`.
 */
function listLoopEndIndexes(track: Track, earlierJourneys: readonly JrJourney[]): number[] {
  const isStop = (index: number) => track.rides.some(({ stopIds }) => stopIds.includes(track.stationIds[index]!));
  return earlierJourneys.flatMap((earlier) => listLaterMeetingIndexes(earlier.track, track).filter(isStop).slice(-1));
}

/** True for a ride across a town that a bridge would take a shorter way for. */
function isRoundabout(range: TrackRange): boolean {
  const { stationIds } = range.track;
  const tenthsKm = getRangeTenthsKm(range);
  if (tenthsKm >= MIN_USE_TENTHS_KM) return false;
  const bridge = getBridgeFinder(stationIds[range.firstIndex]!)(stationIds[range.lastIndex]!);
  return bridge !== null && bridge.tenthsKm < tenthsKm;
}

/** Lists the change of train after a roundabout first ride, and the one before a roundabout last ride. */
const listRoundaboutEnds = memoizeByIdentity((track: Track) => {
  const { stationIds, rides, edges } = track;
  const entryIndex = stationIds.indexOf(rides[0]!.toStationId);
  const exitIndex = stationIds.lastIndexOf(rides.at(-1)!.fromStationId);
  return {
    entryIndexes: isRoundabout({ track, firstIndex: 0, lastIndex: entryIndex }) ? [entryIndex] : [],
    exitIndexes: isRoundabout({ track, firstIndex: exitIndex, lastIndex: edges.length }) ? [exitIndex] : [],
  };
});

/** Lists `journey`, which is whole, and its parts. */
export function listJourneyParts(journey: JrJourney, earlierJourneys: readonly JrJourney[]): JrJourney[] {
  const { track } = journey;
  const { entryIndexes, exitIndexes } = listRoundaboutEnds(track);
  const firstIndexes = new Set([0, ...entryIndexes, ...listLoopEndIndexes(track, earlierJourneys)]);
  const parts = [...firstIndexes]
    .flatMap((firstIndex) =>
      [track.edges.length, ...exitIndexes].map((lastIndex) => ({ track, firstIndex, lastIndex })),
    )
    .slice(1)
    .filter((range) => getRangeTenthsKm(range) >= MIN_USE_TENTHS_KM)
    .map((range) => ({
      ...journey,
      track: getTrack(sliceTrack(range).rides),
      tenthsKm: getRangeTenthsKm(range),
      entryIndex: range.firstIndex,
    }));
  return [journey, ...parts];
}
