import {
  findCityOf,
  getKmBetween,
  hasKind,
  isAirport,
  isMetropolis,
  isNear,
  isTown,
  LONG_DAY_TRIP_KM,
  SAME_OUTING_KM,
  SHORT_DAY_TRIP_KM,
} from '../geography';
import type { Day, Visit } from './types';

/** Where a day ends. */
export interface Night {
  /** The visit near which the traveller sleeps, or null if the base is unchanged. */
  visit: Visit | null;
  isAssumed: boolean;
}

const SAME_BASE: Night = { visit: null, isAssumed: false };

function findStatedNight(visits: readonly Visit[]): Visit | undefined {
  const statedVisits = visits.filter(({ overnight }) => overnight !== null);
  const firmVisits = statedVisits.filter(
    ({ clause, checkOutDay }) => clause.cell.column === 'lodging' || checkOutDay !== null,
  );
  return firmVisits.at(-1) ?? statedVisits.at(-1);
}

/** Guesses for a day after which the traveller is neither near `visit` nor near `base`. */
function guessNight(visit: Visit, base: Visit, next: Visit | undefined): Night {
  const distanceKm = getKmBetween(base, visit);
  const isFar = distanceKm > SHORT_DAY_TRIP_KM;
  const isTowardsNext = !next || getKmBetween(visit, next) < getKmBetween(base, next);
  const isClearMove =
    (visit.isDestination && distanceKm > SAME_OUTING_KM) ||
    visit.clause.cell.column === 'location' ||
    (base.nights !== null && visit.day === base.checkOutDay) ||
    distanceKm > LONG_DAY_TRIP_KM ||
    (isFar && isTowardsNext && isTown(visit.candidate));
  if (isClearMove) return { visit, isAssumed: false };

  // People make day trips from large cities, and tour on from small places.
  const baseCity = findCityOf(base.candidate);
  const isTouring = (baseCity?.kind !== 'city' || !baseCity.isMajor) && isTown(visit.candidate);
  const precedesGap = !!next && next.day > visit.day + 1;
  const isResort = hasKind(visit.candidate, 'resort');
  const leadsOn =
    isTowardsNext &&
    (!next || findCityOf(visit.candidate)?.isMajor === true || getKmBetween(base, next) > LONG_DAY_TRIP_KM);
  const isStayedAt = isMetropolis(visit.candidate) ? precedesGap || isTowardsNext : isResort && precedesGap;
  const isMove = isTouring || isStayedAt || (isFar && (leadsOn || precedesGap || isResort));
  return { visit: isMove ? visit : null, isAssumed: isMove || isFar };
}

/** Returns the last of `visits` from which the next day is clearly nearer than from `base`. */
function findVisitNearNext(visits: readonly Visit[], base: Visit, next: Visit): Visit | undefined {
  const isInNextRegion = (visit: Visit) =>
    getKmBetween(visit, next) < SHORT_DAY_TRIP_KM && getKmBetween(base, visit) > LONG_DAY_TRIP_KM;
  return (
    visits.filter((visit) => isNear(visit, next) && !isNear(base, next)).at(-1) ?? visits.filter(isInNextRegion).at(-1)
  );
}

/** Lists the places away from `base`. On a day with a day trip, only a stated move to somewhere else counts. */
function listPossibleBases(visits: readonly Visit[], base: Visit): Visit[] {
  const awayVisits = visits.filter(
    (visit) => !isNear(visit, base) && (!visit.isEnRoute || visit.isDayTrip || visit.isDestination),
  );
  const dayTrip = awayVisits.find(({ isDayTrip }) => isDayTrip);
  if (!dayTrip) return awayVisits;
  return awayVisits.filter(
    (visit) => visit.isDestination && !visit.isDayTrip && getKmBetween(visit, dayTrip) > SAME_OUTING_KM,
  );
}

function inferNight({ day, visits, next }: Day, base: Visit): Night {
  const awayVisits = listPossibleBases(visits, base);
  const lastAway =
    awayVisits.filter(({ clause }) => clause.cell.column === 'location').at(-1) ??
    awayVisits.filter(({ isIncidental }) => !isIncidental).at(-1) ??
    awayVisits.at(-1);
  const last = visits.at(-1)!;
  const endsNearBase = isNear(last, base);
  if (!lastAway || (endsNearBase && (last.isDestination || last.overnight !== null))) return SAME_BASE;

  const isBaseBooked = day < (base.checkOutDay ?? 0);
  const visitNearNext = next && !isAirport(next.candidate) && findVisitNearNext(awayVisits, base, next);
  if (visitNearNext && (!isBaseBooked || next.isOrigin)) return { visit: visitNearNext, isAssumed: false };
  if (isBaseBooked || (endsNearBase && !lastAway.isDestination)) return SAME_BASE;
  if (!next || !isNear(next, base) || isAirport(next.candidate)) return guessNight(lastAway, base, next);

  if (next.isOrigin) return SAME_BASE;
  const isFar = getKmBetween(base, lastAway) > SHORT_DAY_TRIP_KM;
  const returnsLater = next.isDestination || (isFar && (next.overnight !== null || next.day > day + 1));
  return returnsLater ? { visit: lastAway, isAssumed: false } : { visit: null, isAssumed: isFar };
}

/** Decides whether the traveller moves on during `day`, from what the text states or else from the days around it. */
export function findNight(day: Day): Night {
  const { visits, base } = day;
  const statedVisit = findStatedNight(visits);
  if (!base) {
    const lastInTown = visits.filter(({ isDayTrip, candidate }) => !isDayTrip && !isAirport(candidate)).at(-1);
    return { visit: statedVisit ?? lastInTown ?? visits.at(-1)!, isAssumed: false };
  }
  if (!statedVisit) return inferNight(day, base);
  if (!isNear(statedVisit, base) || statedVisit.checkOutDay !== null) return { visit: statedVisit, isAssumed: false };
  // The last hotel is often named in the morning, before a move.
  return statedVisit.clause.cell.column === 'lodging' ? SAME_BASE : inferNight(day, base);
}
