import { DEFAULT_SEATS, OWN_FARE_MODES, type PassClass } from '@/constants/tripOptions';
import { findPlace, listChoiceStationIds } from '@/models/content/search/places';
import { findRouteClosure } from '@/models/segments/closures';
import { searchPlaceSegments } from '@/models/segments/findSegments';
import { listTravelModes } from '@/models/segments/modeRoutes';
import { reverseSegmentId } from '@/models/segments/returnJourney';
import { findDatedRoute } from '@/models/trips/legRoutes';
import type { LegDraft } from '@/models/trips/records';
import type { IsoDate } from '@/utils/dates';
import type { Task } from '@/utils/task';

import { areNearby, getStopDistanceKm, isAirport } from './stops';
import type { Connection, ItineraryLeg, StatedMode, Stop } from './types';

/** Two consecutive stops of an itinerary. */
export interface Hop {
  from: Stop;
  to: Stop;
  date: IsoDate;
  /** True for the way back from a day's only visit. */
  isReturn: boolean;
}

/** A traveller flies between two airports that are further apart than this. */
const MAX_AIRPORT_TRANSFER_KM = 150;

function getLegDetails({ from, to, date, isReturn }: Hop) {
  return {
    date,
    isReturn,
    ...(from.placeId && { fromPlaceId: from.placeId }),
    ...(to.placeId && { toPlaceId: to.placeId }),
  };
}

function draftOwnFareLeg(hop: Hop, fareYen: number | null, mode?: string): LegDraft {
  const ownFareMode = OWN_FARE_MODES.find((option) => option === mode);
  return {
    kind: 'own_fare',
    from: { stationId: hop.from.stationId, name: hop.from.name },
    to: { stationId: hop.to.stationId, name: hop.to.name },
    ...(ownFareMode && { mode: ownFareMode }),
    fareYen,
    childFareYen: null,
    isCoveredByPass: false,
    ...getLegDetails(hop),
  };
}

/** Two places that share a station are a walk apart, unless one of them lies beyond the network. */
function draftSameStationLeg(hop: Hop): LegDraft {
  const onwardMode = findPlace(hop.to.placeId)?.onward ?? findPlace(hop.from.placeId)?.onward;
  return draftOwnFareLeg(hop, onwardMode ? null : 0, onwardMode);
}

function isFlight({ from, to }: Hop): boolean {
  return isAirport(from) && isAirport(to) && getStopDistanceKm(from, to) > MAX_AIRPORT_TRANSFER_KM;
}

/** Puts `hop` on its recommended route. Without one, it becomes a leg whose fare the traveller enters. */
export function* draftLegs(
  hop: Hop,
  statedMode: StatedMode | undefined,
  passClass: PassClass,
): Task<Pick<Connection, 'legs' | 'noRouteReason'>> {
  const { from, to, date } = hop;
  const mode = statedMode ?? (isFlight(hop) ? 'flight' : undefined);
  const unpricedLegs = [draftOwnFareLeg(hop, null, mode)];
  if (mode === 'flight' || mode === 'car' || !from.stationId || !to.stationId) return { legs: unpricedLegs };

  const seat = DEFAULT_SEATS[passClass];
  const search = yield* searchPlaceSegments({
    fromStationIds: listChoiceStationIds({ stationId: from.stationId, placeId: from.placeId }),
    toStationIds: listChoiceStationIds({ stationId: to.stationId, placeId: to.placeId }),
    date,
    seat,
    mode,
    traveller: 'adult',
  });
  if (search.kind === 'same_station') return { legs: [draftSameStationLeg(hop)] };
  if (search.kind === 'unknown_station') return { legs: unpricedLegs };
  if (search.kind === 'no_route') return { legs: unpricedLegs, noRouteReason: search.reason };

  const { id: segmentId, fromStationId, toStationId, route } = search.choices[0].segment;
  // Pricing a night bus as a shinkansen would count towards a pass. Inside a town the fares are alike.
  if (mode && mode !== 'rail' && !listTravelModes(route).includes(mode) && !areNearby(from, to)) {
    return { legs: unpricedLegs };
  }
  return { legs: [{ kind: 'route', fromStationId, toStationId, segmentId, seat, ...getLegDetails(hop) }] };
}

/** Returns `leg` in the opposite direction, without its booking and its planned route. */
export function reverseLeg(leg: ItineraryLeg, { date, isReturn }: Hop): ItineraryLeg {
  const details = {
    date,
    isReturn,
    ...(leg.toPlaceId && { fromPlaceId: leg.toPlaceId }),
    ...(leg.fromPlaceId && { toPlaceId: leg.fromPlaceId }),
  };
  if (leg.kind === 'own_fare') {
    const { kind, from, to, mode, fareYen, childFareYen, isCoveredByPass } = leg;
    return { kind, from: to, to: from, ...(mode && { mode }), fareYen, childFareYen, isCoveredByPass, ...details };
  }
  const { kind, fromStationId, toStationId, seat } = leg;
  const segmentId = reverseSegmentId(leg.segmentId);
  return { kind, fromStationId: toStationId, toStationId: fromStationId, segmentId, seat, ...details };
}

/** False for a route that does not run on the leg's date, and for an own-fare leg that only stands in for a route. */
export function isUsableLeg(leg: LegDraft): boolean {
  if (leg.kind === 'own_fare') return leg.fareYen !== null || leg.mode !== undefined;
  const datedRoute = findDatedRoute(leg.segmentId, leg);
  return datedRoute !== null && !findRouteClosure(datedRoute.route, leg.date);
}
