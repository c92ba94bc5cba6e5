import { getMainStation } from '@/models/content/search/places';
import type { Candidate } from '@/models/content/search/types';

import {
  findCityOf,
  findServedCity,
  getSeparationKm,
  hasKind,
  isAirport,
  isLocal,
  isTown,
  MAX_AIRPORT_DISTANCE_KM,
} from '../geography';
import { findNight } from './nights';
import type { Day, DraftStop, Visit } from './types';

/** A place further than this from the new base may be on the way to it. A closer one is seen after arriving. */
const MIN_WAYPOINT_DISTANCE_KM = 25;

const toVisitStop = (visit: Visit): DraftStop => ({ ...visit, role: 'visit' });

/** A town and its main station are one stop. */
const getStopKey = (candidate: Candidate) => (isTown(candidate) ? candidate.station : candidate.target);

/** Says whether `visit` only names `base` again, or its city. */
function repeatsBase({ candidate }: Visit, base: Visit): boolean {
  return getStopKey(candidate) === getStopKey(base.candidate) || candidate.target === findCityOf(base.candidate);
}

/** Keeps the first mention of each place, with a mode from any of them. */
function mergeRepeats(visits: readonly Visit[]): Visit[] {
  const visitsByKey = new Map<unknown, Visit>();
  for (const visit of visits) {
    const first = visitsByKey.get(getStopKey(visit.candidate)) ?? visit;
    visitsByKey.set(getStopKey(visit.candidate), { ...first, mode: first.mode ?? visit.mode });
  }
  return [...visitsByKey.values()];
}

function createImpliedStay(source: Visit, day: number): DraftStop {
  const city = isTown(source.candidate) ? undefined : findCityOf(source.candidate);
  if (!city) return { ...source, day, role: 'stay' };
  const candidate = { ...source.candidate, target: city, station: getMainStation(city) };
  return { ...source, day, candidate, role: 'stay', isImplied: true };
}

/** A day that names only an airport ends where the next day is spent, or else in the city that the airport serves. */
function createAirportStay(airport: Visit, { day, next }: Day): DraftStop {
  const stay: DraftStop = { ...airport, role: 'stay' };
  const isNextNearby = !!next && getSeparationKm(airport.candidate, next.candidate) <= MAX_AIRPORT_DISTANCE_KM;
  const leavesNextDay =
    isNextNearby && (isAirport(next.candidate) || (next.isDestination && !next.isDayTrip && isTown(next.candidate)));
  if (airport.overnight === 'here' || leavesNextDay) return stay;
  const candidate =
    isNextNearby && !next.isDayTrip ? createImpliedStay(next, day).candidate : findServedCity(airport.candidate);
  return candidate ? { ...stay, candidate, isImplied: true, mode: null } : stay;
}

/** Chooses the stop that stands for a night near `anchor`: the hotel's own area, else a town, else the city around it. */
function createStay(anchor: Visit, day: Day): DraftStop {
  const visits = day.visits.filter(({ candidate }) => !isAirport(candidate));
  if (isAirport(anchor.candidate)) {
    const town =
      anchor.overnight === 'here'
        ? undefined
        : visits.find(({ candidate }) => isTown(candidate) && !(day.base && isLocal(candidate, day.base.candidate)));
    return town ? createStay({ ...town, checkOutDay: anchor.checkOutDay }, day) : createAirportStay(anchor, day);
  }
  const localVisits = visits.filter(({ candidate }) => isLocal(candidate, anchor.candidate));
  const stay =
    localVisits.filter(({ overnight, candidate }) => overnight === 'here' && !hasKind(candidate, 'city')).at(-1) ??
    (anchor.overnight && isTown(anchor.candidate) ? anchor : undefined) ??
    localVisits.filter(({ candidate, isDestination }) => isDestination && hasKind(candidate, 'resort')).at(-1) ??
    localVisits.find(({ candidate }) => isTown(candidate)) ??
    localVisits.find(
      ({ candidate, isDestination, overnight }) =>
        hasKind(candidate, 'district') && (isDestination || overnight || (day.day === 1 && localVisits.length === 1)),
    ) ??
    visits.find(
      ({ candidate }) => isTown(candidate) && getSeparationKm(candidate, anchor.candidate) <= MIN_WAYPOINT_DISTANCE_KM,
    );
  const mode =
    stay?.mode ??
    localVisits[0]!.mode ??
    localVisits.find(({ candidate, mode }) => mode && isTown(candidate))?.mode ??
    null;
  return {
    ...(stay ?? createImpliedStay(anchor, day.day)),
    role: 'stay',
    nights: anchor.nights,
    checkOutDay: anchor.checkOutDay,
    mode,
  };
}

