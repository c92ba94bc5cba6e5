import QuickLRU from 'quick-lru';

import { getStation } from '@/models/content/network';
import { findRoute } from '@/models/routing/findRoute';
import type { RideFilter } from '@/models/routing/types';
import { formatSegmentId } from '@/models/segments/segmentId';
import { canFollow, type Chain, extendChain, startChain } from '@/models/tariff/stopovers/chain';
import { getMinRiddenTenthsKm, TENTHS_KM_PER_VALID_DAY } from '@/models/tariff/stopovers/ticket';
import { getRangeTenthsKm, type Track } from '@/models/tariff/stopovers/track';
import { MIN_USE_TENTHS_KM } from '@/models/tariff/stopovers/uses';
import { findJourneyTrack } from '@/models/trips/stopoverFares';
import { getRequired } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';

import type { JrJourney } from './journeys';

/** A chain that may be worth buying as one ticket. */
export interface TicketCandidate {
  chain: Chain;
  /** The journey on each range of `chain`. Null for a bridge, which is never first or last. */
  journeys: readonly (JrJourney | null)[];
}

/** A later journey that a ticket can go on with. */
export interface Successor {
  journey: JrJourney;
  /** Track that joins the two journeys and is not ridden, as when a private railway leads from Kyoto to Osaka. */
  bridge: Track | null;
}

export interface Continuation {
  /** In leg order. */
  successors: readonly Successor[];
  /** The most that further journeys can lengthen a ticket, beyond the length that their days need. */
  spareTenthsKm: number;
}

type Continuations = ReadonlyMap<JrJourney, Continuation>;

/** The validity of a ticket of 3,200 km, which is longer than Japan. */
export const MAX_VALID_DAY_COUNT = 17;

/** A bridge is sought across a gap within one region, between two journeys that are longer than any such gap. */
const MAX_GAP_KM = 60;
const MIN_BRIDGED_JOURNEY_TENTHS_KM = 800;

const isJrWithoutSurcharge: RideFilter = (service, { operator }) => operator.group === 'jr' && !service.hasSurcharge;

const bridgeIdCache = new QuickLRU<string, string | null>({ maxSize: 200 });

function findBridge(earlier: Track, later: Track): Track | null {
  if (Math.min(earlier.tenthsKm.at(-1)!, later.tenthsKm.at(-1)!) < MIN_BRIDGED_JOURNEY_TENTHS_KM) return null;
  const fromStationId = earlier.stationIds.at(-1)!;
  const toStationId = later.stationIds[0]!;
  if (getDistanceKm(getStation(fromStationId), getStation(toStationId)) > MAX_GAP_KM) return null;

  const key = `${fromStationId} ${toStationId}`;
  if (!bridgeIdCache.has(key)) {
    const route = findRoute({ fromStationId, toStationId, goal: 'shortest', allowedRides: isJrWithoutSurcharge });
    bridgeIdCache.set(key, route && formatSegmentId(route));
  }
  const segmentId = bridgeIdCache.get(key);
  return segmentId ? findJourneyTrack(segmentId) : null;
}

export function findSuccessor({ track }: JrJourney, journey: JrJourney): Successor | null {
  if (canFollow(track, journey.track)) return { journey, bridge: null };
  const bridge = findBridge(track, journey.track);
  return bridge && canFollow(track, bridge) && canFollow(bridge, journey.track) ? { journey, bridge } : null;
}

/** `continuations` must hold every journey of `successors`. */
export function createContinuation(
  { leg }: JrJourney,
  successors: readonly Successor[],
  continuations: Continuations,
): Continuation {
  const spares = successors.map(({ journey, bridge }) => {
    const addedTenthsKm = journey.track.tenthsKm.at(-1)! + (bridge?.tenthsKm.at(-1) ?? 0);
    const neededTenthsKm = (journey.leg.day - leg.day) * TENTHS_KM_PER_VALID_DAY;
    return addedTenthsKm - neededTenthsKm + getRequired(continuations, journey).spareTenthsKm;
  });
  return { successors, spareTenthsKm: Math.max(0, ...spares) };
}

function extendCandidate(candidate: TicketCandidate, { journey, bridge }: Successor): TicketCandidate | null {
  const bridgedChain = bridge ? extendChain(candidate.chain, bridge) : candidate.chain;
  const chain = bridgedChain && extendChain(bridgedChain, journey.track);
  if (!chain) return null;
  const cutTenthsKm = getRangeTenthsKm(chain.ranges[candidate.journeys.length - 1]!);
  if (cutTenthsKm < MIN_USE_TENTHS_KM || getRangeTenthsKm(chain.ranges.at(-1)!) < MIN_USE_TENTHS_KM) return null;
  return { chain, journeys: candidate.journeys.concat(bridge ? [null, journey] : [journey]) };
}

/**
 * Yields the candidates that start with `first`, those of fewer journeys first. One that is not valid can have a valid
 * extension, because a longer ticket lasts longer and ends in another city.
 */
export function* iterateCandidates(
  first: JrJourney,
  continuations: Continuations,
): Generator<TicketCandidate, undefined> {
  const candidates: TicketCandidate[] = [{ chain: startChain(first.track), journeys: [first] }];
  // The loop also visits the candidates that it appends.
  for (const candidate of candidates) {
    for (const successor of getRequired(continuations, candidate.journeys.at(-1)!).successors) {
      const dayCount = successor.journey.leg.day - first.leg.day + 1;
      if (dayCount > MAX_VALID_DAY_COUNT) break;
      const extension = extendCandidate(candidate, successor);
      if (!extension) continue;
      const { spareTenthsKm } = getRequired(continuations, successor.journey);
      if (extension.chain.tenthsKm + spareTenthsKm <= getMinRiddenTenthsKm(dayCount)) continue;
      if (!extension.chain.isClosed) candidates.push(extension);
      yield extension;
    }
  }
}
