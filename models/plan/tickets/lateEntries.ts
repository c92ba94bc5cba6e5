/**
 * A journey can part from an earlier one and meet it again, as Shinjuku to Sendai does at Omiya after Kanazawa to
 * Shinjuku by way of Tokyo. A ticket for both would end there. It goes on if the whole loop is paid as side fares.
 */

import { listLaterMeetingIndexes } from '@/models/tariff/stopovers/chain';
import { getTrack, sliceTrack } from '@/models/tariff/stopovers/track';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';

import type { JrJourney } from './journeys';

function enterAt(journey: JrJourney, entryIndex: number): JrJourney {
  const { fareTrack } = journey;
  const { rides } = sliceTrack({ track: fareTrack, firstIndex: entryIndex, lastIndex: fareTrack.edges.length });
  const track = getTrack(rides);
  return { ...journey, track, tenthsKm: track.tenthsKm.at(-1)!, entryIndex };
}

/** Lists `journey` from each stop where it last meets one of `earlierJourneys` again. */
export function listLateEntries(journey: JrJourney, earlierJourneys: readonly JrJourney[]): JrJourney[] {
  const { stationIds, rides } = journey.track;
  const isStop = (index: number) => rides.some(({ stopIds }) => stopIds.includes(stationIds[index]!));
  const entryIndexes = earlierJourneys.flatMap(({ track }) =>
    listLaterMeetingIndexes(track, journey.track).filter(isStop).slice(-1),
  );
  return [...new Set(entryIndexes)]
    .filter((entryIndex) => journey.tenthsKm - journey.track.tenthsKm[entryIndex]! >= MIN_USE_TENTHS_KM)
    .map((entryIndex) => enterAt(journey, entryIndex));
}
