import QuickLRU from 'quick-lru';

import { searchRoute } from '@/models/routing/findRoute';
import type { RideFilter } from '@/models/routing/types';
import { findBridgeTrack } from '@/models/tariff/stopovers/bridges';
import type { Track } from '@/models/tariff/stopovers/track';
import { findJourneyTrack } from '@/models/trips/stopoverFares';
import type { Task } from '@/utils/task';

import { formatJourneyId, getTrackKey } from './journeys';

const isJrLocalRide: RideFilter = (service, { operator }) => operator.group === 'jr' && !service.hasSurcharge;

function* searchLocalTrack(fromStationId: string, toStationId: string): Task<Track | null> {
  const shortestTrack = findBridgeTrack(fromStationId, toStationId);
  if (!shortestTrack) return null;
  const route = yield* searchRoute({ fromStationId, toStationId, goal: 'shortest', allowedRides: isJrLocalRide });
  const track = route && findJourneyTrack(formatJourneyId(route.rides));
  return track && getTrackKey(track) !== getTrackKey(shortestTrack) ? track : null;
}

const trackCache = new QuickLRU<string, Track | null>({ maxSize: 100 });

/**
 * Returns the shortest way by JR's local trains from the end of `earlier` to the start of `later`, unless that is the
 * shortest bridge. It can keep clear of track that the ticket needs elsewhere.
 */
export function* searchLocalBridge(earlier: Track, later: Track): Task<Track | null> {
  const fromStationId = earlier.stationIds.at(-1)!;
  const toStationId = later.stationIds[0]!;
  const key = `${fromStationId} ${toStationId}`;
  if (!trackCache.has(key)) trackCache.set(key, yield* searchLocalTrack(fromStationId, toStationId));
  return trackCache.get(key) ?? null;
}
