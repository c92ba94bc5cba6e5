import { getMainStation } from '@/models/content/search/places';
import type { Candidate } from '@/models/content/search/types';

import {
  findCityOf,
  findServedCity,
  getKmBetween,
  getSeparationKm,
  hasKind,
  isAirport,
  isNear,
  isTown,
  MAX_AIRPORT_DISTANCE_KM,
  SAME_OUTING_KM,
  SHORT_DAY_TRIP_KM,
} from '../geography';
import type { Day, DraftStop, Visit } from './types';
import { repeatsBase } from './visits';

/** Returns the city around a sight or a district, or else `candidate` itself. */
function getSurroundingTown(candidate: Candidate): Candidate {
  const city = isTown(candidate) ? undefined : findCityOf(candidate);
  return city ? { ...candidate, target: city, station: getMainStation(city) } : candidate;
}

/** A day that names only an airport ends where the next day is spent, or else in the city that the airport serves. */
function findTownOfAirport(airport: Visit, next: Visit | undefined): Candidate | undefined {
  const city = findServedCity(airport.candidate);
  if (!next || next.isDayTrip || getKmBetween(airport, next) > MAX_AIRPORT_DISTANCE_KM) return city;
  const town = getSurroundingTown(next.candidate);
  if (city && !hasKind(town, 'city') && getSeparationKm(city, town) <= SHORT_DAY_TRIP_KM) return city;
  const leavesNextDay = isAirport(next.candidate) || (next.isDestination && isTown(next.candidate));
  return leavesNextDay ? undefined : town;
}

/** Returns the visit that says best where a night near `anchor` is spent. `localVisits` are those near `anchor`. */
function findNamedBase(anchor: Visit, localVisits: readonly Visit[], { day, visits }: Day): Visit | undefined {
  const isHotelArea = ({ overnight, candidate }: Visit) =>
    overnight === 'here' && !hasKind(candidate, 'city') && !hasKind(candidate, 'sight');
  const hotel = localVisits.filter(isHotelArea).at(-1);
  const districts = localVisits.filter(({ candidate }) => hasKind(candidate, 'district'));
  // From the airport, one rides to the hotel.
  const arrivalDistrict =
    day === 1 ? districts.find((visit) => visit.isDestination || localVisits.length === 1) : undefined;
  if (hotel || arrivalDistrict) return hotel ?? arrivalDistrict;
  if ((anchor.overnight || anchor.clause.cell.column === 'destination') && isTown(anchor.candidate)) return anchor;
  return (
    localVisits.filter(({ candidate, isDestination }) => isDestination && hasKind(candidate, 'resort')).at(-1) ??
    localVisits.find(({ candidate }) => isTown(candidate)) ??
    districts.find(({ isDestination, overnight }) => isDestination || overnight) ??
    localVisits.find(({ overnight }) => overnight === 'here') ??
    visits.find((visit) => isTown(visit.candidate) && getKmBetween(visit, anchor) <= SAME_OUTING_KM)
  );
}

function createAirportStay(airport: Visit, day: Day): DraftStop {
  if (airport.overnight === 'here') return { ...airport, role: 'stay' };
  const town = day.visits.find((visit) => isTown(visit.candidate) && !isNear(visit, day.base));
  if (town) return createStay({ ...town, checkOutDay: airport.checkOutDay }, day);
  const candidate = findTownOfAirport(airport, day.next);
  return { ...airport, role: 'stay', ...(candidate && { candidate, isImplied: true, mode: null }) };
}

/** Returns the stop for a night near `anchor`: the hotel's own area, else a town, else the city around it. */
export function createStay(anchor: Visit, day: Day): DraftStop {
  if (isAirport(anchor.candidate)) return createAirportStay(anchor, day);
  const localVisits = day.visits.filter((visit) => isNear(visit, anchor) && !isAirport(visit.candidate));
  const town = getSurroundingTown(anchor.candidate);
  const impliedBase = { ...anchor, candidate: town, isImplied: town !== anchor.candidate };
  const base = findNamedBase(anchor, localVisits, day) ?? impliedBase;
  // The ride into town ends at its first place or at a station, and later rides are local.
  const ride = localVisits.find(({ candidate, mode }, index) => mode && (index === 0 || isTown(candidate)));
  const { nights, checkOutDay } = anchor;
  // "Days 2–4: Tokyo" keeps the hotel of day 1.
  const { candidate } = repeatsBase(base, day.base) ? day.base! : base;
  const mode = ride?.mode ?? (base.isImplied ? null : base.mode);
  return { ...base, candidate, role: 'stay', nights, checkOutDay, mode };
}