/** Orders a day that ends at a new base: what lies on the way, the stay, then what is seen from it. */
function listMoveStops(anchor: Visit, day: Day): DraftStop[] {
  const { base } = day;
  const stay = createStay(anchor, day);
  const isAtStay = ({ candidate }: Visit) => isLocal(candidate, stay.candidate) && !isAirport(candidate);
  const arrivalIndex = day.visits.map(isAtStay).lastIndexOf(true);
  function isOnTheWay(visit: Visit, index: number): boolean {
    const { candidate } = visit;
    if (isAirport(candidate)) return true;
    if (isAtStay(visit))
      return (visit.isOrigin || (isTown(candidate) && visit.isDestination)) && index < day.visits.indexOf(anchor);
    if (visit.isDayTrip) return index < day.visits.indexOf(anchor) && !!base;
    if (index < arrivalIndex || visit.isOrigin || visit.isEnRoute) return true;
    return (
      !!base &&
      getSeparationKm(candidate, stay.candidate) > MIN_WAYPOINT_DISTANCE_KM &&
      getSeparationKm(base.candidate, candidate) < getSeparationKm(base.candidate, stay.candidate)
    );
  }
  const waypoints = new Set(day.visits.filter(isOnTheWay));
  const others = day.visits.filter(
    (visit) => !visit.isAirportCity && !repeatsBase(visit, stay) && !(base && repeatsBase(visit, base)),
  );
  return [
    ...mergeRepeats(others.filter((visit) => waypoints.has(visit))).map(toVisitStop),
    stay,
    ...mergeRepeats(others.filter((visit) => !waypoints.has(visit))).map((visit) =>
      toVisitStop(isAtStay(visit) && visit.mode === stay.mode ? { ...visit, mode: null } : visit),
    ),
  ];
}

/** Returns the airport from which the traveller leaves Japan on `day`, if any. */
function findDepartureAirport({ visits, base, isLast }: Day): Visit | undefined {
  const index = visits.map(({ candidate }) => isAirport(candidate)).lastIndexOf(true);
  const continues = visits
    .slice(index + 1)
    .some(
      ({ isDestination, overnight, candidate }) =>
        isDestination || (overnight !== null && !(base && isLocal(candidate, base.candidate))),
    );
  return isLast && !continues && visits[index]?.overnight !== 'here' && (base || index > 0) ? visits[index] : undefined;
}

/** Lists the stops of one day in travel order. */
export function listDayStops(fullDay: Day): DraftStop[] {
  const { base } = fullDay;
  // "Kyoto, by train from Tokyo" starts in Tokyo.
  const leavesBase = (visit: Visit) =>
    !!base && visit.isOrigin && isLocal(visit.candidate, base.candidate) && !isAirport(visit.candidate);
  const leavesTown = !!base && fullDay.visits.some(({ candidate }) => !isLocal(candidate, base.candidate));
  const visits = leavesTown
    ? [...fullDay.visits.filter(leavesBase), ...fullDay.visits.filter((visit) => !leavesBase(visit))]
    : fullDay.visits;
  const day = { ...fullDay, visits };
  const newVisits = mergeRepeats(visits.filter((visit) => !base || !repeatsBase(visit, base)));

  const airport = findDepartureAirport(day);
  if (airport) {
    const others = newVisits.filter(
      ({ candidate, isAirportCity }) => candidate.target !== airport.candidate.target && !isAirportCity,
    );
    return [...others.map(toVisitStop), { ...airport, role: 'end' }];
  }
  const night = findNight(day);
  if (night.visit) {
    return listMoveStops(night.visit, day).map((stop) =>
      stop.role === 'stay' ? { ...stop, isRoleAssumed: night.isAssumed } : stop,
    );
  }
  const doubtfulVisit = night.isAssumed && newVisits.find(({ candidate }) => !isLocal(candidate, base!.candidate));
  return newVisits.map((visit) => ({ ...toVisitStop(visit), isRoleAssumed: visit === doubtfulVisit }));
}

/**
 * Returns the stay of a day that starts by naming `base` again after a day away, or by arriving there. If that day away
 * was a night away after all, this is the way back.
 */
export function findReturn({ visits: [first], base }: Day, previousStop: DraftStop | undefined): DraftStop | null {
  if (!first || !base || !previousStop || first.isOrigin || !repeatsBase(first, base)) return null;
  const wasAway =
    !previousStop.isDayTrip &&
    !isLocal(previousStop.candidate, base.candidate) &&
    first.clause.cell.column !== 'lodging';
  const arrivesOvernight = previousStop === base && (first.gateway === 'arrival' || !!base.isImplied);
  return wasAway || arrivesOvernight
    ? { ...first, candidate: base.candidate, checkOutDay: base.checkOutDay, role: 'stay' }
    : null;
}
