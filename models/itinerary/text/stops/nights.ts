import { getSeparationKm, hasKind, isAirport, isLocal } from '../geography';
import type { Day, Visit } from './types';

/** Where a day ends. */
export interface Night {
  /** The visit near which the traveller sleeps, or null if the base is unchanged. */
  visit: Visit | null;
  isAssumed: boolean;
}

/** Within this distance, a place is usually seen from the base, and beyond the other one, usually not. */
const SHORT_DAY_TRIP_KM = 60;
const LONG_DAY_TRIP_KM = 150;
/** An airport serves the bases within this distance. */
export const MAX_AIRPORT_DISTANCE_KM = 100;

const SAME_BASE: Night = { visit: null, isAssumed: false };

const isNear = (first: Visit, second: Visit) => isLocal(first.candidate, second.candidate);
const getKm = (first: Visit, second: Visit) => getSeparationKm(first.candidate, second.candidate);

function findStatedNight(visits: readonly Visit[]): Visit | undefined {
  const statedVisits = visits.filter(({ overnight }) => overnight !== null);
  const firmVisits = statedVisits.filter(
    ({ clause, checkOutDay }) => clause.cell.column === 'lodging' || checkOutDay !== null,
  );
  return firmVisits.at(-1) ?? statedVisits.at(-1);
}

/** Guesses from the distances, where the next day is spent neither at `visit` nor at `base`. */
function isLikelyMove(visit: Visit, base: Visit, next: Visit | undefined): boolean {
  const distanceKm = getKm(base, visit);
  if (distanceKm > LONG_DAY_TRIP_KM || (next && next.day > visit.day + 1)) return true;
  const isTowardsNext = !next || getKm(visit, next) < getKm(base, next);
  return (
    visit.isDestination || (isTowardsNext && (distanceKm > SHORT_DAY_TRIP_KM || hasKind(visit.candidate, 'resort')))
  );
}

function inferNight({ day, visits, next }: Day, base: Visit): Night {
  const awayVisits = visits.filter((visit) => !isNear(visit, base));
  const [last, lastAway] = [visits.at(-1)!, awayVisits.at(-1)];
  if (!lastAway) return SAME_BASE;
  const returnsToBase = last !== lastAway && (last.isDestination || last.overnight !== null);
  const isDayTrip = awayVisits.some((visit) => visit.isDayTrip && (!lastAway.isDestination || isNear(visit, lastAway)));
  if (returnsToBase || isDayTrip) return SAME_BASE;

  const isBaseBooked = day < (base.checkOutDay ?? 0);
  const visitNearNext = next && awayVisits.filter((visit) => isNear(visit, next)).at(-1);
  if (visitNearNext && (!isBaseBooked || next.isOrigin)) return { visit: visitNearNext, isAssumed: false };
  if (isBaseBooked) return SAME_BASE;

  if (next && isNear(next, base) && !isAirport(next.candidate)) {
    if (next.isOrigin) return SAME_BASE;
    const returnsLater =
      next.isDestination ||
      next.overnight !== null ||
      (next.day > day + 1 && getKm(base, lastAway) > SHORT_DAY_TRIP_KM);
    return returnsLater
      ? { visit: lastAway, isAssumed: false }
      : { visit: null, isAssumed: getKm(base, lastAway) > SHORT_DAY_TRIP_KM || lastAway.isDestination };
  }
  const isMove =
    isLikelyMove(lastAway, base, next) &&
    (last === lastAway || lastAway.isDestination || getKm(base, lastAway) > LONG_DAY_TRIP_KM);
  const isClear = isMove
    ? lastAway.isDestination || getKm(base, lastAway) > LONG_DAY_TRIP_KM
    : hasKind(lastAway.candidate, 'sight');
  return { visit: isMove ? lastAway : null, isAssumed: !isClear };
}

/** Decides whether the traveller moves on during `day`, from what the text states or else from the days around it. */
export function findNight(day: Day): Night {
  const { visits, base } = day;
  const statedVisit = findStatedNight(visits);
  if (!base)
    return { visit: statedVisit ?? visits.filter((visit) => !visit.isDayTrip).at(-1) ?? visits[0]!, isAssumed: false };
  if (!statedVisit) return inferNight(day, base);
  if (!isNear(statedVisit, base) || statedVisit.checkOutDay !== null) return { visit: statedVisit, isAssumed: false };
  // The last hotel is often named in the morning, before a move.
  return statedVisit.clause.cell.column === 'lodging' ? SAME_BASE : inferNight(day, base);
}
