import { FARES_KNOWN_UNTIL } from '@/constants/dataVersion';
import { findStation } from '@/models/content/network';
import { getLocality } from '@/models/content/search/cities';
import { getDistanceKm } from '@/utils/distance';
import { countRangeDays, getDateSpan } from '@/utils/tripDates';

import type { Endpoint, PricedLeg, TripNotice, TripSettings } from './types';

/** Stations this close count as one city even across a city boundary, such as Maihama and Tokyo. */
const SAME_CITY_RADIUS_KM = 15;

function areInDifferentCities(first: Endpoint, second: Endpoint): boolean {
  const firstStation = first.stationId && findStation(first.stationId);
  const secondStation = second.stationId && findStation(second.stationId);
  if (!firstStation || !secondStation) return false;
  return (
    getDistanceKm(firstStation, secondStation) > SAME_CITY_RADIUS_KM &&
    getLocality(firstStation) !== getLocality(secondStation)
  );
}

function listRouteGaps(legs: readonly PricedLeg[]): TripNotice[] {
  return legs.flatMap(({ from }, index) => {
    const previousEnd = legs[index - 1]?.to;
    if (!previousEnd || !areInDifferentCities(previousEnd, from)) return [];
    return { kind: 'route_gap', endName: previousEnd.name, startName: from.name };
  });
}

function hasUnusedGreenCar({ segment }: PricedLeg): boolean {
  return segment !== null && segment.seats.includes('green') && segment.seat !== 'green';
}

export function listNotices({ passDays, passClass }: TripSettings, legs: readonly PricedLeg[]): TripNotice[] {
  const span = getDateSpan(legs.map(({ leg }) => leg.date));
  if (!span) return [];
  const notices: TripNotice[] = [];

  const spanDays = countRangeDays(span);
  if (spanDays > passDays) notices.push({ kind: 'longer_than_pass', spanDays, passDays });

  const ordinarySeatLegCount = passClass === 'green' ? legs.filter(hasUnusedGreenCar).length : 0;
  if (ordinarySeatLegCount > 0)
    notices.push({ kind: 'green_pass_with_ordinary_seats', legCount: ordinarySeatLegCount });

  if (span.lastDate > FARES_KNOWN_UNTIL) notices.push({ kind: 'beyond_known_fares' });

  return [...notices, ...listRouteGaps(legs)];
}
