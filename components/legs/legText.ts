import { t } from '@lingui/core/macro';

import type { OwnFareMode } from '@/constants/tripOptions';
import type { Engine } from '@/hooks/useEngine';
import type { Endpoint, LegDraft, Trip } from '@/models/trips/records';
import { formatDate, type IsoDate } from '@/utils/dates';
import { type BilingualName, getLocalName } from '@/utils/i18n';
import { getDayNumber } from '@/utils/tripDates';

export interface LegEnd {
  name: string;
  /** Null for a name that the traveller typed. */
  signName: BilingualName | null;
}

function getLegEnd(engine: Engine, { stationId, name }: Endpoint, placeId: string | undefined): LegEnd {
  const record = engine.findPlace(placeId) ?? (stationId === null ? undefined : engine.findStation(stationId));
  return record ? { name: getLocalName(record), signName: record } : { name, signName: null };
}

/** Names each end after the place that the traveller chose or, without one, its station. */
export function getLegEnds(engine: Engine, leg: LegDraft): { from: LegEnd; to: LegEnd } {
  const from = leg.kind === 'route' ? { stationId: leg.fromStationId, name: leg.fromStationId } : leg.from;
  const to = leg.kind === 'route' ? { stationId: leg.toStationId, name: leg.toStationId } : leg.to;
  return { from: getLegEnd(engine, from, leg.fromPlaceId), to: getLegEnd(engine, to, leg.toPlaceId) };
}

export function formatLegName(engine: Engine, leg: LegDraft): string {
  const ends = getLegEnds(engine, leg);
  const from = ends.from.name;
  const to = ends.to.name;
  return t`${from} to ${to}`;
}

/** Formats a date with its day number: "Day 3 · Sun 7 Mar". */
export function formatTripDay(trip: Pick<Trip, 'startDate'>, date: IsoDate): string {
  const dayNumber = getDayNumber(trip, date);
  return `${dayNumber > 0 ? t`Day ${dayNumber}` : t`Before the trip`} · ${formatDate(date, 'compactWeekdayDayMonth')}`;
}

export function formatOwnFareMode(mode: OwnFareMode): string {
  return { flight: t`Flight`, bus: t`Bus`, ferry: t`Ferry`, car: t`Car` }[mode];
}

/** Formats the traveller's own booking: "14:03 · Car 7 · Seat 12A". Returns '' for a leg without one. */
export function formatLegBooking({ departureTime, carNumber, seatNumber }: LegDraft): string {
  return [departureTime, carNumber && t`Car ${carNumber}`, seatNumber && t`Seat ${seatNumber}`]
    .filter(Boolean)
    .join(' · ');
}
