import type { Endpoint, Trip } from '@/models/trips/types';
import { formatDate, type IsoDate } from '@/utils/dates';
import { getDayNumber } from '@/utils/tripDates';

export function formatLegName({ from, to }: { from: Endpoint; to: Endpoint }): string {
  return `${from.name} to ${to.name}`;
}

/** Formats a date with its day number: "Day 3 · Sun 7 Mar". */
export function formatTripDay(trip: Pick<Trip, 'startDate'>, date: IsoDate): string {
  const dayNumber = getDayNumber(trip, date);
  return `${dayNumber > 0 ? `Day ${dayNumber}` : 'Before the trip'} · ${formatDate(date)}`;
}
